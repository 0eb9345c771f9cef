import type { Syncer } from '@rollbook/client/sync/syncer';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcement } from '../../ui/feedback/announcement';
import { useDeviceState } from '../account';
import { lookOf } from './looks';
import { type News, newsAfter } from './news';
import { useSync } from './use-sync';

/** Tells a screen reader when sync runs into trouble and when it is well again. */
export function SyncAnnouncer(): ReactNode {
  const { open } = useDeviceState();
  return open?.reach === 'server' && <Announcer syncer={open.syncer} />;
}

function Announcer({ syncer }: { syncer: Syncer }): ReactElement {
  const { t } = useTranslation();
  const { status, trouble } = useSync(syncer);
  const [told, setTold] = useState<News>();
  const news = newsAfter(told, lookOf(status, trouble));
  if (news !== told) setTold(news);
  return <Announcement message={news && t(`sync.state.${news}.title`)} />;
}
