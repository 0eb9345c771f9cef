import { isPausedIn, standingIn } from '@rollbook/core/dues/terms';
import type { FeeDetails, Lines, SheetName } from '@rollbook/core/export/columns';
import { byStudent } from '@rollbook/core/lists';
import { ranksFromHistory } from '@rollbook/core/promotions/history';
import { sortByName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import { clockRange, monthOf, type Period } from '@rollbook/core/time/days';
import { listProgrammes, listRanks } from '../belts/queries';
import { historiesOf } from '../promotions/queries';
import { IN_LIST, list, type Reader } from '../store/reader';
import { NOT_MERGED } from '../students/merged';

/** A sheet is read in batches: first the ids of all that it covers, in order, then the lines of a few ids at a time. */
interface Source<Line> {
  batchSize: number;
  ids(db: Reader, period: Period): Promise<{ id: string }[]>;
  lines(db: Reader, ids: readonly string[]): Promise<Line[]>;
}

/** Of someone who has left, the plan is the one that they left on. */
async function feeDetailsOf(db: Reader, ids: readonly string[]): Promise<(student: Student) => FeeDetails> {
  const today = await db.today();
  const plans = new Map<string | null, string>((await db.rows('feePlans')).map(({ id, name }) => [id, name]));
  const families = new Map((await db.rows('families')).map((family) => [family.id, family]));
  const enrolments = byStudent(await db.rows('enrolments', `WHERE studentId ${IN_LIST}`, [list(ids)]));
  const pauses = byStudent(await db.rows('pauses', `WHERE studentId ${IN_LIST}`, [list(ids)]));
  return ({ id, familyId, leftOn }) => {
    const month = monthOf(leftOn ?? today);
    const enrolment = standingIn(month, enrolments.get(id) ?? []);
    const family = families.get(familyId ?? '');
    return {
      plan: plans.get(enrolment?.planId ?? null) ?? null,
      enrolment,
      isPaused: isPausedIn(month, pauses.get(id) ?? []),
      payerName: family?.payerName ?? null,
      payerContact: family?.contact ?? null,
    };
  };
}

async function studentLines(db: Reader, ids: readonly string[]): Promise<Lines['students'][]> {
  const ranks = await listRanks(db);
  const programmes = new Map((await listProgrammes(db)).map(({ id, name }) => [id, name]));
  const histories = byStudent(await historiesOf(db, ids));
  const groups = byStudent(
    await db.query<{ studentId: string; name: string }>(
      `SELECT studentId, name FROM studentGroups JOIN groups ON groups.id = groupId
       WHERE studentId ${IN_LIST} ORDER BY name`,
      [list(ids)],
    ),
  );
  const feesOf = await feeDetailsOf(db, ids);
  const students = await db.rows('students', 'JOIN json_each(?) ON value = students.id ORDER BY key', [list(ids)]);
  return students.flatMap((student): Lines['students'][] => {
    const line = { ...student, ...feesOf(student), groups: groups.get(student.id)?.map(({ name }) => name) ?? [] };
    const standings = ranksFromHistory(histories.get(student.id) ?? [], ranks);
    if (standings.length === 0) return [{ ...line, programme: null, belt: null }];
    return standings.map(({ rank, stripes, latest }) => ({
      ...line,
      programme: programmes.get(rank.programmeId) ?? null,
      belt: rank.name,
      stripes,
      beltSince: latest.date,
      classesBefore: latest.classesBefore,
    }));
  });
}

const peopleOf = (table: 'attendance' | 'payments'): string =>
  `LEFT JOIN students ON students.id = ${table}.studentId LEFT JOIN visitors ON visitors.id = visitorId`;

export const SOURCES: { [Name in SheetName]: Source<Lines[Name]> } = {
  students: {
    batchSize: 500,
    ids: async (db, { to }) =>
      sortByName(await db.rows('students', `WHERE ${NOT_MERGED} AND joinedOn <= ? ORDER BY id`, [to])),
    lines: studentLines,
  },
  attendance: {
    batchSize: 150,
    ids: (db, period) =>
      db.query(
        "SELECT id FROM sessions WHERE startsAt BETWEEN ? AND ? AND status = 'held' ORDER BY startsAt, title, id",
        clockRange(period),
      ),
    lines: (db, ids) =>
      db.query(
        `SELECT startsAt, endsAt, title, kind, location, taughtBy, programmes.name AS programme,
           attendance.studentId, lastName,
           coalesce(students.firstName, visitors.name, visitorName) AS firstName,
           coalesce(visitors.contact, visitorContact) AS visitorContact
         FROM json_each(?) CROSS JOIN sessions ON sessions.id = value CROSS JOIN attendance ON sessionId = sessions.id
         LEFT JOIN programmes ON programmes.id = programmeId ${peopleOf('attendance')}
         ORDER BY key, isVisitor, firstName, lastName, attendance.studentId`,
        [list(ids)],
      ),
  },
  payments: {
    batchSize: 2000,
    ids: (db, { from, to }) =>
      db.query('SELECT id FROM payments WHERE paidOn BETWEEN ? AND ? ORDER BY paidOn, id', [from, to]),
    lines: (db, ids) =>
      db.query(
        `SELECT payments.*, coalesce(firstName, visitors.name) AS firstName, lastName, visitors.contact AS visitorContact,
           refundedOn, refundedMinor, refundedMonth
         FROM json_each(?) CROSS JOIN payments ON payments.id = value ${peopleOf('payments')}
         LEFT JOIN (SELECT id, paidOn AS refundedOn, amountMinor AS refundedMinor, periodMonth AS refundedMonth FROM payments)
           AS refunded ON refunded.id = refundOf
         ORDER BY key`,
        [list(ids)],
      ),
  },
  promotions: {
    batchSize: 2000,
    ids: (db, { from, to }) =>
      db.query(
        `SELECT promotions.id FROM promotions JOIN ranks ON ranks.id = toRankId WHERE date BETWEEN ? AND ?
         ORDER BY date, studentId, isStart DESC, "order", stripes`,
        [from, to],
      ),
    lines: (db, ids) =>
      db.query(
        `SELECT promotions.*, firstName, lastName, ranks.name AS belt, programmes.name AS programme
         FROM json_each(?) CROSS JOIN promotions ON promotions.id = value JOIN students ON students.id = studentId
         JOIN ranks ON ranks.id = toRankId LEFT JOIN programmes ON programmes.id = programmeId ORDER BY key`,
        [list(ids)],
      ),
  },
};
