import { hasFeePlans } from '../dues/accounts';
import type { Reader } from '../store/reader';

export type ReportSubject = 'attendance' | 'people' | 'money';

/** The parts of Reports that have something to say. */
export async function reportSubjects(db: Reader): Promise<ReportSubject[]> {
  const has = async (rows: string): Promise<boolean> => !!(await db.value(`SELECT 1 FROM ${rows} LIMIT 1`));
  const subjects: ReportSubject[] = [];
  if (await has("sessions WHERE status = 'held'")) subjects.push('attendance');
  if (await has('students')) subjects.push('people');
  if ((await has('payments')) || (await hasFeePlans(db))) subjects.push('money');
  return subjects;
}
