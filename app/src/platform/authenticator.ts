import type { Authenticator } from '@rollbook/client/account/passkeys';
import { create, get, isSupported } from 'react-native-passkeys';

export const authenticator: Authenticator = {
  isAvailable: isSupported,
  create: (options) => create(options as Parameters<typeof create>[0]),
  get: (options) => get(options as Parameters<typeof get>[0]),
};
