import { expect } from '@playwright/test';
import { createClub } from './steps/account';
import { button, expectProblem, field, fill, openTab, shown } from './steps/controls';
import { expectCount } from './steps/sessions';
import { test } from './world/fixtures';

test('bad input gets a message by its field, and what was typed stays', async ({ newDevice, mailbox }) => {
  const { page } = await newDevice();

  await test.step('signing in', async () => {
    await fill(page, { 'E-mail address': 'owner at example' });
    await button(page, 'Send code').click();
    await expectProblem(page, 'E-mail address', /Enter an e-mail address/);
    await fill(page, { 'E-mail address': 'Owner@Example.com' });
    await button(page, 'Send code').click();

    const code = await mailbox.takeCode('owner@example.com');
    await fill(page, { 'Sign-in code': code === '000000' ? '111111' : '000000' });
    await button(page, 'Sign in').click();
    await expectProblem(page, 'Sign-in code', /That code is wrong/);
    await fill(page, { 'Sign-in code': code });
    await field(page, 'Sign-in code').press('Enter');
  });

  await test.step('joining a club', async () => {
    await button(page, 'Join with a code').click();
    await fill(page, { 'Invite code': 'ABCDEFGH' });
    await button(page, 'Join club').click();
    await expectProblem(page, 'Invite code', /unknown, used or expired/);
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('heading', { name: 'Your clubs' })).toBeVisible();
    await createClub(page, 'North Dojo');
  });

  await test.step('a student', async () => {
    await openTab(page, 'Students');
    await button(page, 'Add student').first().click();
    await fill(page, { 'First name': '   ', 'Last name': 'x'.repeat(61), Contact: '555 0100' });
    await button(page, 'Save').click();
    await expectProblem(page, 'First name', 'Fill this in.');
    await expectProblem(page, 'Last name', /60 characters/);
    await expect(field(page, 'Contact')).toHaveValue('555 0100');
    await fill(page, { 'First name': '<b>Ada</b>', 'Last name': "O'Neill" });
    await button(page, 'Save').click();
    await expect(shown(page, "<b>Ada</b> O'Neill")).toBeVisible();
  });

  await test.step('a session', async () => {
    await openTab(page, 'Calendar');
    await button(page, 'Plan a session').first().click();
    await fill(page, { Title: '', Date: '' });
    await button(page, 'Save').click();
    await expectProblem(page, 'Title', 'Fill this in.');
    await expectProblem(page, 'Date', /Fill this in|full date/);
    await fill(page, { Title: 'Open mat', Date: '2027-03-15', 'Start time': '18:00', 'End time': '17:00' });
    await button(page, 'Save').click();
    await expectProblem(page, 'End time', 'Set the end after the start.');
    await fill(page, { 'End time': '19:00' });
    await button(page, 'Save').click();
  });

  await test.step('a visitor', async () => {
    await button(page, 'Take attendance').click();
    await button(page, 'Add visitor').click();
    const dialog = page.getByRole('dialog');
    await button(dialog, 'Add').click();
    await expectProblem(dialog, 'Name', 'Fill this in.');
    await fill(dialog, { Name: 'x'.repeat(81) });
    await button(dialog, 'Add').click();
    await expectProblem(dialog, 'Name', /80 characters/);
    await fill(dialog, { Name: 'Sam Trial' });
    await button(dialog, 'Add').click();
    await expectCount(page, 1);
  });

  await test.step('an address that leads nowhere', async () => {
    await page.goto('/sessions/nonsense/roll');
    await expect(shown(page, 'This session is no longer here')).toBeVisible();
    await page.goto('/nonsense');
    await expect(shown(page, 'There is no such page')).toBeVisible();
  });
});
