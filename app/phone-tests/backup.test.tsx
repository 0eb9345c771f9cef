import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Device } from '@rollbook/client/account/device';
import { configure, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { ports, storageFolder } from './phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test('the reminder hands a backup to the share sheet, and the picked file restores', async () => {
  const device = await Device.launch(ports);
  await device.clubs.create({ name: 'Dōjō', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  await device.state.open.store.write((db) => db.create('students', { firstName: 'Zoë', joinedOn: '2026-01-05' }));
  await device.clubs.release();
  renderRouter(join(__dirname, '../src/app'));
  const user = userEvent.setup();

  await user.press(await screen.findByRole('button', { name: 'Make a backup' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { dialogTitle: name }] = jest.mocked(shareAsync).mock.lastCall;
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri }] });

  act(() => router.navigate('/club'));
  await user.press(await screen.findByRole('button', { name: /^Switch club/ }));
  await user.press(await screen.findByRole('button', { name: 'Restore a backup' }));
  await screen.findByText('The club is restored on this device.');
  await user.press(await screen.findByRole('tab', { name: 'Students' }));
  await screen.findByText('Zoë');
});
