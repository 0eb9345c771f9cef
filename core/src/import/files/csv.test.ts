import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readSheets, sheetsOfText } from './read';

const rowsOf = async (text) => (await sheetsOfText(text))[0].rows;
const rowsOfBytes = async (bytes, options) => (await readSheets(Uint8Array.from(bytes), options))[0].rows;

test('any table comes back as it was written, under a title and with any separator and line end', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé佐1 ,;\t"\n|'), maxLength: 6 });
  const rows = fc.array(fc.tuple(fc.constantFrom('Jun', 'Park, Jun'), cell, cell), { minLength: 1, maxLength: 6 });
  const [delimiters, newlines] = [fc.constantFrom(',', ';', '\t'), fc.constantFrom('\n', '\r\n')];
  await fc.assert(
    fc.asyncProperty(rows, delimiters, newlines, async (body, delimiter, newline) => {
      const table = [['Members 2027'], [], ['Name', 'Belt', 'Notes'], ...body];
      const quotes = (text) => /[,;\t|]/.test(text);
      expect(await rowsOf(Papa.unparse(table, { delimiter, newline, quotes }))).toEqual(table);
    }),
  );
});

test.each([
  ['commas in a title and in amounts', 'Fees, March, 2027\nName;Paid\nPark, Jun;49,50', ['Park, Jun', '49,50']],
  ['semicolons in a cell', 'Name,Groups\nJun,Kids;Adults', ['Jun', 'Kids;Adults']],
  ['a named separator', 'sep=:\r\nName:Belt\r\nJun:Blue\r\n', ['Jun', 'Blue']],
  ['old Mac line ends', 'Name,Belt\rJun,Blue\r', ['Jun', 'Blue']],
  ['mixed line ends', 'Name,Belt\nAna,Red\r\nJun,Blue\r\n', ['Jun', 'Blue']],
  ['a space after each comma', 'Belt, Name\nBlue, "Park, Jun"', ['Blue', 'Park, Jun']],
  ['typed titles', 'Name, Belt\nJun Park, Blue', ['Jun Park', ' Blue']],
  ['some names turned round', 'Mara Lindqvist\nvan der Berg, Pieter', ['van der Berg, Pieter']],
  ['all names turned round', 'Lindqvist, Mara\nPark, Jun', ['Park, Jun']],
  ['a table copied from a chat', '```csv\nName,Belt\nJun,Blue\n```\n', ['Jun', 'Blue']],
  ['stray control characters', 'Name,Belt\nJun\0,Blue\n\u001a', ['Jun', 'Blue']],
  ['empty rows and columns at the end', 'Name,Belt,,\nJun,Blue,,\n,,,\n\n', ['Jun', 'Blue']],
])('reads %s', async (_, text, lastRow) => {
  expect((await rowsOf(text)).at(-1)).toEqual(lastRow);
});

test('a text of many parts loses no row, and a fault in it has its own row number', async () => {
  const table = Array.from({ length: 12_000 }, (_, index) => [`Jun ${index}`, `a "b"\r\n${'c'.repeat(index % 190)}`]);
  const text = Papa.unparse(table);
  expect(JSON.stringify(await rowsOf(text))).toBe(JSON.stringify(table));
  await expect(rowsOf(`${text}\r\nAna,"open\r\nBen,x`)).rejects.toThrow('unclosedQuote:12001');
});

test('an open quote never swallows the rows below it', async () => {
  await expect(rowsOf('Name,Notes\nJun,"open\nAna,"closed"\n')).rejects.toThrow('unclosedQuote:2');
  await expect(rowsOf(`Name,Notes\nJun,"open\n${'Ana,x\n'.repeat(100_000)}`)).rejects.toThrow('endlessRow:2');
});

test('finds the usual encodings, and takes a chosen one', async () => {
  for (const encoding of ['utf8', 'utf16le']) {
    expect(await rowsOfBytes(Buffer.from('\ufeffZoë 佐藤', encoding))).toEqual([['Zoë 佐藤']]);
  }
  expect(await rowsOfBytes([0x4f, 0x92, 0xe9, 0x80])).toEqual([['O’é€']]);
  expect(await rowsOfBytes([0xaf, 0x61, 0x6b], { encoding: 'windows-1250' })).toEqual([['Żak']]);
});

test.each([
  ['fileTooLong', `${'\n'.repeat(200_000)}Jun`],
  ['fileTooWide', '1,'.repeat(2_001)],
  ['fileTooManyCells', `${'1,'.repeat(2_000)}\n${'1,1\n'.repeat(1_500)}`],
  ['emptyFile', ' \n,,\n'],
])('refuses with %s', async (problem, text) => {
  await expect(rowsOf(text)).rejects.toThrow(problem);
});
