import { expect, type Page } from '@playwright/test';
import { createClub, expectCalendar } from './steps/account';
import { button, openTab, shown } from './steps/controls';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

async function restoreFrom(page: Page, path: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Restore a backup').click()]);
  await chooser.setFiles(path);
}

test('a club on one device is reminded of a backup, which restores on another', async ({ newDevice }) => {
  const { page } = await newDevice();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Browser.grantPermissions', { permissions: ['durableStorage'] });
  // The app asks once, at launch.
  await page.reload();
  await button(page, 'Start on this device').click();
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Élodie Żak']);
  await openTab(page, 'Calendar');
  const reminder = shown(page, /entries that are in no backup/);
  await expect(reminder).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Make a backup').click()]);
  expect(download.suggestedFilename()).toMatch(/^North Dojo Backup [\d-]{10}\.rollbook$/);
  await expect(reminder).toBeHidden();

  const other = (await newDevice()).page;
  await restoreFrom(other, 'package.json');
  await expect(shown(other, /not a club’s backup/)).toBeVisible();
  await button(other, 'Done').click();
  await restoreFrom(other, await download.path());
  await expectCalendar(other);
  await openTab(other, 'Students');
  await expect(button(other, /Élodie Żak/)).toBeVisible();
});
