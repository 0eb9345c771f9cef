import { expect, type Page } from '@playwright/test';
import { createClub, invite, joinClub, openClub, signIn } from './steps/account';
import { expectBadge, openTab, shown } from './steps/controls';
import { addVisitor, expectCount, leaveRoll, openRoll, openSession, planSession, tick } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';
import { installPackage } from './world/package';

// The story doubles as the test of the npm package, so it runs with no checkout in reach.
test.use({ program: async ({ folder }, use) => use(await installPackage(folder)) });

const CLASS = 'Evening randori';
const VISITOR = 'Sam Trial';
// In the order of the roll.
const STUDENTS = `Ada Abbott, Ben Baker, Cleo Costa, Dan Dunn, Émile Evans, Fay Ford, Gus Grant, Hana Hall, Ivo Ito,
  Jun Jones, Kai Khan, Lea Lund, Max Moss, Nia Novak, Oda O’Neill, Pia Park, Quin Quist, Ria Rossi, Sol Silva,
  Tom Tan, Uma Ueda, Vic Vega, Wen Wu, Xan Xu, Yara Young`.split(/,\s+/);
const MARKED_BY_OWNER = STUDENTS.slice(0, 12);
const MARKED_BY_INSTRUCTOR = STUDENTS.slice(8, 19);
const LAST_TAP = STUDENTS[19];
const PRESENT = STUDENTS.slice(0, 20);

async function expectWholeRoll(page: Page) {
  await openSession(page, CLASS);
  await expectCount(page, PRESENT.length + 1);
  await expect(shown(page, 'Held')).toBeVisible();
  await expect(shown(page, PRESENT.join(', '))).toBeVisible();
  await expect(shown(page, VISITOR)).toBeVisible();
}

test('two instructors take the roll offline, and lose nothing', async ({ newDevice, mailbox, server }) => {
  const owner = await newDevice();
  const instructor = await newDevice();

  await test.step('the owner creates a club, adds 25 students and invites an instructor', async () => {
    await signIn(owner.page, mailbox, 'owner@example.com');
    await createClub(owner.page, 'North Dojo');
    await addStudents(owner.page, STUDENTS);
    await expect(shown(owner.page, '25 students')).toBeVisible();
    await planSession(owner.page, CLASS);
    const code = await invite(owner.page);
    await openTab(owner.page, 'Calendar');
    await expectBadge(owner.page, 'Synced');

    await signIn(instructor.page, mailbox, 'instructor@example.com');
    await joinClub(instructor.page, code);
    await expectBadge(instructor.page, 'Synced');
  });

  await test.step('both go offline and mark overlapping students, and one adds a visitor', async () => {
    await owner.goOffline();
    await instructor.goOffline();

    await openRoll(owner.page, CLASS);
    await tick(owner.page, MARKED_BY_OWNER);
    await addVisitor(owner.page, VISITOR);
    await expectCount(owner.page, MARKED_BY_OWNER.length + 1);
    await leaveRoll(owner.page);
    await expectBadge(owner.page, /^Offline · pending \d+$/);

    await openRoll(instructor.page, CLASS);
    await tick(instructor.page, MARKED_BY_INSTRUCTOR);
    await expectCount(instructor.page, MARKED_BY_INSTRUCTOR.length);
  });

  await test.step('one closes the browser right after a tap, and opens it again still offline', async () => {
    await tick(instructor.page, [LAST_TAP]);
    await instructor.close();

    await instructor.open();
    await expectBadge(instructor.page, /^Offline · pending \d+$/);
    await openRoll(instructor.page, CLASS);
    await expectCount(instructor.page, MARKED_BY_INSTRUCTOR.length + 1);
    await leaveRoll(instructor.page);
  });

  await test.step('both come back online and show the same roll', async () => {
    for (const device of [owner, instructor]) {
      await device.goOnline();
      await expectBadge(device.page, 'Synced');
    }
    // The owner synced first. Regaining the network brings the next sync sooner than its minute.
    await owner.goOffline();
    await owner.goOnline();
    await expectWholeRoll(owner.page);
    await expectWholeRoll(instructor.page);
  });

  await test.step('so does a new device, after the server was killed and restarted', async () => {
    await owner.close();
    await instructor.close();
    await server.kill();
    await server.start();

    const { page } = await newDevice();
    await signIn(page, mailbox, 'owner@example.com');
    await openClub(page, 'North Dojo');
    await openTab(page, 'Students');
    await expect(shown(page, '25 students')).toBeVisible();
    await openTab(page, 'Calendar');
    await expectWholeRoll(page);
  });
});
