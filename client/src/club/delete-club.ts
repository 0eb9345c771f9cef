import { explain } from '../account/explain';
import type { OpenClub } from '../account/open-club';
import { isRefusal } from '../server/requests';
import { readSyncState } from '../sync/state';

/** Resolves once the server does not hold the club. One that was never uploaded needs no connection. */
export async function deleteFromServer({ id, call, store }: OpenClub): Promise<void> {
  try {
    await call('DELETE', `/clubs/${id}`);
  } catch (error) {
    const isGone = isRefusal(error, 'club_deleted') || isRefusal(error, 'not_a_member');
    const wasNeverUploaded = (await store.read(readSyncState)).registration !== null;
    if (!isGone && !wasNeverUploaded) explain()(error);
  }
}
