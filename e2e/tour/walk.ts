import { expect, type Page, test, type ViewportSize } from '@playwright/test';
import { printedBy } from '../steps/documents';
import type { Mailbox } from '../world/mailbox';
import type { Journey, Step, Stop } from './stops';

export const PHONE = { width: 360, height: 740 };
export const LAPTOP = { width: 1280, height: 800 };
export type Theme = 'light' | 'dark';

export interface Walk {
  page: Page;
  mailbox: Mailbox;
  sizes: ViewportSize[];
  themes: Theme[];
  /** Whether a stop of this name is looked at. Legs that have none are left out. */
  wants?(name: string): boolean;
  /** Called at each screen and dialog, once for each size and theme. */
  look(sight: { name: string; size: ViewportSize; theme: Theme }): Promise<unknown>;
  /** Follows an address inside the running app where it can, which is much cheaper than a launch. */
  avoidsReloads?: boolean;
  /** Without it, nothing is printed. */
  read?(name: string, pdf: Buffer): Promise<unknown>;
}

/** Waits until the page has stopped changing. */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let quietFrames = 0;
    const watcher = new MutationObserver(() => {
      quietFrames = 0;
    });
    watcher.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    while (quietFrames++ < 6) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });

/** False where only a launch will do: on the same address, or with unsaved text or an Undo left over. */
async function followInApp(page: Page, path: string) {
  const left = await page.evaluateHandle((path) => {
    const isGuarded = !dispatchEvent(new Event('beforeunload', { cancelable: true }));
    if (isGuarded || path === location.pathname || document.querySelector('[role="status"] button')) return null;
    const heading = [...document.querySelectorAll('h1')].find((h1) => h1.checkVisibility());
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    return heading;
  }, path);
  if (!left.asElement()) return false;
  await left.asElement().waitForElementState('hidden');
  await page.getByRole('heading').first().waitFor();
  return true;
}

async function take(steps: Step[], { page, mailbox, avoidsReloads }: Walk) {
  for (const step of steps) {
    if (avoidsReloads && step.path && (await followInApp(page, step.path))) continue;
    await step(page, mailbox);
  }
}

async function visit({ name, kind, steps }: Stop, walk: Walk, isWanted: boolean) {
  const { page, sizes, themes, look, read } = walk;
  const overlay = page.locator('[aria-modal="true"]');
  // The steps are written for a phone, where a row opens a screen of its own.
  await page.setViewportSize(sizes.find(({ width }) => width <= PHONE.width) ?? PHONE);
  if (kind === 'screen') await take(steps, walk);
  if (!isWanted) return;
  if (kind === 'pdf') return read?.(name, (await printedBy(page, () => take(steps, walk))).bytes);

  for (const size of sizes) {
    await page.setViewportSize(size);
    await settle(page);
    // Opened anew at each size, since another layout may hold another button.
    if (kind === 'dialog') {
      await take(steps, walk);
      await overlay.waitFor();
    }
    await page.mouse.move(0, 0);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await settle(page);
      await look({ name, size, theme });
    }
    if (kind === 'dialog') {
      await page.keyboard.press('Escape');
      await expect(overlay).toHaveCount(0);
    }
  }
}

/** Walks a journey once, in one page, and switches size and theme in place at each stop. */
export async function walkJourney({ start, legs }: Journey, walk: Walk) {
  const isWanted = ({ name, kind }: Stop) => (kind !== 'pdf' || !!walk.read) && (walk.wants?.(name) ?? true);
  const wantedLegs = legs.map((leg) => leg.slice(0, leg.findLastIndex(isWanted) + 1));
  if (wantedLegs.flat().length === 0) return;
  await take(start, walk);
  for (const leg of wantedLegs) {
    for (const stop of leg) {
      // A stop that cannot be reached fails the test, and those that do not depend on it are still seen.
      const failure = await test.step(stop.name, () => visit(stop, walk, isWanted(stop))).catch((error) => error);
      expect.soft(failure?.message, `the way to ${stop.name}`).toBeUndefined();
      if (failure && stop.kind === 'screen') break;
    }
  }
}
