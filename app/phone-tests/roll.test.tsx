import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Device } from '@rollbook/client/account/device';
import { rollOf } from '@rollbook/client/attendance/queries';
import { planSession } from '@rollbook/client/sessions/actions';
import { addStudent } from '@rollbook/client/students/actions';
import { dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { configure, userEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ports, signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

async function clubWithAClassToday() {
  const device = await signedInDevice();
  await device.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  const { store } = device.state.open;
  const today = dayOf(wallClockAt(Date.now(), 'UTC'));
  const ids: Record<string, string> = {};
  for (const firstName of ['Ada', 'Ben', 'Cleo']) {
    ids[firstName] = (await addStudent(store, { firstName, joinedOn: today })).id;
  }
  const session = await planSession(store, { title: 'Randori', startsAt: `${today}T18:00`, endsAt: `${today}T19:30` });
  await device.clubs.release();
  return { ids, sessionId: session.id };
}

async function savedRoll(sessionId: string) {
  const device = await Device.launch(ports);
  const roll = await device.state.open.store.read((db) => rollOf(db, sessionId));
  await device.clubs.release();
  return roll;
}

test(`an instructor takes the roll on ${Platform.OS} with no signal`, async () => {
  const { ids, sessionId } = await clubWithAClassToday();
  renderRouter(join(__dirname, '../src/app'));
  const user = userEvent.setup();
  const tap = async (role: string, name: string | RegExp) => user.press(await screen.findByRole(role, { name }));

  await tap('button', /^Take attendance: .*Randori/);
  for (const name of ['Ada', 'Ben', 'Cleo']) await tap('checkbox', name);
  await screen.findByText('3 present');
  await tap('checkbox', 'Ben');
  await screen.findByText('2 present');
  expect(Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync).toHaveBeenCalledTimes(4);
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByRole('checkbox', { name: 'Ada' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ben' })).not.toBeChecked();

  await tap('button', 'Add visitor');
  await tap('button', 'Add');
  await screen.findByText('Fill this in.');
  await user.type(screen.getByLabelText('Name'), 'Sam Trial');
  await tap('button', 'Add');
  await screen.findByText('3 present');

  await tap('button', 'Done');
  await screen.findByRole('button', { name: /^Take attendance: .*Randori.*3/ });
  await screen.findByText(/^Offline · pending \d+$/);
  screen.unmount();

  const roll = await savedRoll(sessionId);
  expect(roll.session.status).toBe('held');
  expect([...roll.presentIds].sort()).toEqual([ids.Ada, ids.Cleo].sort());
  expect(roll.visitors.map(({ name }) => name)).toEqual(['Sam Trial']);
});
