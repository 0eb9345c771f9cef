import type { Feed } from '@rollbook/core/sync/wire';
import { explain } from '../account/explain';
import type { OpenClub } from '../account/open-club';

/** It syncs first, since a club made offline must reach the server before it can have a feed. */
export async function currentFeed({ id, call, syncer }: OpenClub): Promise<Feed | null> {
  await syncer.sync();
  return (await call<{ feed: Feed | null }>('GET', `/clubs/${id}/feed`).catch(explain())).feed;
}

/** Any earlier address stops working. */
export async function publishFeed({ id, call }: OpenClub): Promise<void> {
  await call('POST', `/clubs/${id}/feed`).catch(explain());
}

export const stopFeed = ({ id, call }: OpenClub): Promise<void> =>
  call<void>('DELETE', `/clubs/${id}/feed`).catch(explain());
