import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { PUSH_BATCH_ROWS, PUSH_BODY_BYTES } from '@rollbook/core/sync/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/test-server';
import { refusalOfShape } from './json-shape';

const MIB = 1024 * 1024;

let server: TestServer;
let headers;
let push: string;
beforeAll(async () => {
  server = await startTestServer();
  const owner = await server.signIn('ana@example.org');
  headers = { 'content-type': 'application/json', authorization: `Bearer ${owner.token}` };
  push = `/sync/push?clubId=${await server.createClub(owner)}`;
});
afterAll(() => server.close());

test.each([
  ['nested half a million deep', '['.repeat(MIB / 2) + ']'.repeat(MIB / 2), /nested at most 16/],
  ['of millions of empty objects', `[${'{},'.repeat(5_000_000)}{}]`, /at most 250000 values/],
  ['of a row too many', `{"changes":{"groups":{"deleted":[${Array(PUSH_BATCH_ROWS + 1).fill(0)}]}}}`, /2000 rows/],
])('a body %s is refused', async (_what, body, message) => {
  const response = await fetch(server.url + push, { method: 'POST', headers, body });
  expect(await response.json()).toEqual({ error: 'too_large', message: expect.stringMatching(message) });
});

test.each([
  ['a chunked body one byte past the limit', () => '/auth/code', {}, MIB + 1, 'too_large'],
  ['a chunked push one byte past the limit', () => push, {}, PUSH_BODY_BYTES + 1, 'too_large'],
  ['a body that announces a terabyte', () => push, { 'content-length': 2 ** 40 }, 1, 'too_large'],
  ['a push from nobody', () => push, { authorization: '' }, 1, 'unauthorized'],
])('%s is refused without waiting for its end', async (_what, path, more, bytes, error) => {
  const unending = request(server.url + path(), { method: 'POST', headers: { ...headers, ...more }, agent: false });
  unending.write(' '.repeat(bytes));
  const [response] = await once(unending, 'response');
  expect(await json(response)).toMatchObject({ error });
  unending.destroy();
});

test('nesting is counted exactly, whatever brackets, quotes and backslashes the text holds', () => {
  const text = fc.string({ unit: fc.constantFrom(...'[]{},"\\a'), maxLength: 80 });
  fc.assert(
    fc.property(fc.array(text, { maxLength: 24, size: 'max' }), (keys) => {
      const nested = keys.reduce((inner, key, level) => (level % 2 ? [key, inner] : { [key]: inner }), 'end');
      expect(refusalOfShape(JSON.stringify(nested)) !== null).toBe(keys.length > 16);
    }),
    { seed: 4 },
  );
});
