import { addVisitor, markStudent } from '@rollbook/client/attendance/actions';
import { classReport } from '@rollbook/client/documents/class-report';
import { monthlyReport } from '@rollbook/client/documents/monthly-report';
import { yearSummary } from '@rollbook/client/documents/year-summary';
import { recordPayment } from '@rollbook/client/payments/actions';
import { cancelSession, planSession } from '@rollbook/client/sessions/actions';
import { addStudent } from '@rollbook/client/students/actions';
import { sampleStore } from '@rollbook/client/testing/sample-store';
import { testStore } from '@rollbook/client/testing/test-store';
import { classDocument } from '@rollbook/core/documents/class-report';
import { monthlyDocument } from '@rollbook/core/documents/monthly-report';
import { paperOf } from '@rollbook/core/documents/paper';
import { yearDocument } from '@rollbook/core/documents/year-summary';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { documentWording } from '../../i18n/document-wording';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

const wording = () => documentWording(createFormat('en-GB', i18n.t), paperOf('GB'));
const ofMonth = async (store, month) => monthlyDocument(await store.read((db) => monthlyReport(db, month)), wording());
const ofClass = async (store, id) => classDocument(await store.read((db) => classReport(db, id)), wording());

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const textOf = (html) =>
  html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(#?\w+);/g, (_, name) => ENTITIES[name])
    .replace(/\s+/g, ' ')
    .trim();
const inside = (html, tag) =>
  [...html.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}>`, 'gs'))].map((match) => match[1]);
const tablesOf = ({ html }) =>
  inside(html, 'tbody').map((body) => inside(body, 'tr').map((row) => inside(row, 'td').map(textOf)));
const figuresOf = ({ html }) => inside(inside(html, 'dl').at(-1), 'dd').map(textOf);

const everything = (store) =>
  store.read(async (db) => ({
    currency: (await db.club()).currency,
    students: await db.rows('students'),
    visitors: await db.rows('visitors'),
    sessions: await db.rows('sessions'),
    marks: await db.rows('attendance'),
    payments: await db.rows('payments'),
    promotions: await db.rows('promotions'),
    ranks: await db.rows('ranks'),
  }));
const nameOf = ({ firstName, lastName, name }) => name ?? [firstName, lastName].filter(Boolean).join(' ');
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
const count = (items) => items.length.toLocaleString('en-GB');
const isPayment = ({ refundOf }) => !refundOf;

describe('over a generated club, against a naive count', () => {
  let typical;
  beforeAll(async () => {
    typical = await sampleStore('typical');
  });

  test('every figure of the Monthly PDF', async () => {
    const store = typical;
    const called = await store.read((db) =>
      db.value("SELECT id FROM sessions WHERE status = 'held' AND startsAt LIKE '2027-02%'"),
    );
    await cancelSession(store, called);
    const club = await everything(store);
    const money = (minor) => (minor / 100).toLocaleString('en-GB', { style: 'currency', currency: club.currency });
    const sum = (paid) => (paid.length ? money(paid.reduce((total, { amountMinor }) => total + amountMinor, 0)) : '–');
    const seen = [];

    const refundMonth = club.payments.find(({ refundOf }) => refundOf).paidOn.slice(0, 7);
    for (const month of [refundMonth, '2023-06', '2025-10', '2026-12', '2027-02', '2027-03']) {
      const held = club.sessions.filter(({ status, startsAt }) => status === 'held' && startsAt.startsWith(month));
      const marksAt = (sessions) => club.marks.filter(({ sessionId }) => sessions.some(({ id }) => id === sessionId));
      const marks = marksAt(held);
      const paid = club.payments.filter(({ paidOn }) => paidOn.startsWith(month));
      const whose = (row) => row.studentId ?? row.visitorId;
      function expectPeople(rows, people) {
        const own = (entries, some) => entries.filter((entry) => some.some(({ id }) => id === whose(entry)));
        const listed = people.filter(
          (person) =>
            own([...marks, ...paid], [person]).length > 0 ||
            (person.status === 'active' && person.joinedOn.slice(0, 7) <= month),
        );
        const expected = listed.map((person) => [
          nameOf(person) + (person.status === 'archived' ? ' Archived' : ''),
          count(own(marks, [person])),
          own(paid, [person])
            .map(({ amountMinor }) => money(amountMinor))
            .sort(),
          sum(own(paid, [person])),
        ]);
        const found = rows
          .slice(0, -1)
          .map(([name, visits, each, total]) => [name, visits, (each.match(/\S+\.\d\d/g) ?? []).sort(), total]);
        expect(found.sort()).toEqual(expected.sort());
        if (listed.length)
          expect(rows.at(-1)).toEqual(['Total', count(own(marks, people)), '', sum(own(paid, people))]);
      }

      const pdf = await ofMonth(store, month);
      const [kinds, methods, students, visitors = []] = tablesOf(pdf);
      expect(figuresOf(pdf)).toEqual([count(held), count(marks), count([...new Set(marks.map(whose))]), sum(paid)]);
      expect(kinds).toEqual([
        ...['training', 'seminar', 'competition', 'other'].map((kind) => {
          const sessions = held.filter((session) => session.kind === kind);
          return [capitalised(kind), count(sessions), count(marksAt(sessions))];
        }),
        ['Total', count(held), count(marks)],
      ]);
      expect(methods).toEqual([
        ...['cash', 'card', 'transfer', 'other'].map((method) => {
          const payments = paid.filter((payment) => payment.method === method);
          return [capitalised(method), count(payments.filter(isPayment)), sum(payments)];
        }),
        ['Total', count(paid.filter(isPayment)), sum(paid)],
      ]);
      expectPeople(students, club.students);
      expectPeople(visitors, club.visitors);
      seen.push(textOf(pdf.html));
    }
    expect(seen.join()).toMatch(/Archived.*Visitors/);
    expect(seen[0]).toMatch(/Income is shown after \S+ refunded.* refund · -/);
  });

  test('every figure of the year summary, in a year that starts in April', async () => {
    const store = typical;
    const { payments, currency } = await everything(store);
    const paid = payments.filter(({ paidOn }) => paidOn >= '2026-04' && paidOn < '2027-04');
    const total = (some) =>
      (some.reduce((sum, one) => sum + one.amountMinor, 0) / 100).toLocaleString('en-GB', {
        style: 'currency',
        currency,
      });
    const pdf = yearDocument(await store.read((db) => yearSummary(db, '2026-04')), wording());
    const refunds = paid.filter(({ refundOf }) => refundOf);
    expect(refunds.length).toBeGreaterThan(0);
    expect(figuresOf(pdf)).toEqual([total(paid.filter(isPayment)), total(refunds), total(paid)]);

    for (const [index, by] of ['category', 'method'].entries()) {
      const keys = inside(inside(pdf.html, 'thead')[index], 'th')
        .slice(1, -2)
        .map((heading) => heading.toLowerCase());
      expect(new Set(keys)).toEqual(new Set(paid.map((payment) => payment[by])));
      const cellsOf = (some) =>
        [
          ...keys.map((key) => some.filter((one) => isPayment(one) && one[by] === key)),
          some.filter((one) => !isPayment(one)),
          some,
        ].map((part) => (part.length ? total(part) : '–'));
      const months = Array.from({ length: 12 }, (_, step) =>
        new Date(Date.UTC(2026, 3 + step)).toISOString().slice(0, 7),
      );
      expect(tablesOf(pdf)[index].map((row) => row.slice(1))).toEqual([
        ...months.map((month) => cellsOf(paid.filter(({ paidOn }) => paidOn.startsWith(month)))),
        cellsOf(paid),
      ]);
      for (const [label, amount] of tablesOf(pdf)[index + 2])
        expect(amount).toBe(total(refunds.filter((one) => label === 'Total' || capitalised(one[by]) === label)));
    }
  });

  test('every participant of the Class PDF, with the belt of that day and no contact', async () => {
    const store = await sampleStore('small');
    const club = await everything(store);
    const visited = club.sessions.filter(({ id }) =>
      club.marks.some((mark) => mark.isVisitor && mark.sessionId === id),
    );
    expect(visited.length).toBeGreaterThan(5);

    for (const session of visited) {
      const marks = club.marks.filter(({ sessionId }) => sessionId === session.id);
      const present = (people) =>
        people.filter(({ id }) => marks.some((mark) => id === (mark.studentId ?? mark.visitorId)));
      const [students, visitors] = [present(club.students), present(club.visitors)];
      function beltOf(student) {
        const rankOf = ({ toRankId }) => club.ranks.find(({ id }) => id === toRankId);
        const last = club.promotions
          .filter((entry) => entry.studentId === student.id && entry.date <= session.startsAt.slice(0, 10))
          .filter((entry) => !session.programmeId || rankOf(entry).programmeId === session.programmeId)
          .sort((a, b) => a.date.localeCompare(b.date))
          .at(-1);
        if (!last) return '';
        return rankOf(last).name + (last.stripes ? ` ${last.stripes} stripe${last.stripes > 1 ? 's' : ''}` : '');
      }

      const pdf = await ofClass(store, session.id);
      expect(figuresOf(pdf)).toEqual([count(marks), count(students), count(visitors)]);
      expect(
        tablesOf(pdf)[0]
          .map(([, name, belt = '']) => [name, belt])
          .sort(),
      ).toEqual(
        [
          ...students.map((student) => [nameOf(student), beltOf(student)]),
          ...visitors.map(({ name }) => [`${name} Visitor`, '']),
        ].sort(),
      );
      for (const { contact } of [...students, ...visitors])
        if (contact) expect(textOf(pdf.html)).not.toContain(contact);
    }
  });
});

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Auckland', -780],
  ['America/Los_Angeles', 480],
])('a class at 23:30 and a payment on the last day are in that month’s PDF on a device in %s', async (zone, offset) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2027-01-31').getTimezoneOffset()).toBe(offset);
  const store = await testStore({ timeZone: 'Europe/Berlin' });
  const ana = await addStudent(store, { firstName: 'Ana', joinedOn: '2026-01-01' });
  const late = await planSession(store, { title: 'Late', startsAt: '2027-01-31T23:30', endsAt: '2027-02-01T00:30' });
  await markStudent(store, late.id, ana.id);
  await recordPayment(store, {
    payerId: ana.id,
    amountMinor: 5000,
    method: 'cash',
    paidOn: '2027-01-31',
    periodMonth: '2027-02',
  });

  expect(tablesOf(await ofMonth(store, '2027-01'))[2][0]).toEqual(['Ana', '1', '31 Jan · Cash · €50.00', '€50.00']);
  expect(figuresOf(await ofMonth(store, '2027-02'))).toEqual(['0', '0', '0', '€0.00']);
  expect(textOf((await ofClass(store, late.id)).html)).toMatch(/Sunday,? 31 January 2027 Time 23:30 – 1 Feb, 00:30/);
});

test('currencies are never added, and a visitor who only paid is listed', async () => {
  const store = await testStore();
  const paid = { method: 'cash', paidOn: '2027-03-02' };
  await store.write(async (db) => {
    const { id: visitorId } = await db.create('visitors', { name: 'Sam' });
    for (const [amountMinor, currency] of [
      [1999, 'EUR'],
      [476, 'EUR'],
      [10_000, 'JPY'],
    ])
      await db.create('payments', { ...paid, visitorId, amountMinor, currency });
  });
  const pdf = await ofMonth(store, '2027-03');
  const both = '€24.75 JP¥10,000';
  expect(figuresOf(pdf).at(-1)).toBe(both);
  expect(
    tablesOf(pdf)
      .slice(1)
      .map((rows) => rows.at(-1).at(-1)),
  ).toEqual([both, both]);
});

test('whatever was typed stays text', async () => {
  const typed = `</style></title><b>O'Neil & "Sons" $t(x)`;
  async function documentsWith(text) {
    const store = await testStore({ name: text, sport: text });
    const { id } = await planSession(store, {
      title: text,
      location: text,
      startsAt: '2027-03-01T18:00',
      endsAt: '2027-03-01T19:00',
    });
    await markStudent(store, id, (await addStudent(store, { firstName: text, joinedOn: '2027-01-01' })).id);
    await addVisitor(store, id, { name: text });
    return [await ofClass(store, id), await ofMonth(store, '2027-03')];
  }
  const [awkward, plain] = [await documentsWith(typed), await documentsWith('Plain')];
  const tagsOf = ({ html }) => html.match(/<[^>]*>/g);
  expect(awkward.map(tagsOf)).toEqual(plain.map(tagsOf));
  expect(
    awkward.map(
      ({ html }) =>
        inside(html, 'bdi')
          .map(textOf)
          .filter((text) => text === typed).length,
    ),
  ).toEqual([6, 4]);
});
