import { type InferType, mixed, object } from 'yup';
import { repeatFields } from '../series/form';
import { day, flag, time } from '../tables/fields';
import { changedFields, pickFields } from '../tables/rows';
import { sessionDetails } from '../tables/sessions';
import type { Session } from '../tables/tables';
import { at, dayOf, timeOf } from '../time/days';
import { type Details, detailsOf } from './details';
import { endsOnLaterDay, type Span } from './times';

/** A session as it is entered: days and times apart, and a second day only when it is needed. */
export const sessionForm = object({
  ...sessionDetails,
  day: day(),
  startTime: time(),
  endTime: time(),
  endsLater: flag(),
  endDay: day().when('endsLater', ([endsLater], field) => (endsLater ? field : mixed().nullable())),
});

/** All that the editor asks for. */
export const plannerForm = sessionForm.shape(repeatFields);

export type PlannerValues = InferType<typeof plannerForm>;
export type SessionValues = InferType<typeof sessionForm>;
export type SessionInput = Details & Span;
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

/** The choice that stands for no programme in particular. The form reads it back as null. */
export const ALL_PROGRAMMES = '';

export const valuesOf = (input: SessionInput): SessionValues => ({
  ...detailsOf(input),
  programmeId: input.programmeId ?? ALL_PROGRAMMES,
  ...timeValuesOf(input),
});

export const inputOf = (values: SessionValues): SessionInput => ({ ...detailsOf(values), ...spanOf(values) });

/** What the user changed since the form opened. Only that is saved, so a colleague's edits meanwhile stand. */
export function changesTo(opened: Session, input: SessionInput): Partial<SessionInput> {
  const edited = { ...opened, ...input };
  return pickFields(edited, changedFields('sessions', opened, edited));
}
