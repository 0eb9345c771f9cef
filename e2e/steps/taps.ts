import type { Page } from '@playwright/test';

/** Counts the presses of a finger or mouse that reach the page from now until it is reloaded. Typing is not counted. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    window.addEventListener('pointerdown', (event) => event.isTrusted && counter.taps++, { capture: true });
    return counter;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
