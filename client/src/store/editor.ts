import { addTo, chunksOf } from '@rollbook/core/lists';
import { RuleError } from '@rollbook/core/problems';
import { detailsIn, PERSONAL_TABLES, subjectFieldOf } from '@rollbook/core/students/erasure';
import type { Role } from '@rollbook/core/tables/club';
import { parseRow } from '@rollbook/core/tables/rows';
import type { WriteContext } from '@rollbook/core/tables/table';
import { type AnyRow, linksFrom, mayWrite, type Row, roleIn, type TableName } from '@rollbook/core/tables/tables';
import { releaseTakenAlong, removeRows, restoreRows } from './deletions';
import type { Entry } from './entry';
import { created, edited } from './local-changes';
import { IN_LIST, list } from './reader';
import { Transaction } from './transaction';
import type { Step } from './undo';

/** A field left out gets its default; a row left without an id gets its derived one, or else a new one. */
export type NewRow<T extends TableName> = Partial<Row<T>>;
export type Patch<T extends TableName> = Partial<Row<T>> & { id: string };

export const ROWS_AT_ONCE = 1000;

/** What an action is handed. Each method checks its rows, throwing a `RuleError`, and marks them pending. */
export class Editor extends Transaction {
  /** What has been done so far, for Undo. */
  readonly steps: Step[] = [];
  private writeContext?: WriteContext & { role: Role };

  async create<T extends TableName>(table: T, input: NewRow<T>): Promise<Row<T>> {
    const [row] = await this.createAll(table, [input]);
    return row as Row<T>;
  }

  /** Creating an add-only row that is already there changes nothing. */
  async createAll<T extends TableName>(table: T, inputs: readonly NewRow<T>[]): Promise<Row<T>[]> {
    if (inputs.length === 0) return [];
    const context = await this.contextFor(table);
    const rows = inputs.map((input) => parseRow(table, input, context, this.context.newId));
    await this.requireParents(table, rows);
    await this.add(table, rows);
    return rows;
  }

  /**
   * As `createAll`, for a great many rows. Ids are random, so a batch in the given order would change a page of the id
   * index and one of `pending` for each row. They are regrouped by id instead, and each page is changed once.
   * The inputs are completed in place, so that no row is held twice. `afterBatch` hears of each row twice: when it is
   * checked, and when it is written.
   */
  async createMany<T extends TableName>(
    table: T,
    inputs: readonly NewRow<T>[],
    afterBatch: (rows: number) => Promise<void>,
  ): Promise<void> {
    const context = await this.contextFor(table);
    const byStartOfId = new Map<string, AnyRow[]>();
    for (const batch of chunksOf(inputs, ROWS_AT_ONCE)) {
      for (const input of batch) {
        const whole: AnyRow = parseRow(table, input, context, this.context.newId);
        const row = Object.assign(input as object, whole);
        addTo(byStartOfId, row.id.slice(0, 2), row);
      }
      await afterBatch(batch.length);
    }
    const rows = [...byStartOfId.keys()].sort().flatMap((start) => byStartOfId.get(start) ?? []);
    await this.requireParents(table, rows);
    for (const batch of chunksOf(rows, ROWS_AT_ONCE)) {
      await this.add(table, batch);
      await afterBatch(batch.length);
    }
  }

  async update<T extends TableName>(table: T, patch: Patch<T>): Promise<Row<T>> {
    const [row] = await this.updateAll(table, [patch]);
    return row as Row<T>;
  }

  /** A field left out keeps its value, and `null` clears it. */
  async updateAll<T extends TableName>(table: T, patches: readonly Patch<T>[]): Promise<Row<T>[]> {
    if (patches.length === 0) return [];
    const context = await this.contextFor(table);
    const byId = new Map(patches.map((patch) => [patch.id, patch]));
    const rows = await this.write(table, [...byId.keys()], (entry) => {
      if (!entry.row) throw new RuleError('gone');
      const given = Object.entries(byId.get(entry.id) ?? {}).filter(([, value]) => value !== undefined);
      return edited(table, entry, parseRow(table, { ...entry.row, ...Object.fromEntries(given) }, context));
    });
    await this.requireParents(table, rows);
    return rows as Row<T>[];
  }

  /** Also deletes what the rows take along. A session with attendance is refused. */
  async remove(table: TableName, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.contextFor(table);
    this.steps.push({ table, did: 'remove', ids: await removeRows(this, table, ids) });
  }

  /** Undoes `remove`, or a deletion made elsewhere. Returns the ids that came back. */
  async restore(table: TableName, ids: readonly string[]): Promise<string[]> {
    if (ids.length === 0) return [];
    await this.contextFor(table);
    const back = await restoreRows(this, table, ids);
    this.steps.push({ table, did: 'add', ids: back });
    return back;
  }

  private async add(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    const byId = new Map(rows.map((row) => [row.id, row]));
    await this.write(table, [...byId.keys()], (entry) => created(table, entry, byId.get(entry.id) as AnyRow));
  }

  private async write(table: TableName, ids: readonly string[], change: (entry: Entry) => Entry): Promise<AnyRow[]> {
    const entries = await this.entries(table, ids);
    const rows = (await this.change(table, entries, change)).map(({ row }) => row as AnyRow);
    await this.requireNoErasedDetails(table, rows);
    const madeAnew = entries.flatMap(({ id, row, grave }) => (grave && !row ? id : []));
    await releaseTakenAlong(this, table, madeAnew);
    const edits = entries.flatMap(({ row }, index) => (row ? { before: row, after: rows[index] as AnyRow } : []));
    this.steps.push(
      { table, did: 'add', ids: entries.flatMap(({ id, row }) => (row ? [] : id)) },
      { table, did: 'edit', edits },
    );
    return rows;
  }

  private async contextFor(table: TableName): Promise<WriteContext> {
    if (!this.writeContext || this.touched.has('clubs')) {
      const { userId, clock } = this.context;
      const club = await this.club();
      this.writeContext = { userId, now: clock.now(), currency: club.currency, role: roleIn(club, userId) };
    }
    if (!mayWrite(this.writeContext.role, table)) throw new RuleError('ownerOnly');
    return this.writeContext;
  }

  /** The server would drop them without a word. */
  private async requireNoErasedDetails(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    if (!PERSONAL_TABLES.includes(table)) return;
    const erased = new Set<unknown>((await this.rows('erasures')).map(({ id }) => id));
    const [field] = rows.flatMap((row) => (erased.has(row[subjectFieldOf(table)]) ? detailsIn(table, row) : []));
    if (field) throw new RuleError('detailsErased', field);
  }

  private async requireParents(table: TableName, rows: readonly AnyRow[]): Promise<void> {
    for (const link of linksFrom(table)) {
      const ids = new Set<unknown>();
      for (const row of rows) if (row[link.field]) ids.add(row[link.field]);
      if (ids.size === 0) continue;
      const found = await this.value<number>(`SELECT count(*) FROM ${link.table} WHERE id ${IN_LIST}`, [list(ids)]);
      if (found !== ids.size) throw new RuleError('gone', link.field);
    }
  }
}
