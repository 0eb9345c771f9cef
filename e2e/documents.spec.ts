import { expect } from '@playwright/test';
import { addMonths, monthOf } from '@rollbook/core/time/days';
import { createClub, expectCalendar, signIn } from './steps/account';
import { button, fill, openTab } from './steps/controls';
import { monthlyPdf } from './steps/documents';
import { recordPayment } from './steps/payments';
import { addVisitor } from './steps/sessions';
import { addStudents } from './steps/students';
import { test } from './world/fixtures';

test('a long Monthly PDF repeats its header and numbers its pages', { tag: '@documents' }, async ({ sampleClub }) => {
  const { device, today } = await sampleClub('small');
  const { pages, lines } = await monthlyPdf(device.page, addMonths(monthOf(today), -1));

  expect(pages.length).toBeGreaterThan(1);
  for (const [index, text] of pages.entries()) expect(text).toContain(`${index + 1} / ${pages.length}`);
  const [first, second] = pages.map((text) => text.split('\nVisitors\n')[0]);
  expect(first).toContain('Students\nNAME VISITS PAYMENTS PAID');
  expect(second).toMatch(/^NAME VISITS PAYMENTS PAID\n(.+\n)+Total /m);
  expect(lines.filter((line) => line === 'Students')).toHaveLength(1);
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test(`the end of a month stays in its PDF on a device in ${timezoneId}`, { tag: '@documents' }, async ({
    newDevice,
    mailbox,
  }) => {
    const { page } = await newDevice({ timezoneId });
    await signIn(page, mailbox, 'owner@example.com');
    await createClub(page, 'North Dojo', { timeZone: 'Europe/Berlin' });
    await addStudents(page, ['Ana Silva']);
    await recordPayment(page, { payer: 'Ana Silva', amount: '50', date: '2024-01-31' });
    await openTab(page, 'Calendar');
    await expectCalendar(page);
    await button(page, 'Plan a session').first().click();
    await fill(page, { Title: 'Late drills', Date: '2024-01-31', 'Start time': '23:30' });
    await button(page, 'Save').click();
    await button(page, 'Take attendance').click();
    await addVisitor(page, 'Sam Trial');
    await button(page, 'Done').click();
    await button(page, 'Back').click();

    const january = await monthlyPdf(page, '2024-01');
    expect(january.text).toMatch(/Ana Silva 0 31 Jan · Cash · £50\.00 £50\.00/);
    expect(january.lines).toContain('Sam Trial 1 –');
    const february = await monthlyPdf(page, '2024-02');
    expect(february.text).toMatch(/SESSIONS HELD\s0\sVISITS\s0\sDIFFERENT PEOPLE\s0\sINCOME\s£0\.00/);
  });
}
