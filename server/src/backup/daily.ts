import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '../database/open';
import { holdsData } from '../database/stored-tables';
import { messageOf } from '../failures';
import { backUp } from './back-up';

const DAYS_KEPT = 14;
const HOUR_MS = 3_600_000;
const DAILY_FILE = /^rollbook-\d{4}-\d\d-\d\d\.backup/;

const fileNameOn = (moment: number): string => `rollbook-${new Date(moment).toISOString().slice(0, 10)}.backup`;

/** Makes today's backup of the embedded database unless it is there. Old ones go only once it is. */
export async function backUpToday(dataDir: string, now: number, signal?: AbortSignal): Promise<void> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(folder)).filter((name) => DAILY_FILE.test(name));
  if (earlier.includes(fileNameOn(now))) return;
  // A connection of its own, since the server's one is needed for requests.
  const db = await openDatabase({ dataDir });
  try {
    if (!(await holdsData(db))) return;
    await backUp(db, join(folder, fileNameOn(now)), undefined, signal);
  } finally {
    await db.destroy();
  }
  const oldestKept = fileNameOn(now - (DAYS_KEPT - 1) * 24 * HOUR_MS);
  for (const name of earlier.filter((candidate) => candidate < oldestKept))
    await rm(join(folder, name), { force: true });
}

/** Looks at once and then every hour, so a machine that is often off still gets its backups. Returns how to stop. */
export function keepDailyBackups(dataDir: string, log: (line: string) => void): () => void {
  const stopping = new AbortController();
  const look = (): Promise<void> =>
    backUpToday(dataDir, Date.now(), stopping.signal).catch((error: unknown) => {
      if (!stopping.signal.aborted)
        log(`The daily backup failed, and is tried again in an hour (${messageOf(error)}).`);
    });
  void look();
  const timer = setInterval(look, HOUR_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
  };
}
