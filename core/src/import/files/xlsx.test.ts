import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readSheets } from './read';

const WORKSHEET = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
const zipOf = (files) => zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));

const FORMATTED = [
  ['00000000000', '7700900123', '07700900123'],
  ['00000\\ 000000', '7.700900123E9', '07700 900123'],
  ['0#" "##" "##" "##" "##', '639980123', '06 39 98 01 23'],
  ['"0"General', '7700900123', '07700900123'],
  ['\\(0##\\)\\ ####\\ ####', '2079460123', '(020) 7946 0123'],
  ['\\+#', '447700900123', '+447700900123'],
  ['000\\-000\\-0000', '2025550123', 2025550123],
  ['0.000', '1500000', 1500000],
  ['00.00', '5', 5],
];
const STYLES = `<styleSheet>
  <numFmts>${FORMATTED.map(([code], n) => `<numFmt numFmtId="${164 + n}" formatCode="${code.replaceAll('"', '&quot;')}"/>`).join('')}</numFmts>
  <cellStyleXfs><xf numFmtId="164"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="22"/>${FORMATTED.map((_, n) => `<xf numFmtId="${164 + n}"/>`).join('')}</cellXfs>
</styleSheet>`;

function workbook(...tabs) {
  const each = (xmlOf) => tabs.map((_, index) => xmlOf(index)).join('');
  return zipOf({
    ...Object.fromEntries(
      tabs.map((rows, index) => [
        `xl/worksheets/${index}.xml`,
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
    'xl/workbook.xml': `<workbook><sheets>${each((n) => `<sheet name="Tab ${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${WORKSHEET}" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
    'xl/sharedStrings.xml': '<sst><si><t>Zoë</t></si><si/><si><r><t>Jun </t></r><r><t>Park</t></r></si></sst>',
    'xl/styles.xml': STYLES,
  });
}
const text = (address, value) => `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
const row = (number, ...cells) => `<row r="${number}">${cells.join('')}</row>`;

/** Overwrites the size that the archive's directory states for its first file. */
function statingSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test('keeps tabs, row numbers, numbers, days and times', async () => {
  const dates = [46096, 46096.75, 0.7708333333333333].map(
    (n, index) => `<c r="${'ABC'[index]}3" s="1"><v>${n}</v></c>`,
  );
  const first = `<row r="1"/>${row(2, text('B2', 'Zoë'), '<c r="C2"><v>0.30000000000000004</v></c>')}${row(3, ...dates)}`;
  const prefixed = '<x:row r="1"><x:c r="A1" t="b"><x:v>1</x:v></x:c></x:row>';
  expect(await readSheets(workbook(first, '', prefixed))).toEqual([
    {
      name: 'Tab 0',
      rows: [[], ['', 'Zoë', 0.3], ['2026-03-15', '2026-03-15T18:00', '18:30']],
    },
    { name: 'Tab 2', rows: [['TRUE']] },
  ]);
});

test('keeps the 0 or + that only a cell’s format puts before a phone number', async () => {
  const rows = FORMATTED.map(([, stored], n) => row(n + 1, `<c r="A${n + 1}" s="${n + 2}" t="n"><v>${stored}</v></c>`));
  const [sheet] = await readSheets(workbook(rows.join('')));
  expect(sheet.rows).toEqual(FORMATTED.map(([, , read]) => [read]));
});

test('finds the shared text that each cell refers to', async () => {
  const shared = (address, number) => `<c t="s" r="${address}"><v>${number}</v></c>`;
  const [{ rows }] = await readSheets(
    workbook(row(1, shared('A1', 2), shared('B1', 1), shared('C1', 0), shared('D1', 2))),
  );
  expect(rows).toEqual([['Jun Park', '', 'Zoë', 'Jun Park']]);
  await expect(readSheets(workbook(row(1, shared('A1', 3))))).rejects.toThrow('damagedWorkbook');
});

test('a workbook of several batches loses no row', async () => {
  const names = Array.from({ length: 500 }, (_, index) => `${'é'.repeat(300)}${index}`);
  const tab = names.map((name, index) => row(index + 1, text(`A${index + 1}`, name))).join('');
  const shares = [];
  const sheets = await readSheets(workbook(tab, tab), { onProgress: (share) => shares.push(share) });
  expect(shares).toContain(0.5);
  expect(sheets.map(({ rows }) => rows.join())).toEqual([names.join(), names.join()]);
});

test('formatting in the farthest cell is ignored, and a value there is refused', async () => {
  const name = row(1, text('A1', 'Jun'), '<c r="XFD1" s="1"/>');
  const [{ rows }] = await readSheets(workbook(name + row(1_048_576, '<c r="XFD1048576" s="1"/>')));
  expect(rows).toEqual([['Jun']]);
  await expect(readSheets(workbook(row(1_048_576, text('XFD1048576', 'x'))))).rejects.toThrow('fileTooWide');
  await expect(readSheets(workbook(row(1_048_576, text('A1048576', 'x'))))).rejects.toThrow('fileTooLong');
});

test('refuses a zip bomb, whether it admits its size or not', async () => {
  const noise = Array.from({ length: 60_000 }, (_, index) => (index * 2_654_435_761) % 999_983).join();
  const zip = workbook(row(1, text('A1', noise)));
  await expect(readSheets(statingSize(zip, 110_000_000))).rejects.toThrow('workbookTooLarge');
  await expect(readSheets(statingSize(zip, 100))).rejects.toThrow('damagedWorkbook');
});

const compoundFile = (name) => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(name, 'utf16le')]);

test.each([
  ['damagedWorkbook', workbook(row(1, text('A1', 'Jun'))).slice(0, 300)],
  ['damagedWorkbook', workbook(row(1, '<c r="A1"><v>1</c>'))],
  ['emptyFile', workbook('')],
  ['oldWorkbook', compoundFile('Workbook')],
  ['lockedWorkbook', compoundFile('EncryptedPackage')],
  ['openDocumentFile', zipOf({ 'content.xml': '' })],
  ['numbersFile', zipOf({ 'Index/Document.iwa': '' })],
  ['documentFile', zipOf({ 'word/document.xml': '' })],
  ['zipFile', zipOf({ 'members.csv': 'Jun' })],
  ['pdfFile', strToU8('%PDF-1.7\n')],
  ['webPageFile', strToU8('<html><table>')],
  ['pictureFile', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['notATable', Uint8Array.of(1, 0, 2)],
  ['fileTooLarge', new Uint8Array(31 * 1024 * 1024)],
])('names the cause: %s', async (problem, bytes) => {
  await expect(readSheets(bytes)).rejects.toThrow(problem);
});

test('keeps the error that a formula shows', async () => {
  const [{ rows }] = await readSheets(workbook(row(1, '<c r="A1" t="e"><f>NA()</f><v>#N/A</v></c>')));
  expect(rows).toEqual([['#N/A']]);
});
