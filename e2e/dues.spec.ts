import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';
import { enrolmentId } from '@rollbook/core/ids';
import type { Payment, Session } from '@rollbook/core/tables/tables';
import { addMonths, monthOf } from '@rollbook/core/time/days';
import { button, fill, openTab, shown } from './steps/controls';
import { expectCount, tick } from './steps/sessions';
import { countTaps } from './steps/taps';
import { test, type World } from './world/fixtures';

const METHODS = { cash: 'Cash', card: 'Card', transfer: 'Transfer' };

/** The small club with 20 more students, each at a price of their own, who paid last month and owe this one. */
async function clubWithDebtors({
  sampleClub,
  server,
  request,
}: Pick<World, 'sampleClub' | 'server'> & { request: APIRequestContext }) {
  const { device, clubId, today, rows } = await sampleClub('small', { viewport: { width: 360, height: 740 } });
  const syncRequest = device.page.waitForRequest(/\/sync\/pull/);
  await device.page.reload();
  const asOwner = {
    headers: { authorization: (await syncRequest).headers().authorization as string },
    params: { clubId },
  };
  const pull = async () => (await request.get(`${server.url}/sync/pull`, asOwner)).json();

  const month = monthOf(today);
  const fromMonth = addMonths(month, -1);
  const joinedOn = `${fromMonth}-01`;
  const planId = rows.feePlans.find(({ name }) => name === 'Adults monthly')?.id;
  const debtors = Array.from({ length: 20 }, (_, index) => ({
    studentId: randomUUID(),
    name: `Aapo ${index + 10}`,
    amountMinor: 4000 + index * 100,
    method: Object.keys(METHODS)[index % 3] as keyof typeof METHODS,
  }));
  const changes = {
    students: { created: debtors.map(({ studentId, name }) => ({ id: studentId, firstName: name, joinedOn })) },
    enrolments: {
      created: debtors.map(({ studentId, amountMinor }) => ({
        id: enrolmentId(studentId, fromMonth),
        ...{ studentId, amountMinor, fromMonth, planId },
      })),
    },
    payments: {
      created: debtors.map(({ name, ...paid }) => ({
        ...paid,
        id: randomUUID(),
        paidOn: joinedOn,
        periodMonth: fromMonth,
      })),
    },
  };
  const data = { lastPulledAt: (await pull()).latest, changes };
  const answer = await (await request.post(`${server.url}/sync/push`, { ...asOwner, data })).json();
  expect(answer).toMatchObject({ rejected: [] });
  const lastPulledAt = (await pull()).latest;
  await device.page.goto('/students');
  await expect(shown(device.page, 'Aapo 10')).toBeVisible();
  await device.close();
  await device.open();

  /** What has reached the server since, the smallest first. */
  async function newPayments() {
    const params = { clubId, lastPulledAt };
    const { payments } = (await (await request.get(`${server.url}/sync/pull`, { ...asOwner, params })).json()).changes;
    const all: Payment[] = [...(payments?.created ?? []), ...(payments?.updated ?? [])];
    return all.sort((a, b) => a.amountMinor - b.amountMinor);
  }
  return { page: device.page, today, month, rows, debtors, newPayments };
}

test('settles 20 students’ month in at most 22 taps from launch', { tag: '@dues' }, async ({
  sampleClub,
  server,
  request,
}) => {
  const { page, today, month, debtors, newPayments } = await clubWithDebtors({ sampleClub, server, request });
  const paidButton = ({ name, amountMinor, method }: (typeof debtors)[number]) =>
    button(page, new RegExp(`^Paid: ${name}, \\D*${amountMinor / 100}.00, ${METHODS[method]}$`));
  const stamp = (name: string) => page.getByRole('status', { name: `${name} has paid` });
  const expected = debtors.map(({ name, ...paid }) => ({ ...paid, paidOn: today, periodMonth: month, months: 1 }));
  const taps = await countTaps(page);

  await openTab(page, 'Payments');
  for (const debtor of debtors) {
    await paidButton(debtor).click();
    await expect(stamp(debtor.name)).toBeVisible();
  }
  expect(await taps()).toBeLessThanOrEqual(22);
  await expect.poll(newPayments).toMatchObject(expected);

  const last = debtors.at(-1) as (typeof debtors)[number];
  await test.step('Undo takes one payment back', async () => {
    await button(page, `Undo the payment of ${last.name}`).click();
    await expect.poll(newPayments).toMatchObject(expected.slice(0, -1));
  });

  await test.step('a double tap pays once, and the line stays in its place', async () => {
    const place = await paidButton(last).boundingBox();
    await paidButton(last).dblclick();
    await expect.poll(newPayments).toMatchObject(expected);
    expect(await stamp(last.name).boundingBox()).toEqual(place);
  });
});

test('takes a student’s fee and a visitor’s drop-in without leaving the roll', { tag: '@dues' }, async ({
  sampleClub,
  server,
  request,
}) => {
  const { page, today, month, rows, debtors, newPayments } = await clubWithDebtors({ sampleClub, server, request });
  const { name, studentId, amountMinor } = debtors[0] as (typeof debtors)[number];
  const session = rows.sessions.find(({ startsAt, status }) => startsAt >= today && status === 'planned') as Session;
  const dialog = page.getByRole('dialog');
  await page.goto(`/sessions/${session.id}/roll`);
  await page.getByRole('searchbox').fill(name);
  await tick(page, [name]);

  const mark = button(page, new RegExp(`^Fee for ${name}: .*40.00`));
  await mark.click();
  await dialog.getByRole('radio', { name: 'Card' }).click();
  await button(dialog, 'Paid').click();
  await expect(dialog).toBeHidden();
  await expect(mark).toBeHidden();
  await expectCount(page, 1);

  await button(page, 'Add visitor').click();
  await fill(dialog, { Name: 'Sam Trial' });
  await button(dialog, 'Add').click();
  await button(page, 'Drop-in for Sam Trial').click();
  await button(dialog, 'Paid').click();
  await expect(button(page, /^Sam Trial paid/)).toBeVisible();

  const dropIn = rows.feePlans.find(({ kind }) => kind === 'dropIn');
  const prices = rows.planPrices.filter(({ planId, fromMonth }) => planId === dropIn?.id && fromMonth <= month);
  const price = prices.sort((a, b) => a.fromMonth.localeCompare(b.fromMonth)).at(-1);
  await expect.poll(newPayments).toMatchObject([
    { visitorId: expect.any(String), amountMinor: price?.amountMinor, paidOn: today },
    { studentId, amountMinor, method: 'card', periodMonth: month },
  ]);
});
