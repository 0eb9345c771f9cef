import { compare } from '../lists';
import type { Promotion, Rank } from '../tables/tables';

export type HistoryEntry = Pick<Promotion, 'toRankId' | 'stripes' | 'date' | 'isStart'>;

export interface HeldRank {
  rank: Rank;
  stripes: number;
}

export interface RankStanding<Entry> extends HeldRank {
  /** The entry that gave the present stripes. */
  latest: Entry;
  /** The entry that gave the belt. */
  first: Entry;
}

/** Above zero if `a` is the higher. Two ranks that share a place are told apart by id, as on every device. */
export const compareRanks = (a: HeldRank, b: HeldRank): number =>
  a.rank.order - b.rank.order || compare(a.rank.id, b.rank.id) || a.stripes - b.stripes;

/** Oldest first. Within a day, the starting entry and then the fewest stripes. */
const compareEntries = (a: HistoryEntry, b: HistoryEntry): number =>
  compare(a.date, b.date) || Number(b.isStart) - Number(a.isStart) || a.stripes - b.stripes;

/**
 * One student's rank in each programme that they follow, in the order of `ranks`. The highest entry decides, not the
 * newest, so filling in an old belt demotes nobody. An entry whose rank no longer exists is passed over.
 */
export function ranksFromHistory<Entry extends HistoryEntry>(
  history: readonly Entry[],
  ranks: readonly Rank[],
): RankStanding<Entry>[] {
  const oldestFirst = [...history].sort(compareEntries);
  const highest = new Map<string, RankStanding<Entry>>();
  for (const rank of ranks) {
    const entries = oldestFirst.filter(({ toRankId }) => toRankId === rank.id);
    const [first] = entries;
    if (!first) continue;
    const latest = entries.reduce((best, entry) => (entry.stripes >= best.stripes ? entry : best));
    const standing = { rank, stripes: latest.stripes, latest, first };
    const rival = highest.get(rank.programmeId);
    if (!rival || compareRanks(standing, rival) > 0) highest.set(rank.programmeId, standing);
  }
  return [...highest.values()];
}

export const inProgramme = <Held extends HeldRank>(held: readonly Held[], programmeId: string): Held | undefined =>
  held.find(({ rank }) => rank.programmeId === programmeId);

/** Another stripe while the belt has room, then the next belt with none. `ladder` is one programme's ranks. */
export function nextStep(held: HeldRank | undefined, ladder: readonly Rank[]): HeldRank | undefined {
  if (held && held.stripes < held.rank.maxStripes) return { rank: held.rank, stripes: held.stripes + 1 };
  return ladder
    .map((rank) => ({ rank, stripes: 0 }))
    .sort(compareRanks)
    .find((step) => !step.rank.retired && (!held || compareRanks(step, held) > 0));
}

/** A programme's ranks that can be given. A retired one is offered only to someone who already has it. */
export const ladderOf = (ranks: readonly Rank[], programmeId: string, keptIds: readonly unknown[] = []): Rank[] =>
  ranks.filter((rank) => rank.programmeId === programmeId && (!rank.retired || keptIds.includes(rank.id)));
