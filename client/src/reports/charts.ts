import { type Money, totalsByCurrency } from '@rollbook/core/money/totals';
import { type AttendanceSum, type DayAttendance, sumAttendance } from '@rollbook/core/reports/attendance';
import type { Takings } from '@rollbook/core/reports/income';
import { type Grain, type ReportRange, type Span, spansOf, sumBySpan } from '@rollbook/core/reports/spans';
import { fullName, sortByName } from '@rollbook/core/students/names';
import type { Student } from '@rollbook/core/tables/tables';
import type { Day, Period } from '@rollbook/core/time/days';
import type { Reader } from '../store/reader';
import { busiestClasses, type WeeklyClass } from './classes';
import {
  attendanceByDay,
  countDifferentPeople,
  incomeByDay,
  recordedPeriod,
  takingsIn,
  trainingsByStudent,
} from './queries';

export interface OverTime<Sum> {
  grain: Grain;
  spans: (Span & Sum)[];
  total: Sum;
}

export type Income = OverTime<Pick<Money, 'amountMinor'>> & Pick<Money, 'currency'> & { takings: Takings[] };

export interface StudentTrainings {
  id: string;
  name: string;
  isArchived: boolean;
  trainings: number;
}

interface AttendanceReport {
  attendance: OverTime<AttendanceSum>;
  people: number;
  students: StudentTrainings[];
  classes: WeeklyClass[];
}

/** The attendance charts in one read, so that all of them show the same period and the same moment. */
export const attendanceReport = async (db: Reader, range: ReportRange, locale?: string): Promise<AttendanceReport> => ({
  attendance: await attendanceOverTime(db, range),
  people: await countDifferentPeople(db, range.period),
  students: await trainingsPerStudent(db, range.period, locale),
  classes: await busiestClasses(db, range.period),
});

/** The participants and their trend. */
export const attendanceOverTime = async (db: Reader, range: ReportRange): Promise<OverTime<AttendanceSum>> =>
  chartAttendance(db, range, await attendanceByDay(db, range.period));

export async function chartAttendance(
  db: Reader,
  range: ReportRange,
  days: readonly DayAttendance[],
): Promise<OverTime<AttendanceSum>> {
  const spans = spansOf(range, await recordedPeriod(db));
  return { grain: range.grain, spans: sumBySpan(spans, days, sumAttendance), total: sumAttendance(days) };
}

/** One for each currency that was paid in, or the club's own if nothing was paid. */
export const incomeOverTime = async (db: Reader, range: ReportRange): Promise<Income[]> =>
  chartIncome(db, range, await incomeByDay(db, range.period), await takingsIn(db, range.period));

export async function chartIncome(
  db: Reader,
  range: ReportRange,
  days: readonly (Money & { day: Day })[],
  takings: readonly Takings[],
): Promise<Income[]> {
  const spans = spansOf(range, await recordedPeriod(db));
  const totals = days.length > 0 ? totalsByCurrency(days) : [{ currency: (await db.club()).currency, amountMinor: 0 }];
  return totals.map(({ currency, amountMinor }) => ({
    currency,
    grain: range.grain,
    spans: sumBySpan(
      spans,
      days.filter((day) => day.currency === currency),
      (paid) => ({ amountMinor: totalsByCurrency(paid)[0]?.amountMinor ?? 0 }),
    ),
    total: { amountMinor },
    takings: takings.filter((part) => part.currency === currency),
  }));
}

/** Everyone who trained, the most often first, then the active students who had joined and did not. */
export const trainingsPerStudent = async (db: Reader, period: Period, locale?: string): Promise<StudentTrainings[]> =>
  chartTrainings(db, period, await trainingsByStudent(db, period), locale);

export async function chartTrainings(
  db: Reader,
  period: Period,
  visits: ReadonlyMap<string, number>,
  locale?: string,
): Promise<StudentTrainings[]> {
  const students = await db.query<Pick<Student, 'id' | 'firstName' | 'lastName' | 'status' | 'joinedOn'>>(
    'SELECT id, firstName, lastName, status, joinedOn FROM students',
  );
  const listed = students.filter(
    ({ id, status, joinedOn }) => visits.has(id) || (status === 'active' && joinedOn <= period.to),
  );
  return sortByName(listed, locale)
    .map((student) => ({
      id: student.id,
      name: fullName(student),
      isArchived: student.status === 'archived',
      trainings: visits.get(student.id) ?? 0,
    }))
    .sort((a, b) => b.trainings - a.trainings);
}
