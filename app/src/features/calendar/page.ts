import type { SessionSummary } from '@rollbook/client/sessions/queries';
import type { Closure } from '@rollbook/core/tables/tables';
import type { Day, Period } from '@rollbook/core/time/days';

/** What each way of drawing the calendar is given. */
export interface Page {
  period: Period;
  today: Day;
  chosenDay: Day;
  closures: Closure[];
  sessionsOn(day: Day): readonly SessionSummary[];
  onPlan(day: Day): void;
}
