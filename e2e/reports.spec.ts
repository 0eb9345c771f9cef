import { expect } from '@playwright/test';
import { button } from './steps/controls';
import { chart, chartValues, showReports, showSubject } from './steps/reports';
import { test } from './world/fixtures';

test('a tapped column gives the figures that the table has, and every student can be found', async ({ sampleClub }) => {
  const { page } = (await sampleClub('small')).device;
  await showReports(page, 'Last year', 'Monthly');
  await showSubject(page, 'Money');
  const income = chart(page, 'Income');
  const values = chartValues(page, 'Income');
  await expect(values).toHaveText(/^December/);
  await income.getByRole('img', { name: 'Chart of Income' }).click({ position: { x: 2, y: 90 } });
  await expect(values).toHaveText(/^January/);
  await button(income, 'Later in Income').click();
  await expect(values).toHaveText(/^February/);
  const [month, amount] = (await values.textContent()).split('Income ');

  await button(income, 'Show Income as a table').click();
  await expect(income.getByRole('rowheader')).toHaveCount(1 + 12);
  await expect(income.getByRole('row', { name: month }).getByRole('cell')).toHaveText(amount);

  await showSubject(page, 'Attendance');
  const trainings = chart(page, 'Trainings per student');
  const name = await trainings.getByRole('rowheader').nth(3).textContent();
  const count = await trainings.getByRole('cell').nth(3).textContent();
  await button(trainings, /^Show all \d+$/).click();
  const all = page.getByRole('dialog');
  await all.getByRole('searchbox').fill(name);
  await expect(all.getByRole('cell')).toHaveText([count]);
});
