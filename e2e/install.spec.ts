import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect } from '@playwright/test';
import { writeServiceWorker } from '../scripts/build/web';
import { BUILD_DIR, SERVER_BUNDLE, WEB_DIR } from '../scripts/paths';
import { createClub, signIn } from './steps/account';
import { button, expectBadge, field, fill, openTab, save, shown } from './steps/controls';
import { addStudents } from './steps/students';
import { test as base } from './world/fixtures';

/** The server runs from a copy of the build, which a test may change. */
const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  program: async ({}, use) => {
    const copy = await mkdtemp(join(BUILD_DIR, 'copy-'));
    await cp(WEB_DIR, join(copy, 'web'), { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await cp(SERVER_BUNDLE, join(copy, 'server.js'));
    await use(join(copy, 'server.js'));
    await rm(copy, { recursive: true });
  },
});

async function releaseSecondVersion(webDir: string) {
  const page = join(webDir, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('<body>', '<body data-version="2">'));
  await writeServiceWorker(webDir);
}

test('a new version waits for an open form, and keeps pending entries', async ({ newDevice, mailbox, program }) => {
  const device = await newDevice();
  const { page } = device;
  const secondVersion = page.locator('body[data-version="2"]');
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await expectBadge(page, 'Synced');
  await openTab(page, 'Students');
  await button(page, 'Add student').first().click();
  await fill(page, { 'First name': 'Ana' });

  await device.goOffline();
  await releaseSecondVersion(join(dirname(program), 'web'));
  await device.goOnline();
  await expect.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)).toBe(true);
  await expect(field(page, 'First name')).toHaveValue('Ana');
  await expect(button(page, 'Update')).toBeHidden();

  await device.goOffline();
  await save(page);
  await openTab(page, 'Calendar');
  await expectBadge(page, 'Offline · pending 1');
  await expect(secondVersion).toHaveCount(0);
  await button(page, 'Update').click();
  await expect(secondVersion).toHaveCount(1);
  await expectBadge(page, 'Offline · pending 1');
  await expect(button(page, 'Update')).toBeHidden();
  await device.goOnline();
  await expectBadge(page, 'Synced');
});

test('the app can be installed, and warns while entries exist only in the browser', async ({ newDevice, mailbox }) => {
  const device = await newDevice();
  const { page } = device;
  const warning = shown(page, /only in this browser/);
  const browser = await page.context().newCDPSession(page);
  await signIn(page, mailbox, 'owner@example.com');
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    url: expect.stringMatching(/manifest/),
  });
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await createClub(page, 'North Dojo');
  await expectBadge(page, 'Synced');
  await device.goOffline();
  await expect(warning).toBeHidden();
  await addStudents(page, ['Ana Silva']);
  await openTab(page, 'Calendar');
  await expect(warning).toHaveText('1 entry exists only in this browser, which may clear it.');
  await device.goOnline();
  await expect(warning).toBeHidden();

  await device.goOffline();
  await addStudents(page, ['Ben Okafor']);
  await openTab(page, 'Calendar');
  await expect(warning).toBeVisible();
  await browser.send('Browser.grantPermissions', { permissions: ['durableStorage'] });
  await page.reload();
  await expectBadge(page, 'Offline · pending 1');
  await expect(warning).toBeHidden();

  await browser.send('Browser.resetPermissions');
  await page.reload();
  await button(page, 'What helps').click();
  await expect(button(page.getByRole('dialog'), 'Sync now')).toBeVisible();
  await expect(shown(page.getByRole('dialog'), /storage of an installed app/)).toBeVisible();
  await button(page, 'Remind me in a week').click();
  await expect(warning).toBeHidden();
  await page.reload();
  await expectBadge(page, 'Offline · pending 1');
  await expect(warning).toBeHidden();
});
