import { createHmac, createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import type { Knex } from 'knex';

const KEY_BYTES = 32;

/** Made on the first start and kept with the data, so tokens outlive a restart or a move. */
export async function loadSigningKey(db: Knex): Promise<KeyObject> {
  const name = 'signingKey';
  await db('secrets')
    .insert({ name, value: randomBytes(KEY_BYTES).toString('base64') })
    .onConflict('name')
    .ignore();
  const { value } = await db('secrets').where({ name }).first('value');
  return createSecretKey(value, 'base64');
}

/** What is stored in place of a code. Case, spaces and dashes are how it was typed, not part of it. */
export const hashCode = (key: KeyObject, purpose: string, code: string): string =>
  createHmac('sha256', key)
    .update(`${purpose}:${code.replace(/[\s\p{Dash}]/gu, '').toUpperCase()}`)
    .digest('hex');
