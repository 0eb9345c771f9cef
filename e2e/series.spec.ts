import { expect } from '@playwright/test';
import { button, fill, shown } from './steps/controls';
import { chipsOf, expectTimes, startClubWithSeries } from './steps/series';
import { test } from './world/fixtures';

test('one session of a series is changed alone, and the rest are deleted and brought back', async ({
  newDevice,
  mailbox,
}) => {
  const { page } = await newDevice({ viewport: { width: 1280, height: 900 } });
  await startClubWithSeries(page, mailbox);

  await chipsOf(page, 'Judo').nth(3).click();
  await button(page, 'Edit').click();
  await fill(page, { 'Start time': '17:00' });
  await button(page, 'Save').click();
  await button(page, 'This one only').click();
  await expect(shown(page, '17:00 – 18:30')).toBeVisible();
  await button(page, 'Back').click();
  const times = ['18:00', '18:00', '18:00', '17:00', '18:00', '18:00', '18:00', '18:00'];
  await expectTimes(page, 'Judo', times);

  await chipsOf(page, 'Judo').nth(2).click();
  await button(page, 'More').click();
  await shown(page, 'Delete session').click();
  await button(page, 'This and following').click();
  await expectTimes(page, 'Judo', times.slice(0, 2));
  await button(page, 'Undo').click();
  await expectTimes(page, 'Judo', times);
});
