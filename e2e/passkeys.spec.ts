import { expect, type Page } from '@playwright/test';
import { createClub, signIn } from './steps/account';
import { button, openTab } from './steps/controls';
import { test } from './world/fixtures';

async function plugInAuthenticator(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(page: Page) {
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
}

async function openPasskeys(page: Page) {
  await openTab(page, 'Club');
  await page.getByRole('button', { name: /^Your account/ }).click();
}

test('a passkey signs in, once for each challenge, until it is removed', async ({ newDevice, mailbox, server }) => {
  const { page } = await newDevice();
  await plugInAuthenticator(page);
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('alert')).toContainText('No passkey was used');

  await signIn(page, mailbox, 'ana@example.com');
  await createClub(page, 'North Dojo');
  await openPasskeys(page);
  await button(page, 'Add a passkey').click();
  await expect(page.getByText(/^Added /)).toBeVisible();
  await signOut(page);

  const verifying = page.waitForRequest('/auth/passkey/verify');
  await button(page, 'Use a passkey').click();
  await page.getByRole('button', { name: 'North Dojo' }).click();
  const replay = await fetch(`${server.url}/auth/passkey/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: (await verifying).postData(),
  });
  expect(replay.status).toBe(401);

  await openPasskeys(page);
  await page.getByRole('button', { name: /^Remove .*Last used/ }).click();
  await expect(page.getByText('You have no passkeys yet.')).toBeVisible();
  await signOut(page);
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('alert')).toContainText('That passkey does not work here');
  await expect(button(page, 'Retry')).toBeVisible();
});

test('a browser without passkeys is not offered one', async ({ newDevice }) => {
  const { page } = await newDevice();
  await expect(button(page, 'Use a passkey')).toBeVisible();
  await page.addInitScript(() => Reflect.deleteProperty(window, 'PublicKeyCredential'));
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(button(page, 'Use a passkey')).toBeHidden();
});
