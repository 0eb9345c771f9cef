import { isPausedIn } from '../dues/terms';
import type { Pause } from '../tables/tables';
import { addMonths, monthOf, monthsBetween } from '../time/days';
import type { Member } from './members';
import type { Setting } from './setting';
import type { Visits } from './visits';

const ONCE_AWAY = 0.08;
const REASONS = ['Knee injury', 'Working abroad', 'Exams', 'Travelling', 'Shoulder injury'];

/** A few were once away for a while, and one in three of those who hardly come now has paused. */
export function generatePauses({ random, today }: Setting, members: readonly Member[]): Pause[] {
  const pause = ({ student }: Member, months: Pick<Pause, 'fromMonth' | 'toMonth'>): Pause => ({
    id: random.id(),
    studentId: student.id,
    ...months,
    reason: random.pick(REASONS),
  });
  const past = members.flatMap((member) => {
    const first = monthOf(member.student.joinedOn);
    const months = monthsBetween(first, monthOf(member.lastDay));
    if (months < 12 || !random.chance(ONCE_AWAY)) return [];
    const fromMonth = addMonths(first, random.integer(3, months - 6));
    return pause(member, { fromMonth, toMonth: addMonths(fromMonth, random.integer(0, 2)) });
  });
  const present = members
    .filter(({ student, driftsFrom }) => student.status === 'active' && driftsFrom && student.joinedOn < driftsFrom)
    .filter((_, index) => index % 3 === 0)
    .map((member) => pause(member, { fromMonth: monthOf(today), toMonth: null }));
  return [...past, ...present];
}

export function outsidePauses({ person, sessions }: Visits<Member>, pauses: readonly Pause[]): Visits<Member> {
  const own = pauses.filter(({ studentId }) => studentId === person.student.id);
  return { person, sessions: sessions.filter(({ startsAt }) => !isPausedIn(monthOf(startsAt), own)) };
}
