import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...newestFirst.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const server = folders.map((folder) => join(folder, 'postgres')).find(existsSync);
  return server && dirname(realpathSync(server));
}

export const hasPostgres = (): boolean => findPrograms() !== undefined;

/** Postgres refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/**
 * Vitest's global set-up: starts one throw-away cluster and names it in TEST_POSTGRES_URL.
 * It listens only on a socket in its own private folder, so it needs neither a port nor a password.
 */
export default function startPostgres(): (() => void) | undefined {
  const programs = findPrograms();
  if (!programs) {
    const missing = `Postgres's programs are not on PATH or in ${DEBIAN_VERSIONS}`;
    if (process.env.REQUIRE_POSTGRES === '1') throw new Error(`${missing}, and REQUIRE_POSTGRES=1.`);
    console.warn(`${missing}, so the server's tests run on SQLite only.`);
    return undefined;
  }

  const folder = mkdtempSync(join(tmpdir(), 'rollbook-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...options: string[]): void => {
    execFileSync(join(programs, program), ['--pgdata=data', ...options], { ...owner, cwd: folder, stdio: 'pipe' });
  };

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  const settings = `-k '${folder}' -p 5432 -c listen_addresses= -c fsync=off -c max_connections=300`;
  run('pg_ctl', 'start', '--log=log', `--options=${settings}`);
  process.env.TEST_POSTGRES_URL = `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`;

  return () => {
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  };
}
