import { reopenSession, restoreSession } from '@rollbook/client/sessions/actions';
import type { Session } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

/** Offers the way back from being cancelled, or from being held with nobody marked. */
export function StatusOffer({
  session: { id, status },
  count,
}: {
  session: Session;
  count: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useClub();
  const attempt = useAttempt();
  if (status === 'cancelled')
    return (
      <Banner
        tone="caution"
        message={count > 0 ? t('sessions.attendedRestore', { count }) : t('sessions.isCancelled')}
        action={{ label: t('sessions.restore'), onPress: () => attempt(() => restoreSession(store, id)) }}
      />
    );
  if (status === 'held' && count === 0)
    return (
      <Banner
        message={t('sessions.heldWithNobody')}
        action={{ label: t('sessions.reopen'), onPress: () => attempt(() => reopenSession(store, id)) }}
      />
    );
  return null;
}
