import type { Student } from '../tables/tables';
import { type Day, laterOf } from '../time/days';

/** A student's time in the club. */
export interface Stay {
  joinedOn: Day;
  leftOn: Day | null;
  wasVisitor: boolean;
}

export interface Membership {
  joined: number;
  /** Those of `joined` who first came as visitors. */
  visitorsJoined: number;
  left: number;
  /** At the end of the last day. */
  active: number;
}

/** Someone archived with no day left at their last visit. Nobody leaves before joining. */
export const dayOfLeaving = (
  { status, joinedOn, leftOn }: Pick<Student, 'status' | 'joinedOn' | 'leftOn'>,
  lastVisit: Day | undefined,
): Day | null => (status === 'active' ? null : laterOf(joinedOn, leftOn ?? lastVisit ?? joinedOn));

export function membershipBetween(stays: readonly Stay[], from: Day, to: Day): Membership {
  const sum = { joined: 0, visitorsJoined: 0, left: 0, active: 0 };
  for (const { joinedOn, leftOn, wasVisitor } of stays) {
    if (joinedOn > to) continue;
    if (joinedOn >= from) sum.joined++;
    if (joinedOn >= from && wasVisitor) sum.visitorsJoined++;
    if (!leftOn || leftOn > to) sum.active++;
    else if (leftOn >= from) sum.left++;
  }
  return sum;
}
