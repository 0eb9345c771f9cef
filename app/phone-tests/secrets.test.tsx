import Storage from 'expo-sqlite/kv-store';
import { secrets } from '../src/platform/storage';

jest.mock('expo-sqlite/kv-store', () => {
  const files = new Map();
  return { getItem: async (key) => files.get(key) ?? null, setItem: files.set.bind(files), clear: () => files.clear() };
});
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return { getItemAsync: async (key) => keychain.get(key) ?? null, setItemAsync: keychain.set.bind(keychain) };
});

test('a token that the Keychain kept through deleting the app signs nobody in', async () => {
  await secrets.set('sign-in', 'token');
  expect(await secrets.get('sign-in')).toBe('token');
  await Storage.clear();
  expect(await secrets.get('sign-in')).toBeNull();
});
