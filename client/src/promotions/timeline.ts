import { type HeldRank, ranksFromHistory } from '@rollbook/core/promotions/history';
import type { Day } from '@rollbook/core/time/days';
import { listRanks } from '../belts/queries';
import type { Reader } from '../store/reader';
import { historiesOf } from './queries';
import { countSessions } from './session-counts';

/** A student's time in one belt, with the most stripes that it came to bear. */
export interface BeltSpell extends HeldRank {
  since: Day;
  /** The day of the next belt, or null for the one that they wear. */
  until: Day | null;
  sessions: number;
}

/** By programme, the highest belt first. */
export async function beltTimeline(db: Reader, studentId: string): Promise<BeltSpell[]> {
  const history = await historiesOf(db, [studentId]);
  const belts = (await listRanks(db)).flatMap((rank) => ranksFromHistory(history, [rank]));
  const counts = await countSessions(
    db,
    belts.map(({ first, rank }) => ({ ...first, programmeId: rank.programmeId })),
  );
  const programmeIds = [...new Set(belts.map(({ rank }) => rank.programmeId))];
  return programmeIds.flatMap((programmeId) =>
    belts
      .filter(({ rank }) => rank.programmeId === programmeId)
      .map(({ rank, stripes, first }, place, ladder) => {
        const next = ladder[place + 1]?.first;
        // A lower belt may have been entered with a later date, which leaves it no classes.
        const attended = Math.max(0, (counts.get(first.id) ?? 0) - (next ? (counts.get(next.id) ?? 0) : 0));
        return {
          rank,
          stripes,
          since: first.date,
          until: next?.date ?? null,
          sessions: first.classesBefore + attended,
        };
      })
      .reverse(),
  );
}
