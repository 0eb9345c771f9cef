import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/test-server';

const PAGE = '<!doctype html><title>Rollbook</title>';
const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/entry-${HASH}.js`;
const WASM = `/assets/node_modules/expo-sqlite/wa-sqlite.${HASH}.wasm`;
const FILES = {
  'web/index.html': PAGE,
  'web/sw.js': '// A service worker\n'.repeat(200),
  'web/.hidden.txt': 'private',
  [`web${BUNDLE}`]: 'plain',
  [`web${BUNDLE}.br`]: brotliCompressSync('compressed ahead'),
  [`web${WASM}`]: 'wasm',
  'server.js': 'private',
};

const folder = mkdtempSync(join(tmpdir(), 'rollbook-web-'));
let server: TestServer;
beforeAll(async () => {
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  server = await startTestServer({ webDir: join(folder, 'web') });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const get = (path, encoding = 'br, gzip') => fetch(server.url + path, { headers: { 'accept-encoding': encoding } });

test.each(['/', '/index.html', '/students/1/edit?tab=a.b', '/club', '/my-clubs/'])('%s is the page', async (path) => {
  const response = await get(path);
  expect([response.status, response.headers.get('cache-control'), await response.text()]).toEqual([
    200,
    'no-cache',
    PAGE,
  ]);
});

test.each(['/sync/nothing', '/invites', '/.well-known/nothing', '/missing.js', '/assets/missing'])(
  '%s is not found, and is never the page',
  async (path) => {
    const response = await get(path);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
    expect(await response.json()).toMatchObject({ error: 'not_found' });
  },
);

test.each(['/..%2fserver.js', '/..%5cserver.js', '/.hidden.txt', '/a%00.js', `/${'a'.repeat(300)}.js`, '/sw.js/a.js'])(
  '%s is refused',
  async (path) => {
    expect((await (await get(path)).json()).error).toMatch(/^(invalid|not_found)$/);
  },
);

test('only files named by their content are cached for good', async () => {
  for (const path of [BUNDLE, WASM]) expect((await get(path)).headers.get('cache-control')).toContain('immutable');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect((await get('/health')).headers.get('cache-control')).toBe('no-store');
});

test('a file compressed ahead is used where the browser takes it, and others are compressed on the way', async () => {
  expect(await (await get(BUNDLE)).text()).toBe('compressed ahead');
  expect(await (await get(BUNDLE, 'identity')).text()).toBe('plain');
  const worker = await get('/sw.js', 'gzip');
  expect([worker.headers.get('content-encoding'), await worker.text()]).toEqual(['gzip', FILES['web/sw.js']]);
});

test('the policy allows WebAssembly and no inline script, and leaves plain http alone', async () => {
  const { headers } = await get('/');
  expect(headers.get('content-security-policy').split(';')).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('strict-transport-security')).toBeNull();
  expect((await get(WASM)).headers.get('content-type')).toBe('application/wasm');
});

test('a server with an https address tells browsers to keep to https', async () => {
  const secure = await startTestServer({ publicUrl: 'https://club.example.org' });
  onTestFinished(() => secure.close());
  expect((await fetch(`${secure.url}/health`)).headers.get('strict-transport-security')).toContain('max-age');
});
