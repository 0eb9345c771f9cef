import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { addVisitor } from '@rollbook/client/attendance/actions';
import { classReport } from '@rollbook/client/documents/class-report';
import { monthlyReport } from '@rollbook/client/documents/monthly-report';
import { planSession } from '@rollbook/client/sessions/actions';
import { classDocument } from '@rollbook/core/documents/class-report';
import { monthlyDocument } from '@rollbook/core/documents/monthly-report';
import { PAGE_MARGINS, paperOf } from '@rollbook/core/documents/paper';
import { configure, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { documentWording } from '../src/i18n/document-wording';
import { restoreLanguage } from '../src/i18n/language';
import { currentFormat } from '../src/i18n/use-format';
import { print } from '../src/platform/print';
import { signedInDevice, storageFolder } from './phone';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
}));

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

// The stand-in's "PDF" holds the HTML that it was made from.
async function writePdf({ html }) {
  const file = new File(Paths.cache, 'random.pdf');
  await file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}
beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockReset().mockImplementation(writePdf);
});

async function expectShared(html, name) {
  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      expect.objectContaining({ mimeType: 'application/pdf', dialogTitle: name }),
    ),
  );
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html, width: 595, height: 842, margins: PAGE_MARGINS });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(`${name}.pdf`);
  expect(await new File(uri).text()).toBe(html);
}

test(`both PDFs go through expo-print to the share sheet on ${Platform.OS}, with no signal`, async () => {
  const device = await signedInDevice();
  await device.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  const { store } = device.state.open;
  const today = await store.read((db) => db.today());
  const month = today.slice(0, 7);
  const { id } = await planSession(store, {
    title: 'Gi / no-gi',
    startsAt: `${today}T18:00`,
    endsAt: `${today}T19:00`,
  });
  await addVisitor(store, id, { name: 'Sam Trial' });
  await restoreLanguage();
  const wording = documentWording(currentFormat.get(), paperOf('GB'));
  const ofClass = classDocument(await store.read((db) => classReport(db, id)), wording);
  const ofMonth = monthlyDocument(await store.read((db) => monthlyReport(db, month)), wording);
  for (const { html } of [ofClass, ofMonth]) expect(html).toContain('Sam Trial');
  await device.clubs.release();
  renderRouter(join(__dirname, '../src/app'), { initialUrl: `/sessions/${id}` });
  const user = userEvent.setup();

  await user.press(await screen.findByRole('button', { name: 'Class PDF' }));
  await expectShared(ofClass.html, `Gi no-gi ${today}`);

  act(() => router.navigate('/reports'));
  await user.press(await screen.findByRole('button', { name: 'Monthly PDF' }));
  await user.press(await screen.findByRole('button', { name: 'Make PDF' }));
  await expectShared(ofMonth.html, `North Dojo report ${month}`);
});

test('a second PDF waits for the first, also when that one fails', async () => {
  const printable = { name: 'Throws', html: '<p>Throws</p>', paper: paperOf('GB') };
  let fail: (error: Error) => void;
  jest.mocked(printToFileAsync).mockReturnValueOnce(
    new Promise((_, reject) => {
      fail = reject;
    }),
  );
  const [first, second] = [print(printable), print(printable)];
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  fail(new Error('No space left'));
  await expect(first).rejects.toThrow('No space left');
  await second;
  await expectShared(printable.html, 'Throws');
});
