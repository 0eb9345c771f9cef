import type { Standing } from '@rollbook/core/dues/standing';
import { lastDayOf, type Month, yearOf } from '@rollbook/core/time/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';

export function useStandingText(): (standing: Standing) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const { club, today } = useClub();
  const money = (amountMinor: number): string => format.money(amountMinor, club.currency);
  const endOf = (month: Month): string =>
    format.day(lastDayOf(month), yearOf(month) === yearOf(today) ? 'dayAndMonth' : 'medium');
  return (standing) => {
    switch (standing.state) {
      case 'due':
      case 'overdue':
        return t(`balance.standing.${standing.state}`, { amount: money(standing.amountMinor) });
      case 'inCredit': {
        const amount = money(standing.amountMinor);
        return standing.paidUntil
          ? t('balance.standing.paidUntilInCredit', { day: endOf(standing.paidUntil), amount })
          : t('balance.standing.inCredit', { amount });
      }
      case 'paidUntil':
        return t('balance.standing.paidUntil', { day: endOf(standing.month) });
      case 'startsIn':
        return t('balance.standing.startsIn', { month: format.month(standing.month) });
      case 'classesLeft':
        return t('balance.standing.classesLeft', { count: standing.classes });
      default:
        return t(`balance.standing.${standing.state}`);
    }
  };
}
