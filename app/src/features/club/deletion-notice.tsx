import { dismissNotices, listDeletionNotices } from '@rollbook/client/sync/notices';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/feedback/banner';
import { NoticeStrip } from '../../ui/feedback/notice-strip';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useRowWords } from '../sync';
import { useClub } from './club-context';
import { useStoreQuery } from './use-store-query';

const NAMED_AT_ONCE = 3;

/** Says what a colleague's deletion took with it. */
export function WithDeletionNotice({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const { describeRow } = useRowWords();
  const insets = useSafeAreaInsets();
  const attempt = useAttempt();
  const notices = useStoreQuery(store, 'everything', listDeletionNotices, []) ?? [];
  const shown = notices.slice(0, NAMED_AT_ONCE);
  const waiting = notices.length - shown.length;
  const rows = shown.map(describeRow).join(t('sync.deleted.separator'));
  const dismiss = {
    label: waiting > 0 ? t('sync.deleted.next', { count: waiting }) : t('sync.deleted.dismiss'),
    onPress: () =>
      attempt(() =>
        dismissNotices(
          store,
          shown.map(({ id }) => id),
        ),
      ),
  };
  return (
    <>
      <SafeAreaInsetsContext value={shown.length > 0 ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {shown.length > 0 && (
        <NoticeStrip inset={insets.bottom}>
          <Banner tone="accent" message={t('sync.deleted.message', { count: shown.length, rows })} action={dismiss} />
        </NoticeStrip>
      )}
    </>
  );
}
