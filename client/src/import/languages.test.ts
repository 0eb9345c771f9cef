import { SHEET_NAMES } from '@rollbook/core/export/columns';
import { readCategory, readFlag, readMethod, readSessionKind, readStatus } from '@rollbook/core/import/cells/choices';
import { readSheets } from '@rollbook/core/import/files/read';
import { guessLayout } from '@rollbook/core/import/guess-layout';
import { readRecords } from '@rollbook/core/import/read-records';
import { LANGUAGES } from '@rollbook/core/languages';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import { ALL_TIME } from '@rollbook/core/time/days';
import { expect, test } from 'vitest';
import { readWords, translator } from '../../../app/src/i18n/testing/translations';
import { exportSheet } from '../export/sheets';
import { sampleStore } from '../testing/sample-store';

const RECENT = { from: '2027-02-15', to: ALL_TIME.to };

async function readBack(club, sheet, language, format) {
  const period = sheet === 'attendance' ? RECENT : ALL_TIME;
  const { bytes } = await exportSheet(club, { sheet, format, period, t: await translator(language) });
  const [table] = await readSheets(bytes);
  const layout = guessLayout(table);
  const options = { locale: language, currency: SAMPLE_CLUB.currency, today: '2027-03-15' };
  const { records, questions } = readRecords(table, layout, options);
  return {
    titles: table.rows[0],
    kind: layout.kind,
    fields: layout.columns.map(({ field }) => field),
    records,
    questions,
  };
}

// round-trip.test.ts shows that the English sheets import again unchanged.
test.each(SHEET_NAMES)('the %s sheet reads back in every language as it does in English', async (sheet) => {
  const club = await sampleStore('small');
  for (const format of ['csv', 'xlsx']) {
    const english = await readBack(club, sheet, 'en', format);
    for (const language of LANGUAGES.filter((each) => each !== 'en')) {
      const { titles, kind, fields, records, questions } = await readBack(club, sheet, language, format);
      const misread = titles.flatMap((title, at) =>
        fields[at] === english.fields[at] ? [] : [[title, english.fields[at]]],
      );
      expect.soft({ kind, misread, questions }, language).toEqual({ kind: english.kind, misread: [], questions: [] });
      if (misread.length === 0) expect(records, language).toEqual(english.records);
    }
  }
});

test.each(LANGUAGES)('every word that a sheet in %s can hold is read as it is meant', (language) => {
  const { exporting, sessions, payments } = readWords(language).translation;
  const { yes, ...statuses } = exporting.cells;
  const misread = [
    [{ yes }, readFlag],
    [statuses, readStatus],
    [sessions.kinds, readSessionKind],
    [payments.methods, readMethod],
    [payments.categories, readCategory],
  ].flatMap(([words, read]) => Object.entries(words).filter(([meaning, word]) => read(word) !== meaning));
  expect(misread).toEqual([]);
});
