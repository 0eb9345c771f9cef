import { expect } from '@playwright/test';
import { createClub } from './steps/account';
import { button, field, fill, openTab, shown } from './steps/controls';
import { expectCount, leaveRoll, rollRow, tick } from './steps/sessions';
import { countTaps } from './steps/taps';
import { test } from './world/fixtures';

const NAMES = 'Ada Ben Chloé Dev Eli Fay Gus Hana Ivo Jun Kai Lea Mara Noor Otto'
  .split(' ')
  .map((name) => `${name} Lind`);
const TYPED_FIELDS = ['Club name', 'Sport', 'Title'];

test('the checklist leads from first launch to a first roll of 15 pasted names within 20 taps', async ({
  newDevice,
}) => {
  const { page } = await newDevice();
  await page.clock.setFixedTime('2027-03-01T17:50:00Z');
  await page.reload();
  await button(page, 'Start on this device').waitFor();
  const taps = await countTaps(page);
  await button(page, 'Start on this device').click();
  await createClub(page, 'North Dojo');

  const storageWarning = shown(page, 'This club exists only in this browser, which may clear it.');
  await expect(shown(page, 'First steps')).toBeVisible();
  await expect(storageWarning).toBeHidden();

  await button(page, /^Add your students/).click();
  await expect(field(page, 'Or paste a list')).toBeFocused();
  await page.keyboard.insertText(NAMES.join('\n'));
  await button(page, 'Preview').click();
  await button(page, 'Import').click();
  await button(page, 'Next step').click();
  await expect(shown(page, 'Students added')).toBeVisible();
  await expect(storageWarning).toBeVisible();

  await button(page, /^Set up your timetable/).click();
  await fill(page, { Title: 'Judo' });
  await button(page, 'Save').click();

  await button(page, /^Take your first roll/).click();
  await expect(page.getByRole('heading', { name: 'Judo' })).toBeVisible();
  await tick(page, NAMES.slice(0, 3));
  await expectCount(page, 3);
  // A finger would also tap each field that the test types into.
  expect((await taps()) + TYPED_FIELDS.length).toBeLessThanOrEqual(20);

  await test.step('a student who joins at the door is brought into view', async () => {
    await page.getByRole('searchbox').fill('Zoe Zorn');
    await button(page, /Zoe Zorn.*student/).click();
    await expect(rollRow(page, 'Zoe Zorn')).toBeInViewport();
  });

  await leaveRoll(page);
  await expect(button(page, /^Take attendance: .*Judo/)).toBeVisible();
  await expect(shown(page, 'First steps')).toBeHidden();

  await test.step('the import can still be undone from its screen', async () => {
    await openTab(page, 'Club');
    await button(page, /^Import/).click();
    await button(page, /^Undo the last import/).click();
    await button(page.getByRole('dialog'), 'Undo import').click();
    await expect(shown(page, /^The import is undone/)).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Students');
    await expect(shown(page, '1 student')).toBeVisible();
  });
});
