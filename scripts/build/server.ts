import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, SERVER_BUNDLE } from '../paths';

const UNUSED_DRIVERS = ['mariadb', 'mysql', 'mysql2', 'oracledb', 'pg-native', 'pg-query-stream', 'sqlite3', 'tedious'];

export async function buildServer(outfile = SERVER_BUNDLE): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'server/src/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: ['better-sqlite3', ...UNUSED_DRIVERS],
    // The CommonJS packages in the bundle call `require`, which an ES module lacks.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as bundleRequire } from 'node:module';\nconst require = bundleRequire(import.meta.url);",
    },
  });
}

/** For tests and the benchmark. It lies inside the project, where it finds better-sqlite3. */
export async function buildTemporaryServer(): Promise<{ bundle: string; remove(): void }> {
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  const folder = mkdtempSync(join(ROOT, '.cache', 'server-'));
  const bundle = join(folder, 'rollbook.mjs');
  await buildServer(bundle);
  return { bundle, remove: () => rmSync(folder, { recursive: true, force: true }) };
}
