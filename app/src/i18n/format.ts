import { endsOnLaterDay, type Span } from '@rollbook/core/sessions/times';
import {
  addDays,
  at,
  type Day,
  dayOf,
  firstDayOf,
  type Month,
  type Period,
  type Time,
  timeOf,
  type Weekday,
  yearOf,
} from '@rollbook/core/time/days';
import type { TFunction } from 'i18next';
import { createMoneyFormat, type MoneyFormat } from './money-format';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
const A_SUNDAY: Day = '2023-01-01';

export interface Format extends MoneyFormat {
  locale: string;
  uses24Hours: boolean;
  day(day: Day, style?: keyof typeof STYLES): string;
  month(month: Month, width?: 'short' | 'long'): string;
  monthName(month: Month, width?: 'short' | 'long'): string;
  weekday(weekday: Weekday, width?: 'narrow' | 'short' | 'long'): string;
  time(time: Time): string;
  /** "18:00 – 19:30", with the day of the end when that is a later one. */
  span(span: Span): string;
  period(period: Period): string;
  /** Milliseconds since 1970, on this device's clock. */
  moment(moment: number): string;
  number(value: number): string;
  list(items: readonly string[]): string;
}

export function createFormat(locale: string, t: TFunction): Format {
  // Making a formatter costs far more than using one.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const key = JSON.stringify(options);
    const found = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formatters.set(key, found);
    return found;
  }

  // Reading and writing in UTC keeps the device's zone from moving the club's wall clock.
  const wallClock = (day: Day, time: Time, options: Intl.DateTimeFormatOptions): string =>
    formatter({ ...options, timeZone: 'UTC' }).format(Date.parse(`${at(day, time)}Z`));
  const numbers = new Intl.NumberFormat(locale);
  const uses24Hours = wallClock(A_SUNDAY, '13:00', { hour: 'numeric' }).includes(numbers.format(13));
  const day: Format['day'] = (value, style = 'medium') => wallClock(value, '00:00', STYLES[style]);
  const time: Format['time'] = (value) =>
    wallClock(A_SUNDAY, value, { hour: uses24Hours ? '2-digit' : 'numeric', minute: '2-digit' });

  return {
    ...createMoneyFormat(locale),
    locale,
    uses24Hours,
    day,
    time,
    month: (month, width = 'long') => wallClock(firstDayOf(month), '00:00', { month: width, year: 'numeric' }),
    monthName: (month, width = 'long') => wallClock(firstDayOf(month), '00:00', { month: width }),
    weekday: (weekday, width = 'short') => wallClock(addDays(A_SUNDAY, weekday), '00:00', { weekday: width }),
    // Hermes has neither formatRange nor ListFormat.
    span: (span) => {
      const end = time(timeOf(span.endsAt));
      const to = endsOnLaterDay(span)
        ? t('sessions.dayAndTime', { day: day(dayOf(span.endsAt), 'short'), time: end })
        : end;
      return t('common.range', { from: time(timeOf(span.startsAt)), to });
    },
    period: ({ from, to }) =>
      from === to
        ? day(to)
        : t('common.range', { from: day(from, yearOf(from) === yearOf(to) ? 'short' : 'medium'), to: day(to) }),
    list: (items) => items.join(t('common.listSeparator')),
    moment: (moment) => formatter({ ...STYLES.short, hour: 'numeric', minute: '2-digit' }).format(moment),
    number: (value) => numbers.format(value),
  };
}
