import { expect } from '@playwright/test';
import { button, openTab, shown } from './steps/controls';
import { printedBy } from './steps/documents';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

test('40 promotions take at most 50 taps from launch, and one Undo', { tag: '@mat' }, async ({ sampleClub }) => {
  // Tall enough to draw forty rows at once. Scrolling is not a tap.
  const { page } = (await sampleClub('typical', { viewport: { width: 360, height: 4600 } })).device;
  await page.reload();
  const taps = await countTaps(page);
  await openTab(page, 'Students');
  await button(page, /^Grading/).click();
  const summary = shown(page, /^\d+ ready · \d+ nearly$/);
  const before = (await summary.textContent()) as string;

  const unticked = page.getByRole('checkbox', { name: /Ready · /, checked: false });
  for (let ticked = 1; ticked <= 40; ticked++) {
    await unticked.first().click();
    await expect(button(page, new RegExp(`^Promote ${ticked} student`))).toBeVisible();
  }
  await button(page, 'Promote 40 students').click();
  await button(page.getByRole('dialog'), 'Promote').click();
  await expect(shown(page, /^40 promotions recorded/)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(50);

  const { pages } = await printedBy(page, () => button(page, 'Certificates').click());
  expect(pages.map((text) => text.includes('Certificate of Promotion'))).toEqual(Array(40).fill(true));

  await button(page, 'Undo').click();
  await expect(summary).toHaveText(before);
  // The ticks are kept, and Back asks before it drops them, so the same forty can be promoted again.
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Promote 40 students').click();
  await button(page.getByRole('dialog'), 'Promote').click();
  await button(page, 'Done').click();
  await expect(summary).toHaveText(new RegExp(`^${Number.parseInt(before, 10) - 40} ready`));
});
