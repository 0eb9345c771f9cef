import type { KeyObject } from 'node:crypto';
import type { Knex } from 'knex';

/** What the account and club routes work with. */
export interface Context {
  db: Knex;
  /** Signs tokens, and keys the hashes of codes. */
  key: KeyObject;
  now(): number;
}
