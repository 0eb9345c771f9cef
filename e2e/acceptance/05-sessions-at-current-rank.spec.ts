import { expect, type Page } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { button } from '../steps/controls';
import { leaveRoll, openRoll, planSession, tick } from '../steps/sessions';
import { addStudents, expectSessionsAtRank, openStudent, promotionRows, showStudentTab } from '../steps/students';
import { test } from '../world/fixtures';

const ANA = 'Ana Silva';

async function attend(page: Page, title: string) {
  await planSession(page, title);
  await openRoll(page, title);
  await tick(page, [ANA]);
  await leaveRoll(page);
}

test('5. Sessions at current rank', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice({ viewport: { width: 1280, height: 800 } });
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo', { belts: 'Adult BJJ' });
  await addStudents(page, [ANA]);
  for (const title of ['Guard', 'Mount', 'Escapes', 'Takedowns', 'Sweeps']) await attend(page, title);
  await openStudent(page, ANA);
  await expectSessionsAtRank(page, 5);

  await button(page, 'Promote').click();
  await button(page, 'Save').click();
  await expectSessionsAtRank(page, 0);
  await attend(page, 'Sparring');

  await openStudent(page, ANA);
  await expectSessionsAtRank(page, 1);
  await showStudentTab(page, 'Promotions');
  await expect(promotionRows(page)).toHaveText([/^White/]);
});
