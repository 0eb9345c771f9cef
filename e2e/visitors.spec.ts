import { expect } from '@playwright/test';
import { button, openTab, shown } from './steps/controls';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

test('a visitor becomes a student in at most 4 taps from launch', { tag: '@mat' }, async ({ sampleClub }) => {
  const { device, rows } = await sampleClub('typical', { viewport: { width: 360, height: 740 } });
  const { page } = device;
  const startOf = new Map(rows.sessions.map(({ id, startsAt }) => [id, startsAt]));
  const [latest] = rows.attendance
    .filter(({ visitorId }) => visitorId)
    .sort((a, b) => String(startOf.get(b.sessionId)).localeCompare(String(startOf.get(a.sessionId))));
  const name = latest?.visitorName as string;
  const visits = rows.attendance.filter(({ visitorId }) => visitorId === latest?.visitorId).length;

  const taps = await countTaps(page);
  await openTab(page, 'Students');
  await button(page, /^Visitors/).click();
  await shown(page, name).click();
  await button(page, 'Make student').click();
  await expect(shown(page, `${name} is now a student`)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(4);
  await expect(page).toHaveURL(/\/students\/visitors$/);
  await expect(shown(page, name)).toBeHidden();

  await button(page, 'Undo').click();
  await expect(button(page, new RegExp(`${name}.*${visits} visit`))).toBeVisible();
});
