import { foldText } from '../students/names';
import type { Student } from '../tables/tables';

type Person = Pick<Student, 'lastName' | 'contact'>;
export type Likeness = 'contact' | 'lastName';

/** A phone number is the same however it is spaced. */
const plain = (text: string | null): string => foldText(text ?? '').replace(/[ ()/]/g, '');

/** Gives, for any other student, the best reason to think that they are of this one's family. */
export function likenessTo(person: Person): (other: Person) => Likeness | null {
  const own = { contact: plain(person.contact), lastName: plain(person.lastName) };
  return (other) =>
    (['contact', 'lastName'] as const).find((field) => own[field] && own[field] === plain(other[field])) ?? null;
}
