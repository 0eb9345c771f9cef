import { type InferType, object } from 'yup';
import { RuleError, withLimit } from '../problems';
import { day, id, optional } from '../tables/fields';
import { promotions } from '../tables/people';
import type { Promotion, Rank } from '../tables/tables';
import { type Day, daysBetween } from '../time/days';
import { type HeldRank, inProgramme, ladderOf, nextStep, type RankStanding } from './history';

/** What an instructor enters for a promotion. */
const promotionDetails = object(promotions.fields).pick(['toRankId', 'stripes', 'date', 'note']);
export type PromotionDetails = InferType<typeof promotionDetails>;

/** The belt that a student came with in one programme. Without `heldSince`, it counts from their join date. */
export const startingBelt = object({
  programmeId: id(),
  rankId: optional(id()),
  stripes: promotions.fields.stripes,
  heldSince: optional(day()),
  classesBefore: optional(promotions.fields.classesBefore),
});
export type StartingBelt = InferType<typeof startingBelt>;

export const startingBeltOf = (programmeId: string, start?: Promotion, joinedOn?: Day): StartingBelt => ({
  programmeId,
  rankId: start?.toRankId ?? null,
  stripes: start?.stripes ?? 0,
  heldSince: start && start.date !== joinedOn ? start.date : null,
  classesBefore: start?.classesBefore || null,
});

export function checkStripes(stripes: number, rank: Rank, field = 'stripes'): void {
  if (stripes > rank.maxStripes) throw new RuleError(withLimit('tooManyStripes', rank.maxStripes), field);
}

export function checkNotFuture(date: Day | null, today: Day, field = 'date'): void {
  if (date && date > today) throw new RuleError('rankInFuture', field);
}

export function checkPromotionDate(date: Day, joinedOn: Day, today: Day): void {
  checkNotFuture(date, today);
  if (date < joinedOn) throw new RuleError('promotedBeforeJoining', 'date');
}

export const promotionForm = promotionDetails.shape({ programmeId: id() });
export type PromotionValues = InferType<typeof promotionForm>;

/** What a promotion in a programme most likely gives: the next step, or at the very top the present rank again. */
export function likelyStep(
  held: readonly HeldRank[],
  ranks: readonly Rank[],
  programmeId: string,
): Pick<PromotionDetails, 'toRankId' | 'stripes'> {
  const present = inProgramme(held, programmeId);
  const step = nextStep(present, ladderOf(ranks, programmeId)) ?? present;
  return { toRankId: step?.rank.id ?? '', stripes: step?.stripes ?? 0 };
}

/** The programme of the student's latest entry, or else the first that has a rank to give. */
export const likelyProgrammeId = (
  held: readonly RankStanding<Promotion>[],
  ranks: readonly Rank[],
): string | undefined =>
  (
    [...held].sort((a, b) => daysBetween(a.latest.date, b.latest.date))[0]?.rank ??
    ranks.find(({ retired }) => !retired)
  )?.programmeId;
