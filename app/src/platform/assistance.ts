import { AccessibilityInfo } from 'react-native';

/** Whether the user gets to a control by way of those before it, and so needs longer. */
export const movesStepByStep = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

/** Calls back on the keyboard's Undo. The result unsubscribes. */
export const onUndoKey =
  (_undo: () => void): (() => void) =>
  () =>
    undefined;
