import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { classPdf, LETTER } from '../steps/documents';
import { addVisitor, leaveRoll, openRoll, openSession, planSession, tick } from '../steps/sessions';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

const LEFT_TO_RIGHT = ['Łucja Żółć', 'Дмитрий Щукин', '山田 さくら'];
const ARABIC = 'ليلى حسن';
const STUDENTS = [...LEFT_TO_RIGHT, ARABIC];
const VISITOR = "<b>O'Neil & Sons";
const TIME_ZONE = 'America/Los_Angeles';

test('11. Class PDF', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice({ locale: 'en-US', timezoneId: TIME_ZONE });
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, [...STUDENTS, 'Away Today']);
  await planSession(page, 'Throws');
  const today = new Date().toLocaleDateString('en-US', { dateStyle: 'full', timeZone: TIME_ZONE });
  await openRoll(page, 'Throws');
  await tick(page, STUDENTS);
  await addVisitor(page, VISITOR);
  await leaveRoll(page);
  await openSession(page, 'Throws');

  const pdf = await classPdf(page);

  expect(pdf.paper).toEqual(LETTER);
  expect(pdf.lines).toEqual(
    expect.arrayContaining(['Throws', today, '6:00 PM – 7:30 PM', 'Training', `5 ${VISITOR} Visitor`]),
  );
  for (const name of LEFT_TO_RIGHT) expect(pdf.text).toContain(name);
  // The page is read from left to right, so a name that is drawn the right way round comes back reversed.
  expect(pdf.lines).toContain(`3 ${[...ARABIC].reverse().join('')}`);
  expect(pdf.lines.filter((line) => line.endsWith('Visitor'))).toHaveLength(1);
  expect(pdf.text).not.toContain('Away Today');
});
