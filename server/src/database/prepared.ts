import DataLoader from 'dataloader';
import type { Knex } from 'knex';
import { isPostgres } from './stored-tables';

export type PreparedQuery<Row> = (db: Knex, bindings: (string | number)[]) => Promise<Row[]>;

/**
 * For the few reads that every open app repeats. knex's builder and Postgres's planner each cost more than such a
 * read, so the text is fixed and each connection plans it once, under `name`.
 */
export function prepared<Row>(name: string, sql: string): PreparedQuery<Row> {
  const options = { name };
  return async (db, bindings) => {
    const { client } = db;
    const connection = await client.acquireConnection();
    try {
      const { response } = await client.query(connection, { sql, bindings, options });
      return isPostgres(db) ? response.rows : response;
    } finally {
      client.releaseConnection(connection);
    }
  };
}

const LOOKUPS_A_QUERY = 500;

type Lookup<Row> = (db: Knex, keys: string[]) => Promise<Row | undefined>;

/**
 * A prepared query for one row. On Postgres, the lookups that arrive in one turn of the event loop share one round
 * trip. It starts after the last of them has arrived and nothing is kept, so no answer is older than its question.
 */
export function preparedLookup<Row>(name: string, sql: string): Lookup<Row> {
  let keyIndex = 0;
  const findOne = prepared<Row>(name, sql);
  const findEach = prepared<Row & { place: number }>(
    `${name}Each`,
    `SELECT asked.place, found.* FROM jsonb_array_elements(?) WITH ORDINALITY AS asked (keys, place),
     LATERAL (${sql.replaceAll('?', () => `(asked.keys ->> ${keyIndex++})`)} LIMIT 1) AS found`,
  );
  const loaders = new WeakMap<Knex, DataLoader<string[], Row | undefined>>();

  function addLoader(db: Knex): DataLoader<string[], Row | undefined> {
    const loader = new DataLoader<string[], Row | undefined>(
      async (asked) => {
        const byPlace = new Map((await findEach(db, [JSON.stringify(asked)])).map((row) => [row.place, row]));
        return asked.map((_, index) => byPlace.get(index + 1));
      },
      { cache: false, maxBatchSize: LOOKUPS_A_QUERY, batchScheduleFn: setImmediate },
    );
    loaders.set(db, loader);
    return loader;
  }

  return (db, keys) =>
    isPostgres(db) ? (loaders.get(db) ?? addLoader(db)).load(keys) : findOne(db, keys).then(([row]) => row);
}
