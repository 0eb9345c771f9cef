import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { button, openTab, shown } from '../steps/controls';
import { addRanks, openSetting } from '../steps/settings';
import { test } from '../world/fixtures';

test('1. Empty start', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();
  await signIn(page, mailbox, 'owner@example.com');
  await expect(shown(page, 'Open your first roll book')).toBeVisible();

  await createClub(page, 'North Dojo');
  await addRanks(page, ['White', 'Blue', 'Black']);
  await expect(page.getByRole('heading', { name: 'North Dojo' })).toBeVisible();
  await openSetting(page, 'Belts');
  await expect(button(page, /Up to 4 stripes/)).toHaveText([/^White/, /^Blue/, /^Black/]);
  await button(page, 'Back').click();

  await openTab(page, 'Calendar');
  await expect(shown(page, 'No sessions yet – plan your first one.')).toBeVisible();
});
