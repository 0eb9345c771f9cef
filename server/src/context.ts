import type { KeyObject } from 'node:crypto';
import type { Knex } from 'knex';
import type { LastSyncs } from './auth/last-syncs';
import type { GuardSettings } from './limits/guard-settings';

/** What the account and club routes work with. */
export interface Context {
  db: Knex;
  /** Signs tokens, and keys the hashes of codes. */
  key: KeyObject;
  now(): number;
  guards: GuardSettings;
  lastSyncs: LastSyncs;
}
