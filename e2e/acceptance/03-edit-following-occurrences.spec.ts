import { expect } from '@playwright/test';
import { button, fill, shown } from '../steps/controls';
import { chipsOf, expectTimes, startClubWithSeries } from '../steps/series';
import { test } from '../world/fixtures';

test('3. Edit following occurrences', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice({ viewport: { width: 1280, height: 900 }, timezoneId: 'America/Los_Angeles' });
  await startClubWithSeries(page, mailbox);

  await chipsOf(page, 'Judo').nth(2).click();
  await button(page, 'Edit').click();
  await fill(page, { 'Start time': '19:00' });
  await button(page, 'Save').click();
  await button(page, 'This and following').click();
  await expect(shown(page, '19:00 – 20:30')).toBeVisible();
  await button(page, 'Back').click();

  await expectTimes(page, 'Judo', [...Array(2).fill('18:00'), ...Array(6).fill('19:00')]);
});
