import { expect, type Page } from '@playwright/test';
import { JOURNEYS } from '../tour/journeys';
import { LAPTOP, settle, walkJourney } from '../tour/walk';
import { test } from '../world/fixtures';
import { colourFaults, fitFaults, setTextScale, wcagFaults } from './checks';

/** As wide as a laptop's window at 400% zoom. */
const NARROW = { width: 320, height: 640 };
/** The screens that a laptop builds from other parts than a phone. */
const WIDE_LAYOUTS = ['calendar', 'calendar-week', 'roll', 'students', 'payments', 'timetable', 'sign-in'];

const expectNone = (faults: string[], where: string) => expect.soft(faults, where).toEqual([]);

async function checkFit(page: Page, where: string) {
  // A list places its rows only after it has measured them.
  const expectFit = (what: string) =>
    expect
      .configure({ soft: true })
      .poll(() => fitFaults(page), what)
      .toEqual([]);
  await expectFit(where);
  await setTextScale(page, 2);
  await expectFit(`${where}, with text at 200%`);
  await setTextScale(page, 1);
}

async function check(page: Page, where: string, theme: string) {
  if (theme === 'dark') return expectNone(await colourFaults(page), `${where}, in the dark`);
  expectNone(await wcagFaults(page), where);
  await checkFit(page, where);
}

for (const journey of JOURNEYS) {
  test(`every screen and dialog of ${journey.name} meets WCAG 2.2 AA`, { tag: '@a11y' }, async ({
    newDevice,
    mailbox,
  }) => {
    test.slow();
    const { page } = await newDevice();
    await walkJourney(journey, {
      page,
      mailbox,
      sizes: [NARROW],
      avoidsReloads: true,
      themes: ['light', 'dark'],
      async look({ name, theme }) {
        await check(page, name, theme);
        if (!WIDE_LAYOUTS.includes(name)) return;
        await page.setViewportSize(LAPTOP);
        await settle(page);
        await check(page, `${name} on a laptop`, theme);
        await page.setViewportSize(NARROW);
      },
    });
  });
}

test('the checks notice what they are there for', { tag: '@a11y' }, async ({ page }) => {
  await page.setViewportSize(NARROW);
  await page.setContent(`<html lang="en"><title>Faults</title>
    <button></button>
    <p style="color: #bbb">Faint</p>
    <div style="overflow: hidden; height: 40px"><button style="width: 12rem; height: 30px">Grows</button></div>
    <button>Under</button><button style="margin-left: -20px">Over</button>`);
  expect(await wcagFaults(page)).toContainEqual(expect.stringMatching(/^button-name/));
  expect(await colourFaults(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
  expect(await fitFaults(page)).toEqual(['lies over "Under": "Over"']);
  await setTextScale(page, 2);
  expect(await fitFaults(page)).toContain('cut off at the side: "Grows"');
});
