import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { recordPayment } from '@rollbook/client/payments/actions';
import { addStudent } from '@rollbook/client/students/actions';
import { configure, fireEvent, within } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test(`the income chart is drawn and answers a tap on ${Platform.OS}`, async () => {
  const device = await signedInDevice();
  await device.clubs.create({ name: 'North Dojo', sport: 'Judo', currency: 'JPY', timeZone: 'UTC' });
  const { store } = device.state.open;
  const ada = await addStudent(store, { firstName: 'Ada' });
  await recordPayment(store, { payerId: ada.id, amountMinor: 10_000, method: 'cash' });
  await device.clubs.release();
  renderRouter(join(__dirname, '../src/app'), { initialUrl: '/reports' });

  const plot = await screen.findByRole('img', { name: 'Chart of Income' });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(within(plot).getByText(/^10.000$/)).toBeOnTheScreen();
  const values = screen.getByLabelText('Values of Income');
  expect(values).toHaveTextContent(/10.000/);
  fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 100 } });
  expect(values).toHaveTextContent(/Income \D*0\D*$/);
});
