import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { SHEET_FORMATS, type SheetFormat } from './formats';

const RISKY = ['=1+1', '+351900555010', '-2', '@SUM(A1)', '07700900123', '＝1+1', '(555)', '1e5', '3/4'];

function fileOf(format: SheetFormat, texts: string[]): Uint8Array {
  const writer = SHEET_FORMATS[format].writer([{ title: 'Contact', kind: 'text', width: 20 }], 'Students');
  for (const text of texts) writer.add([[text]]);
  return writer.finish();
}

test('CSV keeps a tab before text that a spreadsheet would work out, and quotes what it would split', () => {
  const bytes = fileOf('csv', [...RISKY, 'Élodie;=1+1']);
  const text = new TextDecoder().decode(bytes);
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data.flat()).toEqual([
    'Contact',
    ...RISKY.map((risky) => `\t${risky}`),
    'Élodie;=1+1',
  ]);
  expect(text).toContain('"Élodie;=1+1"');
});

test('xlsx stores text as text, whatever it holds', () => {
  const parts = unzipSync(fileOf('xlsx', [...RISKY, '</t><f>1</f>', 'bell\u0007', '_x0041_']));
  const xml = Object.values(parts)
    .map((part) => strFromU8(part))
    .join('');
  expect(xml.match(/<c [^>]*t="s"/g)).toHaveLength(RISKY.length + 4);
  expect(xml).not.toContain('<f>');
  for (const text of [...RISKY, 'bell_x0007_', '_x005F_x0041_']) expect(xml).toContain(`>${text}</t>`);
});
