/** Lets the screen draw and answer taps between two parts of a long file. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
