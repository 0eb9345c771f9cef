import type { Span } from '../sessions/times';
import type { Day, Month, Period, Weekday } from '../time/days';
import type { Paper } from './paper';

export interface DocumentFormat {
  locale: string;
  day(day: Day, style: 'short' | 'medium' | 'long' | 'full'): string;
  month(month: Month): string;
  weekday(weekday: Weekday, width: 'long'): string;
  period(period: Period): string;
  span(span: Span): string;
  number(value: number): string;
  money(amountMinor: number, currency: string): string;
}

/** All that a document knows of its reader. Each document names the message keys that it needs. */
export interface Wording<Key extends string> {
  t: (key: Key, values?: Record<string, string | number>) => string;
  language: string;
  format: DocumentFormat;
  paper: Paper;
}
