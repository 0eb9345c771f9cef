import { expect } from '@playwright/test';
import type { Session } from '@rollbook/core/tables/tables';
import { button, expectBadge } from './steps/controls';
import { test } from './world/fixtures';

test('a browser that is out of space says so, and saves again once there is room', async ({ sampleClub }) => {
  const { device, today, rows } = await sampleClub('small');
  const { page } = device;
  const session = rows.sessions.find(({ startsAt, status }) => startsAt >= today && status === 'planned') as Session;
  await page.goto(`/sessions/${session.id}`);
  await button(page, 'Take attendance').click();
  const row = page.getByRole('checkbox').first();
  await expect(row).not.toBeChecked();
  const browser = await page.context().newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize });

  await setQuota(1);
  // Files that are already open keep the room that the browser gave them.
  await page.reload();
  await row.click();
  await expect(page.getByText(/This device is out of space, so nothing was saved/)).toBeVisible();
  await expect(row).not.toBeChecked();

  await setQuota();
  const sent = page.waitForResponse((answer) => answer.url().includes('/sync/push') && answer.ok());
  await row.click();
  await expect(row).toBeChecked();
  await sent;
  await page.reload();
  await expect(row).toBeChecked();
  await page.goto('/');
  await expectBadge(page, 'Synced');
});
