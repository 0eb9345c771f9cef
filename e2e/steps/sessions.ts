import { expect, type Page } from '@playwright/test';
import { expectCalendar } from './account';
import { button, fill, openTab, shown } from './controls';

/** Plans a session for today, and ends on the calendar. */
export async function planSession(page: Page, title: string) {
  await openTab(page, 'Calendar');
  await button(page, 'Plan a session').first().click();
  await fill(page, { Title: title, 'Start time': '18:00', 'End time': '19:30' });
  await button(page, 'Save').click();
  await expect(button(page, 'Take attendance')).toBeVisible();
  await button(page, 'Back').click();
  await expectCalendar(page);
}

/** From the calendar, for one of today's classes. */
export const openRoll = (page: Page, title: string) =>
  button(page, new RegExp(`^Take attendance: .*${title}`))
    .first()
    .click();

/** From the calendar, for a session of the chosen day. */
export const openSession = (page: Page, title: string) =>
  button(page, new RegExp(`^(?!Take attendance).*${title}`))
    .first()
    .click();

/** From a session's own screen. */
export async function cancelSession(page: Page) {
  await button(page, 'Cancel session').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
}

export const rollRow = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

export async function tick(page: Page, names: string[]) {
  for (const name of names) {
    await rollRow(page, name).click();
    await expect(rollRow(page, name)).toBeChecked();
  }
}

export async function addVisitor(page: Page, name: string) {
  await button(page, 'Add visitor').click();
  const dialog = page.getByRole('dialog');
  await fill(dialog, { Name: name });
  await button(dialog, 'Add').click();
  await expect(dialog).toBeHidden();
}

export const expectCount = (page: Page, count: number) => expect(shown(page, `${count} present`)).toBeVisible();

export async function leaveRoll(page: Page) {
  await button(page, 'Done').click();
  await expectCalendar(page);
}
