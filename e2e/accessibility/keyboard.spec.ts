import { expect, type Locator, type Page } from '@playwright/test';
import { button, field } from '../steps/controls';
import { openDemo } from '../tour/journeys';
import { settle } from '../tour/walk';
import { test } from '../world/fixtures';

/** The roll has two columns in it. */
const SMALL_WINDOW = { width: 900, height: 560 };
const MOST_TABS = 120;
const LONGER_THAN_ANY_TOAST = 60_000;

const heading = (page: Page, name?: string) => page.getByRole('heading', { level: 1, name, exact: true });
const mainTab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name });

/** Nothing on the way may be hidden, and the control must show a ring. */
async function tabTo(control: Locator, key = 'Tab') {
  const page = control.page();
  await expect(control).toBeAttached();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press(key);
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]')?.tagName)).toBeUndefined();
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

test('a laptop needs no mouse', { tag: '@a11y' }, async ({ newDevice, mailbox }) => {
  const { page } = await newDevice({ viewport: SMALL_WINDOW, reducedMotion: 'reduce' });
  const { keyboard } = page;
  const focused = page.locator(':focus');
  for (const step of openDemo) await step(page, mailbox);

  await test.step('the roll starts at its heading, and Tab goes through it in order, also where its rows are reused', async () => {
    await tabTo(button(page, /^Take attendance: All levels/));
    await keyboard.press('Enter');
    await expect(button(page, 'Add visitor')).toBeVisible();
    await expect(heading(page)).toBeFocused();
    const rows = page.getByRole('checkbox');
    await tabTo(rows.first());
    await keyboard.press('Space');
    await expect(focused).toBeChecked();
    await expect(page.getByRole('status').filter({ hasText: 'present' })).toHaveCount(0);

    const drawnAtFirst = await rows.count();
    const places: number[] = [];
    while (places.length <= drawnAtFirst + 4) {
      await expect(button(page, 'Add visitor')).not.toBeFocused();
      // As one reads: along each line of the columns, then down.
      const place = await focused.evaluate((row) => {
        const cell = row.role === 'checkbox' && row.closest<HTMLElement>('[style*="top:"]');
        return cell ? cell.offsetTop * innerWidth + cell.offsetLeft : null;
      });
      if (place !== null) places.push(place);
      await keyboard.press('Tab');
      await settle(page);
    }
    expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
  });

  await test.step('a dialog takes the focus, keeps it and gives it back', async () => {
    await button(page, 'Add visitor').focus();
    await keyboard.press('Enter');
    await expect(field(page, 'Name')).toBeFocused();
    await tabTo(button(page, 'Add'));
    await keyboard.press('Tab');
    await expect(field(page, 'Name')).toBeFocused();
    await keyboard.press('Escape');
    await expect(button(page, 'Add visitor')).toBeFocused();
    await keyboard.press('Enter');
    await expect(field(page, 'Name')).toBeFocused();
    await keyboard.type('Vera Guest');
    await keyboard.press('Enter');
    await expect(button(page, 'Add visitor')).toBeFocused();
  });

  await test.step('a row that goes leaves the focus nearby, and its Undo is announced and waits', async () => {
    const remove = button(page, 'Remove Vera Guest');
    const toast = page.getByRole('status').filter({ hasText: 'Vera Guest removed' });
    await tabTo(remove, 'Shift+Tab');
    await keyboard.press('Enter');
    await expect(remove).toHaveCount(0);
    await expect(focused).toBeInViewport();
    await expect(toast).toBeVisible();
    await keyboard.press('Control+z');

    await page.clock.install();
    await remove.focus();
    await keyboard.press('Enter');
    await expect(remove).toHaveCount(0);
    await tabTo(button(toast, 'Undo'));
    await page.clock.fastForward(LONGER_THAN_ANY_TOAST);
    await page.clock.fastForward(LONGER_THAN_ANY_TOAST);
    await expect(button(toast, 'Undo')).toBeFocused();
    await keyboard.press('Enter');
    await expect(remove).toBeVisible();
    await expect(focused).toBeInViewport();
  });

  await test.step('Back returns to the control that was left, and arrows move among tabs', async () => {
    await page.goBack();
    await expect(focused).toHaveAccessibleName(/attendance|roll/i);
    await tabTo(mainTab(page, 'Calendar'), 'Shift+Tab');
    await keyboard.press('ArrowDown');
    await keyboard.press('ArrowDown');
    await expect(mainTab(page, 'Payments')).toBeFocused();
    await keyboard.press('Space');
    await expect(heading(page, 'Payments')).toBeFocused();
  });

  await test.step('a form leads to its first error, and is filled and saved', async () => {
    await page.goto('/payments/new');
    await tabTo(button(page, 'Save'));
    await keyboard.press('Enter');
    await expect(field(page, 'Student or visitor')).toBeFocused();
    await keyboard.press('Space');
    await expect(page.getByRole('searchbox')).toBeFocused();
    await keyboard.type('Vera Guest');
    await keyboard.press('Enter');
    await expect(field(page, 'Student or visitor')).toBeFocused();
    await tabTo(field(page, 'Amount'));
    await keyboard.press('Control+a');
    await keyboard.type('12');
    await tabTo(page.getByRole('radio', { checked: true }));
    await keyboard.press('End');
    await keyboard.press('ArrowLeft');
    await expect(page.getByRole('radio', { name: 'Transfer' })).toBeChecked();
    await keyboard.press('Tab');
    await expect(focused).not.toHaveRole('radio');
    await tabTo(button(page, 'Save'));
    await keyboard.press('Enter');
    await expect(heading(page, 'Payments')).toBeFocused();
  });

  await test.step('a view has an address, which the browser’s buttons keep', async () => {
    const view = page.getByRole('main').getByRole('tab', { name: 'Payments' });
    await tabTo(page.getByRole('tab', { name: 'Dues' }));
    await keyboard.press('ArrowRight');
    await keyboard.press('Enter');
    await expect(view).toHaveAttribute('aria-selected', 'true');
    await page.reload();
    await expect(view).toHaveAttribute('aria-selected', 'true');

    await page.goto('/students/visitors');
    await tabTo(button(page, /^Vera Guest/));
    await keyboard.press('Enter');
    await expect(heading(page, 'Vera Guest')).toBeFocused();
    await page.goBack();
    await expect(button(page, /^Vera Guest/)).toBeFocused();
    await page.goForward();
    await expect(heading(page, 'Vera Guest')).toBeFocused();
    await page.reload();
    await expect(heading(page, 'Vera Guest')).toBeFocused();
  });

  await test.step('a screen opened by its address leads back to its tab', async () => {
    for (const [path, title, tab] of [
      ['/students/grading', 'Grading', 'Students'],
      ['/timetable', 'Timetable', 'Calendar'],
      ['/club/import', 'Import', 'Club'],
    ]) {
      await page.goto(path);
      await expect(heading(page, title)).toBeFocused();
      await tabTo(button(page, 'Back'), 'Shift+Tab');
      await keyboard.press('Enter');
      await expect(heading(page, title)).toHaveCount(0);
      await expect(mainTab(page, tab)).toHaveAttribute('aria-selected', 'true');
    }
  });
});
