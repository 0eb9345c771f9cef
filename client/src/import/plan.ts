import type { Choices, Question } from '@rollbook/core/import/matching/questions';
import type { Records } from '@rollbook/core/import/records';
import { RuleError } from '@rollbook/core/problems';
import { roleIn } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { draftAttendance } from './attendance';
import { forEachOf } from './batches';
import { Draft } from './draft';
import { loadMatchers } from './matchers';
import { draftPayments } from './payments';
import { draftStudents, finishStudent } from './students';
import type { ImportSummary } from './summary';

export interface ImportPlan extends ImportSummary {
  questions: Question[];
  /** False when importing would change nothing. */
  hasChanges: boolean;
  records: Records;
  choices: Choices;
}

/** What importing would do, for the preview. It writes nothing. */
export async function planImport(db: Reader, records: Records, choices: Choices = {}): Promise<ImportPlan> {
  const { summary, questions, added, patches } = await draftImport(db, records, choices);
  return { ...summary, questions: questions.all(), hasChanges: added.size + patches.size > 0, records, choices };
}

export async function draftImport(
  db: Reader,
  records: Records,
  choices: Choices,
  writing?: { onProgress(share: number): void },
): Promise<Draft> {
  const club = await db.club();
  const { userId, clock } = db.context;
  if (roleIn(club, userId) !== 'owner') throw new RuleError('ownerOnly');
  const { students, attendance, promotions, payments } = records;
  const total = students.length + attendance.length + promotions.length + payments.length;
  let done = 0;
  const context = { userId, now: clock.now(), currency: club.currency };
  const draft = new Draft(club, await db.today(), choices, context, !!writing, (count) => {
    done += count;
    writing?.onProgress(done / total);
  });

  const matchers = await loadMatchers(db, draft, records);
  const { people, belts, histories } = matchers;
  await draftStudents(draft, matchers, students);
  await draft.takeEach(promotions, (record) => histories.take(record, people));
  await draftAttendance(db, draft, matchers, attendance);
  await draftPayments(db, draft, matchers, payments);
  belts.finish();
  await forEachOf(people.used(), (person) => {
    const { joinedOn } = person.student;
    finishStudent(draft, person);
    histories.finish(person, joinedOn);
  });
  draft.summary.problems = [...records.problems, ...draft.summary.problems].sort((a, b) => a.row - b.row);
  return draft;
}
