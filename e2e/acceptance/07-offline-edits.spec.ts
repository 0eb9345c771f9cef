import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { expectBadge, openTab, shown } from '../steps/controls';
import { leaveRoll, openRoll, planSession, tick } from '../steps/sessions';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

test('7. Offline edits', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const device = await newDevice();
  const { page } = device;
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await planSession(page, 'Fundamentals');
  await expectBadge(page, 'Synced');

  await device.goOffline();
  await addStudents(page, ['Ana Silva']);
  await openTab(page, 'Calendar');
  await openRoll(page, 'Fundamentals');
  await tick(page, ['Ana Silva']);
  await leaveRoll(page);
  // The student, the mark, and the session that became held.
  await expectBadge(page, 'Offline · pending 3');

  await device.goOnline();
  await expect(shown(page, 'Synced')).toBeVisible({ timeout: 60_000 });
});
