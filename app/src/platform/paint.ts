/** An app that has been put away paints nothing. */
const LONGEST_WAIT_MS = 100;

/** Resolves once what has been rendered so far is on the screen. */
export const nextPaint = (): Promise<void> =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
