import { expect } from '@playwright/test';
import { button, field, fill, openTab } from './steps/controls';
import { test } from './world/fixtures';

test('no way out of an editor drops typed text without asking', async ({ sampleClub }) => {
  const { device } = await sampleClub('small', { viewport: { width: 1280, height: 800 } });
  const { page } = device;
  const browserBack = () => page.evaluate(() => history.back());
  await openTab(page, 'Students');
  await button(page, 'Add student').click();
  await fill(page, { 'First name': 'Ana' });

  for (const leave of [browserBack, () => button(page, 'Back').click(), () => openTab(page, 'Club')]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'First name')).toHaveValue('Ana');
    await expect(page).toHaveURL('/students/new');
  }

  await browserBack();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add student')).toBeVisible();
  await browserBack();
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});
