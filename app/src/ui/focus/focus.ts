// A phone's navigator, dialogs and screen reader move the focus by themselves.

/** Marks the view that holds a screen. */
export const SCREEN_PROPS = {};

/** Marks a view that scrolls, so that a keyboard can reach it even if it holds only text. */
export const SCROLLER_PROPS = {};

export const focusFirstError = (): void => undefined;
