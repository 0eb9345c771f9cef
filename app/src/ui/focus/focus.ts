// A phone's navigator, dialogs and screen reader move the focus by themselves.

/** Marks the view that holds a screen. */
export const SCREEN_PROPS = {};

export const focusFirstError = (): void => undefined;
