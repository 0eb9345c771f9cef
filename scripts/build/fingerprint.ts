import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NEVER_BUILT = /^(node_modules|\..*|testing|phone-tests|ios|android|.*\.test\.tsx?)$/;

export function filesUnder(path: string, skip?: RegExp): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

/** Hashes names and contents, since a checkout or a copy changes the times of files that did not change. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => filesUnder(path, NEVER_BUILT))) {
    hash.update(`${file}\0`).update(readFileSync(file)).update('\0');
  }
  return hash.digest('hex');
}
