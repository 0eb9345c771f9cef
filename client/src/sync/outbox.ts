import { PUSH_BATCH_ROWS, type PushBody } from '@rollbook/core/sync/wire';
import { fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import { type AnyRow, DELETION_ORDER, TABLE_NAMES, type TableName } from '@rollbook/core/tables/tables';
import type { Transaction } from '../store/transaction';
import { type Outbox, setOutbox } from './state';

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
