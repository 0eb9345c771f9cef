import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import type { Knex } from 'knex';

/** The tables whose rows each belong to one club. */
export const CLUB_TABLES: readonly string[] = [
  'clubLogs',
  'clubWrites',
  'deletions',
  'invites',
  'feeds',
  ...TABLE_NAMES,
];

/** Named rather than discovered, since a Postgres database may also hold another program's tables. */
export const STORED_TABLES: readonly string[] = [
  'secrets',
  'users',
  'signInCodes',
  'signIns',
  'passkeys',
  'passkeyChallenges',
  'tallies',
  ...CLUB_TABLES,
];

export const isPostgres = (db: Knex): boolean => db.client.dialect === 'postgresql';

export const holdsData = async (db: Knex): Promise<boolean> =>
  !!((await db('users').first('id')) ?? (await db('clubLogs').first('clubId')));
