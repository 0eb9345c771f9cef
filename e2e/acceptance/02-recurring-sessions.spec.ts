import { expect } from '@playwright/test';
import { button, shown } from '../steps/controls';
import { chipsOf, expectTimes, startClubWithSeries } from '../steps/series';
import { test } from '../world/fixtures';

test('2. Recurring sessions', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice({ viewport: { width: 1280, height: 900 }, timezoneId: 'Pacific/Auckland' });
  await startClubWithSeries(page, mailbox);
  await expectTimes(page, 'Judo', Array(8).fill('18:00'));

  for (const [index, day] of [
    [0, /^Monday,? 1 March 2027$/],
    [7, /^Wednesday,? 24 March 2027$/],
  ] as const) {
    await chipsOf(page, 'Judo').nth(index).click();
    await expect(shown(page, day)).toBeVisible();
    await expect(shown(page, 'Every week on Monday, Wednesday, until 24 March 2027')).toBeVisible();
    await button(page, 'Back').click();
  }
});
