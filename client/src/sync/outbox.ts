import { PUSH_BATCH_ROWS, type PushBody } from '@rollbook/core/sync/wire';
import { fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, DELETION_ORDER, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { type Outbox, readOutbox, setOutbox } from './state';

/** Keeps a batch far below the server's limit, and small enough for a weak signal to carry within the timeout. */
const BATCH_CHARACTERS = 900_000;

/** Counts rows into a batch until it is full. */
export class BatchRoom {
  rows = PUSH_BATCH_ROWS;
  private characters = BATCH_CHARACTERS;

  admits(item: unknown): boolean {
    if (this.rows === 0) return false;
    this.characters -= JSON.stringify(item).length;
    this.rows = this.characters > 0 ? this.rows - 1 : 0;
    return true;
  }
}

/** Puts the next batch of pending changes in the outbox, parents first and deletions last. */
export async function fillOutbox(tx: Transaction, stamp: number): Promise<Outbox | null> {
  const room = new BatchRoom();
  const changes: PushBody['changes'] = {};
  const add = <Item>(table: TableName, listName: 'created' | 'updated' | 'deleted', item: Item): void => {
    if (!room.admits(item)) return;
    const lists = (changes[table] ?? {}) as Record<string, Item[]>;
    lists[listName] ??= [];
    lists[listName].push(item);
    changes[table] = lists;
  };
  const waiting = await tx.query<{ tableName: TableName; kind: string }>(
    'SELECT DISTINCT tableName, kind FROM pending',
  );
  const nextIds = async (table: TableName, kind: 'save' | 'delete'): Promise<string[]> => {
    if (!waiting.some((found) => found.tableName === table && found.kind === kind)) return [];
    const found = await tx.query<{ id: string }>('SELECT id FROM pending WHERE tableName = ? AND kind = ? LIMIT ?', [
      table,
      kind,
      room.rows,
    ]);
    return found.map(({ id }) => id);
  };

  for (const table of TABLE_NAMES) {
    for (const { id, row, pending } of await tx.entries(table, await nextIds(table, 'save'))) {
      add(table, pending?.base ? 'updated' : 'created', { id, ...pickFields(row as AnyRow, fieldsOf(table)) });
    }
  }
  for (const table of DELETION_ORDER) for (const id of await nextIds(table, 'delete')) add(table, 'deleted', id);
  if (Object.keys(changes).length === 0) return null;

  const outbox = { pushId: tx.context.newId(), stamp, changes };
  await setOutbox(tx, outbox);
  return outbox;
}

export async function countPending(db: Reader): Promise<number> {
  const count = await db.value<number>("SELECT count(*) FROM pending WHERE kind <> 'takenAlong'");
  // A change taken back while its push is unanswered leaves nothing pending, yet the server may still hold it.
  return count || ((await readOutbox(db)) ? 1 : 0);
}

export interface UnsentEntry {
  table: TableName;
  change: 'create' | 'update' | 'delete';
  row: AnyRow;
}

export async function listUnsent(db: Reader): Promise<UnsentEntry[]> {
  const unsent: UnsentEntry[][] = [];
  for (const table of TABLE_NAMES) {
    const joined = 'JOIN pending USING (id) WHERE tableName = ? AND base';
    const created = await db.rows(table, `${joined} IS NULL`, [table]);
    const updated = await db.rows(table, `${joined} IS NOT NULL`, [table]);
    const deleted = await db.query<{ row: string }>(
      "SELECT row FROM pending JOIN graves USING (tableName, id) WHERE tableName = ? AND kind = 'delete' AND row IS NOT NULL",
      [table],
    );
    unsent.push(
      created.map((row) => ({ table, change: 'create', row })),
      updated.map((row) => ({ table, change: 'update', row })),
      deleted.map(({ row }) => ({ table, change: 'delete', row: JSON.parse(row) })),
    );
  }
  return unsent.flat();
}
