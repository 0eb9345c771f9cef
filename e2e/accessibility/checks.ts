import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { AxeBuilder } from '@axe-core/playwright';
import type { CDPSession, Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { settle } from '../tour/walk';
import { layoutFaults } from './layout-faults';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The only rules whose outcome a theme can change. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const DIALOG = '[aria-modal="true"]';
const USUAL_FONT_SIZE = 16;

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const OPTIONS = { reporter: 'no-passes', resultTypes: ['violations'], preload: false } satisfies RunOptions;

async function violations(page: Page, runOnly: string[]) {
  // Left to itself, the builder loads axe twice for each run, which costs more than the run.
  if (!(await page.evaluate('!!window.axe'))) await page.evaluate(await readFile(AXE, 'utf8'));
  const builder = new AxeBuilder({ page, axeSource: 'undefined' }).options({ ...OPTIONS, runOnly });
  // The screen behind a dialog has a stop of its own.
  if (await page.evaluate((dialog) => !!document.querySelector(dialog), DIALOG)) builder.include(DIALOG);
  // The app has no frames, so axe needs no second page to gather its results in.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

export const wcagFaults = (page: Page) => violations(page, WCAG_22_AA);
export const colourFaults = (page: Page) => violations(page, COLOUR_RULES);
export const fitFaults = (page: Page) => page.evaluate(layoutFaults);

const sessions = new WeakMap<Page, CDPSession>();

/** Changes the font size in the browser's own settings. */
export async function setTextScale(page: Page, scale: number) {
  const browser = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, browser);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE * scale } });
  await settle(page);
}
