import { expect } from '@playwright/test';
import { createClub } from './steps/account';
import { button, field, fill, openTab, searchAndPick, shown } from './steps/controls';
import { chooseFile } from './steps/import';
import { openStudent, studentRow } from './steps/students';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

const FIRST_NAMES = 'Ada Ben Chloé Dev Eli Fay Gus Hana Ivo Jun Kai'.split(' ');
const LAST_NAMES =
  'Abe Bell Cruz Diaz Eze Fox Gray Holt Ito Jung Khan Lind Mori Nash Ortiz Park Quinn Roy Silva Żak'.split(' ');
const ROSTER = [
  'First name,Last name,Date of birth,Belt,Group',
  ...FIRST_NAMES.flatMap((first) =>
    LAST_NAMES.map(
      (last, n) => `${first},${last},${n + 1}/04/1990,${n % 2 ? 'Blue' : 'White'},${n % 3 ? 'Adults' : 'Kids'}`,
    ),
  ),
].join('\r\n');

test('a new club has 220 students within 10 taps, and one Undo takes them back', async ({ newDevice }) => {
  const { page } = await newDevice();
  await button(page, 'Start on this device').waitFor();
  const taps = await countTaps(page);
  await button(page, 'Start on this device').click();
  expect(await taps()).toBe(1);
  await createClub(page, 'North Dojo');
  await openTab(page, 'Students');
  await button(page, 'Import a list').click();
  await chooseFile(page, 'roster.csv', ROSTER);
  await button(page, 'Import').click();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  await expect(shown(page, '220')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(10);

  await button(page, 'Undo').click();
  await expect(shown(page, /^The import is undone/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Add your first student.')).toBeVisible();

  await button(page, 'Import a list').click();
  await chooseFile(page, 'roster.csv', ROSTER);
  await button(page, 'Import').click();
  await button(page, 'See students').click();
  await expect(shown(page, '220 students')).toBeVisible();
  await expect(studentRow(page, 'Ada Abe')).toContainText('White · Kids');
});

test('pasted rows: an unclear date is asked about, a column is chosen, and a bad row stays out', async ({
  newDevice,
}) => {
  const { page } = await newDevice();
  await button(page, 'Start on this device').click();
  await createClub(page, 'North Dojo');
  await openTab(page, 'Club');
  await button(page, /^Import/).click();
  await fill(page, {
    'Or paste a list': [
      'Name\tDOB\tLocker\tAllergies',
      'Mara Lind\t03/04/1990\tTop left\tPeanuts',
      'Jun Park\tsoon\t\t',
      'Ravi Menon\t11/12/1985\t\t',
    ].join('\n'),
  });
  await button(page, 'Preview').click();

  await expect(button(page, 'Answer to go on')).toBeDisabled();
  await expect(page.getByRole('radiogroup', { name: /03\/04\/1990/ })).toBeVisible();
  await page.getByRole('radio', { name: /^Month/ }).click();
  await expect(shown(page, /^Born 4 Mar 1990/)).toBeVisible();
  await expect(shown(page, 'Row 3')).toBeVisible();
  await expect(shown(page, 'DOB: soon')).toBeVisible();
  await expect(shown(page, /left out unless you choose them below: Locker, Allergies/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await searchAndPick(page, 'Locker', 'Note');
  await expect(field(page, 'Locker')).toContainText('Note');
  await expect(shown(page, 'Born 4 Mar 1990 · Top left')).toBeVisible();
  await button(page, 'Import').click();
  await button(page, 'See students').click();
  await expect(shown(page, '2 students')).toBeVisible();
  await openStudent(page, 'Mara Lind');
  await expect(shown(page, 'Top left')).toBeVisible();
  await expect(page.getByText('Peanuts')).toHaveCount(0);
});
