import { expect } from '@playwright/test';
import { button, shown } from '../steps/controls';
import { openInstructors, removeInstructor, shareClub } from '../steps/instructors';
import { recordPayment } from '../steps/payments';
import { test } from '../world/fixtures';

test('9. Removed instructor', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const owner = await newDevice();
  const ben = await newDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await shareClub(owner.page, ben.page, mailbox);
  await ben.goOffline();
  await recordPayment(ben.page, { payer: 'Ana Silva', amount: '50' });

  await openInstructors(owner.page);
  await removeInstructor(owner.page, 'Ben');
  await expect(shown(owner.page, 'Ben')).toBeHidden();

  await ben.goOnline();
  await expect(shown(ben.page, 'You no longer have access to this club')).toBeVisible();
  await expect(button(ben.page, /North Dojo/)).toBeHidden();

  await test.step('the club is gone from the device, and only the unsent payment stays', async () => {
    await ben.goOffline();
    await ben.close();
    await ben.open('/students');
    const { page } = ben;
    await button(page, 'See unsent entries').click();
    const entry = 'Added: Payment of £50.00 by Ana Silva';
    await expect(shown(page, entry)).toBeVisible();
    await button(page, 'Copy for the owner').click();
    await expect(button(page, 'Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`North Dojo\n\n${entry}\nPaid: `);
    await button(page, 'Close').click();

    await button(page, 'Discard').click();
    await button(page.getByRole('dialog'), 'Discard').click();
    await expect(page.getByText('North Dojo')).toBeHidden();
  });
});
