import { ledgerOf } from '@rollbook/core/dues/ledger';
import { nextPaymentOf } from '@rollbook/core/dues/next-payment';
import { standingOf } from '@rollbook/core/dues/standing';
import { enrolmentId, markId, planPriceId, waiverId } from '@rollbook/core/ids';
import { readAmount } from '@rollbook/core/money/amounts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testStore } from '../testing/test-store';
import { ledgersOf } from './accounts';

// A story counts months from January 2026, and money in minor units.
const NOW = 14;
const TODAY = '2027-03-15';
const DIGITS = { JPY: 0, EUR: 2, KWD: 3 };
const two = (value: number) => String(value).padStart(2, '0');
const monthText = (month: number) => `${2026 + Math.floor(month / 12)}-${two((month % 12) + 1)}`;
const uuid = (kind: number, index: number) => `0000000${kind}-0000-4000-8000-${String(index).padStart(12, '0')}`;
const STUDENT = uuid(0, 0);

const between = (min: number, max: number) => fc.integer({ min, max });
const seldom = <T>(value: fc.Arbitrary<T>) => fc.option(value, { freq: 2 });
// Round sums make fees meet charges exactly; odd ones leave a single minor unit open.
const amount = fc.oneof(fc.constantFrom(2500, 5000, 10_000, 15_000), between(1, 20_000));
const byMonth = { selector: ({ from }: { from: number }) => from, minLength: 1, maxLength: 3 };
const anyStory = fc.record({
  currency: fc.constantFrom('JPY', 'EUR', 'KWD'),
  plans: fc.array(
    fc.record({
      kind: fc.constantFrom('recurring', 'recurring', 'recurring', 'card', 'card', 'dropIn', 'free'),
      everyMonths: fc.constantFrom(1, 1, 3, 12),
      classes: between(1, 4),
      validMonths: seldom(between(1, 3)),
      prices: fc.uniqueArray(fc.record({ from: between(0, 18), amount }), byMonth),
    }),
    { minLength: 2, maxLength: 2 },
  ),
  enrolments: fc.uniqueArray(
    fc.record({ from: between(2, 16), plan: fc.option(between(0, 1)), own: seldom(fc.oneof(amount, between(0, 1))) }),
    byMonth,
  ),
  pauses: fc.array(fc.record({ from: between(0, 18), more: fc.option(between(0, 3)) }), { maxLength: 2 }),
  waived: fc.uniqueArray(between(0, 18), { maxLength: 3 }),
  leftIn: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: between(0, NOW) }),
  visits: fc.array(fc.record({ month: between(0, NOW - 1), day: between(1, 28), counts: fc.option(fc.constant(1)) }), {
    maxLength: 20,
    size: 'max',
  }),
  payments: fc.array(
    fc.record({
      amount,
      paidIn: between(0, NOW),
      from: fc.option(between(0, 18), { freq: 3 }),
      months: fc.constantFrom(1, 1, 2, 3, 12),
      category: fc.constantFrom('fees', 'fees', 'fees', 'fees', 'seminar'),
      isForeign: fc.constantFrom(false, false, false, false, true),
      refunds: fc.oneof(fc.constant([]), fc.array(amount, { maxLength: 2 })),
    }),
    { maxLength: 8 },
  ),
});
type Story = typeof anyStory extends fc.Arbitrary<infer Value> ? Value : never;
type Page = ReturnType<typeof naivePages>[number];

const latest = <T extends { from: number }>(rows: T[], month: number) =>
  rows.toSorted((a, b) => a.from - b.from).findLast(({ from }) => from <= month);

/** A page for every month, written out as a treasurer would. It shares no code with the app. */
function naivePages(story: Story) {
  const pages = Array.from({ length: 140 }, (_, month) => {
    const enrolment = month > (story.leftIn ?? month) ? undefined : latest(story.enrolments, month);
    const plan = story.plans[enrolment?.plan ?? -1];
    const firstPriced = Math.min(...(plan?.prices.map(({ from }) => from) ?? []));
    const price = enrolment?.own ?? latest(plan?.prices ?? [], Math.max(month, firstPriced))?.amount ?? 0;
    const paused = story.pauses.some(({ from, more }) => month >= from && month <= from + (more ?? 999));
    return { month, plan, price, paused, chargedIn: month, charged: 0, paid: 0 };
  });
  const charge = (page: (typeof pages)[number]) => {
    if (!story.waived.includes(page.month)) page.charged += page.price;
  };

  let run: number[] = [];
  for (const page of pages) {
    if (page.plan !== pages[page.month - 1]?.plan) run = [];
    if (page.plan?.kind !== 'recurring' || page.paused) continue;
    const place = run.push(page.month) - 1;
    page.chargedIn = run[place - (place % page.plan.everyMonths)] as number;
    if (page.chargedIn === page.month) charge(page);
  }

  let card = { plan: undefined as unknown, punches: 0, ends: 0 };
  const moments = story.visits.filter(({ counts }) => counts).map(({ month, day }) => month * 100 + day);
  for (const moment of moments.sort((a, b) => a - b)) {
    const page = pages[Math.floor(moment / 100)] as (typeof pages)[number];
    if (page.plan?.kind === 'dropIn') charge(page);
    if (page.plan?.kind !== 'card') continue;
    if (card.plan !== page.plan || card.punches === page.plan.classes || moment >= card.ends) {
      card = { plan: page.plan, punches: 0, ends: moment + 100 * (page.plan.validMonths ?? 999) };
      charge(page);
    }
    card.punches++;
  }
  return pages;
}

/** Each fee as an envelope of money, with the pages that it may be spent on. */
function naiveEnvelopes(story: Story, pages: Page[], first: number) {
  return story.payments.flatMap(({ amount, refunds, paidIn, from, months, category, isForeign }) => {
    const net = refunds.reduce((left, refund) => left - refund, amount);
    if (category !== 'fees' || isForeign || net <= 0) return [];
    if (from === null) return paidIn < first ? [] : [{ money: net, paidIn, named: [] as number[], rank: 0 }];
    const named = pages.slice(Math.max(from, first), from + months);
    if (!named.some(({ plan, month }) => plan || month > paidIn)) return [];
    const money = Number((BigInt(net) * BigInt(named.length)) / BigInt(months));
    return [{ money, paidIn, named: named.map(({ chargedIn }) => chargedIn), rank: (from + months) * 100 + months }];
  });
}

/** Whoever is ahead at a month's end is handed cards to keep in their wallet, each with what it cost written on it. */
function naiveWallet(pages: Page[], envelopes: { money: number; paidIn: number }[]) {
  const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
  let wallet: number[] = [];
  for (const page of pages.slice(0, NOW + 1)) {
    const sellsCards = page.plan?.kind === 'card' && page.price > 0;
    if (!sellsCards || page.plan !== pages[page.month - 1]?.plan) wallet = [];
    if (!sellsCards) continue;
    wallet = wallet.map((cost) => Math.min(cost, page.price));
    page.charged = sum(Array.from({ length: page.charged / page.price }, () => wallet.shift() ?? page.price));
    const ahead =
      sum(envelopes.filter(({ paidIn }) => paidIn <= page.month).map(({ money }) => money)) -
      sum(pages.slice(0, page.month + 1).map(({ charged }) => charged));
    // No story has more than 20 visits.
    while (wallet.length < 20 && sum(wallet) + page.price <= ahead) wallet.push(page.price);
  }
}

function naiveBalance(story: Story) {
  const pages = naivePages(story);
  const first = Math.min(...story.enrolments.map(({ from }) => from));
  const envelopes = naiveEnvelopes(story, pages, first).sort((a, b) => a.rank - b.rank);
  naiveWallet(pages, envelopes);
  for (const page of pages) {
    for (const envelope of envelopes.filter(({ named }) => named.includes(page.month))) {
      const part = Math.min(envelope.money, page.charged - page.paid);
      envelope.money -= part;
      page.paid += part;
    }
  }
  let credit = envelopes.reduce((sum, { money }) => sum + money, 0);
  for (const page of pages.slice(0, Math.max(first, NOW) + 121)) {
    if (page.month > NOW && credit < page.charged - page.paid) break;
    const part = Math.min(credit, page.charged - page.paid);
    credit -= part;
    page.paid += part;
  }
  const past = pages.slice(first, NOW + 1);
  return {
    months: past.map(({ month, charged, paid }) => [monthText(month), charged, paid]),
    owed: past.reduce((sum, { charged, paid }) => sum + charged - paid, 0),
    credit,
  };
}

const balanceIn = ({ months, owedMinor, creditMinor }: ReturnType<typeof ledgerOf>) => ({
  months: months.flatMap((row) => (row.month <= monthText(NOW) ? [[row.month, row.chargedMinor, row.paidMinor]] : [])),
  owed: owedMinor,
  credit: creditMinor,
});

/** The story as rows, each amount typed as text and read back as a form would. */
function rowsOf(story: Story) {
  const { currency } = story;
  const studentId = STUDENT;
  const typed = (minor: number) => {
    const text = (minor / 10 ** DIGITS[currency]).toFixed(DIGITS[currency]).replace('.', ',');
    return minor && (readAmount(text, currency, { group: '.', decimal: ',' }).amountMinor as number);
  };
  return {
    student: {
      status: story.leftIn === null ? ('active' as const) : ('archived' as const),
      leftOn: story.leftIn === null ? null : `${monthText(story.leftIn)}-01`,
    },
    feePlans: story.plans.map(({ prices: _, ...plan }, index) => {
      return { ...plan, id: uuid(1, index), name: `Plan ${index}`, retired: false };
    }),
    planPrices: story.plans.flatMap(({ prices }, index) =>
      prices.map(({ from, amount }) => {
        const [planId, fromMonth] = [uuid(1, index), monthText(from)];
        return { id: planPriceId(planId, fromMonth), planId, fromMonth, amountMinor: typed(amount), currency };
      }),
    ),
    enrolments: story.enrolments.map(({ from, plan, own }) => ({
      id: enrolmentId(studentId, monthText(from)),
      studentId,
      fromMonth: monthText(from),
      planId: plan === null ? null : uuid(1, plan),
      amountMinor: own && typed(own),
      currency,
      reason: null,
    })),
    pauses: story.pauses.map(({ from, more }) => {
      return { studentId, fromMonth: monthText(from), toMonth: more === null ? null : monthText(from + more) };
    }),
    waivers: story.waived.map(monthText).map((month) => ({ id: waiverId(studentId, month), studentId, month })),
    sessions: story.visits.map(({ month, day, counts }, index) => ({
      id: uuid(2, index),
      title: 'Randori',
      startsAt: `${monthText(month)}-${two(day)}T18:00`,
      endsAt: `${monthText(month)}-${two(day)}T19:00`,
      status: counts ? ('held' as const) : ('cancelled' as const),
    })),
    payments: story.payments.flatMap(({ amount, refunds, paidIn, from, months, category, isForeign }, index) => {
      const id = uuid(3, index);
      const shared = { studentId, category, currency: isForeign ? 'USD' : currency, method: 'cash' as const };
      const period = from === null ? { periodMonth: null, months: 1 } : { periodMonth: monthText(from), months };
      const refunded = { ...shared, paidOn: TODAY, periodMonth: null, months: 1, refundOf: id };
      return [
        { ...shared, ...period, id, amountMinor: typed(amount), paidOn: `${monthText(paidIn)}-10`, refundOf: null },
        ...refunds.map((refund, part) => ({ ...refunded, id: uuid(4 + part, index), amountMinor: -typed(refund) })),
      ];
    }),
  };
}

const shuffled = <T>(rows: readonly T[], seed: number) =>
  fc.sample(fc.shuffledSubarray([...rows], { minLength: rows.length }), { seed, numRuns: 1 })[0] as T[];

function ledgerFor(story: Story, seed: number, extra: ReturnType<typeof nextPaymentOf> = null) {
  const rows = rowsOf(story);
  const { currency } = story;
  const fee = { id: 'extra', currency, category: 'fees' as const, paidOn: TODAY, refundOf: null };
  const visits = rows.sessions.filter(({ status }) => status === 'held').map(({ startsAt }) => startsAt.slice(0, 10));
  const account = {
    ...rows.student,
    enrolments: shuffled(rows.enrolments, seed),
    pauses: shuffled(rows.pauses, seed),
    waivedMonths: rows.waivers.map(({ month }) => month),
    payments: shuffled([...rows.payments, ...(extra ? [{ ...fee, ...extra }] : [])], seed),
    visits: shuffled(visits, seed),
  };
  return ledgerOf(account, { currency, plans: rows.feePlans, prices: shuffled(rows.planPrices, seed) }, TODAY);
}

test('every balance equals a naive month-by-month ledger, in any order and any currency', () => {
  fc.assert(
    fc.property(anyStory, fc.nat(), (story, order) => {
      expect(balanceIn(ledgerFor(story, order))).toEqual(naiveBalance(story));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the proposed payment settles exactly what is owed, or else buys something more', () => {
  fc.assert(
    fc.property(anyStory, (story) => {
      const before = ledgerFor(story, 1);
      const next = nextPaymentOf(before, TODAY);
      const after = ledgerFor(story, 1, next);
      const taken = ({ months, creditMinor }: typeof before) =>
        months.reduce((sum, { paidMinor }) => sum + paidMinor, creditMinor);
      expect(after.owedMinor).toBe(0);
      expect(taken(after) - taken(before)).toBe(next?.amountMinor ?? 0);
      expect(next?.amountMinor ?? 1).toBeGreaterThan(0);
      if (before.owedMinor > 0) expect(next?.amountMinor).toBe(before.owedMinor);
      expect(standingOf(after, TODAY)?.state ?? '').not.toMatch(/due/);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test.each(['JPY', 'EUR', 'KWD'] as const)('the store gives the naive balance in %s', async (currency) => {
  await fc.assert(
    fc.asyncProperty(anyStory, fc.nat(), async (drawn, order) => {
      const story = { ...drawn, currency };
      const rows = rowsOf(story);
      const store = await testStore({ currency });
      await store.write(async (db) => {
        await db.create('students', { ...rows.student, id: STUDENT, firstName: 'Mara', joinedOn: '2026-01-01' });
        await db.createAll('feePlans', rows.feePlans);
        await db.createAll('sessions', rows.sessions);
        for (const table of shuffled(['planPrices', 'enrolments', 'pauses', 'waivers', 'payments'] as const, order)) {
          await db.createAll(table, shuffled<object>(rows[table], order));
        }
        const marks = rows.sessions.map(({ id }) => ({ id: markId(STUDENT, id), sessionId: id, studentId: STUDENT }));
        await db.createAll('attendance', shuffled(marks, order));
      });
      const ledgers = await store.read((db) => ledgersOf(db, order % 2 ? [STUDENT] : undefined));
      await store.close();
      expect([...ledgers.values()].map(balanceIn)).toEqual([naiveBalance(story)]);
    }),
    { seed: DIGITS[currency], numRuns: 15 },
  );
});
