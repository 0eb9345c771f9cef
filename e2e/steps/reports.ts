import type { Page } from '@playwright/test';
import { button, openTab } from './controls';

/** Starts wherever the tabs show. */
export async function showReports(page: Page, period: string, grain: 'Weekly' | 'Monthly') {
  await openTab(page, 'Reports');
  await button(page, 'Choose a period').click();
  await page.getByRole('radio', { name: period }).click();
  await page.getByRole('tab', { name: grain }).click();
}

export const showSubject = (page: Page, name: 'Attendance' | 'People' | 'Money') =>
  page.getByRole('tablist', { name: 'Report on' }).getByRole('tab', { name }).click();

export const chart = (page: Page, title: string) => page.getByRole('region', { name: title, exact: true });

/** The figures of the chosen week or month, which at first is the latest. */
export const chartValues = (page: Page, title: string) => chart(page, title).getByRole('status');
