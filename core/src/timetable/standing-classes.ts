import { horizonOf, type Lineage, seriesInForce, spanOn, turnsOf } from '../series/lineage';
import { isEndless, recurringDays, weekdaysFrom } from '../series/recurrence';
import type { Span } from '../sessions/times';
import type { Series } from '../tables/tables';
import { addDays, type Day, dayOf, timeOf, type Weekday, weekdayOf } from '../time/days';

/** A weekly class on one of its weekdays. Its span is that of its next session. */
export interface StandingClass
  extends Span,
    Pick<Series, 'lineageId' | 'title' | 'kind' | 'location' | 'taughtBy' | 'interval'> {
  key: string;
  /** Its first day, if that is more than a week away or it takes over from another entry. */
  from: Day | null;
  until: Day | null;
}

export interface TimetableDay {
  weekday: Weekday;
  classes: StandingClass[];
}

function classesOf(lineage: Lineage, today: Day): StandingClass[] {
  const coming = turnsOf(lineage, horizonOf(today)).filter(({ day }) => day >= today);
  const latest = seriesInForce(lineage).pop();
  return [...new Set(coming.map(({ series }) => series))].flatMap((series, position) => {
    if (series.rule !== 'weekly') return [];
    const { id, lineageId, title, kind, location, taughtBy, interval } = series;
    const ahead = coming.flatMap((turn) => (turn.series === series ? turn.day : []));
    const isNew = position > 0 || series.startDate >= addDays(today, 7);
    const goesOn = series === latest && isEndless(series);
    const days = series === latest && !goesOn ? [...recurringDays(series)].filter((day) => day >= today) : ahead;
    return series.weekdays.flatMap((weekday) => {
      const own = days.filter((day) => weekdayOf(day) === weekday);
      const [next] = own;
      if (!next) return [];
      const limits = { from: isNew ? next : null, until: goesOn ? null : (own.pop() ?? next) };
      const details = { lineageId, title, kind, location, taughtBy, interval };
      return { key: `${id} ${weekday}`, ...details, ...spanOn(next, series), ...limits };
    });
  });
}

const orderOf = ({ startsAt, title }: StandingClass): string => `${timeOf(startsAt)} ${startsAt} ${title}`;

/** The weekly classes that still have sessions to come. One that changes on a later date stands before and after. */
export function timetableOf(lineages: readonly Lineage[], today: Day, weekStart: Weekday): TimetableDay[] {
  const classes = lineages
    .flatMap((lineage) => classesOf(lineage, today))
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  return weekdaysFrom(weekStart).map((weekday) => ({
    weekday,
    classes: classes.filter(({ startsAt }) => weekdayOf(dayOf(startsAt)) === weekday),
  }));
}

const hourOf = ({ startsAt }: StandingClass): string => timeOf(startsAt).slice(0, 2);

/** The week once for each hour in which a class starts, earliest first: the rows of a grid. */
export function byHour(week: readonly TimetableDay[]): { hour: string; days: TimetableDay[] }[] {
  const hours = new Set(week.flatMap(({ classes }) => classes.map(hourOf)));
  return [...hours].sort().map((hour) => ({
    hour,
    days: week.map(({ weekday, classes }) => ({ weekday, classes: classes.filter((one) => hourOf(one) === hour) })),
  }));
}
