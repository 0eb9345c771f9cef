import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { button, openTab, shown } from '../steps/controls';
import { addVisitor, expectCount, openSession, planSession, tick } from '../steps/sessions';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

const STUDENTS = ['Ana Silva', 'Ben Baker'];

test('4. Attendance with a visitor', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, STUDENTS);
  await planSession(page, 'Fundamentals');

  await openSession(page, 'Fundamentals');
  await button(page, 'Take attendance').click();
  await tick(page, STUDENTS);
  await addVisitor(page, 'Sam Trial');
  await button(page, 'Done').click();
  await expect(shown(page, 'Held')).toBeVisible();
  await expectCount(page, 3);

  await button(page, 'Back').click();
  await openTab(page, 'Students');
  await expect(shown(page, '2 students')).toBeVisible();
  await expect(shown(page, /Sam Trial/)).toHaveCount(0);
});
