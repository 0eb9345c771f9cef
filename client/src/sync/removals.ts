import { membershipId } from '@rollbook/core/ids';
import { Refusal } from '@rollbook/core/sync/wire';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';
import type { Link } from './link';

// Until a pull shows it, this device is the only one to know of a removal that a restore could undo.

const KEY = 'removals';
const remembered = async (db: Reader): Promise<string[]> => (await db.meta<string[]>(KEY)) ?? [];

export const rememberRemoval = (store: ClubStore, userId: string): Promise<void> =>
  store.maintain(async (tx) => tx.setMeta(KEY, [...(await remembered(tx)), userId]));

/** For after a whole pull. True if a removal had to be made again, so that there is more to pull. */
export async function repeatRemovals({ store, call }: Link): Promise<boolean> {
  const { clubId } = store.context;
  let hasRepeated = false;
  for (const userId of await store.read(remembered)) {
    const member = await store.read((db) => db.find('memberships', membershipId(userId, clubId)));
    const isRepeated =
      member?.status === 'active' &&
      (await call('DELETE', `/clubs/${clubId}/members/${userId}`).then(() => true, falseIfNotAllowed));
    if (isRepeated) hasRepeated = true;
    else
      await store.maintain(async (tx) =>
        tx.setMeta(
          KEY,
          (await remembered(tx)).filter((id) => id !== userId),
        ),
      );
  }
  return hasRepeated;
}

/** The restore may have taken the membership itself, or made somebody else the owner again. */
function falseIfNotAllowed(error: unknown): false {
  if (error instanceof Refusal && ['not_found', 'owner_only', 'invalid'].includes(error.code)) return false;
  throw error;
}
