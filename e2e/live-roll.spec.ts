import { expect } from '@playwright/test';
import { shareClub } from './steps/instructors';
import { expectCount, openRoll, planSession, rollRow, tick } from './steps/sessions';
import { test } from './world/fixtures';

test("a colleague's mark appears on an open roll by itself", async ({ newDevice, mailbox, server }) => {
  const [{ page: owner }, { page: ben }] = await Promise.all([newDevice(), newDevice()]);
  // Ben's 60-second poll never fires, so all that reaches him comes by the long poll.
  await ben.addInitScript(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (work: () => void, delay?: number) => (delay === 60_000 ? 0 : setTimeout(work, delay)),
    });
  });
  await ben.reload();
  await shareClub(owner, ben, mailbox);
  await planSession(owner, 'Randori');
  for (const page of [owner, ben]) await openRoll(page, 'Randori');
  await expectCount(ben, 0);

  await tick(owner, ['Ana Silva']);
  await expect(rollRow(ben, 'Ana Silva')).toBeChecked();
  await expectCount(ben, 1);

  await test.step('and still does after the server has restarted', async () => {
    await server.kill();
    await server.start();
    await rollRow(owner, 'Ana Silva').click();
    await expect(rollRow(ben, 'Ana Silva')).not.toBeChecked();
  });
});
