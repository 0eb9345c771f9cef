import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, expectProblem, field, fill, openTab, shown } from './steps/controls';
import { expectPayments, paymentRows, paymentTotals, recordPayment, startPayment } from './steps/payments';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const ANA = 'Ana Silva';

const CLUBS = [
  { currency: 'JPY', amounts: { '10000': '¥10,000' }, total: '¥10,000', tooFine: '49.5' },
  { currency: 'KWD', amounts: { '12.345': 'KWD 12.345' }, total: 'KWD 12.345', tooFine: '12.3456' },
  { currency: 'EUR', amounts: { '4,76': '€4.76', '19.99': '€19.99' }, total: '€24.75', tooFine: '4.761' },
];

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`amounts and days stay exact on a device in ${timezoneId}`, async ({ newDevice, mailbox }) => {
    const { page } = await newDevice({ timezoneId, locale: 'en-US' });
    await signIn(page, mailbox, 'owner@example.com');
    for (const { currency, amounts, total, tooFine } of CLUBS) {
      await createClub(page, 'North Dojo', { currency, timeZone: 'Europe/Berlin' });
      await addStudents(page, [ANA]);
      for (const amount of Object.keys(amounts)) await recordPayment(page, { payer: ANA, amount, date: '2024-01-31' });

      // The address follows the screen a moment later.
      await expect(page).toHaveURL('/payments');
      await page.reload();
      await button(page, 'Choose a period').click();
      await fill(page, { From: '2024-01-01', To: '2024-01-31' });
      await button(page, 'Show').click();
      await expect(page.getByRole('heading', { name: 'January 2024' })).toBeVisible();
      await expect(paymentRows(page, ANA)).toContainText(Object.values(amounts).reverse());
      await expect(paymentTotals(page)).toContainText(total);

      await paymentRows(page, ANA).first().click();
      await expect(field(page, 'Date')).toHaveValue('2024-01-31');
      await fill(page, { Amount: tooFine });
      await button(page, 'Save').click();
      await expectProblem(page, 'Amount', /decimals/);
      await button(page, 'Back').click();
      await button(page, 'Discard').click();
      await button(page, 'Next month').click();
      await expect(shown(page, 'No payments in this period')).toBeVisible();
      await openTab(page, 'Club');
      await button(page, 'Switch club').click();
    }
  });
}

test('a payment is suggested, saved once, corrected, deleted and brought back', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { currency: 'EUR', timeZone: 'Europe/Berlin' });
  await addStudents(page, [ANA, 'Élodie Roux']);
  await recordPayment(page, { payer: 'Élodie Roux', amount: '45', method: 'Card' });

  await startPayment(page, 'Élodie Roux');
  await expect(field(page, 'Amount')).toHaveValue('45.00');
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
  await fill(page, { Amount: '1,200' });
  await expect(field(page, 'Amount')).toHaveAccessibleDescription('Saves as €1,200.00');
  await button(page, 'Save').dblclick();
  await expectPayments(page);
  await recordPayment(page, { payer: ANA, amount: '10' });
  await expect(paymentTotals(page)).toHaveText('3 payments€1,255.00Cash€10.00Card€1,245.00');

  await page.getByRole('searchbox', { name: 'Search names and notes' }).fill('elo');
  await expect(paymentRows(page, ANA)).toBeHidden();
  await paymentRows(page, 'Élodie').filter({ hasText: '€1,200.00' }).click();
  await fill(page, { Amount: '12' });
  await field(page, 'Month covered').click();
  await button(page.getByRole('dialog'), 'No month').click();
  await button(page, 'Save').click();
  await expect(paymentTotals(page)).toContainText('2 payments€57.00');

  await paymentRows(page, 'Élodie').filter({ hasText: 'Card€12.00' }).click();
  await fill(page, { Note: 'Entered by mistake' });
  await button(page, 'Delete payment').click();
  await expect(paymentTotals(page)).toContainText('1 payment€45.00');
  await button(page, 'Undo').click();
  await expect(paymentTotals(page)).toContainText('2 payments€57.00');
});
