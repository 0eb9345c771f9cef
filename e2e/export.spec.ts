import { readFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, openTab, shown } from './steps/controls';
import { printedBy } from './steps/documents';
import { recordPayment } from './steps/payments';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

async function downloadedBy(page: Page, control: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

test('a club leaves with its spreadsheets, and a student with their record', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Élodie Żak', 'Ben Okafor']);
  await recordPayment(page, { payer: 'Élodie Żak', amount: '49.50', date: '2024-01-31' });

  await openTab(page, 'Club');
  await button(page, /^Export/).click();
  await button(page, /^Sessions/).click();
  await expect(shown(page, 'There is nothing to export in this period.')).toBeVisible();
  const workbook = await downloadedBy(page, button(page, /^Students/));
  expect(workbook.name).toMatch(/^North Dojo Students [\d-]{10}\.xlsx$/);
  expect(workbook.text).toContain('xl/workbook.xml');
  await page.getByRole('tab', { name: 'CSV' }).click();
  const payments = await downloadedBy(page, button(page, /^Payments/));
  expect(payments.text).toContain('\r\n2024-01-31,Élodie,Żak,49.50,GBP,Cash,');

  await button(page, 'Back').click();
  await openTab(page, 'Students');
  await button(page, /Élodie Żak/).click();
  await button(page, 'More').click();
  const data = await downloadedBy(page, page.getByRole('menuitem', { name: 'Record as data (JSON)' }));
  expect(JSON.parse(data.text).payments).toMatchObject([{ amountMinor: 4950 }]);
  await button(page, 'More').click();
  const pdf = await printedBy(page, () => page.getByRole('menuitem', { name: 'Record as PDF' }).click());
  expect(pdf.text).toMatch(/Élodie Żak.*31 January 2024 Cash.*£49\.50/s);
  expect(pdf.text + data.text).not.toContain('Okafor');
});
