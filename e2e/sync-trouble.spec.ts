import { expect } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, expectBadge, expectProblem, fill, openTab, shown } from './steps/controls';
import { openInstructors, reconnect, shareClub, waitForSync } from './steps/instructors';
import { expectPayments, paymentRows, recordPayment } from './steps/payments';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

test('a failing server and a rejected token are shown, and lose nothing', async ({ newDevice, mailbox, server }) => {
  const device = await newDevice();
  const { page } = device;
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await expectBadge(page, 'Synced');

  await test.step('after three failures the badge offers Retry, but not while offline', async () => {
    server.runSql('ALTER TABLE clubLogs RENAME TO broken');
    await addStudents(page, ['Ana Silva']);
    await openTab(page, 'Calendar');
    await button(page, 'Sync failed · Retry').click();
    await button(page, 'Sync now').click();
    await expect(shown(page, /^Sync failed again/)).toBeVisible();
    await button(page, 'Back').click();
    await device.goOffline();
    await expectBadge(page, 'Offline · pending 1');
    server.runSql('ALTER TABLE broken RENAME TO clubLogs');
    await device.goOnline();
    await expectBadge(page, 'Synced');
  });

  await test.step('a server with a new signing key asks for a sign-in, which can wait', async () => {
    await server.kill();
    server.runSql('DELETE FROM secrets');
    await server.start();
    await reconnect(device);
    await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
    await button(page, 'Continue offline').click();
    await addStudents(page, ['Bo Lund']);
    await expect(shown(page, 'Ana Silva')).toBeVisible();

    await openTab(page, 'Calendar');
    await button(page, 'Sign in to sync').click();
    await button(page, 'Send code').click();
    await fill(page, { 'Sign-in code': await mailbox.takeCode('owner@example.com') });
    await button(page, 'Sign in').click();
    await expectBadge(page, 'Synced');
    await openTab(page, 'Students');
    await expect(shown(page, 'Bo Lund')).toBeVisible();
  });
});

test('an instructor is told what the owner deleted, down to the club itself', async ({ newDevice, mailbox }) => {
  const owner = await newDevice();
  const ben = await newDevice();
  await shareClub(owner.page, ben.page, mailbox);

  await test.step('a deletion beats an offline edit, and its notice follows the user until dismissed', async () => {
    await recordPayment(ben.page, { payer: 'Ana Silva', amount: '50' });
    await waitForSync(ben.page);
    await ben.goOffline();
    await openTab(ben.page, 'Payments');
    await paymentRows(ben.page, 'Ana Silva').click();
    await fill(ben.page, { Amount: '55' });
    await button(ben.page, 'Save').click();
    await expectPayments(ben.page);

    await reconnect(owner);
    await openTab(owner.page, 'Payments');
    await paymentRows(owner.page, 'Ana Silva').click();
    await button(owner.page, 'Delete payment').click();
    await expectPayments(owner.page);
    await waitForSync(owner.page);

    await ben.goOnline();
    const notice = ben.page.getByRole('alert').filter({ hasText: 'dropped: Payment of £55.00 by Ana Silva' });
    await expect(notice).toBeVisible();
    await openInstructors(ben.page);
    await expect(button(ben.page, /^(Remove|Invite)/)).toBeHidden();
    await ben.page.reload();
    await button(notice, 'Dismiss').click();
    await expect(notice).toBeHidden();
  });

  await test.step('the owner withdraws an invite', async () => {
    const { page } = owner;
    await openInstructors(page);
    await button(page, 'Invite an instructor').click();
    await button(page, 'Done').click();
    await button(page, /^Withdraw/).click();
    await expect(shown(page, /^None\./)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the club is deleted only by its name', async () => {
    await button(owner.page, /^Delete club/).click();
    const dialog = owner.page.getByRole('dialog');
    const label = 'Type the club’s name to confirm';
    await fill(dialog, { [label]: 'North' });
    await button(dialog, 'Delete club').click();
    await expectProblem(dialog, label, /^That is not the club’s name/);
    await fill(dialog, { [label]: 'North Dojo' });
    await button(dialog, 'Delete club').click();
    await expect(shown(owner.page, 'Open your first roll book')).toBeVisible();

    await reconnect(ben);
    await expect(shown(ben.page, 'You no longer have access to this club')).toBeVisible();
    await expect(shown(ben.page, /^Its owner deleted it/)).toBeVisible();
  });
});
