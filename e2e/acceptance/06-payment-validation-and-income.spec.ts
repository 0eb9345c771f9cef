import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { button, expectProblem, fill } from '../steps/controls';
import { expectPayments, paymentRows, paymentTotals, startPayment } from '../steps/payments';
import { chartValues, showReports } from '../steps/reports';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

test('6. Payment validation and income', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Ana Silva']);

  await startPayment(page, 'Ana Silva');
  await fill(page, { Amount: '0' });
  await button(page, 'Save').click();
  await expectProblem(page, 'Amount', 'Enter an amount greater than 0.');

  await fill(page, { Amount: '50.00' });
  await button(page, 'Save').click();
  await expectPayments(page);
  await expect(paymentRows(page, 'Ana Silva')).toHaveText([/£50\.00$/]);
  await expect(paymentTotals(page)).toContainText('£50.00');

  await showReports(page, 'This month', 'Monthly');
  await expect(chartValues(page, 'Income')).toHaveText(/^\w+ \d{4} \(partial\)Income £50\.00$/);
});
