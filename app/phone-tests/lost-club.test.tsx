import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Device } from '@rollbook/client/account/device';
import { addStudent } from '@rollbook/client/students/actions';
import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';
import { ports, signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

const removed = async () => new Response(JSON.stringify({ error: 'membership_removed' }), { status: 403 });

test(`a removed instructor shares their unsent entries on ${Platform.OS}`, async () => {
  const offline = await signedInDevice();
  await offline.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  await addStudent(offline.state.open.store, { firstName: 'Ada' });
  await offline.clubs.close();
  await (await Device.launch({ ...ports, fetch: removed })).clubs.sendAll();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  renderRouter(join(__dirname, '../src/app'));
  const user = userEvent.setup();

  await screen.findByText('You no longer have access to this club');
  await user.press(screen.getByRole('button', { name: 'See unsent entries' }));
  await user.press(await screen.findByRole('button', { name: 'Share with the owner' }));
  await screen.findByRole('button', { name: 'Shared' });
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Added: Student Ada') });
});
