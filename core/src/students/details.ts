import { type InferType, object } from 'yup';
import { RuleError } from '../problems';
import { startingBelt } from '../promotions/details';
import { id, listOf, optional } from '../tables/fields';
import { students } from '../tables/people';
import { addDays, type Day, yearOf } from '../time/days';
import { foldText, fullName, type Named } from './names';

/** What an instructor enters about a student. `belts` has one entry for each programme. */
export const studentDetails = object({
  ...students.fields,
  groupIds: listOf(id()),
  belts: listOf(startingBelt),
  /** The fee plan that a new student starts on. The editor of a present student leaves it empty. */
  planId: optional(id()),
}).omit(['status', 'leftOn', 'familyId']);
export type StudentDetails = InferType<typeof studentDetails>;

export function checkBirthDate(birthDate: Day | null | undefined, today: Day): void {
  if (birthDate && birthDate > today) throw new RuleError('bornInFuture', 'birthDate');
}

/** In whole years. Someone born on 29 February turns on 1 March in other years. */
export const ageOn = (day: Day, birthDate: Day): number =>
  yearOf(day) - yearOf(birthDate) - (day.slice(5) < birthDate.slice(5) ? 1 : 0);

export const isBirthday = (day: Day, birthDate: Day): boolean =>
  ageOn(day, birthDate) > ageOn(addDays(day, -1), birthDate);

type Person = Named & { birthDate: Day | null };

/** Someone of the same name, unless their birth dates tell the two apart. */
export function likelyDuplicate<Known extends Person>(person: Person, known: readonly Known[]): Known | undefined {
  const name = foldText(fullName(person));
  return known.find(
    (other) =>
      (!person.birthDate || !other.birthDate || person.birthDate === other.birthDate) &&
      foldText(fullName(other)) === name,
  );
}
