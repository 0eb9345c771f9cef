import { expect, type Page } from '@playwright/test';
import { button, field, fill, openTab } from './controls';

async function choosePayer(page: Page, name: string) {
  await field(page, 'Student or visitor').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  // Only a long list has a search.
  for (const search of await dialog.getByRole('searchbox').all()) await search.fill(name);
  await button(dialog, name).click();
  await expect(dialog).toBeHidden();
}

async function openPaymentEditor(page: Page) {
  await openTab(page, 'Payments');
  await button(page, 'Record payment').click();
}

export async function startPayment(page: Page, payer: string) {
  await openPaymentEditor(page);
  await choosePayer(page, payer);
}

export const expectPayments = (page: Page) =>
  expect(page.getByRole('heading', { name: 'Payments', exact: true })).toBeVisible();

/** Starts wherever the tabs show, and ends on Payments. */
export async function recordPayment(
  page: Page,
  { payer, amount, date, method }: { payer: string; amount: string; date?: string; method?: string },
) {
  await openPaymentEditor(page);
  // Typed first, since a payer's likely amount arrives a moment after they are chosen, and could land mid-typing.
  await fill(page, { Amount: amount });
  await choosePayer(page, payer);
  if (date) await fill(page, { Date: date });
  if (method) await page.getByRole('radio', { name: method }).click();
  await button(page, 'Save').click();
  await expectPayments(page);
}

export const paymentRows = (page: Page, payer: string) => button(page, new RegExp(`^${payer}`));
export const paymentTotals = (page: Page) => page.getByRole('group', { name: 'Totals' });
