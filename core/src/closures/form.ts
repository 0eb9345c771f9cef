import { type InferType, object } from 'yup';
import { closures } from '../tables/sessions';
import { addDays, type Day } from '../time/days';

const { startDate, endDate, reason } = closures.fields;

export const closureForm = object({ startDate, endDate, reason });
export type ClosureValues = InferType<typeof closureForm>;

/** The lengths that are offered, in days. */
export const USUAL_LENGTHS = [1, 7, 14] as const;

export const lastDayAfter = (first: Day, length: number): Day => addDays(first, length - 1);
