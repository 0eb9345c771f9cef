import { byStudent } from '@rollbook/core/lists';
import { type HeldRank, ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Promotion } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import { listRanks } from '../belts/queries';
import { IN_LIST, list, type Reader } from '../store/reader';
import { historiesOf } from './queries';
import { countSessions, type Start } from './session-counts';

export interface Tally {
  since: Day;
  sessions: number;
}

export interface RankProgress extends HeldRank {
  /** From the latest promotion, a stripe included. */
  atRank: Tally;
  atBelt: Tally;
}

export interface Progress {
  /** One for each programme that the student has a belt in. */
  ranks: RankProgress[];
  /** What counts while they have no belt. Null once they have one. */
  sinceJoining: Tally | null;
}

/** How long and how often students have trained at their ranks, by their ids. Forty take no more queries than one. */
export async function progressOf(db: Reader, studentIds: readonly string[]): Promise<Record<string, Progress>> {
  const ranks = await listRanks(db);
  const histories = byStudent(await historiesOf(db, studentIds));
  const students = (await db.rows('students', `WHERE id ${IN_LIST}`, [list(studentIds)])).map(({ id, joinedOn }) => ({
    joining: { id, studentId: id, date: joinedOn, priorSessionIds: [], programmeId: null, classesBefore: 0 },
    standings: ranksFromHistory(histories.get(id) ?? [], ranks),
  }));
  const counts = await countSessions(
    db,
    students.flatMap(({ joining, standings }): Start[] =>
      standings.length === 0
        ? [joining]
        : standings.flatMap(({ rank, latest, first }) =>
            [latest, first].map((entry) => ({ ...entry, programmeId: rank.programmeId })),
          ),
    ),
  );
  const tally = ({ id, date, classesBefore }: Pick<Promotion, 'id' | 'date' | 'classesBefore'>): Tally => ({
    since: date,
    sessions: classesBefore + (counts.get(id) ?? 0),
  });
  return Object.fromEntries(
    students.map(({ joining, standings }) => [
      joining.id,
      {
        ranks: standings.map(({ latest, first, ...held }) => ({
          ...held,
          atRank: tally(latest),
          atBelt: tally(first),
        })),
        sinceJoining: standings.length === 0 ? tally(joining) : null,
      },
    ]),
  );
}
