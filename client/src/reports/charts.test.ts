import { GRAINS } from '@rollbook/core/reports/spans';
import { SESSION_KINDS } from '@rollbook/core/tables/sessions';
import { ALL_TIME, monthPeriod, type Period } from '@rollbook/core/time/days';
import { afterEach, expect, test, vi } from 'vitest';
import { addVisitor, markStudent } from '../attendance/actions';
import { recordPayment } from '../payments/actions';
import type { ClubStore } from '../store/club-store';
import { sampleStore } from '../testing/sample-store';
import { testClock, testStore } from '../testing/test-store';
import { attendanceReport, incomeOverTime } from './charts';

afterEach(() => vi.unstubAllEnvs());

const TODAY = '2027-03-15';
const reportOf = (store: ClubStore, period: Period, grain = 'month', weekStart = 1) =>
  store.read(async (db) => {
    const range = { period, grain, weekStart, today: await db.today() };
    return { ...(await attendanceReport(db, range, 'en')), incomes: await incomeOverTime(db, range) };
  });

/** A generated club, with what it lacks: cancelled classes with marks, bare visitors' names and a second currency. */
async function awkwardClub() {
  const store = await sampleStore('small');
  await store.write(async (db) => {
    const held = await db.rows('sessions', "WHERE status = 'held' ORDER BY startsAt, id");
    for (const [index, { id }] of held.entries()) {
      if (index % 23 === 0) await db.update('sessions', { id, status: 'cancelled' });
      if (index % 31 === 0) await db.update('sessions', { id, kind: SESSION_KINDS[index % 4] });
      if (index % 41 === 0)
        await db.create('attendance', { sessionId: id, isVisitor: true, visitorName: `Guest ${index % 3}` });
    }
    for (const [index, { id }] of (await db.rows('payments', 'ORDER BY id')).entries())
      if (index % 9 === 0) await db.update('payments', { id, currency: 'JPY' });
    await db.create('students', { firstName: 'Never', joinedOn: '2026-06-01' });
  });
  const rows = await store.read(async (db) => ({
    sessions: await db.rows('sessions'),
    marks: await db.rows('attendance'),
    students: await db.rows('students'),
    payments: await db.rows('payments'),
  }));
  return { store, rows };
}

/** Counts by looking at every row, with none of the product's code. */
function naiveCount(rows, { from, to }: Period) {
  const within = (day: string) => day >= from && day <= to;
  const sessions = rows.sessions.filter(
    (session) => session.status === 'held' && within(session.startsAt.slice(0, 10)),
  );
  const kinds = new Map(sessions.map(({ id, kind }) => [id, kind]));
  const marks = rows.marks.filter((mark) => kinds.has(mark.sessionId));
  const ofKind = (kind: string) => marks.filter((mark) => kinds.get(mark.sessionId) === kind);
  const payments = rows.payments.filter((payment) => within(payment.paidOn));
  return {
    sum: {
      sessions: sessions.length,
      participants: marks.length,
      byKind: Object.fromEntries(SESSION_KINDS.map((kind) => [kind, ofKind(kind).length])),
      average: expect.toSatisfy((shown) => Math.abs(shown - marks.length / (sessions.length || 1)) < 0.0501),
    },
    people: new Set(marks.map((mark) => mark.studentId ?? mark.visitorId ?? mark.visitorName)).size,
    trainings: (id: string) => ofKind('training').filter((mark) => mark.studentId === id).length,
    currencies: [...new Set(payments.map(({ currency }) => currency))].sort(),
    income: (code: string) => payments.reduce((sum, paid) => sum + (paid.currency === code ? paid.amountMinor : 0), 0),
  };
}

test('every figure of every chart equals a naive count over a generated club', async () => {
  const { store, rows } = await awkwardClub();
  const periods = [
    ALL_TIME,
    { from: '2025-06-11', to: TODAY },
    { from: '2026-10-14', to: '2027-01-20' },
    monthPeriod('2027-02'),
  ];
  for (const [index, period] of periods.entries()) {
    const whole = naiveCount(rows, period);
    expect(whole.sum.participants).toBeGreaterThan(50);
    for (const grain of GRAINS) {
      const weekStart = [1, 7, 6, 1][index];
      const { attendance, people, students, incomes } = await reportOf(store, period, grain, weekStart);
      expect(attendance.total).toEqual(whole.sum);
      expect(people).toBe(whole.people);
      expect(incomes.map(({ currency }) => currency).sort()).toEqual(whole.currencies);
      for (const { currency, total } of incomes) expect(total.amountMinor).toBe(whole.income(currency));

      for (const [place, span] of attendance.spans.entries()) {
        const part = naiveCount(rows, span);
        expect(span).toMatchObject(part.sum);
        for (const { currency, spans } of incomes) expect(spans[place].amountMinor).toBe(part.income(currency));
        if (place === 0) continue;
        const start = new Date(span.from);
        expect(+start - Date.parse(attendance.spans[place - 1].to)).toBe(86_400_000);
        expect(grain === 'week' ? start.getUTCDay() : start.getUTCDate()).toBe(grain === 'week' ? weekStart % 7 : 1);
      }
      expect(attendance.spans.reduce((sum, span) => sum + span.participants, 0)).toBe(whole.sum.participants);

      const listed = rows.students.filter(
        ({ id, status, joinedOn }) => whole.trainings(id) > 0 || (status === 'active' && joinedOn <= period.to),
      );
      expect(new Map(students.map(({ id, trainings }) => [id, trainings]))).toEqual(
        new Map(listed.map(({ id }) => [id, whole.trainings(id)])),
      );
      expect(
        students.every(({ trainings }, place) => trainings <= (students[place - 1] ?? students[0]).trainings),
      ).toBe(true);
      expect(students).toContainEqual(expect.objectContaining({ name: 'Never', trainings: 0 }));
    }
  }
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'on a device in %s, a class at 23:30 and a payment on a month’s last day are in that month’s charts',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const clock = testClock('2027-03-31T23:45:00+02:00');
    const store = await testStore({}, clock);
    const ana = await store.write((db) => db.create('students', { firstName: 'Ana', joinedOn: '2027-01-01' }));
    const hold = async (startsAt: string, endsAt: string) => {
      const { id } = await store.write((db) => db.create('sessions', { title: 'Night class', startsAt, endsAt }));
      await markStudent(store, id, ana.id);
      return id;
    };
    await addVisitor(store, await hold('2027-03-31T23:30', '2027-04-01T00:30'), { name: 'Sam Trial' });
    await recordPayment(store, { payerId: ana.id, amountMinor: 476, method: 'cash', periodMonth: '2027-04' });
    clock.set('2027-04-01T00:15:00+02:00');
    await hold('2027-04-01T00:00', '2027-04-01T01:00');
    await recordPayment(store, { payerId: ana.id, amountMinor: 1999, method: 'cash' });

    const { attendance, incomes } = await reportOf(store, { from: '2027-02-01', to: '2027-04-30' });
    expect(attendance.spans.map(({ participants }) => participants)).toEqual([0, 2, 1]);
    expect(incomes[0].spans.map(({ amountMinor }) => amountMinor)).toEqual([0, 476, 1999]);
    expect(await reportOf(store, monthPeriod('2027-03'))).toMatchObject({
      people: 2,
      students: [{ name: 'Ana', trainings: 1 }],
      incomes: [{ currency: 'EUR', total: { amountMinor: 476 } }],
    });
  },
);
