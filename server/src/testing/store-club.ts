import { chunksOf } from '@rollbook/core/lists';
import type { SampleClub } from '@rollbook/core/sample/generate-club';
import { stampCreation } from '@rollbook/core/sync/stamps';
import type { AnyRow, TableName } from '@rollbook/core/tables/tables';
import { openDatabase } from '../database/open';
import { type Author, writeToClub } from '../sync/club-write';

const ROWS_AT_ONCE = 20_000;

/** Writes valid rows straight into a club in a server's embedded database, in a fraction of the time of pushing them. */
export async function storeClub(
  dataDir: string,
  author: Author,
  club: SampleClub,
  tables: readonly TableName[],
): Promise<void> {
  const db = await openDatabase({ dataDir });
  try {
    await db.raw('PRAGMA cache_size = -500000');
    await db.raw('PRAGMA temp_store = MEMORY');
    await db.transaction((trx) =>
      writeToClub(trx, author, async (write) => {
        const stamp = { stamp: write.stamp, userId: author.userId };
        for (const table of tables) {
          for (const rows of chunksOf<AnyRow>(club[table], ROWS_AT_ONCE)) {
            await write.put(
              table,
              rows.map((row) => stampCreation(table, row, stamp, false)),
            );
          }
        }
      }),
    );
  } finally {
    await db.destroy();
  }
}
