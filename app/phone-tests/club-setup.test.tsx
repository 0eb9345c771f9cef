import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { signedInDevice, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test(`an owner creates a club from a belt template on ${Platform.OS}`, async () => {
  await signedInDevice();
  renderRouter(join(__dirname, '../src/app'), { initialUrl: '/my-clubs/new' });
  const user = userEvent.setup();

  await user.type(await screen.findByLabelText('Club name'), 'Dojo');
  await user.press(screen.getByRole('button', { name: 'Judo' }));
  await user.press(await screen.findByRole('radio', { name: 'Judo' }));
  await user.press(screen.getByRole('button', { name: 'Create club' }));
  await user.press(await screen.findByRole('tab', { name: 'Club' }));
  await user.press(await screen.findByText('16 ranks'));
  await screen.findByText('Green (3rd kyu)');
});
