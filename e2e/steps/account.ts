import { expect, type Page } from '@playwright/test';
import type { Mailbox } from '../world/mailbox';
import { button, fill, openTab, searchAndPick, shown } from './controls';

export async function signIn(page: Page, mailbox: Mailbox, email: string) {
  await fill(page, { 'E-mail address': email });
  await button(page, 'Send code').click();
  await fill(page, { 'Sign-in code': await mailbox.takeCode(email) });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Your clubs' })).toBeVisible();
}

export const expectCalendar = (page: Page) =>
  expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();

/** `belts` names a template, such as 'Adult BJJ'. Without one the club has no ranks. */
export async function createClub(
  page: Page,
  name: string,
  { belts, currency, timeZone }: { belts?: string; currency?: string; timeZone?: string } = {},
) {
  await button(page, 'Create club').click();
  await fill(page, { 'Club name': name, Sport: 'Judo' });
  if (belts) {
    await button(page, 'Show all templates').click();
    await page.getByRole('radio', { name: belts, exact: true }).click();
  }
  if (currency) await searchAndPick(page, 'Currency', currency);
  if (timeZone) await searchAndPick(page, 'Time zone', timeZone.replaceAll('_', ' '));
  await button(page, 'Create club').click();
  await expectCalendar(page);
}

export async function openClub(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await expectCalendar(page);
}

/** Gives the invite code. */
export async function invite(page: Page) {
  await openTab(page, 'Club');
  await button(page, 'Invite an instructor').click();
  const dialog = page.getByRole('dialog');
  const code = await shown(dialog, /^[A-Z\d]{8}$/).innerText();
  await button(dialog, 'Done').click();
  return code;
}

export async function joinClub(page: Page, code: string) {
  await button(page, 'Join with a code').click();
  await fill(page, { 'Invite code': code });
  await button(page, 'Join club').click();
  await expectCalendar(page);
}
