import { expect, type Page } from '@playwright/test';
import { button, fill, openTab, save, shown } from './controls';

/** Each name is a first and a last name. Ends on the list of students. */
export async function addStudents(page: Page, names: string[]) {
  await openTab(page, 'Students');
  await button(page, 'Add student').first().click();
  for (const [added, name] of names.entries()) {
    if (added > 0) {
      await button(page, 'Save and add another').click();
      await expect(shown(page, `${added} added so far`)).toBeVisible();
    }
    const [first, last] = name.split(' ');
    await fill(page, { 'First name': first, 'Last name': last });
  }
  await save(page);
}

export const studentRow = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

export async function openStudent(page: Page, name: string) {
  await openTab(page, 'Students');
  await studentRow(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export const showStudentTab = (page: Page, name: 'Overview' | 'Attendance' | 'Payments' | 'Promotions') =>
  page.getByRole('tablist', { name: 'About the student' }).getByRole('tab', { name }).click();

export const expectSessionsAtRank = (page: Page, count: number) =>
  expect(shown(page.getByRole('group', { name: 'Sessions at current rank' }), String(count))).toBeVisible();

export const promotionRows = (page: Page) => page.getByRole('list', { name: 'Promotions' }).getByRole('listitem');
