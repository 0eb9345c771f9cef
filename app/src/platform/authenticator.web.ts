import type { Authenticator } from '@rollbook/client/account/passkeys';
import {
  browserSupportsWebAuthn,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

const IP_ADDRESS = /^[\d.]+$|:/;

export const authenticator: Authenticator = {
  // A passkey belongs to a domain name, so there are none at a bare address.
  isAvailable: () => browserSupportsWebAuthn() && !IP_ADDRESS.test(location.hostname),
  create: (options) => startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }),
  get: (options) => startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }),
};
