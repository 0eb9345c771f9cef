import { randomBytes } from 'node:crypto';
import type { Knex } from 'knex';
import { requireOwner } from '../clubs/members';

// A token is stored as it is, so that the owner can hand it out again. It opens less than its database holds.

const TOKEN_BYTES = 24;
const FILE_NAME = /^([\w-]{32})\.ics$/;

export const feedUrl = (publicUrl: string, token: string): string => `${publicUrl}/feeds/${token}.ics`;
export const tokenIn = (fileName: string): string | undefined => FILE_NAME.exec(fileName)?.[1];

export async function currentToken(db: Knex, userId: string, clubId: string): Promise<string | undefined> {
  await requireOwner(db, clubId, userId, 'see its calendar feed');
  return (await db('feeds').where({ clubId }).first('token'))?.token;
}

/** Any earlier address stops working. */
export async function publishFeed(db: Knex, userId: string, clubId: string): Promise<string> {
  await requireOwner(db, clubId, userId, 'publish its calendar feed');
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db('feeds').insert({ clubId, token }).onConflict('clubId').merge();
  return token;
}

export async function stopFeed(db: Knex, userId: string, clubId: string): Promise<void> {
  await requireOwner(db, clubId, userId, 'stop its calendar feed');
  await db('feeds').where({ clubId }).delete();
}
