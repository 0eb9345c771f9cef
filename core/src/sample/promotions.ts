import type { Promotion } from '../tables/tables';
import { addDays, addMonthsToDay, type Day, dayOf, yearOf } from '../time/days';
import { BELTS, type Belt, rankId } from './academy';
import type { Member } from './members';
import type { Setting } from './setting';
import type { Visits } from './visits';

/** Nobody is promoted in these last days, so that many are waiting, as before a grading. */
const DAYS_SINCE_GRADING = 63;

/** The belt that a member came with, then a stripe or a belt soon after their classes have earned one. */
export function promotionsOf(setting: Setting, { person, sessions }: Visits<Member>): Promotion[] {
  const { random, today, clubId, ownerId } = setting;
  const lastGrading = addDays(today, -DAYS_SINCE_GRADING);
  const { student, programme, firstBelt } = person;
  const belts = BELTS[programme];
  const pace = random.between(1, 1.15);
  const history: Promotion[] = [];
  let order = firstBelt;
  let stripes = 0;
  let classes = firstBelt > 0 ? random.integer(5, 40) : 0;
  let beltSince = addDays(student.joinedOn, -3 * classes);

  const record = (date: Day, details: Partial<Promotion>): void =>
    void history.push({
      id: random.id(),
      studentId: student.id,
      fromRankId: history[history.length - 1]?.toRankId ?? null,
      toRankId: rankId(programme, order, clubId),
      stripes,
      date,
      byUserId: ownerId,
      note: null,
      isStart: false,
      classesBefore: 0,
      priorSessionIds: [],
      ...details,
    });

  record(beltSince, { isStart: true, classesBefore: classes });
  for (const { startsAt } of sessions) {
    const belt = belts[order] as Belt;
    const day = dayOf(startsAt);
    if (day > lastGrading) break;
    if (day === history[history.length - 1]?.date || ++classes < belt.classesPerStripe * pace) continue;
    if (stripes < belt.maxStripes) {
      stripes++;
    } else {
      const next = belts[order + 1];
      const age = yearOf(day) - yearOf(student.birthDate);
      if (!next || age < next.fromAge || day < addMonthsToDay(beltSince, belt.leastMonths)) continue;
      order++;
      stripes = 0;
      beltSince = day;
    }
    classes = 0;
    record(day, {
      priorSessionIds: sessions.filter((session) => session.startsAt.startsWith(day)).map(({ id }) => id),
    });
  }
  return history;
}
