import { expect } from '@playwright/test';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import { fullName, sortByName } from '@rollbook/core/students/names';
import { addDays, at, daysOf, weekdayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { button, shown } from './steps/controls';
import { expectCount, leaveRoll, rollRow, tick } from './steps/sessions';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

const QUARTER_HOUR_MS = 15 * 60_000;

/** The week's classes that are still as their series planned them, and so have no row of their own. */
const comingClasses = (club, today: string) =>
  daysOf({ from: today, to: addDays(today, 6) }).flatMap((day) =>
    club.series
      .filter(({ weekdays, endDate }) => weekdays.includes(weekdayOf(day)) && !endDate)
      .filter(({ lineageId }) => !club.sessions.some((each) => each.lineageId === lineageId && each.plannedFor === day))
      .map(({ title, lineageId, startTime }) => ({ title, lineageId, plannedFor: day, startsAt: at(day, startTime) })),
  );

/** Worked out from the generated rows, apart from the app's own query. */
function regularsOf(club, { lineageId, plannedFor, startsAt }) {
  const lastSix = club.sessions
    .filter((each) => each.lineageId === lineageId && weekdayOf(each.plannedFor) === weekdayOf(plannedFor))
    .filter((each) => each.status === 'held' && each.startsAt < startsAt)
    .sort((a, b) => b.startsAt.localeCompare(a.startsAt))
    .slice(0, 6)
    .map(({ id }) => id);
  const marks = club.attendance.filter(({ sessionId }) => lastSix.includes(sessionId));
  const visitsOf = (id: string) => marks.filter(({ studentId }) => studentId === id).length;
  return sortByName(club.students.filter(({ id, status }) => status === 'active' && visitsOf(id) >= 3)).map(fullName);
}

function momentOf(startsAt: string) {
  let moment = Date.parse(`${startsAt}Z`) - 60 * QUARTER_HOUR_MS;
  while (wallClockAt(moment, SAMPLE_CLUB.timeZone) < startsAt) moment += QUARTER_HOUR_MS;
  return moment;
}

test('a roll of 25 regulars takes at most 27 taps from launch', { tag: '@mat' }, async ({ sampleClub }) => {
  const { device, today, rows: club } = await sampleClub('typical', { viewport: { width: 360, height: 740 } });
  const { page } = device;
  const session = comingClasses(club, today).find((each) => regularsOf(club, each).length > 25);
  const regulars = regularsOf(club, session);
  await page.clock.setSystemTime(momentOf(session.startsAt));
  await page.reload();

  const taps = await countTaps(page);
  const current = button(page, new RegExp(`^Take attendance: Now, ${session.title},`));
  await expect(current).toBeInViewport();
  await current.click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(regulars[0]);
  await tick(page, regulars.slice(0, 25));
  await expectCount(page, 25);
  await leaveRoll(page);
  expect(await taps()).toBeLessThanOrEqual(27);

  await test.step('"Everyone here" marks the regulars, asks before going further, and is one Undo', async () => {
    await current.click();
    await button(page, `Everyone here ${regulars.length} regulars`).click();
    await expectCount(page, regulars.length);
    await button(page, /^Everyone here All \d+ listed/).click();
    await button(page.getByRole('dialog'), 'Cancel').click();
    await button(page, 'Undo').click();
    await expectCount(page, 25);
    await leaveRoll(page);
  });

  await test.step('"Class now" is saved with its first mark, a newcomer from the search box', async () => {
    const extraClass = button(page, /^Take attendance: .*Extra class/);
    await button(page, 'Class now').click();
    await leaveRoll(page);
    await button(page, 'Class now').click();
    await page.getByRole('searchbox').fill('aab newman');
    await button(page, 'Add Aab Newman as a new student').click();
    await expectCount(page, 1);
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await page.getByRole('searchbox').fill('aab');
    await expect(rollRow(page, 'Aab Newman')).toBeChecked();
    await page.getByRole('searchbox').fill('zed guest');
    await button(page, 'Add Zed Guest as a visitor').click();
    await expect(shown(page, 'Zed Guest')).toBeVisible();
    await leaveRoll(page);
    await expect(extraClass).toHaveCount(1);
    await expect(extraClass).toHaveAccessibleName(/2 present/);
  });
});
