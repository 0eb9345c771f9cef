import { type InferType, mixed, object } from 'yup';
import { day, flag, time } from '../tables/fields';
import { changedFields, pickFields } from '../tables/rows';
import { sessionDetails } from '../tables/sessions';
import type { Session } from '../tables/tables';
import { at, dayOf, timeOf } from '../time/days';
import { endsOnLaterDay, type Span } from './times';

const { title, kind, location, notes } = sessionDetails;

/** A session as it is entered: days and times apart, and a second day only when it is needed. */
export const sessionForm = object({
  title,
  kind,
  day: day(),
  startTime: time(),
  endTime: time(),
  endsLater: flag(),
  endDay: day().when('endsLater', ([endsLater], field) => (endsLater ? field : mixed().nullable())),
  location,
  notes,
});

export type SessionValues = InferType<typeof sessionForm>;
export type SessionInput = Pick<Session, 'title' | 'kind' | 'location' | 'notes'> & Span;
type TimeValues = Pick<SessionValues, 'day' | 'startTime' | 'endTime' | 'endsLater' | 'endDay'>;

export const timeValuesOf = (span: Span): TimeValues => ({
  day: dayOf(span.startsAt),
  startTime: timeOf(span.startsAt),
  endTime: timeOf(span.endsAt),
  endsLater: endsOnLaterDay(span),
  endDay: dayOf(span.endsAt),
});

export const spanOf = (values: TimeValues): Span => ({
  startsAt: at(values.day, values.startTime),
  endsAt: at(values.endsLater ? values.endDay : values.day, values.endTime),
});

export const valuesOf = ({ title, kind, location, notes, ...span }: SessionInput): SessionValues => ({
  title,
  kind,
  location,
  notes,
  ...timeValuesOf(span),
});

export const inputOf = ({ title, kind, location, notes, ...times }: SessionValues): SessionInput => ({
  title,
  kind,
  location,
  notes,
  ...spanOf(times),
});

/** What the user changed since the form opened. Only that is saved, so a colleague's edits meanwhile stand. */
export function changesTo(opened: Session, input: SessionInput): Partial<SessionInput> {
  const edited = { ...opened, ...input };
  return pickFields(edited, changedFields('sessions', opened, edited));
}
