import type { StepProgress } from '@rollbook/core/grading/readiness';
import type { HeldRank } from '@rollbook/core/promotions/history';
import type { Rank } from '@rollbook/core/tables/tables';
import type { Digest } from '../digests/digest';
import { type GradingSetting, gradingSettingOf, progressIn } from './readiness';

type KeptRank = [rankId: string, stripes: number];
type KeptStep = Omit<StepProgress, 'held' | 'next'> & { held: KeptRank; next: KeptRank };

const keptRank = ({ rank, stripes }: HeldRank): KeptRank => [rank.id, stripes];
const keptStep = (step: StepProgress): KeptStep => ({ ...step, held: keptRank(step.held), next: keptRank(step.next) });

/** Of everyone who has a belt. */
export const PROGRESS: Digest<GradingSetting, KeptStep[]> = {
  name: 'progress',
  coversArchived: false,
  settingOf: gradingSettingOf,
  async workOut(db, studentIds, setting): Promise<Map<string, KeptStep[]>> {
    const progress = await progressIn(db, setting, studentIds);
    return new Map([...progress].map(([id, steps]) => [id, steps.map(keptStep)]));
  },
};

/** Gives kept steps their ranks back. */
export function withRanks(ranks: readonly Rank[]): (step: KeptStep) => StepProgress {
  const byId = new Map(ranks.map((rank) => [rank.id, rank]));
  const heldRank = ([rankId, stripes]: KeptRank): HeldRank => ({ rank: byId.get(rankId) as Rank, stripes });
  return (step) => ({ ...step, held: heldRank(step.held), next: heldRank(step.next) });
}
