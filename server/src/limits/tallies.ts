import { Refusal } from '@rollbook/core/sync/wire';
import { hashCode } from '../auth/signing-key';
import type { Context } from '../context';

// Counts are kept in the database, so that several processes add up and a restart forgets nothing.

const HOUR_MS = 3_600_000;

/** How often something may happen in the hour from the first time. */
export interface Limit {
  /** Says what is counted, and by what: addresses and networks are stored only as part of its keyed hash. */
  subject: string;
  most: number;
}

const hashOf = ({ key }: Context, subject: string): string => hashCode(key, `tally ${subject}`, '');

export const tooOften = (waitMs: number): Refusal => {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal('rate_limited', `That was too many requests. Try again in ${seconds} seconds.`, seconds);
};

/** Counts one against each limit in turn. The first that is used up refuses, and spares those after it. */
export async function spend(context: Context, limits: Limit[]): Promise<void> {
  const { db, guards } = context;
  const now = context.now();
  await db('tallies').where('expiresAt', '<=', now).delete();
  for (const { subject, most } of limits) {
    const hash = hashOf(context, subject);
    const counted = await db('tallies')
      .insert({ hash, count: 1, expiresAt: now + HOUR_MS })
      .onConflict('hash')
      .merge({ count: db.raw('?? + 1', ['tallies.count']) })
      .where('tallies.count', '<', most * guards.rateLimitScale)
      .returning('hash');
    if (counted.length > 0) continue;
    const full = await db('tallies').where({ hash }).first('expiresAt');
    throw tooOften((full?.expiresAt ?? now) - now);
  }
}

export async function forget(context: Context, subjects: string[]): Promise<void> {
  const hashes = subjects.map((subject) => hashOf(context, subject));
  await context.db('tallies').whereIn('hash', hashes).delete();
}

export async function remember(context: Context, subject: string, forMs: number): Promise<void> {
  await context
    .db('tallies')
    .insert({ hash: hashOf(context, subject), count: 1, expiresAt: context.now() + forMs })
    .onConflict('hash')
    .merge();
}

export async function isRemembered(context: Context, subject: string): Promise<boolean> {
  const hash = hashOf(context, subject);
  return Boolean(await context.db('tallies').where({ hash }).where('expiresAt', '>', context.now()).first('hash'));
}
