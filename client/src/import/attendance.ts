import { markId } from '@rollbook/core/ids';
import type { AttendanceRecord } from '@rollbook/core/import/records';
import { remembered } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { foldText } from '@rollbook/core/students/names';
import type { Session } from '@rollbook/core/tables/tables';
import { type Day, dayOf } from '@rollbook/core/time/days';
import { IN_LIST, list, type Reader } from '../store/reader';
import { forEachOf, inBatches } from './batches';
import type { Draft } from './draft';
import type { Matchers } from './matchers';
import { Timetable } from './timetable';

const ROLLS_AT_ONCE = 300;

/** Who is on each session's roll: an id, or the name of a visitor who has none. */
type Rolls = Map<string, Set<string>>;

async function loadRolls(db: Reader, sessions: readonly Session[]): Promise<Rolls> {
  const rolls: Rolls = new Map();
  const spellings = new Map<string, string>();
  const load = async (batch: readonly Session[]): Promise<void> => {
    const found = await db.query<{ sessionId: string; people: string }>(
      `SELECT sessionId, json_group_array(coalesce(studentId, visitorId, visitorName)) AS people
       FROM attendance WHERE sessionId ${IN_LIST} GROUP BY sessionId`,
      [list(batch.map(({ id }) => id))],
    );
    for (const { sessionId, people } of found) {
      const roll = (JSON.parse(people) as string[]).map((who) => remembered(spellings, who, () => who));
      rolls.set(sessionId, new Set(roll));
    }
  };
  await inBatches(sessions, load, ROLLS_AT_ONCE);
  return rolls;
}

/** Where a row gives neither time nor title, only a student's groups can tell a day's sessions apart. */
function choose(
  open: readonly Session[],
  record: AttendanceRecord,
  isIn: (groupId: string) => boolean,
): Session | undefined {
  if (open.length === 1 || record.title) return open[0];
  const [invited, rival] = open.filter(({ groupIds }) => groupIds.some(isIn));
  if (invited && !rival) return invited;
  return record.time && open[0]?.startsAt !== open[1]?.startsAt ? open[0] : undefined;
}

export async function draftAttendance(
  db: Reader,
  draft: Draft,
  { people, visitors, programmes, places }: Matchers,
  records: readonly AttendanceRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const titles = new Map<Day, Set<string>>();
  const folded = new Map<string, string>();
  await forEachOf(records, ({ date, title }) =>
    remembered(titles, date, () => new Set()).add(remembered(folded, title ?? '', () => foldText(title ?? ''))),
  );
  const sessions = await db.rows('sessions', 'ORDER BY startsAt, id');
  const timetable = new Timetable(draft, programmes, sessions, titles);
  const met = new Set(sessions.filter(({ startsAt }) => titles.has(dayOf(startsAt))));
  // A session that an import made is in no series, and may since have been moved to any day.
  if (sessions.some((session) => !session.lineageId && !met.has(session))) {
    await forEachOf(records, (record) => {
      const made = timetable.madeFor(record);
      if (made) met.add(made);
    });
  }
  const rolls = await loadRolls(db, [...met]);
  const { summary } = draft;

  await draft.takeEach(records, (record) => {
    if (record.date > draft.today) throw new RuleError('attendedInFuture');
    const visitor = visitors.of(record);
    const person = visitor ? null : people.inHistory(record);
    const id = visitor?.id ?? (person?.student.id as string);
    const isMarkedAt = (session: Session): boolean => {
      const roll = rolls.get(session.id);
      return !!roll && (roll.has(id) || (!!visitor && roll.has(visitor.name)));
    };
    const candidates = timetable.candidatesFor(record);
    const open = candidates.filter(({ status }) => status !== 'cancelled');
    const chosen = candidates.find(isMarkedAt) ?? choose(open, record, (groupId) => places.has(`${id}|${groupId}`));
    const session = chosen ?? (open.length === 0 ? candidates[0] : undefined) ?? timetable.ownSession(record);
    if (isMarkedAt(session)) {
      summary.alreadyThere.attendance++;
      return;
    }
    if (session.status === 'cancelled') throw new RuleError('attendedCancelled');

    timetable.hold(session);
    remembered(rolls, session.id, () => new Set()).add(id);
    if (person) people.use(person, record.date);
    if (visitor) visitors.use(visitor);
    const who = visitor
      ? { id: markId(id, session.id), isVisitor: true, visitorId: id, visitorName: visitor.name }
      : { studentId: id };
    draft.add('attendance', { sessionId: session.id, ...who });
    summary.adds.attendance++;
  });
}
