import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ledgerOf } from '../dues/ledger';
import { standingOf } from '../dues/standing';
import { markId } from '../ids';
import { turnsOf } from '../series/lineage';
import { parseRow } from '../tables/rows';
import { MOST_SESSIONS_IN_SERIES } from '../tables/sessions';
import { type AnyRow, TABLE_NAMES, type TableName } from '../tables/tables';
import { addDays, addMonths, dayOf, daysBetween, daysOf, monthOf, weekdayOf } from '../time/days';
import { generateClub, type SampleClub, type SampleOptions } from './generate-club';

const OPTIONS: SampleOptions = {
  size: 'small',
  seed: 1,
  today: '2027-03-15',
  clubId: '3b9c1f0e-6a52-4d18-8f47-c20d5e7a91b4',
  ownerId: 'a47e02d9-15c3-4b6f-9d80-7f31be64c2a5',
};
const REFERENCES: Record<string, TableName> = {
  studentId: 'students',
  visitorId: 'visitors',
  groupId: 'groups',
  groupIds: 'groups',
  programmeId: 'programmes',
  fromRankId: 'ranks',
  toRankId: 'ranks',
  seriesId: 'series',
  lineageId: 'series',
  planId: 'feePlans',
  familyId: 'families',
  refundOf: 'payments',
  sessionId: 'sessions',
  priorSessionIds: 'sessions',
};

const byId = <Item extends { id: string }>(rows: Item[]) => new Map(rows.map((row) => [row.id, row]));

function expectValidRows(club: SampleClub) {
  const context = { userId: OPTIONS.ownerId, now: 0, currency: 'EUR' };
  for (const table of TABLE_NAMES) {
    expect(club[table].map((row) => parseRow(table, row, context))).toEqual(club[table]);
  }
}

function expectReferencesHold(club: SampleClub) {
  const ids = new Map(TABLE_NAMES.map((table) => [table, new Set(club[table].map(({ id }) => id))]));
  for (const table of TABLE_NAMES) {
    expect(ids.get(table)?.size, table).toBe(club[table].length);
    for (const [field, parent] of Object.entries(REFERENCES)) {
      const named = (club[table] as AnyRow[]).flatMap((row) => row[field] ?? []) as string[];
      expect(
        named.filter((id) => !ids.get(parent)?.has(id)),
        `${table}.${field}`,
      ).toEqual([]);
    }
  }
}

function expectPossibleHistory(club: SampleClub, today: string) {
  const students = byId(club.students);
  const sessions = byId(club.sessions);
  const ranks = byId(club.ranks);
  const held = club.sessions.filter(({ status }) => status === 'held');
  expect(new Set(club.attendance.map(({ sessionId }) => sessionId))).toEqual(new Set(held.map(({ id }) => id)));
  expect(held.filter(({ startsAt }) => dayOf(startsAt) >= today)).toEqual([]);

  const isBeforeJoining = (studentId: string | null, day: string) =>
    !!studentId && day < students.get(studentId).joinedOn;
  expect(
    club.attendance.filter((mark) => isBeforeJoining(mark.studentId, sessions.get(mark.sessionId).startsAt)),
  ).toEqual([]);
  expect(club.payments.filter(({ studentId, paidOn }) => paidOn > today || isBeforeJoining(studentId, paidOn))).toEqual(
    [],
  );
  expect(club.students.filter(({ joinedOn }) => joinedOn > today)).toEqual([]);

  const latest = new Map();
  for (const promotion of club.promotions) {
    const before = latest.get(promotion.studentId);
    const rank = ranks.get(promotion.toRankId);
    const height = rank.order * 100 + promotion.stripes;
    expect(promotion.isStart).toBe(!before);
    expect(promotion.stripes).toBeLessThanOrEqual(rank.maxStripes);
    expect(!before || (height > before.height && promotion.date > before.date && promotion.date < today)).toBe(true);
    latest.set(promotion.studentId, { height, date: promotion.date });
  }
  expect(latest.size).toBe(club.students.length);

  const classDays = new Set(
    club.series.flatMap((series) => turnsOf([series], addDays(today, 7)).map(({ day }) => day)),
  );
  expect(daysOf({ from: today, to: addDays(today, 7) }).filter((day) => !classDays.has(day))).toEqual([]);
}

function standingsIn(club: SampleClub, today: string) {
  const tariff = { currency: 'EUR', plans: club.feePlans, prices: club.planPrices };
  const trainings = byId(club.sessions.filter(({ kind }) => kind === 'training'));
  const byStudent = (rows) => {
    const groups = new Map(club.students.map(({ id }) => [id, []]));
    for (const row of rows) groups.get(row.studentId)?.push(row);
    return (id: string) => groups.get(id);
  };
  const [enrolments, pauses, waivers] = [club.enrolments, club.pauses, club.waivers].map(byStudent);
  const [payments, marks] = [club.payments, club.attendance].map(byStudent);
  return club.students.map((student) => {
    const account = {
      ...student,
      enrolments: enrolments(student.id),
      pauses: pauses(student.id),
      waivedMonths: waivers(student.id).map(({ month }) => month),
      payments: payments(student.id),
      visits: marks(student.id).flatMap(({ sessionId }) => trainings.get(sessionId)?.startsAt.slice(0, 10) ?? []),
    };
    const standing = standingOf(ledgerOf(account, tariff, today), today);
    return { ...student, ...standing, owes: ['due', 'overdue'].includes(standing?.state) };
  });
}

function expectWellRun(club: SampleClub, today: string) {
  const standings = standingsIn(club, today);
  const active = standings.filter(({ status }) => status === 'active');
  const left = standings.filter(({ status }) => status === 'archived');
  expect(active.filter(({ owes }) => owes).length / active.length).toBeLessThan(0.4);
  expect(active.filter(({ owes, familyId }) => owes && !familyId).length).toBeGreaterThanOrEqual(20);
  expect(active.filter(({ owes, since }) => owes && since < addMonths(monthOf(today), -2))).toEqual([]);
  expect(active.some(({ classes }) => classes === 1)).toBe(true);
  expect(active.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['paidUntil', 'due', 'overdue', 'classesLeft', 'paused', 'free', 'settled']),
  );
  expect(left.filter(({ state }) => state).length / left.length).toBeLessThan(0.1);
}

test.each(['2027-02-01', '2027-08-31'])('on %s most are paid up, and at least twenty owe', (today) => {
  expectWellRun(generateClub({ ...OPTIONS, size: 'typical', today }), today);
});

test('any seed on any day gives valid rows and a history that could have happened', () => {
  const days = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2026-01-01', offset));
  fc.assert(
    fc.property(fc.integer(), days, (seed, today) => {
      const club = generateClub({ ...OPTIONS, seed, today });
      expect(club.students).toHaveLength(30);
      expectValidRows(club);
      expectReferencesHold(club);
      expectPossibleHistory(club, today);
    }),
    { numRuns: 4 },
  );
}, 60_000);

test('the same seed gives the same club, and another seed another', () => {
  expect(generateClub(OPTIONS)).toEqual(generateClub(OPTIONS));
  const names = (seed: number) => generateClub({ ...OPTIONS, seed }).students.map(({ firstName }) => firstName);
  expect(names(1)).not.toEqual(names(2));
});

describe('the typical club', () => {
  const club = generateClub({ ...OPTIONS, size: 'typical' });

  test('has 220 students and six years of sound history', () => {
    expect(club.students).toHaveLength(220);
    expect(daysBetween(dayOf(club.sessions[0].startsAt), OPTIONS.today) / 365).toBeCloseTo(6, 1);
    expectValidRows(club);
    expectReferencesHold(club);
    expectPossibleHistory(club, OPTIONS.today);
  }, 60_000);

  test('has every case that a screen must show', () => {
    const past = club.sessions.filter(({ startsAt }) => startsAt < OPTIONS.today);
    const pastTurns = club.series.flatMap((series) => turnsOf([series], addDays(OPTIONS.today, -1)));
    expect(past.map(({ status }) => status)).toEqual(expect.arrayContaining(['held', 'cancelled']));
    expect(past.filter(({ seriesId }) => seriesId).length, 'some have no roll').toBeLessThan(pastTurns.length);
    expect(new Set(past.map(({ kind }) => kind))).toEqual(new Set(['training', 'seminar', 'competition']));
    expect(new Set(club.students.map(({ status }) => status))).toEqual(new Set(['active', 'archived']));
    expect(club.students.some(({ firstName }) => /[^\p{Script=Latin}-]/u.test(firstName))).toBe(true);
    expect(new Set(club.students.map(({ contact }) => contact)).size).toBeLessThan(club.students.length - 5);
    expect(club.students.filter(({ contact }) => !/^[a-z\d.]+@example\.com$/.test(contact))).toEqual([]);
  });

  test('has visitors who come back under one identity', () => {
    const marks = club.attendance.filter(({ isVisitor }) => isVisitor);
    expect(marks.length).toBeGreaterThan(club.visitors.length);
    expect(marks.filter((mark) => mark.id !== markId(mark.visitorId, mark.sessionId))).toEqual([]);
  });

  test('stores only touched sessions that their series would give, and no series past its limit', () => {
    for (const series of club.series) {
      const days = daysOf({ from: series.startDate, to: series.endDate ?? addDays(OPTIONS.today, 366) });
      const classDays = days.filter((day) => series.weekdays.includes(weekdayOf(day)));
      const stored = club.sessions.filter(({ seriesId }) => seriesId === series.id);
      expect(classDays.length).toBeLessThanOrEqual(MOST_SESSIONS_IN_SERIES);
      expect(
        stored.filter(({ plannedFor, status }) => status === 'planned' || !classDays.includes(plannedFor)),
      ).toEqual([]);
    }
  });
});

test('the large club is within 2% of its stated size, whatever the seed and day', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 0, max: 365 }), (seed, offset) => {
      const today = addDays(OPTIONS.today, offset);
      const club = generateClub({ ...OPTIONS, size: 'large', seed, today });
      const occurrences = club.series.flatMap((series) => turnsOf([series], today));
      const rows = { ...club, sessions: [...occurrences, ...club.sessions.filter(({ seriesId }) => !seriesId)] };
      expect(club.students).toHaveLength(1000);
      for (const [table, stated] of Object.entries({ sessions: 15_000, attendance: 250_000, payments: 25_000 })) {
        expect(Math.abs(rows[table].length / stated - 1), table).toBeLessThan(0.02);
      }
      expectReferencesHold(club);
      expectWellRun(club, today);
    }),
    { numRuns: 1, endOnFailure: true },
  );
}, 60_000);
