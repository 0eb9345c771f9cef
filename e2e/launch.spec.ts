import { expect } from '@playwright/test';
import { test } from './world/fixtures';

test('a link keeps its screen and its address through a reload and a move to another tab', async ({
  sampleClub,
  server,
}) => {
  const { page } = (await sampleClub('small')).device;
  const link = `${server.url}/club`;
  const invite = { name: 'Invite an instructor' };

  await page.goto(link);
  await expect(page.getByRole('button', invite)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', invite)).toBeVisible();
  await expect(page).toHaveURL(link);

  const otherTab = await page.context().newPage();
  await otherTab.goto(link);
  await otherTab.getByRole('button', { name: 'Use here' }).click();
  await expect(otherTab.getByRole('button', invite)).toBeVisible();
  await expect(otherTab).toHaveURL(link);
  await expect(page.getByText('Rollbook is open in another tab')).toBeVisible();
});
