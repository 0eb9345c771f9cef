import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, choose, expectBadge, openTab, shown } from './steps/controls';
import { waitForSync } from './steps/instructors';
import { paymentRows, recordPayment } from './steps/payments';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

test('the Sync screen shows what waits, and what was set aside is fixed', async ({ newDevice, mailbox, server }) => {
  const device = await newDevice();
  const { page } = device;
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Ana Silva', 'Bo Lund']);
  await waitForSync(page);
  await button(page, 'Synced').click();
  await expect(shown(page, 'Nothing is waiting.')).toBeVisible();
  await button(page, 'Back').click();

  await test.step('offline, the last sync and the pending entries outlive a restart', async () => {
    await device.goOffline();
    await recordPayment(page, { payer: 'Ana Silva', amount: '50' });
    await recordPayment(page, { payer: 'Ana Silva', amount: '20' });
    await expect(page.getByRole('status').filter({ hasText: 'You are offline' })).toBeAttached();
    await openTab(page, 'Club');
    await button(page, 'Sync').click();
    await page.reload();
    await expect(shown(page, 'You are offline')).toBeVisible();
    await expect(shown(page, /^Last synced /)).toBeVisible();
    await expect(shown(page, 'Added: Payment of £50.00 by Ana Silva')).toBeVisible();
  });

  await test.step('the server has lost their student, so the payments are set aside', async () => {
    server.runSql(`DELETE FROM students WHERE firstName = 'Ana'`);
    await device.goOnline();
    await expect(shown(page, 'Its student is not in the club.')).toHaveCount(2);
    await button(page, 'Back').click();
    await expectBadge(page, '2 set aside');
    await button(page, '2 set aside').click();
  });

  await test.step('one is discarded, and the other goes to another student', async () => {
    const entry = (amount: string) => page.getByRole('group', { name: `Added: Payment of £${amount} by Ana Silva` });
    await button(entry('20.00'), 'Discard').click();
    await button(entry('50.00'), 'Fix').click();
    await choose(page, 'Give it to another student', 'Bo Lund');
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(shown(page, 'Everything is synced')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Payments');
    await expect(paymentRows(page, 'Bo Lund')).toContainText('£50.00');
    await expect(paymentRows(page, 'Ana Silva')).toBeHidden();
  });
});
