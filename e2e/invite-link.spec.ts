import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createClub, expectCalendar, signIn } from './steps/account';
import { button, expectProblem, fill, openTab, shown } from './steps/controls';
import { test } from './world/fixtures';
import type { Mailbox } from './world/mailbox';

/** Reads the QR code from the screen, as a camera would. */
async function scanInvite(page: Page) {
  await openTab(page, 'Club');
  await button(page, 'Invite an instructor').click();
  const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: /^QR code/ }).screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })?.data ?? '';
}

async function signInToJoin(page: Page, mailbox: Mailbox, email: string) {
  await fill(page, { 'E-mail address': email });
  await button(page, 'Send code').click();
  await fill(page, { 'Sign-in code': await mailbox.takeCode(email) });
  await button(page, 'Sign in').click();
  await expect(button(page, 'Join club')).toBeVisible();
}

test('an invite’s QR code is a link that signs in and joins, once', async ({ newDevice, mailbox, server }) => {
  const { page: owner } = await newDevice({ colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write'] });
  await signIn(owner, mailbox, 'owner@example.com');
  await createClub(owner, 'North Dojo');
  const link = await scanInvite(owner);
  const code = await shown(owner.getByRole('dialog'), /^[A-Z\d]{8}$/).innerText();
  expect(link).toBe(`${server.url}/join#${code}`);
  await button(owner, 'Copy link').click();
  await expect(button(owner, 'Copied')).toBeVisible();
  expect(await owner.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const { page } = await newDevice();
  await page.goto(link);
  await expect(shown(page, 'You are invited to a club. Sign in to join it.')).toBeVisible();
  await page.reload();
  await signInToJoin(page, mailbox, 'ben@example.com');
  await page.reload();
  await button(page, 'Join club').click();
  await expectCalendar(page);
  await expect(shown(page, 'North Dojo').first()).toBeVisible();
  expect(page.url()).toBe(`${server.url}/`);

  await page.goto(link);
  await button(page, 'Join club').click();
  await expect(shown(page, 'You are already in North Dojo')).toBeVisible();
  await expectCalendar(page);

  const { page: latecomer } = await newDevice();
  await button(latecomer, 'Start on this device').click();
  await createClub(latecomer, 'South Dojo');
  await latecomer.goto(link);
  await button(latecomer, 'Sign in to join').click();
  await signInToJoin(latecomer, mailbox, 'cleo@example.com');
  await button(latecomer, 'Join club').click();
  await expectProblem(latecomer, 'Invite code', /unknown, used or expired/);

  await button(owner, 'Done').click();
  await latecomer.goto(await scanInvite(owner));
  await button(latecomer, 'Join club').click();
  await expectCalendar(latecomer);
  await expect(shown(latecomer, 'North Dojo').first()).toBeVisible();
  expect(server.log).not.toContain(code);
});
