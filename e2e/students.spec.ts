import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, choose, expectProblem, field, fill, openTab, shown } from './steps/controls';
import { recordPayment } from './steps/payments';
import { addGroups } from './steps/settings';
import {
  addStudents,
  expectSessionsAtRank,
  openStudent,
  promotionRows,
  showStudentTab,
  studentRow,
} from './steps/students';
import { test } from './world/fixtures';

const ELODIE = 'Élodie Roux';

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`Élodie sorts among the Es and her birth date shows as typed, in ${timezoneId}`, async ({
    newDevice,
    mailbox,
  }) => {
    const { page } = await newDevice({ timezoneId });
    await signIn(page, mailbox, 'owner@example.com');
    await createClub(page, 'North Dojo', { timeZone: 'Europe/Berlin' });
    await addStudents(page, ['Zoe Roux', 'Eva Roux', ELODIE, 'Eddie Roux']);
    const rows = button(page, /Roux$/);
    await expect(rows).toContainText(['Eddie', 'Élodie', 'Eva', 'Zoe']);
    await fill(page, { 'Search students': 'elo' });
    await expect(rows).toHaveText([/Élodie Roux$/]);

    await rows.click();
    await button(page, 'Edit').click();
    await fill(page, { 'Birth date': '2010-01-01' });
    await expect(field(page, 'Current belt')).toBeHidden();
    await button(page, 'Save').click();
    await expect(shown(page, /^1 January 2010 \(/)).toBeVisible();
    await expect(button(page, 'Promote')).toBeHidden();
    await button(page, 'Edit').click();
    await expect(field(page, 'Birth date')).toHaveValue('2010-01-01');
  });
}

test('a student comes with a belt, is promoted, archived and deleted', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  const stripes = (name: string) => page.getByRole('radio', { name, exact: true });
  const after = page.getByRole('group', { name: 'After saving' });
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { belts: 'Adult BJJ' });
  await addGroups(page, ['Advanced']);
  await addStudents(page, ['Ben Okafor']);

  await test.step('the starting belt counts its classes and is no promotion', async () => {
    await button(page, 'Add student').click();
    await fill(page, { 'First name': 'Élodie', 'Last name': 'Roux', 'Join date': '2024-01-08' });
    await page.getByRole('checkbox', { name: 'Advanced' }).click();
    await choose(page, 'Current belt', 'Blue');
    await stripes('4').click();
    await fill(page, { 'Held since': '2199-01-01', 'Classes so far': '30' });
    await button(page, 'Save').click();
    await expectProblem(page, 'Held since', 'Enter a date that is today or earlier.');
    await fill(page, { 'Held since': '2023-05-01' });
    await button(page, 'Save').click();
    await expect(studentRow(page, ELODIE)).toContainText('Blue, 4 stripes · Advanced');
    await choose(page, 'Group', 'Advanced');
    await expect(studentRow(page, 'Ben Okafor')).toBeHidden();
    await studentRow(page, ELODIE).click();
    await expectSessionsAtRank(page, 30);
    await showStudentTab(page, 'Promotions');
    await expect(shown(page, 'No promotions yet')).toBeVisible();
  });

  await test.step('a promotion is checked, saved, corrected and removed', async () => {
    await button(page, 'Promote').click();
    await expect(shown(after, 'Purple')).toBeVisible();
    await stripes('2').click();
    await choose(page, 'New rank', 'White');
    await expect(stripes('0')).toBeChecked();
    await expect(shown(after, 'Blue, 4 stripes')).toBeVisible();
    await choose(page, 'New rank', 'Purple');
    await fill(page, { Date: '2024-01-07' });
    await button(page, 'Save').click();
    await expectProblem(page, 'Date', /before the student joined/);
    await fill(page, { Date: '2024-06-01' });
    await button(page, 'Save').click();
    await promotionRows(page).click();
    await stripes('1').click();
    await button(page, 'Save').click();
    await expect(promotionRows(page)).toHaveText(['Purple, 1 stripe1 Jun 2024']);
    await promotionRows(page).click();
    await button(page, 'Remove promotion').click();
    await expect(shown(page, 'No promotions yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(promotionRows(page)).toHaveCount(1);
    await button(page, 'Back').click();
  });

  await test.step('deleting names what goes, and offers to archive', async () => {
    await recordPayment(page, { payer: ELODIE, amount: '49.50' });
    await openStudent(page, ELODIE);
    async function askToDelete() {
      await button(page, 'More').click();
      await page.getByRole('menuitem', { name: 'Delete student' }).click();
      await expect(page.getByRole('dialog')).toContainText('no visits and £49.50 in payments');
    }
    await askToDelete();
    await button(page, 'Archive instead').click();
    await button(page, 'Back').click();
    await expect(studentRow(page, ELODIE)).toBeHidden();
    await choose(page, 'Status', 'Archived');
    await studentRow(page, ELODIE).click();
    await askToDelete();
    await button(page, 'Delete').click();
    await expect(shown(page, 'No students here')).toBeVisible();
    await openTab(page, 'Payments');
    await expect(shown(page, ELODIE)).toBeHidden();
  });
});
