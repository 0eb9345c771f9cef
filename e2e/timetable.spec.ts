import { expect } from '@playwright/test';
import { button, shown } from './steps/controls';
import { printedBy } from './steps/documents';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

test('a two-week closure takes at most 8 taps, and one Undo', { tag: '@mat' }, async ({ sampleClub }) => {
  const { device, rows } = await sampleClub('typical', { viewport: { width: 360, height: 740 } });
  const { page } = device;
  const closed = button(page, /, Closed: Holidays$/);
  const planned = button(page, /^(?!Today|Take attendance).*, Planned$/);
  const nextWeek = () => button(page, 'Next week').click();
  async function closeForTwoWeeks() {
    await button(page, 'Timetable').click();
    await button(page, 'Add a closure').click();
    await page.getByRole('checkbox', { name: /^Next / }).click();
    await page.getByRole('checkbox', { name: 'Two weeks' }).click();
    await button(page, 'Holidays').click();
    await button(page, 'Add a closure').click();
    await expect(button(page, /^Closed: Holidays/)).toBeVisible();
  }

  const taps = await countTaps(page);
  await closeForTwoWeeks();
  expect(await taps()).toBeLessThanOrEqual(8);

  await button(page, 'Undo').click();
  await expect(button(page, /^Closed: Holidays/)).toBeHidden();
  await button(page, 'Back').click();
  await shown(page, 'Week').click();
  await nextWeek();
  await nextWeek();
  await expect(planned).not.toHaveCount(0);
  await expect(closed).toHaveCount(0);

  await closeForTwoWeeks();
  const { text, pages } = await printedBy(page, () => button(page, 'Timetable PDF').click());
  expect(pages).toHaveLength(1);
  for (const { title, endDate, count } of rows.series) if (!endDate && !count) expect(text).toContain(title);
  expect(text).toMatch(/Holidays/i);

  await button(page, 'Back').click();
  await expect(closed).not.toHaveCount(0);
  await expect(planned).toHaveCount(0);
  await closed.last().click();
  await expect(shown(page, /^The club is closed .*: Holidays$/)).toBeVisible();
  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  await expect(planned).toHaveCount(1);
  await nextWeek();
  await expect(closed).toHaveCount(0);
});
