import type { NewClubRequest } from '@rollbook/core/sync/requests';
import { PUSH_BATCH_ROWS } from '@rollbook/core/sync/wire';
import { followPulledClosures } from '../closures/follow';
import { isRefusal, Unreachable } from '../server/requests';
import { followMerges } from '../students/merge';
import { followVisitors } from '../visitors/follow';
import type { Link } from './link';
import { sendOffer, startOffer } from './offer';
import { fillOutbox } from './outbox';
import { pullAll } from './pull';
import { sendOutbox } from './push';
import { repeatRemovals } from './removals';
import { changeSyncState, readOutbox, readSyncState, setOutbox } from './state';
import { countPending } from './unsent';

/** How often one run starts over because the server moved on, before it counts as a failure. */
const MOST_CONFLICTS = 10;

/** One whole sync. It ends when the device has all that the server has, and has nothing left to send. */
export async function runSync(link: Link, onProgress: (fraction: number) => void = () => {}): Promise<void> {
  const { store } = link;
  const { registration } = await store.read(readSyncState);
  if (registration) {
    await registerClub(link, registration.displayName);
    await store.maintain((tx) => changeSyncState(tx, { registration: null }));
  }
  let mostPending = 0;
  for (let conflicts = 0; ; ) {
    try {
      await sendOffer(link, onProgress);
      // An unanswered push is settled before anything is merged, or its echo would look like a colleague's edit.
      const outbox = await store.read(readOutbox);
      if (outbox) await sendOutbox(link, outbox);
      const stamp = await pullAll(link, onProgress);
      if (await repeatRemovals(link)) continue;
      await followMerges(store);
      await followVisitors(store);
      await followPulledClosures(store);
      const pending = await store.read(countPending);
      if (pending === 0) return;
      mostPending = Math.max(mostPending, pending);
      if (mostPending > PUSH_BATCH_ROWS) onProgress(1 - pending / mostPending);
      await store.maintain((tx) => fillOutbox(tx, stamp));
    } catch (error) {
      if (isRefusal(error, 'history_lost')) await store.maintain(startOffer);
      else if (isRefusal(error, 'pull_first')) await store.maintain((tx) => setOutbox(tx, null));
      else throw error;
      if (++conflicts > MOST_CONFLICTS) throw error;
    }
  }
}

/** Safe to repeat. */
export async function registerClub({ store, call }: Link, displayName: string | null): Promise<void> {
  const { id, name, sport, currency, timeZone } = await store.read((db) => db.club());
  const request: NewClubRequest = { id, name, sport, currency, timeZone, displayName };
  const answer = await call<{ id?: string } | null>('POST', '/clubs', request);
  if (answer?.id !== id) throw new Unreachable('Something else answered');
}
