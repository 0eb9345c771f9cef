import { couldBe, shareContact, type Traits } from '@rollbook/core/import/matching/namesakes';
import { wordsOf } from '@rollbook/core/import/matching/words';
import { addTo } from '@rollbook/core/lists';
import { survivorOf } from '@rollbook/core/students/merge';
import { fullName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { forEachOf } from './batches';

/** A word that more students bear than this says nothing about who is meant. */
const MOST_SHARING_A_WORD = 200;

export const nameKey = (name: string): string => wordsOf(name).join(' ') || name;

/** The club's students, by id and by name. A merged duplicate's id and name lead to the student who was kept. */
export class Roster {
  private readonly byId = new Map<string, Student>();
  private readonly byName = new Map<string, Student[]>();
  private readonly duplicates = new Map<string, Student[]>();
  private readonly byWord = new Map<string, { student: Student; words: string[] }[]>();

  private constructor(readonly erasedIds: ReadonlySet<string>) {}

  static async load(db: Reader): Promise<Roster> {
    const roster = new Roster(new Set((await db.rows('erasures')).map(({ id }) => id)));
    const mergedInto = new Map((await db.rows('merges')).map(({ studentId, intoId }) => [studentId, intoId]));
    const students = new Map((await db.rows('students', 'ORDER BY id')).map((student) => [student.id, student]));
    await forEachOf([...students.values()], (row) => {
      const student = students.get(survivorOf(row.id, mergedInto) ?? row.id) ?? row;
      roster.byId.set(row.id, student);
      if (roster.erasedIds.has(student.id)) return;
      const name = nameKey(fullName(row));
      const words = name.split(' ');
      addTo(roster.byName, name, student);
      if (row !== student) addTo(roster.duplicates, name, row);
      for (const word of words) addTo(roster.byWord, word, { student, words });
    });
    for (const [name, namesakes] of roster.byName) roster.byName.set(name, [...new Set(namesakes)]);
    return roster;
  }

  find(id: string): Student | undefined {
    return this.byId.get(id);
  }

  named(name: string): readonly Student[] {
    return this.byName.get(name) ?? [];
  }

  /** The student who was kept when a duplicate with this name and these traits was merged. */
  keptFor(name: string, traits: Traits): Student | undefined {
    const isSame = (row: Student): boolean =>
      traits.birthDate ? traits.birthDate === row.birthDate : shareContact(traits, row);
    const duplicate = this.duplicates.get(name)?.find(isSame);
    return duplicate && this.find(duplicate.id);
  }

  /** Those who share a word with the name, and whose own name passes the test. */
  alike(name: string, traits: Traits, fits: (a: string[], b: string[]) => boolean): Student[] {
    const words = name.split(' ');
    const near = words.map((word) => this.byWord.get(word) ?? []).filter(({ length }) => length <= MOST_SHARING_A_WORD);
    const fitting = near.flat().filter((other) => fits(words, other.words) && couldBe(traits, other.student));
    return [...new Set(fitting.map(({ student }) => student))];
  }
}
