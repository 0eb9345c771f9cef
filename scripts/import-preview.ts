// Prints what the Import screen would read from a file, with its own guesses, and writes nothing.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readSheets } from '@rollbook/core/import/files/read';
import { isNameTitle } from '@rollbook/core/import/find-header';
import { isGridTitle } from '@rollbook/core/import/grid-titles';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import type { Layout } from '@rollbook/core/import/layout';
import { readRecords } from '@rollbook/core/import/read-records';
import type { Answers, Reading } from '@rollbook/core/import/reading';
import type { RowProblem, Who } from '@rollbook/core/import/records';
import { isCurrency } from '@rollbook/core/money/currencies';
import { type Problem, RuleError, readProblem } from '@rollbook/core/problems';
import { fullName } from '@rollbook/core/students/names';
import { english } from '../app/src/i18n/english';

const USAGE =
  'npm run -s import:preview -- FILE [--locale en-GB] [--currency GBP] [--date-order dayFirst|monthFirst] [--year 2026]';
const words = english.translation.reading;

const fill = (text: string, values: object): string =>
  text.replace(/{{(\w+)[^}]*}}/g, (_, name: string) => String(Reflect.get(values, name)));

function problemText(problem: Problem): string {
  const { key, limit } = readProblem(problem);
  return fill(english.problems[key] ?? key, { limit });
}

const rowText = (fault: RowProblem): string =>
  `Row ${fault.row}${fault.column ? `, ${fault.column} “${fault.value}”` : ''}: ${problemText(fault.problem)}`;

const nameOf = ({ firstName, lastName = null }: Who): string => fullName({ firstName, lastName });

function pick<Item, Key extends keyof Item>(item: Item, ...keys: Key[]): object {
  return Object.fromEntries(keys.map((key) => [key, item[key] ?? null]));
}

function printable(tabs: { layout: Layout; reading: Reading }[]): object {
  const readings = tabs.map(({ reading }) => reading);
  const all = <Name extends keyof Reading['records']>(name: Name): Reading['records'][Name][number][] =>
    readings.flatMap<Reading['records'][Name][number]>(({ records }) => records[name]);
  const entries = <Entry extends Who>(list: Entry[], ...keys: (keyof Entry)[]): object[] =>
    list.map((entry) => ({ student: nameOf(entry), ...pick(entry, ...keys) }));
  return {
    students: all('students').map((student) =>
      pick(
        student,
        'firstName',
        'lastName',
        'birthDate',
        'contact',
        'groups',
        'belt',
        'stripes',
        'beltSince',
        'classesSoFar',
        'joinedOn',
        'status',
        'notes',
      ),
    ),
    attendance: entries(all('attendance'), 'date', 'time', 'title', 'isVisitor'),
    promotions: entries(all('promotions'), 'date', 'belt', 'stripes'),
    payments: entries(all('payments'), 'paidOn', 'amountMinor', 'method', 'periodMonth'),
    questions: readings
      .flatMap(({ questions }) => questions)
      .map((question) => ({ about: question.about, message: fill(words.questions[question.about], question) })),
    problems: all('problems').map((fault) => ({ row: fault.row, message: rowText(fault) })),
    leftOut: tabs.flatMap(({ layout, reading }) =>
      reading.leftOut.map((at) => ({ column: at + 1, title: layout.columns[at]?.title })),
    ),
  };
}

async function preview(): Promise<object> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-GB' },
      currency: { type: 'string', default: 'USD' },
      'date-order': { type: 'string' },
      year: { type: 'string' },
    },
  });
  const [file] = positionals;
  const { locale, currency, 'date-order': order, year } = values;
  const isOrder = order === undefined || order === 'dayFirst' || order === 'monthFirst';
  if (!file || !isOrder || !isCurrency(currency) || (year && !/^\d{4}$/.test(year))) throw new Error(`Usage: ${USAGE}`);
  const answers: Answers = { 'date-order': order, year: year ? Number(year) : undefined };
  const options = { locale, currency, answers, today: new Date().toISOString().slice(0, 10) };

  const sheets = await readSheets(readFileSync(file));
  const tabs = sheets.map((sheet) => ({ sheet, layout: guessLayout(sheet) }));
  // The screen lets the user pick a tab. Here, one of remarks or prices must not pass for a list of names.
  const titled = tabs.filter(({ layout }) =>
    layout.columns.some(({ title }) => isNameTitle(title) || isGridTitle(title)),
  );
  const read = (titled.length > 0 ? titled : tabs).map(({ sheet, layout }) => ({
    layout,
    reading: readRecords(sheet, layout, options),
  }));
  const readable = read.filter(({ reading }) => reading.missingFields.length === 0);
  if (readable.length > 0) return printable(readable);
  throw new Error(fill(words.missingField, { field: words.fields[read[0]?.reading.missingFields[0] ?? 'fullName'] }));
}

try {
  console.log(JSON.stringify(await preview(), null, 2));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof RuleError ? problemText(error.problem) : error.message);
  process.exitCode = 1;
}
