import type { OpenClub } from '@rollbook/client/account/open-club';
import { clubStanding } from '@rollbook/client/club/standing';
import { forgetOldDeletions } from '@rollbook/client/deleted/expiry';
import { fillDigestsWhenQuiet } from '@rollbook/client/digests/fill';
import { rollSeriesForward } from '@rollbook/client/series/derive';
import { listenForNews } from '@rollbook/client/sync/listener';
import isEqual from 'fast-deep-equal/es6';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { whileInForeground } from '../../platform/wake';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useDeviceState } from '../account';
import { ClubContext } from './club-context';
import { DownloadScreen } from './download-screen';
import { useStoreQuery } from './use-store-query';
import { useToday } from './use-today';

interface Props extends PropsWithChildren {
  /** Stands in for the download's own screen, which leads to other clubs, until the club is whole. */
  whileDownloading?: ReactNode;
}

/** Shows its screens once this device has enough of the open club to take a roll. */
export function ClubProvider(props: Props): ReactNode {
  const { open } = useDeviceState();
  return open && <OpenClubProvider key={open.id} open={open} {...props} />;
}

function OpenClubProvider({ open, whileDownloading, children }: Props & { open: OpenClub }): ReactNode {
  const { store, reach, firstStanding } = open;
  // The router resets a deep link's address if the tabs mount later than the stack above them.
  const latest = useStoreQuery(store, 'everything', clubStanding, []) ?? firstStanding;
  // An equal copy would draw every screen again.
  const standing = isEqual(latest, firstStanding) ? firstStanding : latest;
  const today = useToday(standing?.club.timeZone ?? 'UTC');
  const attempt = useAttempt();
  const shownDay = standing ? today : null;
  useEffect(() => {
    if (!shownDay) return;
    void attempt(() => rollSeriesForward(store));
    void attempt(() => forgetOldDeletions(store));
  }, [attempt, store, shownDay]);
  useEffect(() => (shownDay ? whileInForeground(() => fillDigestsWhenQuiet(store)) : undefined), [store, shownDay]);
  useEffect(() => whileInForeground(() => listenForNews(open)), [open]);
  const current = useMemo(
    () => standing && { ...standing, store, reach, userId: store.context.userId, today },
    [standing, store, reach, today],
  );
  return current && (current.isComplete || !whileDownloading) ? (
    <ClubContext value={current}>{children}</ClubContext>
  ) : (
    (whileDownloading ?? <DownloadScreen />)
  );
}
