import { PUSH_BATCH_ROWS, Refusal, type Rejection } from '@rollbook/core/sync/wire';
import { isId } from '@rollbook/core/tables/fields';
import { type AnyRow, isTableName, type TableName } from '@rollbook/core/tables/tables';

// The shape of a sync request. What is wrong with the request is refused; what is wrong with one row is rejected.

export interface SyncQuery {
  clubId: string;
  lastPulledAt?: number;
  history?: string;
  pushId?: string;
  stamp?: number;
  packUpTo?: number;
  /** The device's clock, by which it tells what day it is. */
  headStartAt?: number;
}

const invalid = (message: string): Refusal => new Refusal('invalid', message);

export function readSyncQuery(query: unknown): SyncQuery {
  const given = query as Record<string, unknown>;
  const read = (name: string, pattern: RegExp, kind: string): string | undefined => {
    const value = given[name];
    // WatermelonDB's usual glue sends its first cursor as the word "null".
    if (value === undefined || value === '' || value === 'null') return undefined;
    if (typeof value !== 'string' || !pattern.test(value)) throw invalid(`${name} must be ${kind}.`);
    return value;
  };
  const readNumber = (name: string): number | undefined => {
    const digits = read(name, /^\d{1,15}$/, 'a whole number');
    return digits === undefined ? undefined : Number(digits);
  };
  if (!isId(given.clubId)) throw invalid('clubId must be a UUID in lower case.');
  return {
    clubId: given.clubId,
    lastPulledAt: readNumber('lastPulledAt'),
    stamp: readNumber('stamp'),
    packUpTo: readNumber('packUpTo'),
    headStartAt: readNumber('headStartAt'),
    history: read('history', /^[\w.:-]{1,100}$/, 'a mark from an earlier answer'),
    pushId: read('pushId', /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'a UUID'),
  };
}

export interface TableBatch {
  rows: Map<string, AnyRow>;
  /** The ids of `rows` that came under `created`, and so may bring a deleted row back. */
  created: Set<string>;
  deleted: Set<string>;
}

export class Batch {
  readonly tables = new Map<TableName, TableBatch>();
  readonly rejected: Rejection[] = [];
  private size = 0;

  reject(table: string, id: unknown, reason: string): void {
    const shorten = (text: unknown): string => (typeof text === 'string' ? text.slice(0, 100) : '');
    this.rejected.push({ table: shorten(table) as TableName, id: shorten(id), reason });
  }

  addRow(table: string, row: unknown, isCreated: boolean): void {
    const id = (row as Partial<AnyRow> | null)?.id;
    const batch = this.admit(table, id);
    batch?.rows.set(id as string, row as AnyRow);
    if (isCreated) batch?.created.add(id as string);
  }

  addDeletion(table: string, id: unknown): void {
    this.admit(table, id)?.deleted.add(id as string);
  }

  private admit(table: string, id: unknown): TableBatch | null {
    if (++this.size > PUSH_BATCH_ROWS) throw new Refusal('too_large', `A batch holds at most ${PUSH_BATCH_ROWS} rows.`);
    // Passing over an unknown table would tell a newer app that its rows were stored.
    if (!isTableName(table) || !isId(id)) {
      this.reject(table, id, isTableName(table) ? 'id: badId' : 'unknownTable');
      return null;
    }
    const batch = this.tables.get(table) ?? { rows: new Map(), created: new Set(), deleted: new Set() };
    this.tables.set(table, batch);
    return batch;
  }
}

function asObject(value: unknown, name: string): Record<string, unknown> {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) throw invalid(`${name} must be an object.`);
  return value as Record<string, unknown>;
}

function asList(value: unknown, name: string): unknown[] {
  if (value !== undefined && !Array.isArray(value)) throw invalid(`${name} must be a list.`);
  return value ?? [];
}

export function readPush(body: unknown): Batch {
  const batch = new Batch();
  for (const [table, given] of Object.entries(asObject(asObject(body, 'The body').changes, 'changes'))) {
    const { created, updated, deleted } = asObject(given, "A table's changes");
    for (const row of asList(created, 'created')) batch.addRow(table, row, true);
    for (const row of asList(updated, 'updated')) batch.addRow(table, row, false);
    for (const id of asList(deleted, 'deleted')) batch.addDeletion(table, id);
  }
  return batch;
}
