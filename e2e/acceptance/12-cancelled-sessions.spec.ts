import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { button, openTab, shown } from '../steps/controls';
import { chart, chartValues, showReports } from '../steps/reports';
import {
  addVisitor,
  cancelSession,
  expectCount,
  leaveRoll,
  openRoll,
  openSession,
  planSession,
  tick,
} from '../steps/sessions';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

const STUDENTS = ['Ana Silva', 'Ben Okafor', 'Chloe Martin', 'Dan Novak', 'Eva Lind', 'Finn Walsh'];

test('12. Cancelled sessions', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, STUDENTS);
  await planSession(page, 'Fundamentals');
  await openRoll(page, 'Fundamentals');
  await tick(page, STUDENTS);
  await addVisitor(page, 'Sam Trial');
  await expectCount(page, 7);
  await leaveRoll(page);
  await planSession(page, 'Sparring');
  await openRoll(page, 'Sparring');
  await tick(page, STUDENTS.slice(0, 3));
  await leaveRoll(page);

  const participants = chart(page, 'Participants');
  await showReports(page, 'This week', 'Weekly');
  await expect(shown(participants, '10 participants')).toBeVisible();
  await expect(shown(participants, '7 different people')).toBeVisible();
  await expect(shown(chartValues(page, 'Participants'), 'Total 10')).toBeVisible();

  await openTab(page, 'Calendar');
  await openSession(page, 'Sparring');
  await cancelSession(page);
  await button(page, 'Back').click();

  await showReports(page, 'This week', 'Weekly');
  await expect(shown(participants, '7 participants')).toBeVisible();
  await expect(shown(chartValues(page, 'Participants'), 'Total 7')).toBeVisible();
});
