import { expect } from '@playwright/test';
import { createClub, expectCalendar, openClub, signIn } from './steps/account';
import { button, expectBadge, fill, openTab, shown } from './steps/controls';
import { addStudents, studentRow } from './steps/students';
import { test } from './world/fixtures';

const TABS = ['Calendar', 'Students', 'Payments', 'Reports', 'Club'];

test('the demo club is marked on every tab, outlives a reload and goes in one step', async ({ newDevice }) => {
  const { page } = await newDevice();
  await button(page, 'Look around a demo club').click();
  await page.getByRole('tab', { name: 'Calendar' }).waitFor();
  await page.reload();
  for (const tab of TABS) {
    await openTab(page, tab);
    await expect(shown(page, 'Demo club')).toBeVisible();
  }
  await button(page, 'Remove demo').click();
  await expect(button(page, 'Start on this device')).toBeVisible();
});

test('a club started on the device keeps to itself until it is connected', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  const calls: string[] = [];
  page.on(
    'request',
    (request) => /\/(auth|sync)\/|\/(clubs|invites)$/.test(request.url()) && calls.push(request.url()),
  );
  await button(page, 'Start on this device').click();
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Mara Lind']);
  await page.goto('/club/sync');
  for (const tab of TABS) {
    await openTab(page, tab);
    await expect(page.getByText(/sync|pending|invite an|sign out/i).filter({ visible: true })).toHaveCount(0);
  }
  expect(calls).toEqual([]);

  await button(page, /^Connect/).click();
  await fill(page, { 'E-mail address': 'owner@example.com' });
  await button(page, 'Send code').click();
  await fill(page, { 'Sign-in code': await mailbox.takeCode('owner@example.com') });
  await button(page, 'Sign in').click();
  await button(page, 'Upload club').click();
  await expectCalendar(page);
  await expectBadge(page, 'Synced');

  const laptop = await newDevice();
  await signIn(laptop.page, mailbox, 'owner@example.com');
  await openClub(laptop.page, 'North Dojo');
  await openTab(laptop.page, 'Students');
  await expect(studentRow(laptop.page, 'Mara Lind')).toBeVisible();
});
