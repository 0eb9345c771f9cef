import { expect } from '@playwright/test';
import { createClub, signIn } from '../steps/account';
import { A4, monthlyPdf } from '../steps/documents';
import { recordPayment } from '../steps/payments';
import { addVisitor, leaveRoll, openRoll, planSession, tick } from '../steps/sessions';
import { addStudents } from '../steps/students';
import { test } from '../world/fixtures';

test('10. Monthly PDF', { tag: '@acceptance' }, async ({ newDevice, mailbox }) => {
  const device = await newDevice();
  const { page } = device;
  await signIn(page, mailbox, 'owner@example.com');
  await createClub(page, 'North Dojo');
  await addStudents(page, ['Ana Silva', 'Ben Okafor', 'Cleo Marsh']);
  await planSession(page, 'Throws');
  await openRoll(page, 'Throws');
  await tick(page, ['Ana Silva', 'Ben Okafor']);
  await leaveRoll(page);
  await planSession(page, 'Groundwork');
  await openRoll(page, 'Groundwork');
  await tick(page, ['Ana Silva']);
  await addVisitor(page, 'Sam Trial');
  await leaveRoll(page);
  await recordPayment(page, { payer: 'Ana Silva', amount: '50.00' });
  await recordPayment(page, { payer: 'Ana Silva', amount: '12.50' });
  await recordPayment(page, { payer: 'Ben Okafor', amount: '40.00' });

  await device.goOffline();
  const pdf = await monthlyPdf(page);

  expect(pdf.name).toMatch(/^North Dojo report \d{4}-\d{2}$/);
  expect(pdf.paper).toEqual(A4);
  expect(pdf.text).toMatch(/SESSIONS HELD\s2\sVISITS\s4\sDIFFERENT PEOPLE\s3\sINCOME\s£102\.50/);
  expect(pdf.text).toMatch(/Ana Silva 2 .+\n.+\s£62\.50\nBen Okafor 1 .+ £40\.00\nCleo Marsh 0 –\nTotal 3 £102\.50/);
  expect(pdf.text).toMatch(/Visitors\n.+\nSam Trial 1 –/);
});
