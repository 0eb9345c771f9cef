import { closureOfSession } from '@rollbook/client/closures/queries';
import { reopenSession, restoreSession } from '@rollbook/client/sessions/actions';
import { periodOf } from '@rollbook/core/closures/rule';
import type { Session } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub, useClubQuery } from '../club';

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
  if (status === 'cancelled') return <RestoreOffer id={id} count={count} />;
  if (status === 'held' && count === 0)
    return (
      <Banner
        message={t('sessions.heldWithNobody')}
        action={{ label: t('sessions.reopen'), onPress: () => attempt(() => reopenSession(store, id)) }}
      />
    );
  return null;
}

function RestoreOffer({ id, count }: { id: string; count: number }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useClub();
  const attempt = useAttempt();
  const closure = useClubQuery(closureOfSession, id);
  if (closure === undefined) return null;
  const closed =
    closure &&
    t(closure.reason ? 'timetable.closure.sessionFor' : 'timetable.closure.session', {
      period: format.period(periodOf(closure)),
      reason: closure.reason,
    });
  return (
    <Banner
      tone="caution"
      message={count > 0 ? t('sessions.attendedRestore', { count }) : (closed ?? t('sessions.isCancelled'))}
      action={{ label: t('sessions.restore'), onPress: () => attempt(() => restoreSession(store, id)) }}
    />
  );
}
