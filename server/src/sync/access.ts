import { Refusal } from '@rollbook/core/sync/wire';
import type { Role } from '@rollbook/core/tables/club';
import type { Knex } from 'knex';
import { signedOut } from '../auth/sign-ins';
import { prepared, preparedLookup } from '../database/prepared';

/** Where a club's history stands. */
export interface ClubLog {
  /** Each row that is written takes the next value. */
  counter: number;
  /** The greatest stamp so far. */
  stamp: number;
  /** The mark of the newest write. */
  history: string;
}

export interface Access extends ClubLog {
  role: Role;
}

type Found = Access & { status: string | null; deletedAt: number | null };
const FOUND = 'role, status, log.counter, stamp, history, "deletedAt"';

const findMember = prepared<Found>(
  'member',
  `SELECT ${FOUND} FROM memberships member JOIN "clubLogs" log ON log."clubId" = member."clubId"
   WHERE member."clubId" = ? AND member."userId" = ?`,
);

const findSignedInMember = preparedLookup<Found>(
  'signedInMember',
  `SELECT ${FOUND} FROM "signIns" device
   LEFT JOIN memberships member ON member."userId" = device."userId" AND member."clubId" = ?
   LEFT JOIN "clubLogs" log ON log."clubId" = member."clubId"
   WHERE device.id = ? AND device."userId" = ?`,
);

export async function requireMember(db: Knex, clubId: string, userId: string): Promise<Access> {
  const [found] = await findMember(db, [clubId, userId]);
  return admit(found);
}

/** Checks the sign-in and the membership in one query, which is all that an idle pull or a wait has to read. */
export async function requireSyncingMember(
  db: Knex,
  { clubId, userId }: { clubId: string; userId: string },
  signInId: string,
): Promise<Access> {
  const found = await findSignedInMember(db, [clubId, signInId, userId]);
  if (!found) throw signedOut();
  return admit(found);
}

/** A stranger learns nothing, not even that the club exists. */
function admit(found: Found | undefined): Access {
  if (!found?.status) throw new Refusal('not_a_member', 'You are not a member of this club.');
  if (found.deletedAt) throw new Refusal('club_deleted', 'This club has been deleted.');
  if (found.status !== 'active') throw new Refusal('membership_removed', 'You no longer have access to this club.');
  return found;
}

export async function requireKnownHistory(
  db: Knex,
  clubId: string,
  log: ClubLog,
  cursor = 0,
  history?: string,
): Promise<void> {
  const isKnown =
    !history || history === log.history || (await db('clubWrites').where({ clubId, history }).first('history'));
  if (!isKnown || cursor > log.counter) throw historyLost();
}

export const historyLost = (): Refusal =>
  new Refusal('history_lost', 'The server has lost writes that this device knows of. Offer them, then pull from 0.');

/** Stamps only ever grow within a club, whatever the server's clock does. */
export const nextStamp = (log: ClubLog, now: number): number => Math.max(now, log.stamp + 1);
