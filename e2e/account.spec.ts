import { expect, type Page } from '@playwright/test';
import { openClub, signIn } from './steps/account';
import { button, expectProblem, fill, openTab, shown } from './steps/controls';
import { openInstructors, shareClub } from './steps/instructors';
import { test } from './world/fixtures';

const ADDRESS = 'Type your e-mail address to confirm';
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('an owner signs a device out, hands over the club, leaves it and deletes their account', async ({
  newDevice,
  mailbox,
}) => {
  const [{ page: owner }, { page: ben }, { page: spare }] = [await newDevice(), await newDevice(), await newDevice()];
  const dialog = owner.getByRole('dialog');
  await shareClub(owner, ben, mailbox);
  await signIn(spare, mailbox, 'owner@example.com');
  await openClub(spare, 'North Dojo');

  await openTab(owner, 'Club');
  await button(owner, /^Your account/).click();
  await expect(shown(owner, 'This device')).toBeVisible();
  await button(owner, /^Sign out .*Last synced/).click();
  await expect(shown(owner, /is signed out$/)).toBeVisible();
  await spare.reload();
  await expect(heading(spare, 'Sign in again')).toBeVisible();

  await button(owner, /^Delete account/).click();
  await expect(dialog).toContainText('North Dojo needs an owner');
  await button(dialog, 'Close').last().click();
  await button(owner, 'Back').click();

  await openInstructors(owner);
  await button(owner, /^Hand over the club/).click();
  await dialog.getByRole('radio', { name: 'ben' }).click();
  await button(dialog, 'Hand over').click();
  await expect(shown(owner, /^ben now owns the club$/i)).toBeVisible();
  await ben.reload();
  await openTab(ben, 'Club');
  await expect(button(ben, /^Delete club/)).toBeVisible();

  await button(owner, 'Back').click();
  await button(owner, /^Leave club/).click();
  await expect(dialog).toContainText('Leave North Dojo?');
  await button(dialog, 'Leave club').click();
  await expect(shown(owner, 'Open your first roll book')).toBeVisible();

  await button(owner, /^Your account/).click();
  await button(owner, /^Delete account/).click();
  await fill(dialog, { [ADDRESS]: 'ben@example.com' });
  await button(dialog, 'Delete account').click();
  await expectProblem(dialog, ADDRESS, 'That is not this account’s address.');
  await fill(dialog, { [ADDRESS]: 'Owner@example.com' });
  await button(dialog, 'Delete account').click();
  await expect(heading(owner, 'Sign in')).toBeVisible();
  await signIn(owner, mailbox, 'owner@example.com');
});
