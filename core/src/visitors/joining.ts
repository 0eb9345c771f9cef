import { object } from 'yup';
import type { Named } from '../students/names';
import { LENGTHS } from '../tables/fields';
import { visitors } from '../tables/people';
import type { Visitor } from '../tables/tables';
import { addMonthsToDay, type Day, earlierOf } from '../time/days';

export type VisitorDetails = Pick<Visitor, 'name' | 'contact'>;
export const visitorForm = object({ name: visitors.fields.name, contact: visitors.fields.contact });

const clipped = (text: string): string => [...text].slice(0, LENGTHS.name).join('');

/** The first word is what they are called on the mat. */
export function splitName(name: string): Named {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return { firstName: clipped(first), lastName: clipped(others.join(' ')) || null };
}

/** Someone who came since this day may still join. */
export const recentSince = (today: Day): Day => addMonthsToDay(today, -1);

/** The trial classes of the last month began their membership. A visit long before did not. */
export const joinDayOf = (visits: readonly Day[], today: Day): Day =>
  visits.filter((day) => day >= recentSince(today)).reduce(earlierOf, today);
