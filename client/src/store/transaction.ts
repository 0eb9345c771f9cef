import { columnsOf } from '@rollbook/core/tables/columns';
import type { AnyRow, Link, TableName } from '@rollbook/core/tables/tables';
import type { SqlDatabase } from '../ports';
import { belongsTo, type Entry, type Grave, type Pending } from './entry';
import { forgetDigests } from './forget-digests';
import { IN_LIST, list, Reader, type StoreContext } from './reader';

type PendingKind = 'save' | 'delete' | 'takenAlong';

/** A deletion that the parent's own will bring about is tracked, but neither sent nor counted. */
function pendingKind({ row, pending, grave }: Entry): PendingKind {
  if (row) return 'save';
  return grave?.takenWith && (!pending?.base || belongsTo(pending.base, grave.takenWith)) ? 'takenAlong' : 'delete';
}

/** The rows of a JSON list as `value`. The offset keeps SQLite from parsing a row anew for each field that is read. */
export const EACH_ROW = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

const parse = <Value>(text: string | null): Value | null => (text === null ? null : (JSON.parse(text) as Value));

/** Loads and saves entries in bulk, since every statement is a trip to another thread on phones and in browsers. */
export class Transaction extends Reader {
  readonly touched = new Set<TableName>();
  private firstRemovalAt?: number;

  constructor(
    sql: SqlDatabase,
    context: StoreContext,
    private readonly usualTempStore: number,
  ) {
    super(sql, context);
  }

  /** An action's scratch space is memory. A whole table is sorted sooner in files, where the platform has them. */
  async sortingInFiles(work: () => Promise<void>): Promise<void> {
    const before = await this.value<number>('PRAGMA temp_store');
    await this.sql.exec(`PRAGMA temp_store = ${this.usualTempStore}`);
    await work();
    await this.sql.exec(`PRAGMA temp_store = ${before}`);
  }

  /** One moment for all of a transaction's graves, by which Restore knows what went together. */
  removalTime(): number {
    this.firstRemovalAt ??= this.context.clock.now();
    return this.firstRemovalAt;
  }

  async entries(table: TableName, ids: readonly string[]): Promise<Entry[]> {
    if (ids.length === 0) return [];
    const [rows, notes] = await Promise.all([
      this.rows(table, `WHERE id ${IN_LIST}`, [list(ids)]),
      this.query<{ id: string; pending: string | null; grave: string | null }>(
        `SELECT id, NULL AS grave,
           json_object('base', json(base), 'changed', json(changed), 'isRestore', json(iif(isRestore, 'true', 'false'))) AS pending
         FROM pending WHERE tableName = ? AND id ${IN_LIST}
         UNION ALL
         SELECT id, json_object('row', json(row), 'stamp', stamp, 'removedAt', removedAt, 'takenWith', takenWith), NULL
         FROM graves WHERE tableName = ? AND id ${IN_LIST}`,
        [table, list(ids), table, list(ids)],
      ),
    ]);
    const entries = new Map(ids.map((id): [string, Entry] => [id, { id, row: null, pending: null, grave: null }]));
    for (const row of rows) (entries.get(row.id) as Entry).row = row;
    for (const note of notes) {
      const entry = entries.get(note.id) as Entry;
      entry.pending ??= parse<Pending>(note.pending);
      entry.grave ??= parse<Grave>(note.grave);
    }
    return [...entries.values()];
  }

  /** The rows that belong to these parents: the live ones, and those that their deletion took along. */
  async children(link: Link, parentIds: readonly string[]): Promise<Entry[]> {
    if (parentIds.length === 0) return [];
    const found = await this.query<{ id: string }>(
      `SELECT id FROM ${link.child} WHERE ${link.field} ${IN_LIST}
       UNION SELECT id FROM graves INDEXED BY gravesByParent WHERE takenWith ${IN_LIST} AND tableName = ?`,
      [list(parentIds), list(parentIds), link.child],
    );
    return this.entries(
      link.child,
      found.map(({ id }) => id),
    );
  }

  /** Stores what `change` makes of each entry, writing only the parts that it replaced. */
  async change(table: TableName, entries: readonly Entry[], change: (entry: Entry) => Entry): Promise<Entry[]> {
    const after = entries.map(change);
    const replaced = (part: keyof Entry): Entry[] =>
      after.filter((entry, index) => entry[part] !== entries[index]?.[part]);
    const rows = replaced('row');
    await this.putRows(
      table,
      rows.flatMap(({ row }) => row ?? []),
    );
    await this.dropRows(
      table,
      rows.flatMap(({ id, row }) => (row ? [] : id)),
    );
    await this.putNotes(
      table,
      'graves',
      replaced('grave'),
      ['stamp', 'removedAt', 'takenWith', 'row'],
      ({ grave }) => grave,
    );
    // An entry's kind of pending change also depends on its row and its grave.
    const pending = after.filter(
      (entry, index) => entry !== entries[index] && (entry.pending || entries[index]?.pending),
    );
    await this.putNotes(table, 'pending', pending, ['kind', 'base', 'changed', 'isRestore'], (entry) =>
      entry.pending ? { ...entry.pending, kind: pendingKind(entry) } : null,
    );
    return after;
  }

  /** Writes rows as they are, marking nothing pending. */
  async putRows(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    if (rows.length === 0) return;
    this.touched.add(table);
    await forgetDigests(
      this,
      table,
      rows.map(({ id }) => id),
      rows,
    );
    const names = columnsOf(table).map(({ name }) => name);
    await this.query(`INSERT OR REPLACE INTO ${table} (${quoted(names)}) SELECT ${extracted(names)} FROM ${EACH_ROW}`, [
      JSON.stringify(rows),
    ]);
  }

  /** Removes rows without a trace, marking nothing pending. */
  async dropRows(table: TableName, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    this.touched.add(table);
    await forgetDigests(this, table, ids);
    await this.query(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [list(ids)]);
  }

  async setMeta(key: string, value: unknown): Promise<void> {
    await this.query('INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
  }

  private async putNotes(
    table: TableName,
    notesTable: 'pending' | 'graves',
    entries: readonly Entry[],
    columns: readonly string[],
    noteOf: (entry: Entry) => object | null,
  ): Promise<void> {
    const notes = entries.map((entry) => ({ id: entry.id, note: noteOf(entry) }));
    const cleared = notes.flatMap(({ id, note }) => (note ? [] : id));
    const kept = notes.flatMap(({ id, note }) => (note ? { id, ...note } : []));
    if (cleared.length > 0) {
      await this.query(`DELETE FROM ${notesTable} WHERE tableName = ? AND id ${IN_LIST}`, [table, list(cleared)]);
    }
    if (kept.length > 0) {
      const names = ['id', ...columns];
      await this.query(
        `INSERT OR REPLACE INTO ${notesTable} (tableName, ${quoted(names)}) SELECT ?, ${extracted(names)} FROM ${EACH_ROW}`,
        [table, list(kept)],
      );
    }
  }
}

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(', ');
// `->>` gives flags as 0 or 1 and lists as JSON text, which is how the columns hold them.
const extracted = (names: readonly string[]): string => names.map((name) => `value ->> '${name}'`).join(', ');
