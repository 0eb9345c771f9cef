import { withNames } from '@rollbook/client/sync/named-rows';
import { sampleStore } from '@rollbook/client/testing/sample-store';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { english } from '../../i18n/english';
import { createFormat } from '../../i18n/format';
import { createRowWords } from './row-words';

const t = await createInstance().init({ lng: 'en', resources: { en: english }, interpolation: { escapeValue: false } });
const { describeRow, describeEntry } = createRowWords(t, createFormat('en-GB', t));

test('every row of a club has words, with no id, key or gap in them', async () => {
  const store = await sampleStore('small');
  for (const table of TABLE_NAMES) {
    const named = await store.read(async (db) =>
      withNames(
        db,
        (await db.rows(table, 'LIMIT 200')).map((row) => ({ table, row })),
      ),
    );
    for (const row of named) {
      const { title, details } = describeEntry({ ...row, change: 'create' });
      expect(`${title} ${details}`).not.toMatch(/unknown|undefined|null|sync\.|\{\{|[\da-f]{8}-/);
    }
  }
});

test('a payment is named by its amount and payer', () => {
  const row = { id: '', amountMinor: 5000, currency: 'EUR' };
  expect(describeRow({ table: 'payments', row, names: { person: 'Ana Silva' } })).toBe(
    'Payment of €50.00 by Ana Silva',
  );
});

test('a change says what was entered and what was cleared', () => {
  const row = { id: '', firstName: 'Ana', lastName: null, birthDate: '2015-02-03', contact: null };
  expect(describeEntry({ table: 'students', change: 'update', row, names: {} })).toEqual({
    title: 'Changed: Student Ana',
    details: 'Born: 3 Feb 2015 · Contact: cleared',
  });
});
