import { expect, type Page } from '@playwright/test';
import type { Mailbox } from '../world/mailbox';
import { createClub, expectCalendar, signIn } from './account';
import { button, fill, shown } from './controls';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** The calendar's chips for a class, earliest first. */
export const chipsOf = (page: Page, title: string) => button(page, new RegExp(`^${title}, Training`));

/** A Berlin club whose March 2027 has Judo at 18:00 on Mondays and Wednesdays for four weeks. Ends on the calendar. */
export async function startClubWithSeries(page: Page, mailbox: Mailbox) {
  await page.clock.setFixedTime('2027-03-02T12:00:00Z');
  await page.reload();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { timeZone: 'Europe/Berlin' });
  await button(page, 'Plan a session').first().click();
  await fill(page, { Title: 'Judo', Date: '2027-03-01', 'Start time': '18:00', 'End time': '19:30' });
  await choose(page, 'Weekly');
  await expect(page.getByRole('checkbox', { name: 'Mon', exact: true })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Wed', exact: true }).click();
  await choose(page, 'After some weeks');
  await fill(page, { 'Number of weeks': '4' });
  await expect(shown(page, '8 sessions, the last on 24 March')).toBeVisible();
  await button(page, 'Save').click();
  await expectCalendar(page);
}

export async function expectTimes(page: Page, title: string, times: string[]) {
  await expect(chipsOf(page, title)).toHaveText(times.map((time) => new RegExp(`^${time}`)));
}
