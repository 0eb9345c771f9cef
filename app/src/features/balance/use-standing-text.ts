import type { Standing } from '@rollbook/core/dues/standing';
import { lastDayOf, yearOf } from '@rollbook/core/time/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';

export function useStandingText(): (standing: Standing) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { club, today } = useClub();
  return (standing) => {
    switch (standing.state) {
      case 'due':
      case 'overdue':
      case 'inCredit':
        return t(`balance.standing.${standing.state}`, { amount: format.money(standing.amountMinor, club.currency) });
      case 'paidUntil': {
        const style = yearOf(standing.month) === yearOf(today) ? 'dayAndMonth' : 'medium';
        return t('balance.standing.paidUntil', { day: format.day(lastDayOf(standing.month), style) });
      }
      case 'startsIn':
        return t('balance.standing.startsIn', { month: format.month(standing.month) });
      case 'classesLeft':
        return t('balance.standing.classesLeft', { count: standing.classes });
      default:
        return t(`balance.standing.${standing.state}`);
    }
  };
}
