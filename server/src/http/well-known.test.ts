import { createHash, generateKeyPairSync, randomBytes } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config';
import { startTestServer } from '../testing/test-server';

const HASH = Buffer.alloc(32, 0xfb);
const FINGERPRINT = Array(32).fill('FB').join(':');
const APP_ID = 'ABCDE12345.org.example.dojo';
const env = {
  APPLE_APP_ID: APP_ID,
  ANDROID_PACKAGE: 'org.example.dojo',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
};

async function start() {
  const server = await startTestServer({ env, publicUrl: 'https://club.example.org' });
  onTestFinished(() => server.close());
  return server;
}

/** What an authenticator answers when it makes a passkey, with no attestation. */
function newPasskey({ challenge, rp }, origin) {
  const { x, y } = generateKeyPairSync('ec', { namedCurve: 'P-256' }).publicKey.export({ format: 'jwk' });
  const bytes = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
  const text = (value) => Buffer.from(value).toString('base64url');
  const id = randomBytes(16);
  const key = isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, bytes(x)],
      [-3, bytes(y)],
    ]),
  );
  const flagsCounterAndModel = Buffer.concat([Buffer.of(0x45), Buffer.alloc(20)]);
  const authData = Buffer.concat([
    createHash('sha256').update(rp.id).digest(),
    flagsCounterAndModel,
    Buffer.of(0, id.length),
    id,
    key,
  ]);
  const attestation = new Map([
    ['fmt', 'none'],
    ['attStmt', new Map()],
    ['authData', new Uint8Array(authData)],
  ]);
  return {
    id: text(id),
    rawId: text(id),
    type: 'public-key',
    response: {
      clientDataJSON: text(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
      attestationObject: text(isoCBOR.encode(attestation)),
    },
  };
}

test('both files name the apps of the settings, as JSON and with no redirect', async () => {
  const { url } = await start();
  const read = async (name) => {
    const response = await fetch(`${url}/.well-known/${name}`, { redirect: 'error' });
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    return response.json();
  };
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: [APP_ID] },
    applinks: { details: [{ appIDs: [APP_ID], components: [{ '/': '/join' }] }] },
  });
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: { namespace: 'android_app', package_name: 'org.example.dojo', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});

test.each([
  [`android:apk-key-hash:${HASH.toString('base64url')}`, 1],
  ['https://club.example.org', 1],
  [`android:apk-key-hash:${Buffer.alloc(32).toString('base64url')}`, 0],
])('a passkey made by %s leaves %i on the account', async (origin, count) => {
  const server = await start();
  const { token } = await server.signIn('ana@example.org');
  const options = await server.request('POST', '/auth/passkeys/options', { token });
  await server.request('POST', '/auth/passkeys', { token, body: { response: newPasskey(options.body, origin) } });
  expect((await server.request('GET', '/auth/passkeys', { token })).body.passkeys).toHaveLength(count);
});

test.each([
  [{ APPLE_APP_ID: 'org.example.dojo' }, 'APPLE_APP_ID must'],
  [{ ...env, ANDROID_PACKAGE: 'dojo' }, 'ANDROID_PACKAGE must'],
  [{ ...env, ANDROID_CERT_SHA256: `${FINGERPRINT},FB:FB` }, 'ANDROID_CERT_SHA256 must'],
  [{ ANDROID_CERT_SHA256: FINGERPRINT }, 'needs ANDROID_PACKAGE'],
])('a bad setting is named: %o', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});
