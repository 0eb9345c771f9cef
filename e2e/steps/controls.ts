import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens further down the stack stay in the page, hidden. */
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

/** Saves an editor, and waits until that has closed it. Whatever came sooner could cut the save off. */
export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export const openTab = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('tab', { name, exact: true }).click();

/** The message must be tied to its field, as a screen reader finds it. */
export async function expectProblem(scope: Scope, label: string, message: string | RegExp) {
  await expect(field(scope, label)).toHaveAttribute('aria-invalid', 'true');
  await expect(field(scope, label)).toHaveAccessibleDescription(message);
}

export const expectBadge = (page: Page, text: string | RegExp) => expect(shown(page, text)).toBeVisible();

/** Picks from a list that is long enough to have a search. */
export async function searchAndPick(page: Page, label: string, start: string) {
  await field(page, label).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(start);
  await button(page.getByRole('dialog'), new RegExp(`^${start}`)).click();
}

/** For a list short enough to have no search. */
export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await button(page.getByRole('dialog'), option).click();
}
