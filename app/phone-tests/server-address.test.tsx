import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Device } from '@rollbook/client/account/device';
import { act, configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { ports, storageFolder } from './phone';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => rmSync(storageFolder, { recursive: true }));

test(`a build with no server asks for one, checks it and remembers it on ${Platform.OS}`, async () => {
  const asked: string[] = [];
  ports.serverUrl = '';
  ports.fetch = async (url) => {
    asked.push(url);
    return new Response(url.startsWith('https://club.example.org/') ? '{"status":"ok"}' : '<html>');
  };
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  renderRouter(join(__dirname, '../src/app'));
  const user = userEvent.setup();

  await user.type(await screen.findByLabelText('Server address'), 'example.org');
  expect(screen.getByRole('button', { name: 'Start on this device' })).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText(/not a Rollbook server/);
  await user.clear(screen.getByLabelText('Server address'));
  await user.type(screen.getByLabelText('Server address'), 'club.example.org');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  await user.press(await screen.findByRole('button', { name: 'Change server (club.example.org)' }));
  await screen.findByLabelText('Server address');
  act(() => void listen.mock.lastCall[1]());
  await user.type(await screen.findByLabelText('E-mail address'), 'ana@example.org');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Check your e-mail');

  expect(asked).toEqual([
    'https://example.org/health',
    'https://club.example.org/health',
    'https://club.example.org/auth/code',
  ]);
  expect((await Device.launch(ports)).serverUrl).toBe('https://club.example.org');
});
