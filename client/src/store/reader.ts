import { RuleError } from '@rollbook/core/problems';
import { fromColumns } from '@rollbook/core/tables/columns';
import type { Club, Row, TableName } from '@rollbook/core/tables/tables';
import { type Day, dayOf, type WallClock } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import type { Clock, NewId, SqlDatabase, SqlValue } from '../ports';

export interface StoreContext {
  clubId: string;
  userId: string;
  clock: Clock;
  newId: NewId;
  /** Differs from one build of the app to the next. A file that only one build ever opens needs none. */
  build?: string;
}

/** Matches a column against one parameter that holds any number of values: `id ${IN_LIST}` with `list(ids)`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
export const list = (values: Iterable<unknown>): string => JSON.stringify([...values]);

/** What a query is handed: the club as it stands between two commits. */
export class Reader {
  constructor(
    protected readonly sql: SqlDatabase,
    readonly context: StoreContext,
  ) {}

  query<Result>(sql: string, params: readonly SqlValue[] = []): Promise<Result[]> {
    return this.sql.query<Result>(sql, params);
  }

  /** The first column of the first row. */
  async value<Value extends SqlValue>(sql: string, params: readonly SqlValue[] = []): Promise<Value | null> {
    const [row] = await this.query<Record<string, Value>>(sql, params);
    return (row && Object.values(row)[0]) ?? null;
  }

  /** The JSON that a statement makes of all its rows. One text costs far less to fetch than a row a student. */
  async json<Value>(sql: string, params: readonly SqlValue[] = []): Promise<Value> {
    return JSON.parse((await this.value<string>(sql, params)) ?? 'null');
  }

  /** Whole rows, decoded. `clause` follows `FROM table`, so it may join, filter and order. */
  async rows<T extends TableName>(table: T, clause = '', params: readonly SqlValue[] = []): Promise<Row<T>[]> {
    const stored = await this.query<Record<string, unknown>>(`SELECT ${table}.* FROM ${table} ${clause}`, params);
    return stored.map((row) => fromColumns<Row<T>>(table, row));
  }

  async find<T extends TableName>(table: T, id: string): Promise<Row<T> | null> {
    const [row] = await this.rows(table, 'WHERE id = ?', [id]);
    return row ?? null;
  }

  /** For a row that the user was just shown, which a colleague may have deleted since. */
  async get<T extends TableName>(table: T, id: string): Promise<Row<T>> {
    const row = await this.find(table, id);
    if (!row) throw new RuleError('gone');
    return row;
  }

  club(): Promise<Club> {
    return this.get('clubs', this.context.clubId);
  }

  async clubTime(): Promise<WallClock> {
    return wallClockAt(this.context.clock.now(), (await this.club()).timeZone);
  }

  async today(): Promise<Day> {
    return dayOf(await this.clubTime());
  }

  /** A value that belongs to this device and is never synced. */
  async meta<Value>(key: string): Promise<Value | null> {
    const text = await this.value<string>('SELECT value FROM meta WHERE key = ?', [key]);
    return text === null ? null : (JSON.parse(text) as Value);
  }
}
