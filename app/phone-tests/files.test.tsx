import { xlsxWriter } from '@rollbook/core/export/xlsx';
import { readSheets } from '@rollbook/core/import/files/read';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { pickFile, saveFile } from '../src/platform/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function sharedAndPicked(name, bytes) {
  await saveFile(name, 'application/octet-stream', bytes);
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri }] });
  const picked = await pickFile();
  expect(picked).toMatchObject({ name, size: bytes.length });
  return readSheets(await picked.bytes());
}

test('reads Windows text, which the phone’s own decoder does not know', async () => {
  const [{ rows }] = await sharedAndPicked('names.csv', Uint8Array.of(0x4f, 0x92, 0xe9));
  expect(rows).toEqual([['O’é']]);
});

test('reads a large workbook without a Worker', async () => {
  const writer = xlsxWriter([{ title: 'Name', kind: 'text' }], 'Students');
  writer.add(Array.from({ length: 12_000 }, () => ['Zoë']));
  const [{ rows }] = await sharedAndPicked('students.xlsx', writer.finish());
  expect([rows.length, rows.at(-1)]).toEqual([12_001, ['Zoë']]);
});

test('backing out of the picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
