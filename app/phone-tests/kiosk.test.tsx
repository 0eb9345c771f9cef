import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { planSession } from '@rollbook/client/sessions/actions';
import { addStudent } from '@rollbook/client/students/actions';
import { addMinutes } from '@rollbook/core/time/days';
import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test(`a link opens only the kiosk until the PIN is entered on ${Platform.OS}`, async () => {
  const device = await signedInDevice();
  await device.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  const { store } = device.state.open;
  await addStudent(store, { firstName: 'Ada' });
  const now = await store.read((db) => db.clubTime());
  await planSession(store, { title: 'Randori', startsAt: now, endsAt: addMinutes(now, 60) });
  await device.kiosk.lock('4711', '123456789012');
  await device.clubs.release();
  renderRouter(join(__dirname, '../src/app'), { initialUrl: '/payments' });
  const user = userEvent.setup();

  await user.press(await screen.findByRole('button', { name: 'Ada' }));
  await screen.findByText('Ada is checked in');
  expect(screen.queryByText('Payments', { includeHiddenElements: true })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Leave the kiosk' }));
  for (const name of [...'4711', 'Leave']) await user.press(screen.getByRole('button', { name }));
  await screen.findAllByText('Payments');
});
