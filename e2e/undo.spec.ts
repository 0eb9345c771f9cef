import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, openTab, shown } from './steps/controls';
import { paymentTotals, recordPayment } from './steps/payments';
import { addStudents, openStudent, studentRow } from './steps/students';
import { test } from './world/fixtures';

test('a student is deleted, restored, merged and erased, and their payments stay', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  const dialog = page.getByRole('dialog');
  async function chooseFromMenu(item: string) {
    await button(page, 'More').click();
    await page.getByRole('menuitem', { name: item }).click();
  }
  async function expectIncome(text: string) {
    await openTab(page, 'Payments');
    await expect(paymentTotals(page)).toContainText(text);
  }
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { currency: 'EUR', timeZone: 'Europe/Berlin' });
  await addStudents(page, ['Ana Silva', 'Anna Sylva']);
  await recordPayment(page, { payer: 'Ana Silva', amount: '40' });
  await recordPayment(page, { payer: 'Anna Sylva', amount: '15' });

  await openStudent(page, 'Ana Silva');
  await chooseFromMenu('Delete student');
  await button(dialog, 'Delete').click();
  await expectIncome('1 payment€15.00');
  await openTab(page, 'Club');
  await button(page, /^Recently deleted/).click();
  await expect(page.getByRole('group', { name: 'Student Ana Silva' })).toContainText('Comes back with 1 payment');
  await button(page, 'Restore: Student Ana Silva').click();
  await expect(shown(page, 'Nothing was deleted lately')).toBeVisible();
  await button(page, 'Back').click();
  await expectIncome('2 payments€55.00');

  await openStudent(page, 'Ana Silva');
  await chooseFromMenu('Merge with a duplicate');
  await page.getByRole('combobox', { name: 'The duplicate' }).click();
  await button(page, /^Anna Sylva, joined/).click();
  await expect(dialog).toContainText('€15.00');
  await button(dialog, 'Merge').click();
  await expect(shown(page, 'Merged into Ana Silva.')).toBeVisible();

  await chooseFromMenu('Erase personal details');
  await button(dialog, 'Erase for good').click();
  await expect(shown(page, /personal details were erased/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(studentRow(page, 'An')).toHaveCount(0);
  await expectIncome('2 payments€55.00');
  await expect(shown(page, /Silva|Sylva/)).toHaveCount(0);
});
