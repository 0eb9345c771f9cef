import { isDerivedId } from '@rollbook/core/ids';
import { couldBe, pairNamesakes, shareContact, type Traits } from '@rollbook/core/import/matching/namesakes';
import { CREATE, LEAVE_OUT, type Question } from '@rollbook/core/import/matching/questions';
import { hasSameWords, isMistyped, isShortFor } from '@rollbook/core/import/matching/words';
import type { Records, StudentRecord, Who } from '@rollbook/core/import/records';
import { addTo, remembered } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { foldText, fullName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import { forEachOf } from './batches';
import { type Draft, nameIn } from './draft';
import { nameKey, type Roster } from './roster';

const MOST_OPTIONS = 20;

/** A student whom a row is about, as they will be after the import. */
export interface Person {
  student: Student;
  isNew: boolean;
  isErased: boolean;
  /** Someone new is only added once a row about them goes in. */
  isUsed: boolean;
  /** Whether the file says when someone new joined. */
  hasJoinDate: boolean;
  firstRecord: Day | null;
}

/** One person as the file tells them from others. */
interface Listed extends Traits {
  key: string;
  name: string;
  who: Who;
  isInStudentList: boolean;
  match?: Student;
  newId?: string;
  /** An earlier import added someone of this name, who has since been erased. */
  wasErased?: boolean;
}

/** Tells which student each row is about, asking where the file does not say. */
export class People {
  /** Null for a name that the file's own list of students gives to several. */
  private readonly listed = new Map<string, Listed | null>();
  private readonly matchedById = new Set<Student>();
  private readonly matched = new Set<Student>();
  private readonly persons = new Map<string, Person>();
  private readonly nameKeys = new Map<string, string>();

  private constructor(
    private readonly draft: Draft,
    private readonly roster: Roster,
  ) {}

  static async match(draft: Draft, roster: Roster, records: Records): Promise<People> {
    const people = new People(draft, roster);
    const byName = new Map<string, Listed[]>();
    const inStudentList = new Map<string, Listed | null>();
    for (const kind of ['students', 'attendance', 'promotions', 'payments'] as const) {
      await forEachOf<Who & Traits>(records[kind], (who) => {
        const key = people.keyOf(who, kind === 'students');
        if (who.isVisitor || people.listed.has(key)) return;
        const { birthDate, contact, studentId } = who;
        const name = people.nameOf(who);
        if (kind !== 'students' && !studentId && inStudentList.has(name)) {
          people.listed.set(key, inStudentList.get(name) ?? null);
          return;
        }
        const listed: Listed = { key, name, who, birthDate, contact, isInStudentList: kind === 'students' };
        people.listed.set(key, listed);
        if (kind === 'students') inStudentList.set(name, inStudentList.has(name) ? null : listed);
        if (studentId) people.matchById(listed, studentId);
        if (!listed.match) addTo(byName, name, listed);
      });
    }
    await forEachOf([...byName], ([name, namesakes]) => people.matchByName(name, namesakes));
    return people;
  }

  /** Whether a row names nobody that the club has as a student. */
  isStranger(who: Who): boolean {
    return !who.studentId && !this.listed.get(this.keyOf(who, false))?.match && !this.roster.named(this.nameOf(who))[0];
  }

  inStudentList(record: StudentRecord): Person {
    return this.personOf(record, true);
  }

  inHistory(who: Who): Person {
    return this.personOf(who, false);
  }

  /** Notes that a row about them goes in. */
  use(person: Person, day: Day | null): void {
    person.isUsed = true;
    if (day && (!person.firstRecord || day < person.firstRecord)) person.firstRecord = day;
  }

  used(): Person[] {
    return [...this.persons.values()].filter(({ isUsed }) => isUsed);
  }

  private nameOf(who: Who): string {
    const name = nameIn(who);
    return remembered(this.nameKeys, name, () => nameKey(name));
  }

  private keyOf(who: Who & Traits, isInStudentList: boolean): string {
    if (who.studentId) return `#${who.studentId}`;
    const name = this.nameOf(who);
    return isInStudentList ? `${name}|${who.birthDate ?? foldText(who.contact ?? '')}` : name;
  }

  private matchById(listed: Listed, studentId: string): void {
    const importedId = this.draft.idFor('student id', studentId);
    const { roster } = this;
    listed.wasErased = roster.erasedIds.has(studentId) || roster.erasedIds.has(importedId);
    listed.newId = listed.wasErased ? this.draft.idFor('student id', studentId, 'again') : importedId;
    this.pair(listed, roster.find(studentId) ?? roster.find(importedId) ?? roster.find(listed.newId));
    if (listed.match) this.matchedById.add(listed.match);
  }

  private matchByName(name: string, namesakes: readonly Listed[]): void {
    const known = this.roster.named(name).filter((student) => !this.matchedById.has(student));
    // A student who came in under another Student ID is someone else.
    const isOpenTo = ({ who }: Listed, { id }: Student): boolean =>
      !who.studentId || !isDerivedId(id) || id === this.draft.idFor('student', name, 0);
    for (const [listed, student] of pairNamesakes(namesakes, known)) {
      // One name in a history may stand for several namesakes, so each of its rows decides for itself.
      const isSure = listed.isInStudentList || !!listed.who.studentId || known.length === 1;
      if (isSure && isOpenTo(listed, student)) this.pair(listed, student);
    }
    let place = 0;
    for (const listed of namesakes) {
      if (!listed.match && listed.isInStudentList) this.pair(listed, this.roster.keptFor(name, listed));
      while (!listed.match && !listed.newId) {
        const id = this.draft.idFor('student', name, place++);
        const holder = this.roster.find(id);
        if (this.roster.erasedIds.has(id)) listed.wasErased = true;
        else if (!holder) listed.newId = id;
        // An earlier import added them, and the club has corrected their name since.
        else if (!known.includes(holder) && !this.matched.has(holder) && couldBe(listed, holder))
          this.pair(listed, holder);
      }
    }
  }

  private pair(listed: Listed, student: Student | undefined): void {
    listed.match = student;
    if (student) this.matched.add(student);
  }

  private personOf(who: Who, isInStudentList: boolean): Person {
    const listed = this.listed.get(this.keyOf(who, isInStudentList));
    if (!listed) throw new RuleError(who.isVisitor ? 'studentsOnly' : 'whichNamesake');
    const answer = listed.match?.id ?? this.byContact(listed, who)?.id ?? this.ask(listed, who);
    if (answer === null) throw new RuleError('whichNamesake');
    if (answer === LEAVE_OUT) throw new RuleError(listed.wasErased ? 'erasedBefore' : 'nameLeftOut');
    const known = this.roster.find(answer);
    const id = known?.id ?? (listed.newId as string);
    return remembered(this.persons, id, () => {
      const { firstName, lastName } = who;
      const contact = isInStudentList ? null : who.contact;
      return {
        student:
          known ?? this.draft.checked('students', { id, firstName, lastName, contact, joinedOn: this.draft.today }),
        isNew: !known,
        isErased: this.roster.erasedIds.has(id),
        isUsed: false,
        hasJoinDate: false,
        firstRecord: null,
      };
    });
  }

  private byContact({ name, isInStudentList }: Listed, who: Who): Student | undefined {
    if (isInStudentList || who.studentId || !who.contact) return undefined;
    const [match, rival] = this.roster.named(name).filter((student) => shareContact(student, who));
    return rival ? undefined : match;
  }

  private ask(listed: Listed, who: Who): string | null {
    // In a list of students, a new name is no surprise.
    if (listed.isInStudentList && !listed.wasErased && this.candidatesFor(listed).length === 0) return CREATE;
    return this.draft.questions.ask(
      { kind: 'name', key: listed.key, text: nameIn(who), detail: listed.birthDate ?? null, row: who.row },
      () => this.propose(listed),
      (id) => !!this.roster.find(id),
    );
  }

  private candidatesFor(listed: Listed): Student[] {
    const namesakes = this.roster.named(listed.name).slice(0, MOST_OPTIONS);
    const alike =
      namesakes.length > 0
        ? namesakes
        : this.roster.alike(listed.name, listed, (a, b) => isShortFor(a, b) || isMistyped(a, b));
    return alike.filter((student) => !this.matched.has(student) && couldBe(listed, student)).slice(0, MOST_OPTIONS);
  }

  private propose(listed: Listed): Pick<Question, 'answer' | 'options'> {
    const candidates = this.candidatesFor(listed);
    const options = candidates.map((student) => ({
      id: student.id,
      name: fullName(student),
      detail: student.contact,
      birthDate: student.birthDate,
    }));
    if (listed.wasErased) return { answer: LEAVE_OUT, options };
    const { name, who, isInStudentList } = listed;
    // A name that is a letter off may be a sibling's, so it is offered and never proposed.
    const fits = isInStudentList || who.studentId ? hasSameWords : isShortFor;
    const [likely, rival] = candidates
      .filter(({ id }) => !who.studentId || !isDerivedId(id))
      .filter(
        (student) =>
          this.roster.named(name).includes(student) || fits(name.split(' '), nameKey(fullName(student)).split(' ')),
      );
    if (!likely) return { answer: CREATE, options };
    return { answer: rival || this.roster.named(name).length > 0 ? null : likely.id, options };
  }
}
