import type { Row } from '../tables/tables';
import { type Day, daysOf, startOfWeek, type Weekday } from '../time/days';
import { weekPeriod } from '../time/periods';

export const RECENT_WEEKS = 3;
export const RECENT_DAYS = RECENT_WEEKS * 7;
const EARLIER_DAYS = 12 * 7;

export interface ClubDays {
  today: Day;
  weekStart: Weekday;
  /** The days on which anyone was marked. */
  rollDays: readonly Day[];
  closures: readonly Pick<Row<'closures'>, 'startDate' | 'endDate'>[];
}

/** The days that are compared, the latest first. A young club has fewer. */
export interface ComparedDays {
  recent: Day[];
  earlier: Day[];
}

/** Whether older rolls could add nothing. */
export const isFullSpan = ({ earlier }: ComparedDays): boolean => earlier.length === EARLIER_DAYS;

/** Reaches back past closures and weeks with no roll. Today is left out, since its classes may still be to come. */
export function comparedDays({ today, weekStart, rollDays, closures }: ClubDays): ComparedDays {
  const isOpen = (day: Day): boolean => !closures.some(({ startDate, endDate }) => startDate <= day && day <= endDate);
  const days: Day[] = [];
  let lastWeek: Day | undefined;
  for (const rollDay of [...rollDays].sort().reverse()) {
    if (days.length >= RECENT_DAYS + EARLIER_DAYS) break;
    if (lastWeek && rollDay >= lastWeek) continue;
    lastWeek = startOfWeek(rollDay, weekStart);
    days.push(
      ...daysOf(weekPeriod(rollDay, weekStart))
        .filter((day) => day < today && isOpen(day))
        .reverse(),
    );
  }
  return { recent: days.slice(0, RECENT_DAYS), earlier: days.slice(RECENT_DAYS, RECENT_DAYS + EARLIER_DAYS) };
}
