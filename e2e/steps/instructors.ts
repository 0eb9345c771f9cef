import { expect, type Page } from '@playwright/test';
import type { Device } from '../world/device';
import type { Mailbox } from '../world/mailbox';
import { createClub, invite, joinClub, signIn } from './account';
import { button, expectBadge, openTab, shown } from './controls';
import { addStudents } from './students';

/** Ends on the Calendar, which has the badge. */
export async function waitForSync(page: Page) {
  await openTab(page, 'Calendar');
  await expectBadge(page, 'Synced');
}

/** North Dojo, with the student Ana Silva and the instructor Ben. Both end synced on the Calendar. */
export async function shareClub(owner: Page, instructor: Page, mailbox: Mailbox) {
  await signIn(owner, mailbox, 'owner@example.com');
  await createClub(owner, 'North Dojo');
  await addStudents(owner, ['Ana Silva']);
  const code = await invite(owner);
  await waitForSync(owner);
  await signIn(instructor, mailbox, 'ben@example.com');
  await joinClub(instructor, code);
  await waitForSync(instructor);
}

export async function openInstructors(page: Page) {
  await openTab(page, 'Club');
  await button(page, /^Instructors/).click();
  await expect(page.getByRole('heading', { name: 'Instructors' })).toBeVisible();
}

export async function removeInstructor(page: Page, name: string) {
  await button(page, `Remove ${name}`).click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(shown(page, `${name} no longer has access`)).toBeVisible();
}

/** Regaining the network brings the next sync sooner than its minute. */
export async function reconnect(device: Device) {
  await device.goOffline();
  await device.goOnline();
}
