import { expect, type Page } from '@playwright/test';
import { createClub, openClub, signIn } from './steps/account';
import { expectBadge } from './steps/controls';
import { expectCount, leaveRoll, openRoll, planSession, rollRow } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const CLASS = 'Fundamentals';
const STUDENT = 'Ana Silva';

async function expectMark(page: Page, checked: boolean) {
  await expect(rollRow(page, STUDENT)).toBeChecked({ checked });
  await expectCount(page, Number(checked));
}

test('un-marking and marking again survive each sync, east and west of the club', async ({ newDevice, mailbox }) => {
  const home = await newDevice();
  await signIn(home.page, mailbox, 'owner@example.com');
  await createClub(home.page, 'North Dojo');
  await addStudents(home.page, [STUDENT]);
  await planSession(home.page, CLASS);
  await expectBadge(home.page, 'Synced');
  await openRoll(home.page, CLASS);

  // At every hour, one of the two is on another date than London.
  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    await test.step(timezoneId, async () => {
      const abroad = await newDevice({ timezoneId });
      const { page } = abroad;
      await signIn(page, mailbox, 'owner@example.com');
      await openClub(page, 'North Dojo');
      await openRoll(page, CLASS);
      for (const checked of [true, false, true, false]) {
        await rollRow(page, STUDENT).click();
        await expectMark(page, checked);
        await leaveRoll(page);
        await expectBadge(page, 'Synced');
        await openRoll(page, CLASS);
        await expectMark(page, checked);
        // Regaining the network brings the next sync sooner than its minute.
        await home.goOffline();
        await home.goOnline();
        await expectMark(home.page, checked);
      }
      await abroad.close();
    });
  }
});
