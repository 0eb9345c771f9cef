import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { addStudent } from '@rollbook/client/students/actions';
import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test(`an instructor records a student’s payment on ${Platform.OS}`, async () => {
  const device = await signedInDevice();
  await device.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'EUR', timeZone: 'UTC' });
  const ada = await addStudent(device.state.open.store, { firstName: 'Ada' });
  await device.clubs.release();
  renderRouter(join(__dirname, '../src/app'), { initialUrl: `/payments/new?studentId=${ada.id}` });
  const user = userEvent.setup();

  const amount = await screen.findByLabelText('Amount');
  expect(amount).toHaveProp('inputMode', 'decimal');
  await user.type(amount, '49,50');
  await screen.findByText(/^Saves as .*49[.,]50/);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/^Recorded .*49[.,]50/);
});
