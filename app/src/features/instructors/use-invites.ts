import { listInvites } from '@rollbook/client/club/instructors';
import type { OpenInvite } from '@rollbook/core/sync/wire';
import { useCallback, useEffect, useState } from 'react';
import { onWake } from '../../platform/wake';
import { useOpenClub } from './use-open-club';

interface Listing {
  invites?: OpenInvite[];
  error?: unknown;
}

/** Invites live only on the server, so they are fetched anew whenever they may have changed. */
export function useInvites(): Listing & { refresh(): Promise<void> } {
  const open = useOpenClub();
  const [listing, setListing] = useState<Listing>({});
  const refresh = useCallback(
    () =>
      listInvites(open).then(
        (invites) => setListing({ invites }),
        (error: unknown) => setListing({ error }),
      ),
    [open],
  );

  useEffect(() => {
    void refresh();
    const stopWaking = onWake(refresh);
    const stopWatching = open.store.subscribe(({ tables }) => tables.has('memberships') && refresh());
    return () => {
      stopWaking();
      stopWatching();
    };
  }, [open, refresh]);

  return { ...listing, refresh };
}
