import { isDerivedId, studentGroupId } from '@rollbook/core/ids';
import type { StudentRecord } from '@rollbook/core/import/records';
import { RuleError } from '@rollbook/core/problems';
import type { Student } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import type { Draft } from './draft';
import type { Matchers } from './matchers';
import type { Person } from './people';

const FILLABLE = ['birthDate', 'contact', 'alert', 'notes'] as const;

/** Adds new students. Of those whom the club has, it only fills in what is empty. */
export function draftStudents(draft: Draft, matchers: Matchers, records: readonly StudentRecord[]): Promise<void> {
  const { people, belts, histories, groups, places, families, feePlans } = matchers;
  const { summary } = draft;
  return draft.takeEach(records, (record) => {
    const person = people.inStudentList(record);
    if (person.isErased) {
      summary.alreadyThere.students++;
      return;
    }
    if (record.birthDate && record.birthDate > draft.today) throw new RuleError('birthInFuture');
    const isFirstRow = person.isNew && !person.isUsed;
    const family = families.find(person.student, record);
    const details = {
      ...gapsOf(person, record),
      ...(isFirstRow && standingIn(record, draft.today)),
      ...(family && { familyId: family.id }),
    };
    const student = draft.checked('students', { ...person.student, ...details });
    const { belt, stripes, classesSoFar } = record;
    const rank = belt ? belts.find({ ...record, belt }, (id) => histories.follows(person, id)) : null;
    const start = rank && histories.startFor(person, rank, { stripes, classesSoFar }, record.beltSince ?? null);
    const joined = [...new Set(record.groups.flatMap((name) => groups.find(name, record.row) ?? []))].filter(
      ({ id }) => !places.has(`${student.id}|${id}`),
    );

    const enrolment = feePlans.enrolmentFor(student, record);

    const isFilledIn = Object.keys(details).length > 0;
    if (!isFirstRow && !isFilledIn && !start && !enrolment && joined.length === 0) {
      summary.alreadyThere.students++;
      return;
    }
    if (!person.isNew && !person.isUsed) summary.completed++;
    if (!person.isNew && isFilledIn) draft.patch('students', { ...details, id: student.id });
    person.student = student;
    person.hasJoinDate ||= isFirstRow && !!record.joinedOn;
    people.use(person, person.isNew && !person.hasJoinDate ? (record.beltSince ?? null) : null);
    if (start) histories.add(start, rank);
    if (family) families.use(family);
    if (enrolment) {
      draft.add('enrolments', enrolment);
      summary.defaults.planStarts++;
    }
    for (const group of joined) {
      groups.use(group);
      places.add(`${student.id}|${group.id}`);
      draft.add('studentGroups', {
        id: studentGroupId(student.id, group.id),
        studentId: student.id,
        groupId: group.id,
      });
    }
  });
}

const gapsOf = ({ student }: Person, record: StudentRecord): Partial<Student> =>
  Object.fromEntries(FILLABLE.flatMap((field) => (record[field] && !student[field] ? [[field, record[field]]] : [])));

function standingIn({ joinedOn, status, leftOn = null }: StudentRecord, today: Day): Partial<Student> {
  const hasLeft = status ? status === 'archived' : !!leftOn && leftOn <= today;
  return { ...(joinedOn && { joinedOn }), ...(hasLeft && { status: 'archived', leftOn }) };
}

/** Settles when a student joined, once all of their records are known. A date that the club typed stands. */
export function finishStudent(draft: Draft, person: Person): void {
  const { adds, defaults } = draft.summary;
  const { student, firstRecord, isNew, hasJoinDate } = person;
  const isEarlier = !!firstRecord && firstRecord < student.joinedOn && !hasJoinDate && isDerivedId(student.id);
  if (isEarlier) person.student = { ...student, joinedOn: firstRecord };
  if (isNew) {
    draft.add('students', person.student);
    adds.students++;
    if (!hasJoinDate) defaults[isEarlier ? 'joinedAtFirstRecord' : 'joinedToday']++;
  } else if (isEarlier) {
    draft.patch('students', { id: student.id, joinedOn: firstRecord });
    defaults.joinedEarlier++;
  }
}
