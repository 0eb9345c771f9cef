import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT, SCRATCH_DIR, SERVER_BUNDLE, WEB_DIR } from '../paths';
import { fingerprint } from './fingerprint';
import { buildServer } from './server';
import { buildWeb } from './web';

interface Target {
  name: string;
  sources: string[];
  output: string;
  make(): Promise<void>;
}

const SHARED_SOURCES = ['package-lock.json', 'scripts/build', 'scripts/paths.ts', 'core'];
const TARGETS: Target[] = [
  { name: 'server', sources: ['server'], output: SERVER_BUNDLE, make: buildServer },
  {
    name: 'web',
    sources: ['client', 'app', 'server/src/http/served-paths.ts'],
    output: join(WEB_DIR, 'sw.js'),
    make: buildWeb,
  },
];

export async function buildIfChanged({ name, sources, output, make }: Target): Promise<void> {
  const record = join(SCRATCH_DIR, `${name}.fingerprint`);
  const current = fingerprint([...SHARED_SOURCES, ...sources].map((path) => join(ROOT, path)));
  if (existsSync(output) && existsSync(record) && (await readFile(record, 'utf8')) === current) return;

  console.error(`Building Rollbook (${name})...`);
  // Removed first, so that an interrupted build is never taken for a finished one.
  await rm(record, { force: true });
  await make().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  await mkdir(SCRATCH_DIR, { recursive: true });
  await writeFile(record, current);
}

export async function build(): Promise<void> {
  for (const target of TARGETS) await buildIfChanged(target);
}
