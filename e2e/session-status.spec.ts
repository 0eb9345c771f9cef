import { expect } from '@playwright/test';
import { fullName } from '@rollbook/core/students/names';
import type { Session, Student } from '@rollbook/core/tables/tables';
import { createClub, signIn } from './steps/account';
import { button, fill, shown } from './steps/controls';
import { addVisitor, cancelSession, expectCount, openSession, planSession, rollRow, tick } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

test('a past session goes through every status', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Ana Silva']);
  await planSession(page, 'Fundamentals');
  await expect(shown(page, 'Fundamentals')).toHaveCount(1);
  await openSession(page, 'Fundamentals');
  await button(page, 'Edit').click();
  await fill(page, { Date: '2024-02-05' });
  await button(page, 'Save').click();
  await expect(shown(page, 'No roll taken')).toBeVisible();

  await test.step('marked held, cancelled by mistake, and reopened', async () => {
    await button(page, 'Mark held').click();
    await expect(shown(page, 'Held')).toBeVisible();
    await cancelSession(page);
    await button(page, 'Undo').click();
    await button(page, 'Reopen').click();
    await expect(shown(page, 'No roll taken')).toBeVisible();
  });

  await test.step('the roll offers an earlier joining date, and Reopen once it is empty', async () => {
    await button(page, 'Take attendance').click();
    await tick(page, ['Ana Silva']);
    await expect(shown(page, /^Ana Silva joined after this session/)).toBeVisible();
    await button(page, 'Move back').click();
    await expect(button(page, 'Move back')).toBeHidden();
    await rollRow(page, 'Ana Silva').click();
    await expect(button(page, 'Reopen')).toBeVisible();
    await tick(page, ['Ana Silva']);
    await button(page, 'Done').click();
  });

  await test.step('cancelling keeps the roll for Restore', async () => {
    await cancelSession(page);
    await expect(shown(page, '1 attended. Restore?')).toBeVisible();
    await button(page, 'Restore').click();
    await expect(shown(page, 'Held')).toBeVisible();
    await expectCount(page, 1);
  });
});

test('a roll lists the invited, and takes anyone else and a visitor', async ({ sampleClub }) => {
  const { device, rows } = await sampleClub('small');
  const { page } = device;
  const session = rows.sessions.findLast(({ status, groupIds }) => status === 'held' && groupIds.length > 0) as Session;
  const marks = rows.attendance.filter(({ sessionId }) => sessionId === session.id);
  const invited = rows.studentGroups.filter(({ groupId }) => session.groupIds.includes(groupId));
  const listed = new Set([...marks, ...invited].map(({ studentId }) => studentId));
  const other = fullName(rows.students.find(({ id, status }) => status === 'active' && !listed.has(id)) as Student);
  await page.goto(`/sessions/${session.id}/roll`);
  await expectCount(page, marks.length);
  await expect(rollRow(page, other)).toHaveCount(0);

  await page.getByRole('searchbox').fill(other);
  await tick(page, [other]);
  await button(page, 'Clear search').click();
  await addVisitor(page, 'Sam Trial');
  await expect(button(page, 'Remove Sam Trial')).toBeInViewport();
  await expectCount(page, marks.length + 2);
});
