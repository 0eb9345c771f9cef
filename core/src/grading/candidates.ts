import { compareRanks, type HeldRank, ladderOf } from '../promotions/history';
import { fullName, type Named, searchByName } from '../students/names';
import type { Group, Programme, Rank } from '../tables/tables';
import type { Day } from '../time/days';
import type { Readiness, StepProgress } from './readiness';

/** An active student in one programme, with the step that they would be given. */
export interface Candidate extends Named, Omit<StepProgress, 'held'> {
  key: string;
  studentId: string;
  joinedOn: Day;
  groupIds: string[];
  held: HeldRank | undefined;
}

export interface GradingList {
  /** By name. */
  candidates: Candidate[];
  programmes: Programme[];
  groups: Group[];
  ranks: Rank[];
}

export interface GradingFilter {
  query: string;
  programmeId: string | null;
  groupId: string | null;
}

export interface GradingSection {
  key: string;
  /** Its programme, in a club with several, and its group. */
  names: string[];
  candidates: Candidate[];
}

export const isDue = ({ readiness }: { readiness: Readiness }): boolean =>
  readiness === 'ready' || readiness === 'near';
export const isReady = ({ readiness }: { readiness: Readiness }): boolean => readiness === 'ready';

/** Those who are due or ticked. A search looks among everyone. */
export function shownCandidates(
  candidates: readonly Candidate[],
  { query, programmeId, groupId }: GradingFilter,
  isTicked: (candidate: Candidate) => boolean,
): readonly Candidate[] {
  const among = candidates.filter(
    ({ next, groupIds }) =>
      (!programmeId || next.rank.programmeId === programmeId) && (!groupId || groupIds.includes(groupId)),
  );
  return query.trim() ? searchByName(among, query, fullName) : among.filter((each) => isDue(each) || isTicked(each));
}

/** By programme and group, the ready first. Someone in several groups stands once, under the first of them. */
export function inSections(
  candidates: readonly Candidate[],
  programmes: readonly Programme[],
  groups: readonly Group[],
): GradingSection[] {
  const placed = [...candidates]
    .sort((a, b) => Number(isReady(b)) - Number(isReady(a)))
    .map((candidate) => ({ candidate, group: groups.find(({ id }) => candidate.groupIds.includes(id)) }));
  return programmes
    .flatMap((programme) =>
      [...groups, undefined].map((group) => ({
        key: `${programme.id} ${group?.id}`,
        names: [...(programmes.length > 1 ? [programme.name] : []), ...(group ? [group.name] : [])],
        candidates: placed
          .filter((place) => place.group === group && place.candidate.next.rank.programmeId === programme.id)
          .map(({ candidate }) => candidate),
      })),
    )
    .filter((section) => section.candidates.length > 0);
}

/** Every stripe and belt above the one held, lowest first. */
export const stepsOpenTo = ({ held, next }: Candidate, ranks: readonly Rank[]): HeldRank[] =>
  ladderOf(ranks, next.rank.programmeId, [held?.rank.id])
    .flatMap((rank) => Array.from({ length: rank.maxStripes + 1 }, (_, stripes) => ({ rank, stripes })))
    .filter((step) => !held || compareRanks(step, held) > 0);

/** A stripe needs no new belt, and neither does a rank that is worn in the same colours. */
const needsBelt = ({ held, next: { rank } }: Candidate): boolean =>
  held?.rank.color !== rank.color || held.rank.secondColor !== rank.secondColor;

export function beltsToBuy(candidates: readonly Candidate[], ranks: readonly Rank[]): { rank: Rank; count: number }[] {
  const needing = candidates.filter(needsBelt);
  return ranks
    .map((rank) => ({ rank, count: needing.filter(({ next }) => next.rank.id === rank.id).length }))
    .filter(({ count }) => count > 0);
}
