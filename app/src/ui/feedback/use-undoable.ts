import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './toast';
import { useAttempt } from './use-attempt';

type Undo = () => unknown;

/** Says what was just done, and offers to take it back. */
export function useUndoOffer(): (message: string, undo: Undo) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  return (message, undo) => toast(message, { label: t('common.undo'), onPress: () => attempt(undo) });
}

/** Runs an action that gives its own undo, then shows `message` with Undo, or else what went wrong. */
export function useUndoable(): (action: () => Promise<Undo>, message: string) => Promise<void> {
  const attempt = useAttempt();
  const offerUndo = useUndoOffer();
  const running = useRef(new Set<string>()).current;
  return async (action, message) => {
    // The second half of a double tap would change nothing, and its empty Undo would replace the real one.
    if (running.has(message)) return;
    running.add(message);
    await attempt(async () => offerUndo(message, await action()));
    running.delete(message);
  };
}
