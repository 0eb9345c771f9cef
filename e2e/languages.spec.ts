import { expect } from '@playwright/test';
import { button, fill } from './steps/controls';
import { test } from './world/fixtures';

test('a German device starts in German, switches to French offline, and keeps it', async ({ newDevice }) => {
  const device = await newDevice({ locale: 'de-DE' });
  const { page } = device;
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  await button(page, 'Auf diesem Gerät starten').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(
    loaded.filter((url) => url.includes('/index-')),
    'languages read at launch',
  ).toHaveLength(1);
  await button(page, 'Verein anlegen').click();
  await fill(page, { Vereinsname: 'Dojo Nord', Sportart: 'Judo' });
  await button(page, 'Verein anlegen').click();
  await tab('Verein').click();
  await expect(button(page, /Montag/)).toBeVisible();

  await device.goOffline();
  await button(page, /^Sprache/).click();
  await button(page, 'Français').click();
  await expect(tab('Élèves')).toBeVisible();
  await expect(button(page, /lundi/)).toBeVisible();

  await page.reload();
  await expect(button(page, /^Langue/)).toContainText('Français');
  await expect(button(page, /lundi/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});
