import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from '../paths';
import { tool } from '../programs';

const FORBIDDEN = [
  ['core/src/time', '@rollbook/client/store/store', 'core imports no other part'],
  ['core/src/time', '@rollbook/server/config', 'core imports no other part'],
  ['core/src/time', '../../../client/src/ports', 'stays inside its own part'],
  ['core/src/time', 'react', 'core is pure'],
  ['core/src/time', 'knex', 'core is pure'],
  ['core/src/time', 'node:fs', 'Node.js'],
  ['client/src/sync', '@rollbook/server/config', 'client may import only core'],
  ['client/src/sync', '../../../server/src/config', 'stays inside its own part'],
  ['client/src/sync', 'react-native', 'no React or Expo'],
  ['client/src/sync', 'expo-sqlite', 'no React or Expo'],
  ['client/src/sync', 'node:fs', 'Node.js'],
  ['client/src/sync', 'better-sqlite3', 'belongs in client/src/node'],
  ['client/src/sync', '../node/databases', 'belongs in client/src/node'],
  ['client/src/sync', '../testing/devices', 'Only tests'],
  ['client/src/node', '@rollbook/server/config', 'client may import only core'],
  ['server/src/sync', '@rollbook/client/store/store', 'server may import only core'],
  ['server/src', '../../client/src/ports', 'stays inside its own part'],
  ['app/src/platform', '@rollbook/client/store/store', 'only types from client'],
  ['app/src/i18n', '@rollbook/client/store/store', 'only types from client'],
  ['app/src/platform', '../ui/button', 'lie under the screens'],
  ['app/src/i18n', '../features/club', 'lie under the screens'],
  ['app/src/ui', '@rollbook/client/store/store', 'ui may import only'],
  ['app/src/ui/theme', '../../features/club', 'ui may import only'],
  ['app/src/features/roll', '../students/student-row', 'through its index.ts'],
  ['app/src/features/roll', '../../features/students/student-row', 'through its index.ts'],
  ['app/src/features/roll/visitors', '../../students/student-row', 'through its index.ts'],
  ['app/src/features/roll', '../../app/index', 'Nothing imports a route'],
  ['app/src/features/roll', '@rollbook/server/config', 'over HTTP'],
  ['app/src/features/roll', '@rollbook/client/node/databases', 'only in Node'],
  ['app/src/features/roll', '../../../../core/src/ids', 'stays inside its own part'],
  ['app/src/app', '@rollbook/client/store/store', 'only names its screen'],
  ['app/src/app/(tabs)', '../../ui/button', 'only names its screen'],
  ['app/src/app', '../features/roll/roll-screen', 'only names its screen'],
];

const ALLOWED = [
  ['core/src/time', '../ids'],
  ['client/src/sync', '@rollbook/core/ids'],
  ['client/src/node', 'node:fs'],
  ['client/src/testing', '@rollbook/server/config'],
  ['app/src/platform', '@rollbook/client/ports', 'import type'],
  ['app/src/ui', '../platform/clock'],
  ['app/src/features/roll', '../students'],
  ['app/src/features/roll', '../../ui/theme/colours'],
  ['app/src/features/roll', '@rollbook/client/store/store'],
  ['app/src/features/roll/visitors', '../roll-row'],
  ['app/src/features/roll/visitors', '../../../ui/button'],
  ['app/src/app/(tabs)', '../../features/roll'],
];

const project = mkdtempSync(join(tmpdir(), 'rollbook-lint-'));
let report: string[];

function plant(file: string, source: string, keyword = 'import') {
  mkdirSync(dirname(join(project, file)), { recursive: true });
  writeFileSync(join(project, file), `${keyword} { thing } from '${source}';\nexport type Used = typeof thing;\n`);
}
const errorsIn = (file: string) => report.filter((line) => line.startsWith('::error') && line.includes(file)).join();

beforeAll(() => {
  for (const path of ['biome.json', '.gitignore', 'scripts/lint/client-types-only.grit']) {
    cpSync(join(ROOT, path), join(project, path));
  }
  for (const [n, [folder, source]] of FORBIDDEN.entries()) plant(`${folder}/forbidden-${n}.ts`, source);
  for (const [n, [folder, source, keyword]] of ALLOWED.entries()) plant(`${folder}/allowed-${n}.ts`, source, keyword);
  writeFileSync(join(project, 'core/src/hen.ts'), "import { egg } from './egg';\nexport const hen = [egg];\n");
  writeFileSync(join(project, 'core/src/egg.ts'), "import { hen } from './hen';\nexport const egg = [hen];\n");

  const { args } = tool('@biomejs/biome', 'biome', ['lint', '--reporter=github', '--max-diagnostics=none']);
  report = spawnSync(process.execPath, args, { cwd: project, encoding: 'utf8' }).stdout.split('\n');
});
afterAll(() => rmSync(project, { recursive: true }));

test.for(FORBIDDEN)('%s may not import %s', (row) => {
  expect(errorsIn(`forbidden-${FORBIDDEN.indexOf(row)}.ts`)).toContain(row[2]);
});

test.for(ALLOWED)('%s may import %s', (row) => {
  expect(errorsIn(`allowed-${ALLOWED.indexOf(row)}.ts`)).toBe('');
});

test('imports may not form a cycle', () => {
  expect(errorsIn('hen.ts')).toContain('noImportCycles');
});
