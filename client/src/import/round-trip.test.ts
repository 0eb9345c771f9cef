import { readSheets } from '@rollbook/core/import/files/read';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import { readRecords } from '@rollbook/core/import/read-records';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import { ALL_TIME } from '@rollbook/core/time/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { i18n } from '../../../app/src/i18n/i18n';
import { exportSheet } from '../export/sheets';
import { addStudent } from '../students/actions';
import { sampleStore } from '../testing/sample-store';
import { testStore } from '../testing/test-store';
import { planImport } from './plan';
import { runImport } from './run';

const SHEETS = ['students', 'promotions', 'attendance', 'payments'] as const;
const OPTIONS = { locale: 'en-US', currency: SAMPLE_CLUB.currency, today: '2027-03-15' };

/** An import puts nobody on a plan who has left or paused, or whose card or quarter is under way. */
function withoutPlansLeftOut(rows) {
  const [status, plan, paused] = ['Status', 'Fee plan', 'Fees paused'].map((title) => rows[0].indexOf(title));
  const isLeftOut = (row) => row[status] === 'Archived' || row[paused] === 'Yes' || /card|quarterly/.test(row[plan]);
  return rows.map((row) => (isLeftOut(row) ? row.toSpliced(plan, paused - plan + 1, ...Array(5).fill('')) : row));
}

async function exported(store, sheet, format, period) {
  const { bytes } = await exportSheet(store, { sheet, format, period, t: i18n.t });
  const [table] = await readSheets(bytes);
  const { records, questions } = readRecords(table, guessLayout(table), OPTIONS);
  expect([questions, records.problems]).toEqual([[], []]);
  return { records, rows: sheet === 'students' ? withoutPlansLeftOut(table.rows) : table.rows };
}

/** Another club gives its students other ids, so each is replaced by all that the list of students says of them. */
function withoutIds(rows, students) {
  const about = (id) => students.flatMap((row) => (row.at(-1) === id ? JSON.stringify(row.slice(0, -1)) : [])).sort();
  const idColumn = rows[0].indexOf('Student ID');
  return rows.map((row) => JSON.stringify([row.slice(0, idColumn), row[idColumn] ? about(row[idColumn]) : []])).sort();
}

const text = fc.stringMatching(/^[=+@]?[A-Za-zÀ-ö李]{2}[A-Za-z0-9 ,;"'é-]{0,8}[a-z]$/);
const student = fc.record({
  firstName: text,
  lastName: fc.option(text),
  contact: fc.option(text),
  alert: fc.option(text),
  notes: fc.option(text),
});

test.each(['csv', 'xlsx'])('what is exported as %s imports again unchanged', { timeout: 60_000 }, async (format) => {
  const recent = { from: '2027-02-15', to: ALL_TIME.to };
  const periodOf = (sheet) => (sheet === 'attendance' ? recent : ALL_TIME);
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.array(student, { minLength: 5 }), async (seed, others) => {
      const club = await sampleStore('small', { seed });
      for (const details of [...others, others[0]]) await addStudent(club, details);
      const empty = await testStore({ currency: SAMPLE_CLUB.currency });
      const plans = await club.read((db) => db.rows('feePlans'));
      await empty.write((db) => db.createAll('feePlans', plans));
      const files = {};
      for (const sheet of SHEETS) {
        files[sheet] = await exported(club, sheet, format, periodOf(sheet));
        const planIn = (store) => store.read((db) => planImport(db, files[sheet].records));
        expect(await planIn(club), sheet).toMatchObject({ hasChanges: false, problems: [], questions: [] });
        expect((await runImport(empty, await planIn(empty))).problems, sheet).toEqual([]);
        expect((await planIn(empty)).hasChanges, sheet).toBe(false);
      }
      expect(files.payments.records.payments.some(({ refunded }) => refunded)).toBe(true);
      const students = (await exported(empty, 'students', format, ALL_TIME)).rows;
      for (const sheet of SHEETS) {
        const { rows } = await exported(empty, sheet, format, periodOf(sheet));
        expect(withoutIds(rows, students), sheet).toEqual(withoutIds(files[sheet].rows, files.students.rows));
      }
    }),
    { seed: format.length, numRuns: 2, endOnFailure: true },
  );
});
