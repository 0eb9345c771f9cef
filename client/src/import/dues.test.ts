import { COLUMNS } from '@rollbook/core/export/columns';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import { readRecords } from '@rollbook/core/import/read-records';
import { expect, test } from 'vitest';
import { ledgersOf } from '../dues/accounts';
import { SOURCES } from '../export/lines';
import { doubtsAmong } from '../payments/doubts';
import { addPlan } from '../plans/plans';
import { testStore } from '../testing/test-store';
import { runImport } from './run';

function importing(store, ...lines: string[]) {
  const sheet = { name: null, rows: lines.map((line) => line.split('|')) };
  const { records } = readRecords(sheet, guessLayout(sheet), { locale: 'en-GB', currency: 'EUR', today: '2027-03-15' });
  return runImport(store, { records, choices: {} });
}
const all = (store, table, clause = 'ORDER BY rowid') => store.read((db) => db.rows(table, clause));

test('old history makes neither debt nor credit, and a plan that might is left out', async () => {
  const store = await testStore();
  await addPlan(store, { name: 'Adults', kind: 'recurring', amountMinor: 5000 });
  await addPlan(store, { name: 'Quarter', kind: 'recurring', everyMonths: 3, amountMinor: 14_000 });
  const { defaults } = await importing(
    store,
    'Name|Joined|Fee plan|Own price|Left on|Fees paused',
    'Ana|2020-01-05|adults|40||',
    'Ben|2020-01-05|Adults|0||',
    'Cai|2020-01-05|Adults||2024-06-01|',
    'Dee|2020-01-05|Adults|||Yes',
    'Eva|2020-01-05|Quarter|||',
    'Flo|2020-01-05|Unheard of|||',
  );
  await importing(store, 'Name|Paid on|Amount|For month', 'Ana|2021-05-03|35|2021-05', 'Ana|2022-02-01|35|');
  expect(defaults).toMatchObject({ planStarts: 2, planLeftOut: 3 });
  expect([...(await store.read(ledgersOf)).values()].sort((a, b) => a.owedMinor - b.owedMinor)).toMatchObject([
    { owedMinor: 0, creditMinor: 0 },
    { owedMinor: 4000, creditMinor: 0 },
  ]);
  expect(await all(store, 'students', "WHERE status = 'archived'")).toMatchObject([{ leftOn: '2024-06-01' }]);
});

test.each([
  ['Category', 'Monthly fee', 'Seminar', 'Grading fee', 'Equipment', 'Other'],
  ['Categoria', 'Mensalidade', 'Seminário', 'Exame de faixa', 'Kimono', 'Outros'],
  ['Categoría', 'Cuota', 'Cursillo', 'Examen', 'Equipamiento', 'Otros'],
  ['Kategorie', 'Mitgliedsbeitrag', 'Lehrgang', 'Gürtelprüfung', 'Ausrüstung', 'Sonstiges'],
  ['Catégorie', 'Cotisation', 'Séminaire', 'Passage de grade', 'Équipement', 'Divers'],
])('a column called %s gives each payment its category', async (title, ...words) => {
  const store = await testStore();
  await importing(
    store,
    `Name|Date|Amount|${title}`,
    ...words.map((word, index) => `Ana|2027-03-01|1${index}|${word}`),
  );
  const categories = (await all(store, 'payments')).map(({ category }) => category);
  expect(categories).toEqual(['fees', 'seminar', 'grading', 'equipment', 'other']);
});

test('a refund needs its payment and is never more than that, and equal rows are not flagged as doubles', async () => {
  const store = await testStore();
  const { problems } = await importing(
    store,
    'Name|Paid on|Amount|Refund of payment on|Refund of payment of',
    'Ana|2027-03-05|-30|2027-03-01|50',
    'Ana|2027-03-01|50||',
    'Ana|2027-03-06|-30|2027-03-01|50',
    'Ana|2027-03-06|-10|2027-02-01|50',
    'Ana|2027-03-09|20||',
    'Ana|2027-03-09|20||',
  );
  expect(problems).toMatchObject([
    { row: 4, problem: 'refundTooLarge' },
    { row: 5, problem: 'refundWithoutPayment' },
  ]);
  const [paid, refund] = await all(store, 'payments', 'ORDER BY paidOn');
  expect(refund).toMatchObject({ amountMinor: -3000, refundOf: paid.id });
  expect((await store.read((db) => doubtsAmong(db, ['true']))).size).toBe(0);
});

test('what a student paid as a visitor is still no part of their dues after an export and an import', async () => {
  const [from, to] = [await testStore(), await testStore()];
  await from.write(async (db) => {
    const { id: studentId } = await db.create('students', { firstName: 'Ana', joinedOn: '2027-03-01' });
    const paid = { studentId, method: 'cash', paidOn: '2027-03-02' };
    await db.create('payments', { ...paid, amountMinor: 1500, paidAsVisitor: true });
    await db.create('payments', { ...paid, amountMinor: 2000 });
  });
  const ids = (await all(from, 'payments')).map(({ id }) => id);
  const lines = await from.read((db) => SOURCES.payments.lines(db, ids));
  const columns = COLUMNS.payments.filter(([title]) =>
    ['paidOn', 'firstName', 'amount', 'paidAsVisitor'].includes(title),
  );
  await addPlan(to, { name: 'Adults', kind: 'recurring', amountMinor: 5000 });
  await importing(to, 'Name|Joined|Fee plan', 'Ana|2027-03-01|Adults');
  await importing(
    to,
    'Paid on|First name|Amount|Paid as a visitor',
    ...lines.map((line) => columns.map(([, , cell]) => cell(line, () => 'Yes') ?? '').join('|')),
  );
  expect(await all(to, 'payments')).toHaveLength(2);
  expect([...(await to.read(ledgersOf)).values()]).toMatchObject([{ owedMinor: 3000 }]);
});
