import type { Page } from '@playwright/test';
import { fill } from '../steps/controls';
import type { Mailbox } from '../world/mailbox';

export interface Step {
  (page: Page, mailbox: Mailbox): Promise<unknown>;
  /** Set on a step that only opens this address. */
  path?: string;
}

export interface Stop {
  name: string;
  /** A screen stays for the stops after it. A dialog is closed again, and a PDF is only printed. */
  kind: 'screen' | 'dialog' | 'pdf';
  steps: Step[];
}

/** Stops that follow from one another. The first is reached from anywhere, so a leg can be walked alone. */
export type Leg = Stop[];

export interface Journey {
  name: string;
  /** From a browser that has never seen the app. */
  start: Step[];
  legs: Leg[];
}

const stop =
  (kind: Stop['kind']) =>
  (name: string, ...steps: Step[]): Stop => ({ name, kind, steps });
export const screen = stop('screen');
export const dialog = stop('dialog');
export const pdf = stop('pdf');

type Name = string | RegExp;
const tapRole =
  (role: Parameters<Page['getByRole']>[0]) =>
  (name: Name): Step =>
  (page) =>
    page.getByRole(role, { name, exact: true }).first().click();
export const tap = tapRole('button');
export const item = tapRole('menuitem');
export const drop = tapRole('combobox');

/** A segment of the screen. The main tabs have some of the same names, and are reached by `go`. */
export const view =
  (name: string): Step =>
  (page) =>
    page.getByRole('tab', { name, exact: true }).and(page.locator(':not(nav *)')).click();

/** A button of the topmost dialog. */
export const answer =
  (name: Name): Step =>
  (page) =>
    page.getByRole('dialog').last().getByRole('button', { name, exact: true }).first().click();

export const type =
  (values: Record<string, string>): Step =>
  (page) =>
    fill(page, values);

export const see =
  (text: Name): Step =>
  (page) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

export function go(path: string): Step {
  async function open(page: Page) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
  }
  return Object.assign(open, { path });
}
