import { expect } from '@playwright/test';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import { openClub, signIn } from './steps/account';
import { button, expectBadge, fill, openTab, shown } from './steps/controls';
import { expectCount, leaveRoll, openRoll, planSession, tick } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const CLASS = 'Extra drills';
const STUDENT = 'Aaron Aalto';

test('a club opens and works after a restart while offline', async ({ sampleClub, newDevice, mailbox }) => {
  const { device } = await sampleClub('small');
  await expectBadge(device.page, 'Synced');
  await device.goOffline();
  await device.close();

  await device.open('/students');
  await addStudents(device.page, [STUDENT]);
  await planSession(device.page, CLASS);
  await openRoll(device.page, CLASS);
  await tick(device.page, [STUDENT]);
  await expectCount(device.page, 1);
  await leaveRoll(device.page);
  await expectBadge(device.page, 'Offline · pending 3');

  await openTab(device.page, 'Club');
  await button(device.page, 'Invite an instructor').click();
  await expect(shown(device.page, /^This needs a connection/)).toBeVisible();

  await device.close();
  await device.goOnline();
  await device.open();
  await expectBadge(device.page, 'Synced');

  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await openClub(page, SAMPLE_CLUB.name);
  await openRoll(page, CLASS);
  await expectCount(page, 1);
});

test('with the server down, signing in says so and can be tried again', async ({ newDevice, server }) => {
  const { page } = await newDevice();
  await fill(page, { 'E-mail address': 'owner@example.com' });
  await server.kill();
  await button(page, 'Send code').click();
  await expect(shown(page, /the server can’t be reached/)).toBeVisible();

  await server.start();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});
