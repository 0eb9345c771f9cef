import { expect, type Page } from '@playwright/test';
import { createClub, invite, joinClub, signIn } from './steps/account';
import { button, expectBadge, expectProblem, field, fill, openTab, save, searchAndPick, shown } from './steps/controls';
import { paymentTotals, recordPayment } from './steps/payments';
import { addGroups, openSetting, saveEditor } from './steps/settings';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const stripedRanks = (page: Page) => button(page, /Up to \d+ stripes/);

test('the owner sets a club up offline, and an instructor can only read it', async ({ newDevice, mailbox }) => {
  const owner = await newDevice();
  const { page } = owner;
  await signIn(page, mailbox, 'owner@example.com');
  await owner.goOffline();
  await createClub(page, 'North Dojo', { belts: 'Adult BJJ' });

  await test.step('ranks', async () => {
    await openSetting(page, 'Belts');
    await expect(stripedRanks(page)).toHaveText([/^White/, /^Blue/, /^Purple/, /^Brown/, /^Black/]);
    await expect(shown(page, /programme/i)).toHaveCount(0);

    await button(page, 'Add rank').click();
    await fill(page, { 'Rank name': 'blue', 'Maximum stripes': '13' });
    await button(page, 'Save').click();
    await expectProblem(page, 'Maximum stripes', 'Enter 12 or less.');
    await fill(page, { 'Maximum stripes': '12' });
    await button(page, 'Save').click();
    await expectProblem(page, 'Rank name', /already has this name/);
    await fill(page, { 'Rank name': 'Green' });
    await expect(field(page, 'Colour').getByRole('radio', { name: 'Green' })).toBeChecked();
    await button(page, 'Save and add another').click();
    await expect(field(page, 'Rank name')).toHaveValue('');
    await button(page, 'Back').click();

    await button(page, 'Reorder').click();
    await button(page, 'Move Blue down').click();
    await expect(shown(page, 'Blue is now 3 of 9')).toBeVisible();
    await button(page, 'Done').click();
    await button(page, /^Brown/).click();
    await button(page, 'Delete rank').click();
    await expect(stripedRanks(page)).toHaveText([/^White/, /^Purple/, /^Blue/, /^Black/, /^Green/]);
    await button(page, 'Undo').click();
    await expect(button(page, /^Brown/)).toBeVisible();
  });

  await test.step('a second programme', async () => {
    await button(page, 'Add a second belt system').click();
    await page.getByRole('radio', { name: 'Kids BJJ' }).click();
    await button(page, 'Save').click();
    await saveEditor(page, 'Edit Kids BJJ', { Name: 'Kids' });
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Adult BJJ', 'Kids']);
    await button(page, 'Back').click();
  });

  await test.step('groups and details', async () => {
    await addGroups(page, ['Beginners', 'Advanced']);
    await saveEditor(page, /^Club details/, { 'Club name': 'South Dojo' });
    await openSetting(page, 'Club details');
    await field(page, 'First day of the week').click();
    await button(page.getByRole('dialog'), 'Sunday').click();
    await searchAndPick(page, 'Time zone', 'Asia/Tokyo');
    await save(page);
  });

  await test.step('currency', async () => {
    await addStudents(page, ['Ana Silva']);
    await recordPayment(page, { payer: 'Ana Silva', amount: '49.50' });
    await openSetting(page, 'Currency');
    for (const currency of ['JPY', 'EUR']) {
      await searchAndPick(page, 'Currency', currency);
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toContainText('1 payment keeps its amount');
      await button(page, 'Change currency').click();
      if (currency === 'JPY') await expectProblem(page, 'Currency', /would be rounded/);
    }
    await openTab(page, 'Payments');
    await expect(paymentTotals(page)).toContainText('€49.50');
  });

  await openTab(page, 'Club');
  await owner.goOnline();
  await expectBadge(page, 'Synced');
  const code = await invite(page);
  const { page: coach } = await newDevice();
  await signIn(coach, mailbox, 'coach@example.com');
  await joinClub(coach, code);
  await openTab(coach, 'Club');
  for (const text of ['South Dojo', 'Judo', 'Asia/Tokyo, Sunday', 'EUR', 'Adult BJJ, Kids', 'Advanced, Beginners'])
    await expect(shown(coach, text)).toBeVisible();
  await expect(button(coach, /^(Currency|Club details)/)).toHaveCount(0);
  await openSetting(coach, 'Belts');
  await expect(shown(coach, 'Up to 12 stripes')).toBeVisible();
  await expect(coach.getByRole('button')).toHaveText(['', 'Promote several students']);
  await coach.goto('/club/ranks/new');
  await expect(shown(coach, 'For the club’s owner')).toBeVisible();
});
