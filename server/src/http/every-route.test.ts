import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { Agent } from 'node:http';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { CALLERS, locate, ROUTE_TABLE, setScene } from '../testing/route-table';
import { send } from '../testing/send';
import { DATABASES, startTestServer, type TestServer } from '../testing/test-server';

const ROUTES = Object.entries(ROUTE_TABLE).map(([route, [answers, callIn]]) => ({ route, answers, callIn }));

test('the table names every route of the running server, and no other', async () => {
  const served = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void served.push(...[method].flat().map((m) => `${m} ${url}`)));
  subscribe('fastify.initialization', watch);
  const server = await startTestServer();
  unsubscribe('fastify.initialization', watch);
  onTestFinished(() => server.close());
  // Fastify answers HEAD with a GET route's own hooks and handler.
  const routes = new Set(served.map((route) => route.replace(/^HEAD/, 'GET')));
  expect([...routes].sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
});

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.constantFrom('', '\0', 'a\0', '\ud800', '-1', '1e9', '999999999999999', '__proto__', 'toString', "';--", '%'),
  fc.constant('x'.repeat(3000)),
);
const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  oddText,
  fc.constantFrom(null, undefined, [], [null], {}, { toString: 1 }, { length: 1e9 }, 2 ** 31, 2 ** 53, 1e308, -1, 0.5),
);

/** The value with one part, at any depth, replaced or renamed. */
function spoiled(value) {
  if (typeof value !== 'object' || value === null || Object.keys(value).length === 0) return oddValue;
  const changes = Object.entries(value).map(([key, part]) =>
    spoiled(part).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  const renamed = fc.tuple(oddText, fc.constantFrom(...Object.values(value))).map(([key, part]) => ({ [key]: part }));
  return fc.oneof(oddValue, renamed, ...changes.map((arbitrary) => ({ arbitrary, weight: 6 })));
}

function malformedCalls(route, { address = {}, body }) {
  const [method, path] = locate(route, address);
  const valid = { path, text: JSON.stringify(body) };
  const names = fc.constantFrom('history', ...Object.keys(address));
  const badAddresses = fc.oneof(
    fc.tuple(names, oddText).map(([name, odd]) => locate(route, { ...address, [name]: odd })[1]),
    fc.tuple(names, fc.constantFrom('=a', '[]=a', '=%E0%A4%A', '')).map(([name, rest]) => `${path}&${name}${rest}`),
  );
  const badBodies = fc.oneof(
    { arbitrary: spoiled(body).map((odd) => JSON.stringify(odd)), weight: 8 },
    oddText,
    fc.nat(300).map((length) => valid.text?.slice(0, length)),
  );
  const calls = [badAddresses.map((odd) => ({ ...valid, path: odd }))];
  if (method !== 'GET') calls.push(badBodies.map((text) => ({ path, text })));
  return fc.oneof(...calls).map((call) => ({ method, ...call }));
}

describe.each(DATABASES)('on %s', { timeout: 60_000 }, (database) => {
  const agent = new Agent({ keepAlive: true });
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());

  test.each(ROUTES)('$route answers each caller as the table says', async ({ route, answers, callIn }) => {
    const scene = await setScene(server);
    const { address, body } = callIn?.(scene) ?? {};
    const got = {};
    for (const caller of CALLERS) {
      const answer = await server.request(...locate(route, address), { token: scene[caller]?.token, body });
      got[caller] = answer.body?.error ?? answer.status;
    }
    expect(got).toEqual(Object.fromEntries(CALLERS.map((caller, index) => [caller, answers[index]])));
  });

  test.each(ROUTES)('$route never fails on a malformed call', async ({ route, callIn }) => {
    const scene = await setScene(server);
    const call = callIn?.(scene) ?? {};
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${scene.owner.token}` };
    await fc.assert(
      fc.asyncProperty(malformedCalls(route, call), async ({ method, path, text }) => {
        const response = await send(server.url + path, { method, headers, body: text, agent });
        expect(response.status, server.logged.at(-1)).toBeLessThan(500);
        if (response.status >= 300)
          expect(JSON.parse(response.text)).toEqual({ error: expect.any(String), message: expect.any(String) });
      }),
      { seed: 4, numRuns: call.body?.changes ? 150 : 25 },
    );
  });
});
