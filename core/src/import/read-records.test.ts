import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time/days';
import { guessLayout } from './guess-layout';
import { FIELDS_OF, SHEET_KINDS, withField } from './layout';
import { readRecords, readRecordsInSteps } from './read-records';

const OPTIONS = { locale: 'en-GB', currency: 'EUR', today: '2027-01-06' };
const sheetOf = (lines) => ({ name: null, rows: lines.map((line) => (Array.isArray(line) ? line : line.split('|'))) });

function read(lines, options = {}) {
  const sheet = sheetOf(lines);
  const reading = readRecords(sheet, guessLayout(sheet), { ...OPTIONS, ...options });
  return { ...reading, ...reading.records };
}

const days = fc.integer({ min: 0, max: 30_000 }).map((count) => addDays('1940-01-01', count));

describe('students', () => {
  test.each([
    'Forename|Surname|D.O.B.|Rank|Mobile',
    'Nome|Sobrenome|Data de Nascimento|Faixa|Celular',
    'Nombre|Apellidos|Fecha de nacimiento|Cinturón|Teléfono',
    'Vorname|Name|Geb.-Datum|Gürtel|Handy',
    'Prénom|Nom|Né(e) le|Ceinture|Tél.',
  ])('under the titles %s', (titles) => {
    expect(
      read(['Club 2026', '', titles, 'Ana|Reis|17/03/94|Azul 2 graus|0171 555', titles, 'Total|1']).records,
    ).toMatchObject({
      students: [
        {
          row: 4,
          firstName: 'Ana',
          lastName: 'Reis',
          birthDate: '1994-03-17',
          belt: 'Azul',
          stripes: 2,
          contact: '0171 555',
        },
      ],
      problems: [],
    });
  });

  test('a bare list has no header, and its names are turned round', () => {
    const { students } = read([
      '1. Mara Lindqvist',
      'van der Berg, Pieter',
      'MARCHAND Élodie',
      'Adewale',
      'Al King, Jr.',
    ]);
    expect(students.map(({ firstName, lastName }) => [firstName, lastName])).toEqual([
      ['Mara', 'Lindqvist'],
      ['Pieter', 'van der Berg'],
      ['Élodie', 'MARCHAND'],
      ['Adewale', null],
      ['Al', 'King Jr.'],
    ]);
  });

  test('medical and unknown columns are left out until chosen', () => {
    const sheet = sheetOf(['Name|Medical notes|Emergency phone|Shoe size', 'Ana Reis|Asthma|0171 555|38']);
    const layout = guessLayout(sheet);
    expect(readRecords(sheet, layout, OPTIONS)).toMatchObject({
      leftOut: [1, 2, 3],
      records: { students: [{ notes: null, contact: null }] },
    });
    expect(readRecords(sheet, withField(layout, 1, 'notes'), OPTIONS).records.students[0].notes).toBe('Asthma');
  });

  test('a bad row is listed with its cause, and the rest is read', () => {
    const { students, problems } = read([
      'Name|Born|Stripes',
      'Ana|1990-02-30|',
      'Bo||13',
      `${'C'.repeat(61)}||`,
      '|1990-01-01|1',
      'Di|0/0/00|-',
    ]);
    expect(students.map(({ firstName }) => firstName)).toEqual(['Di']);
    expect(problems.map(({ row, problem }) => `${row} ${problem}`)).toEqual([
      '2 noSuchDay',
      '3 tooLarge:12',
      '4 tooLong:60',
      '5 rowWithoutName',
    ]);
  });

  test('the title of a second block is no student', () => {
    expect(read(['Kids', 'Name|Age', 'Ana|7', 'Adults', 'Name|Age', 'Bo|33']).students).toHaveLength(2);
  });

  test('titles in an unknown language are not taken for a student', () => {
    expect(read(['Naam|Geboortedatum', 'Ana Reis|1990-01-01', 'Bo Li|1991-01-01']).students).toHaveLength(2);
  });
});

describe('dates', () => {
  const named = (locale, options) => (day) => new Date(day).toLocaleDateString(locale, { ...options, timeZone: 'UTC' });
  const FORMS = [
    (day) => day,
    (day) => `${day} 00:00:00`,
    (day) => day.replaceAll('-', ''),
    (day) => Date.parse(day) / 86_400_000 + 25_569,
    named('de', { dateStyle: 'medium' }),
    ...['en-GB', 'en-US', 'pt', 'es', 'de', 'fr'].map((locale) => named(locale, { dateStyle: 'full' })),
    ...['en-GB', 'en-US', 'pt-BR', 'es', 'de', 'fr'].map((locale) =>
      named(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    ),
  ];

  test('every form that shows its order is read without a question', () => {
    fc.assert(
      fc.property(days, fc.constantFrom(...FORMS), (day, form) => {
        expect(read(['Name|Born', ['Ana', form(day)]]).students[0].birthDate).toBe(day);
      }),
      { numRuns: 200 },
    );
  });

  test('slashed dates are read right or asked about, whatever the locale', () => {
    const locales = fc.constantFrom('en-GB', 'en-US');
    fc.assert(
      fc.property(fc.array(days, { minLength: 1, maxLength: 3 }), locales, locales, (born, written, locale) => {
        const lines = ['Name|Born', ...born.map((day) => ['Ana', named(written, {})(day)])];
        const isShown =
          born.some((day) => day.slice(8) > '12') || born.every((day) => day.slice(8) === day.slice(5, 7));
        expect(read(lines, { locale }).questions).toHaveLength(isShown ? 0 : 1);
        const answers = isShown ? {} : { 'date-order': written === 'en-GB' ? 'dayFirst' : 'monthFirst' };
        expect(read(lines, { locale, answers }).students.map(({ birthDate }) => birthDate)).toEqual(born);
      }),
    );
  });

  test('a column that is left out shows the order too, and a file that shows both asks', () => {
    expect(read(['Name|Born|Last visit', 'Ana|03/04/1990|12/30/2026']).students[0].birthDate).toBe('1990-03-04');
    expect(read(['Name|Born', 'Ana|13/04/1990', 'Bo|04/13/1990']).questions).toMatchObject([{ about: 'date-order' }]);
  });
});

describe('attendance', () => {
  test('bookings that were not attended are counted and left out', () => {
    const reading = read([
      'Date|Time|Student|Status',
      '2026-09-14|6:00 - 7:30 PM|Ana|Checked in',
      '2026-09-14|18h|Bo|No-show',
    ]);
    expect(reading).toMatchObject({
      attendance: [{ time: '18:00', endTime: '19:30' }],
      skipped: { notAttended: 1 },
      problems: [],
    });
  });

  test('a check-in holds the day and the time', () => {
    expect(read(['Member|Checked In', 'Ana|9/14/2026 6:02:11 PM']).attendance).toMatchObject([
      { date: '2026-09-14', time: '18:02' },
    ]);
  });

  test.each([
    [['Name|Mon 14/12|Mon 4/1', 'Ana|x|P', 'Bo|A|0', '|1|1']],
    [['|Mon|Mon', 'Name|14-Dec|4-Jan', 'Ana|✓|1']],
    [['|14 Dec|4 Jan', 'Name|Mon|Mon', 'Ana|✓|1']],
    [['|Dezember|Januar', 'Name|14|4', '|Mo|Mo', 'Ana|x|x']],
    [['|Dec 14|Jan 4', 'Ana|x|x']],
  ])('a grid without years asks once and runs on into January: %j', (lines) => {
    expect(read(lines).questions).toMatchObject([{ about: 'year' }]);
    expect(read(lines, { answers: { year: 2025 } }).records).toMatchObject({
      attendance: [{ date: '2025-12-14' }, { date: '2026-01-04' }],
      problems: [],
    });
  });
});

describe('payments', () => {
  test('an amount is read as any locale writes it', () => {
    const locales = fc.constantFrom('en-GB', 'de', 'fr', 'pt-BR', 'es', 'de-CH', 'en-IN');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), locales, locales, (amountMinor, written, locale) => {
        const text = (amountMinor / 100).toLocaleString(written, { style: 'currency', currency: 'EUR' });
        expect(read(['Date|Name|Amount', ['2026-01-31', 'Ana', text]], { locale }).payments).toMatchObject([
          { amountMinor },
        ]);
      }),
    );
  });

  test('1.234 follows the other amounts, and is asked about where it would be a guess', () => {
    const lines = ['Date|Name|Amount', '2026-01-31|Ana|1.234'];
    expect(read(lines).questions).toMatchObject([{ about: 'decimal-mark' }]);
    expect(read([...lines, '2026-01-31|Bo|49,50']).payments[0].amountMinor).toBe(123_400);
  });

  test('an amount split at its comma is listed, and a remark beside the table is not', () => {
    const reading = read([
      'Date|Name|Amount',
      '2026-01-31|Ana|49|50',
      '2026-01-31|Bo|4.5E+01|late',
      '2026-01-31|Di|４５',
    ]);
    expect(reading).toMatchObject({
      payments: [{ amountMinor: 4500 }, { amountMinor: 4500 }],
      problems: [{ row: 2, problem: 'extraCells' }],
    });
  });

  test('failed payments are left out and refunds are listed', () => {
    const reading = read([
      'Month|Name|Amount|Status',
      'Jan-26|Ana|45|Paid',
      'Jan-26|Bo|45|Failed',
      'Jan-26|Di|(45.00)|Paid',
    ]);
    expect(reading).toMatchObject({
      payments: [{ paidOn: '2026-01-01', periodMonth: '2026-01' }],
      skipped: { notPaid: 1 },
      defaults: { paidOnFirstOfMonth: 1, methodOther: 1 },
      problems: [{ row: 4, problem: 'negativeAmount' }],
    });
  });

  test('a tick in a grid is worth the fee of its row, or is asked about', () => {
    const lines = ['Mensalidades 2026', 'Aluno|Mensalidade|Jan|Fev', 'Ana|40|pago|35,50', 'Bo||x|-'];
    expect(read(lines).questions).toMatchObject([{ about: 'fee', row: 4 }]);
    expect(
      read(lines, { answers: { fee: '30' } }).payments.map((paid) => [paid.periodMonth, paid.amountMinor]),
    ).toEqual([
      ['2026-01', 4000],
      ['2026-02', 3550],
      ['2026-01', 3000],
    ]);
  });
});

test('promotions are told from students', () => {
  expect(read(['Name|Date|New belt', 'Ana|2026-06-01|Black 1st Dan']).promotions).toMatchObject([
    { belt: 'Black 1st Dan', stripes: null },
  ]);
});

test('no cells and no choice of columns make the reader throw', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.double({ noNaN: true }),
    fc.stringMatching(/^[\d./:, -]{0,10}$/),
    days,
  );
  const layouts = fc.constantFrom(...SHEET_KINDS).chain((kind) =>
    fc.record({
      kind: fc.constant(kind),
      headerRow: fc.nat(1),
      columns: fc
        .shuffledSubarray([...FIELDS_OF[kind]], { minLength: FIELDS_OF[kind].length - 2 })
        .map((fields) => fields.map((field) => ({ field, title: '2026-01-01' }))),
    }),
  );
  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 18, size: 'max' }), { maxLength: 4 }), layouts, (rows, layout) => {
      const sheet = { name: 'Tab', rows };
      for (const tried of [layout, guessLayout(sheet)]) {
        for (const { row } of readRecords(sheet, tried, OPTIONS).records.problems)
          expect(row).toBeLessThanOrEqual(Math.max(1, rows.length));
      }
    }),
  );
});

test('a long sheet is read in steps', () => {
  const sheet = sheetOf(['Name|Date', ...Array(6000).fill('Ana|2026-01-01')]);
  const progress = [...readRecordsInSteps(sheet, guessLayout(sheet), OPTIONS)];
  expect(progress.length).toBeGreaterThan(1);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
});
