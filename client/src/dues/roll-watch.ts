import { feeMarkOf } from '@rollbook/core/dues/fee-marks';
import type { Standing } from '@rollbook/core/dues/standing';
import type { TableName } from '@rollbook/core/tables/tables';
import { digestsAmong } from '../digests/digest';
import type { ClubStore } from '../store/club-store';
import { DUES } from './digest';

/** The standing of each student whom the roll marks. */
export type MarkedStandings = ReadonlyMap<string, Standing>;

export interface RollWatch {
  /** Says who is on the roll, and whose mark counts as a class. Only those for whom that is news are read. */
  show(studentIds: readonly string[], attendingIds: readonly string[]): Promise<void>;
  stop(): void;
}

const FEE_TABLES: readonly TableName[] = ['payments', 'enrolments', 'pauses', 'waivers', 'feePlans', 'planPrices'];
/** The store has one queue, so this is the most that a tick waits behind. */
const STUDENTS_PER_READ = 25;

/** Keeps an open roll's marks up to date. A tick costs one student's ledger, and comes before any reading. */
export function watchRoll(
  store: ClubStore,
  onChange: (marked: MarkedStandings) => void,
  onError: (error: unknown) => void,
): RollWatch {
  let attends = new Map<string, boolean>();
  let outdated = new Set<string>();
  let marked: MarkedStandings = new Map();
  let reading: Promise<void> | undefined;

  async function readOutdated(): Promise<void> {
    while (outdated.size > 0) {
      const ids = [...outdated].slice(0, STUDENTS_PER_READ);
      for (const id of ids) outdated.delete(id);
      const next = new Map(marked);
      let hasChanged = false;
      const dues = await store.read((db) => digestsAmong(db, DUES, ids));
      for (const id of ids) {
        const standing = dues.get(id)?.standing;
        const shown = standing && feeMarkOf(standing) ? standing : undefined;
        if (JSON.stringify(shown) === JSON.stringify(next.get(id))) continue;
        if (shown) next.set(id, shown);
        else next.delete(id);
        hasChanged = true;
      }
      if (!hasChanged) continue;
      marked = next;
      onChange(marked);
    }
  }

  function refresh(firstIds: readonly string[]): Promise<void> {
    outdated = new Set([...firstIds, ...outdated]);
    reading = (reading ?? Promise.resolve()).then(readOutdated).catch(onError);
    return reading;
  }

  const unsubscribe = store.subscribe(({ tables }) => {
    if (FEE_TABLES.some((table) => tables.has(table))) void refresh([...attends.keys()]);
  });

  return {
    show(studentIds, attendingIds): Promise<void> {
      const attending = new Set(attendingIds);
      const news = studentIds.filter((id) => attends.get(id) !== attending.has(id));
      attends = new Map(studentIds.map((id) => [id, attending.has(id)]));
      return refresh(news);
    },
    stop(): void {
      unsubscribe();
      outdated.clear();
    },
  };
}
