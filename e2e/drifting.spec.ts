import { expect } from '@playwright/test';
import { button, openTab } from './steps/controls';
import { test } from './world/fixtures';

test('a drifting student is written to, archived and brought back', { tag: '@mat' }, async ({ sampleClub }) => {
  const { page } = (await sampleClub('typical')).device;
  await openTab(page, 'Students');
  await button(page, /^Drifting, \d+ students$/).click();
  await expect(button(page, /Used to come about .+\.\s*Last came /).first()).toBeVisible();

  await button(page, /^Write to or call /)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('we have missed');
  await button(page.getByRole('dialog'), 'Close').click();

  const archive = button(
    page,
    await button(page, /^Archive /)
      .first()
      .getAttribute('aria-label'),
  );
  await archive.click();
  await expect(archive).toBeHidden();
  await button(page, 'Undo').click();
  await expect(archive).toBeVisible();
});
