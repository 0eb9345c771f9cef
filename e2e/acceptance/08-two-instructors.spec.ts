import { expect } from '@playwright/test';
import { createClub, invite, joinClub, signIn } from '../steps/account';
import { expectBadge, shown } from '../steps/controls';
import { planSession } from '../steps/sessions';
import { test } from '../world/fixtures';

test('8. Two instructors', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const a = await newDevice();
  await signIn(a.page, mailbox, 'owner@example.com');
  await createClub(a.page, 'North Dojo');
  const code = await invite(a.page);
  const b = await newDevice();
  await b.page.clock.install();
  await b.page.reload();
  await signIn(b.page, mailbox, 'instructor@example.com');
  await joinClub(b.page, code);
  await expect(shown(b.page, 'No sessions yet – plan your first one.')).toBeVisible();
  await expectBadge(b.page, 'Synced');

  await planSession(a.page, 'Open mat');
  await expectBadge(a.page, 'Synced');

  // B touches nothing: the next sync is the one that comes every minute.
  await b.page.clock.fastForward(60_000);
  await expect(shown(b.page, 'Open mat')).toBeVisible();
});
