import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, expectProblem, field, fill } from './steps/controls';
import { printedBy } from './steps/documents';
import { expectPayments, paymentRows, paymentTotals, recordPayment } from './steps/payments';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const ANA = 'Ana <b>Silva';

test('a payment is refunded in part, gets its receipt, and is deleted with its refund', async ({
  newDevice,
  mailbox,
}) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { currency: 'EUR' });
  await addStudents(page, [ANA]);
  await recordPayment(page, { payer: ANA, amount: '150' });

  // Until there is a plan, a payment is as plain as can be.
  await paymentRows(page, ANA).click();
  await expect(field(page, 'Month covered')).toBeVisible();
  await expect(field(page, 'Category').or(field(page, 'Number of months'))).toHaveCount(0);
  await expect(button(page, /^(Refund|Receipt PDF)$/)).toHaveCount(0);
  await page.goto('/club/plans/new');
  await fill(page, { 'Plan name': 'Monthly', Price: '50' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Monthly', exact: true })).toBeVisible();

  await page.goto('/payments?view=payments');
  await paymentRows(page, ANA).click();
  await expect(field(page, 'Category')).toBeVisible();
  await fill(page, { 'Number of months': '3', Note: 'Always late' });
  await button(page, 'Save').click();
  await expectPayments(page);

  await paymentRows(page, ANA).click();
  await button(page, 'Refund').click();
  await expect(field(page, 'Amount refunded')).toHaveValue('150.00');
  await fill(page, { 'Amount refunded': '150.01' });
  await button(page, 'Save').click();
  await expectProblem(page, 'Amount refunded', /more than is left/);
  await fill(page, { 'Amount refunded': '40' });
  await button(page, 'Save').click();
  await expect(page.getByText('€110.00 of this payment is left.')).toBeVisible();

  const { text } = await printedBy(page, () => button(page, 'Receipt PDF').click());
  expect(text).toContain(`Received from ${ANA}`);
  expect(text).toMatch(/Fees · \w+ \d{4} to \w+ \d{4} €150\.00/);
  expect(text).toContain('Paid after refunds €110.00');
  expect(text).not.toContain('Always late');

  await button(page, 'Delete payment').click();
  await expect(page.getByRole('dialog')).toContainText('Its refund of €40.00 is deleted with it');
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, 'Undo').click();
  await expect(paymentTotals(page)).toContainText('1 payment · 1 refund€110.00');
  await expect(paymentRows(page, ANA).first()).toHaveText(/Refund.*-€40\.00$/);
});
