import { randomUUID } from 'node:crypto';
import { PERSONAL_TABLES, subjectFieldOf, withoutDetails } from '@rollbook/core/students/erasure';
import { type StampedRow, stampCreation, stampEdit } from '@rollbook/core/sync/stamps';
import { toColumns } from '@rollbook/core/tables/columns';
import type { AnyRow, Row, TableName } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';
import { type ClubLog, nextStamp } from './access';
import { among, type Deletion, type StoredRow, selectDeletions, selectRows, selectValues, upsert } from './club-rows';
import { wakeOnCommit } from './wake-ups';

export interface Author {
  clubId: string;
  userId: string;
  now: number;
}

/** What the server holds under some ids. */
interface Versions {
  stored: Map<string, StoredRow>;
  deletions: Map<string, Deletion>;
}

/** False if the id is taken. */
export async function startClubLog(trx: Knex.Transaction, clubId: string): Promise<boolean> {
  const started = await trx('clubLogs')
    .insert({ clubId, counter: 0, stamp: 0, history: '' })
    .onConflict('clubId')
    .ignore()
    .returning('clubId');
  return started.length > 0;
}

/** Changes a club's rows on the server's own account, such as when an instructor joins. */
export async function writeToClub<Result>(
  trx: Knex.Transaction,
  author: Author,
  work: (write: ClubWrite) => Promise<Result>,
): Promise<Result> {
  const write = await ClubWrite.begin(trx, author);
  const result = await work(write);
  if (write.hasWritten) await write.finish();
  return result;
}

const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/**
 * One step in a club's history. It holds the club's lock until its transaction ends, so counter
 * values become visible in order and no pull can step over a row.
 */
export class ClubWrite {
  stamp: number;
  private counter: number;
  private greatestStamp: number;

  private constructor(
    readonly trx: Knex.Transaction,
    readonly author: Author,
    /** `lastOfferCounter` is the counter after the last offer that brought lost rows back. */
    readonly log: ClubLog & { lastOfferCounter: number },
  ) {
    this.stamp = nextStamp(log, author.now);
    this.counter = log.counter;
    this.greatestStamp = log.stamp;
  }

  static async begin(trx: Knex.Transaction, author: Author): Promise<ClubWrite> {
    // An update takes the lock on both databases, where SELECT FOR UPDATE does so only on Postgres.
    const [log] = await trx('clubLogs')
      .where({ clubId: author.clubId })
      .update({ counter: trx.ref('counter') })
      .returning('*');
    return new ClubWrite(trx, author, log);
  }

  get hasWritten(): boolean {
    return this.counter > this.log.counter;
  }

  async find<T extends TableName>(table: T, ids: readonly string[]): Promise<Map<string, Row<T> & StoredRow>> {
    return byId((await this.findBy(table, 'id', ids)) as (Row<T> & StoredRow)[]);
  }

  findBy(table: TableName, field: string, values: readonly string[]): Promise<StoredRow[]> {
    return selectRows(this.trx, this.author.clubId, table, field, values);
  }

  valuesOf(table: TableName, field: string, ids: readonly string[]): Promise<string[]> {
    return selectValues(this.trx, this.author.clubId, table, field, ids);
  }

  async findVersions(table: TableName, ids: readonly string[]): Promise<Versions> {
    return { stored: await this.find(table, ids), deletions: await this.findDeletions(table, ids) };
  }

  async findDeletions(table: TableName, ids: readonly string[]): Promise<Map<string, Deletion>> {
    return byId(await selectDeletions(this.trx, this.author.clubId, table, ids));
  }

  /** Creates or replaces whole, valid rows under this write's stamp. A caller that has looked them up passes `versions`. */
  async save(table: TableName, rows: readonly AnyRow[], versions?: Versions): Promise<void> {
    const ids = rows.map(({ id }) => id);
    const { stored, deletions } = versions ?? (await this.findVersions(table, ids));
    const write = { stamp: this.stamp, userId: this.author.userId };
    await this.put(
      table,
      rows.map((row) => {
        const before = stored.get(row.id);
        return before ? stampEdit(table, before, row, write) : stampCreation(table, row, write, deletions.has(row.id));
      }),
    );
  }

  /** Stores rows with the stamps that they carry. Each takes a new counter value, so every device pulls it again. */
  async put(table: TableName, rows: readonly StampedRow[]): Promise<void> {
    if (rows.length === 0) return;
    const {
      trx,
      author: { clubId },
    } = this;
    await upsert(
      trx,
      table,
      ['clubId', 'id'],
      (await this.withoutErasedDetails(table, rows)).map((row) => ({
        clubId,
        counter: this.take(row.updatedAt),
        ...toColumns(table, row),
      })),
    );
    await trx('deletions')
      .where({ clubId, tableName: table })
      .where(
        among(
          trx,
          'id',
          rows.map(({ id }) => id),
        ),
      )
      .delete();
    if (table === 'erasures') await this.erase(rows.map(({ id }) => id));
  }

  /** Leaves nothing of rows but their ids and when they were deleted. */
  async bury(table: TableName, deletions: readonly Omit<Deletion, 'counter'>[]): Promise<void> {
    if (deletions.length === 0) return;
    const {
      trx,
      author: { clubId },
    } = this;
    await upsert(
      trx,
      'deletions',
      ['clubId', 'tableName', 'id'],
      deletions.map(({ id, deletedAt }) => ({
        clubId,
        tableName: table,
        id,
        counter: this.take(deletedAt),
        deletedAt,
      })),
    );
    await trx(table)
      .where({ clubId })
      .where(
        among(
          trx,
          'id',
          deletions.map(({ id }) => id),
        ),
      )
      .delete();
  }

  /** Records the write in the club's history and returns its mark. */
  async finish(details: { pushId?: string; rejected?: string; isOffer?: boolean } = {}): Promise<string> {
    const { clubId } = this.author;
    const { pushId, rejected, isOffer } = details;
    const history = randomUUID();
    await this.trx('clubWrites').insert({
      clubId,
      history,
      stamp: isOffer ? null : this.stamp,
      pushId: pushId ?? null,
      rejected: rejected ?? null,
    });
    await this.trx('clubLogs')
      .where({ clubId })
      .update({
        history,
        counter: this.counter,
        stamp: this.greatestStamp,
        lastOfferCounter: isOffer ? this.counter : this.log.lastOfferCounter,
      });
    if (this.hasWritten) await wakeOnCommit(this.trx, clubId);
    return history;
  }

  /** Every write passes through here, so an erasure beats any edit, Restore or offer that follows it. */
  private async withoutErasedDetails(table: TableName, rows: readonly StampedRow[]): Promise<readonly StampedRow[]> {
    if (!PERSONAL_TABLES.includes(table)) return rows;
    const subjectOf = (row: AnyRow): string => (row[subjectFieldOf(table)] as string | null) ?? '';
    const erased = await this.find('erasures', [...new Set(rows.map(subjectOf))]);
    return rows.map((row) => (erased.has(subjectOf(row)) ? withoutDetails(table, row) : row));
  }

  private async erase(ids: readonly string[]): Promise<void> {
    for (const table of PERSONAL_TABLES) await this.put(table, await this.findBy(table, subjectFieldOf(table), ids));
  }

  private take(stamp: number): number {
    this.greatestStamp = Math.max(this.greatestStamp, stamp);
    return ++this.counter;
  }
}
