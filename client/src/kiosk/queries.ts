import type { HeldRank } from '@rollbook/core/promotions/history';
import { type Named, sortByName } from '@rollbook/core/students/names';
import type { Session } from '@rollbook/core/tables/tables';
import { addMinutes, type WallClock } from '@rollbook/core/time/days';
import { currentRanks } from '../promotions/current-ranks';
import { IN_LIST, list, type Reader } from '../store/reader';
import { namesakesOf } from '../students/namesakes';

/** People arrive, and change, before a class starts. */
export const OPENS_MINUTES_BEFORE = 30;
const AT_THE_DOOR = "kind IN ('training', 'seminar') AND status <> 'cancelled'";

/** All that the kiosk may know of a student. */
export interface DoorStudent extends Named {
  id: string;
  ranks: HeldRank[];
  /** Only where another student has the same name. */
  number: number | undefined;
}

export type DoorClass = Pick<Session, 'id' | 'title' | 'startsAt' | 'endsAt'>;

export interface OpenClass extends DoorClass {
  /** Null when the class is for everyone. */
  invitedIds: string[] | null;
  presentIds: string[];
}

export interface Door {
  /** Earliest first. */
  open: OpenClass[];
  next: DoorClass | null;
}

export async function doorStudents(db: Reader, locale?: string): Promise<DoorStudent[]> {
  const ranks = await currentRanks(db);
  const namesakes = await namesakesOf(db);
  const students = await db.query<Named & { id: string }>(
    "SELECT id, firstName, lastName FROM students WHERE status = 'active' ORDER BY joinedOn, id",
  );
  return sortByName(students, locale).map((student) => ({
    ...student,
    ranks: ranks[student.id] ?? [],
    number: namesakes.get(student.id)?.number,
  }));
}

async function openClass(db: Reader, { id, title, startsAt, endsAt, groupIds }: Session): Promise<OpenClass> {
  const studentIds = async (from: string, param: string): Promise<string[]> =>
    (await db.query<{ studentId: string }>(`SELECT studentId FROM ${from}`, [param])).map(({ studentId }) => studentId);
  const invitedIds = await studentIds(`studentGroups WHERE groupId ${IN_LIST}`, list(groupIds));
  const presentIds = await studentIds('attendance WHERE sessionId = ? AND studentId IS NOT NULL', id);
  return { id, title, startsAt, endsAt, invitedIds: invitedIds.length > 0 ? invitedIds : null, presentIds };
}

/** The trainings and seminars that take check-ins at a moment, and the one that opens next. */
export async function doorAt(db: Reader, now: WallClock): Promise<Door> {
  const soon = addMinutes(now, OPENS_MINUTES_BEFORE);
  const order = 'ORDER BY startsAt, title, id';
  const sessions = await db.rows('sessions', `WHERE startsAt <= ? AND endsAt > ? AND ${AT_THE_DOOR} ${order}`, [
    soon,
    now,
  ]);
  const open: OpenClass[] = [];
  for (const session of sessions) open.push(await openClass(db, session));
  const [next = null] = await db.query<DoorClass>(
    `SELECT id, title, startsAt, endsAt FROM sessions WHERE startsAt > ? AND ${AT_THE_DOOR} ${order} LIMIT 1`,
    [soon],
  );
  return { open, next };
}
