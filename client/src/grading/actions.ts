import type { Candidate } from '@rollbook/core/grading/candidates';
import type { Day } from '@rollbook/core/time/days';
import { promote } from '../promotions/actions';
import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';

export const promoteCandidates = (store: ClubStore, candidates: readonly Candidate[], date: Day): Promise<Undo> =>
  promote(
    store,
    candidates.map(({ studentId, next }) => ({ studentId, toRankId: next.rank.id, stripes: next.stripes, date })),
  );
