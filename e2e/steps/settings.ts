import type { Page } from '@playwright/test';
import { button, fill, openTab, save } from './controls';

/** Opens a row of the Club tab, such as Belts. */
export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Club');
  await button(page, new RegExp(`^${title}`)).click();
}

/** Fills an editor that `opener` opens, and waits until saving has closed it. */
export async function saveEditor(page: Page, opener: string | RegExp, values: Record<string, string>) {
  await button(page, opener).click();
  await fill(page, values);
  await save(page);
}

/** Lowest first, in a club with one programme. Ends on the Club tab. */
export async function addRanks(page: Page, names: string[]) {
  await openSetting(page, 'Belts');
  for (const name of names) await saveEditor(page, 'Add rank', { 'Rank name': name, 'Maximum stripes': '4' });
  await button(page, 'Back').click();
}

/** Ends on the Club tab. */
export async function addGroups(page: Page, names: string[]) {
  await openSetting(page, 'Groups');
  for (const name of names) await saveEditor(page, 'Add group', { 'Group name': name });
  await button(page, 'Back').click();
}
