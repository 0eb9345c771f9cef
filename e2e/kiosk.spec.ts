import { expect, type Page } from '@playwright/test';
import { createClub, expectCalendar, signIn } from './steps/account';
import { button, fill, openTab, shown } from './steps/controls';
import { expectCount, openRoll, planSession, rollRow } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

const PIN = '4711';
const at = (time: string) => `2026-01-12T${time}:00Z`;
const tile = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

async function typeDigits(page: Page, digits: string, submit: string) {
  for (const digit of digits.replaceAll(' ', '')) await button(page.getByRole('dialog'), digit).click();
  await button(page.getByRole('dialog'), submit).click();
}

/** Gives the recovery code. */
async function startKiosk(page: Page) {
  await page.goto('/students');
  await openTab(page, 'Club');
  await button(page, /^Kiosk/).click();
  await typeDigits(page, PIN, 'Next');
  await expect(shown(page, 'Repeat the PIN')).toBeVisible();
  await typeDigits(page, PIN, 'Next');
  const code = await shown(page, /^\d{4} \d{4} \d{4}$/).innerText();
  await button(page, 'Start kiosk').click();
  await expectKiosk(page);
  return code;
}

async function expectKiosk(page: Page) {
  await expect(button(page, 'Leave the kiosk')).toBeVisible();
  await expect(page.getByRole('navigation', { includeHidden: true })).toHaveCount(0);
}

/** The button is drawn anew when the names arrive, and a click that spans that moment hits nothing. */
async function askToLeave(page: Page) {
  await expect(tile(page, 'Ana Silva')).toBeVisible();
  await button(page, 'Leave the kiosk').click();
}

const expectLeft = (page: Page) => expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();

test('students check in at a kiosk, offline too, and only an instructor gets out of it', { tag: '@mat' }, async ({
  newDevice,
  mailbox,
}) => {
  const device = await newDevice({ viewport: { width: 1024, height: 768 } });
  const { page } = device;
  await page.clock.install({ time: at('12:00') });
  await page.reload();
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Ana Silva', 'Ben Okafor']);
  await planSession(page, 'Randori');
  await button(page, 'Plan a session').first().click();
  await fill(page, { Title: 'Kata', 'Start time': '19:30', 'End time': '20:30' });
  await button(page, 'Save').click();
  await expect(button(page, 'Take attendance')).toBeVisible();
  const recoveryCode = await startKiosk(page);
  await device.goOffline();

  await test.step('it says what is next, and opens by itself', async () => {
    await expect(shown(page, 'Today, 18:00 – 19:30')).toBeVisible();
    await page.clock.fastForward('05:45:00');
    await expect(tile(page, 'Ana Silva')).toBeVisible();
  });

  await test.step('a slip can be taken back at once, and no mark later', async () => {
    await page.clock.pauseAt(at('18:00'));
    await tile(page, 'Ben Okafor').dblclick();
    await button(page, 'Not me').click();
    await expect(shown(page, 'Ben Okafor is no longer checked in')).toBeVisible();
    await tile(page, 'Ana Silva').click();
    await expect(shown(page, 'Ana Silva is checked in')).toBeVisible();
    await page.clock.fastForward('00:11');
    await expect(button(page, 'Not me')).toBeHidden();
    await tile(page, 'Ana Silva, checked in').click();
    await expect(shown(page, 'Ana Silva is already checked in')).toBeVisible();
    await expect(button(page, 'Not me')).toBeHidden();
    await page.clock.resume();
  });

  await test.step('where two classes overlap, the student chooses', async () => {
    await page.clock.fastForward('01:05:00');
    await expect(page.getByRole('heading', { name: 'Randori, Kata' })).toBeVisible();
    await page.getByRole('searchbox').fill('oka');
    await expect(tile(page, 'Ana Silva')).toBeHidden();
    await tile(page, 'Ben Okafor').click();
    await button(page, /^Kata/).click();
    await expect(tile(page, 'Ben Okafor, checked in')).toBeVisible();
  });

  await test.step('Back, a reload, an address, a link and a second tab all end in the kiosk', async () => {
    await page.goBack();
    await expectKiosk(page);
    await page.reload();
    await expectKiosk(page);
    for (const path of ['/payments', '/join#ABCD2345', '/nowhere']) {
      await page.goto(path);
      await expectKiosk(page);
    }
    const otherTab = await page.context().newPage();
    await otherTab.goto('/students');
    await button(otherTab, 'Use here').click();
    await expectKiosk(otherTab);
    await otherTab.close();
    await button(page, 'Use here').click();
    await expectKiosk(page);
    await page.goto('/');
    await expectKiosk(page);
  });

  await test.step('wrong tries bring a wait that outlasts a reload', async () => {
    await page.clock.setFixedTime(at('19:20'));
    await askToLeave(page);
    for (const wrong of ['1', '2', '3']) {
      await typeDigits(page, wrong, 'Leave');
      await expect(page.getByRole('alert')).toHaveText('That is not right. Try again.');
    }
    await page.reload();
    await askToLeave(page);
    await typeDigits(page, PIN, 'Leave');
    await expect(page.getByRole('alert')).toHaveText('Too many wrong tries. Try again in 15 s.');
    await page.clock.setSystemTime(at('19:21'));
  });

  await test.step('the recovery code opens it offline, and the check-ins are on the roll', async () => {
    await button(page, 'Forgot the PIN?').click();
    await typeDigits(page, recoveryCode, 'Leave');
    await expectCalendar(page);
    await openRoll(page, 'Randori');
    await expect(rollRow(page, 'Ana Silva')).toBeChecked();
    await expectCount(page, 1);
  });

  await test.step('the PIN opens it, and so does a code sent to the instructor', async () => {
    await device.goOnline();
    await startKiosk(page);
    await askToLeave(page);
    await typeDigits(page, PIN, 'Leave');
    await expectLeft(page);

    await startKiosk(page);
    await askToLeave(page);
    await button(page, 'Forgot the PIN?').click();
    await button(page, 'E-mail me a code instead').click();
    await expect(shown(page, /just e-mailed/)).toBeVisible();
    await typeDigits(page, await mailbox.takeCode('owner@example.com'), 'Leave');
    await expectLeft(page);
  });
});
