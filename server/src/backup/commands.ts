import { statSync } from 'node:fs';
import { SingleBar } from 'cli-progress';
import type { Knex } from 'knex';
import { type DatabaseSettings, openDatabase, placeOf } from '../database/open';
import { holdsData } from '../database/stored-tables';
import { codeOf } from '../failures';
import { backUp, type OnProgress } from './back-up';
import { readHeader } from './backup-file';
import { checkBackup, restore } from './restore';

/** Runs on the database with a progress bar on standard error, or a line every two seconds where that is a log. */
async function withProgress<Result>(
  settings: DatabaseSettings,
  doing: string,
  work: (db: Knex, onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(settings);
  const bar = new SingleBar({ format: `${doing} [{bar}] {percentage}% of {total} rows`, noTTYOutput: true });
  try {
    return await work(db, (done, inAll) => (bar.isActive ? bar.update(done) : bar.start(inAll, done)));
  } finally {
    bar.stop();
    await db.destroy();
  }
}

export async function backupCommand(settings: DatabaseSettings, file: string, force: boolean): Promise<void> {
  if (!force && statSync(file, { throwIfNoEntry: false })?.size) {
    await readHeader(file).catch(() => {
      throw new Error(`${file} is there already, and is not an earlier backup. Add --force to replace it.`);
    });
  }
  const rows = await withProgress(settings, 'Backing up', async (db, onProgress) => {
    // An empty backup would hide a wrong setting until the day that it is needed.
    if (!(await holdsData(db))) throw new Error(`The database ${placeOf(settings)} holds nothing to back up.`);
    return backUp(db, file, onProgress).catch((error: unknown) => {
      throw error instanceof Error && 'path' in error ? new Error(`Cannot write ${file} (${codeOf(error)}).`) : error;
    });
  });
  console.log(`Saved ${rows} rows to ${file}. It holds the signing key and every club, so keep it private.`);
}

export async function restoreCommand(settings: DatabaseSettings, file: string, overwrite: boolean): Promise<void> {
  const header = await checkBackup(file);
  await withProgress(settings, 'Restoring', (db, onProgress) => restore(db, file, header, { overwrite, onProgress }));
  const madeAt = new Date(header.createdAt).toISOString();
  console.log(`Restored ${header.rows} rows, as of ${madeAt}. Start the server, or restart it if it is running.`);
}
