import type { Day } from '@rollbook/core/time/days';
import { timeSince } from '@rollbook/core/time/spans';
import { useTranslation } from 'react-i18next';

/** "For 2 years, 3 months". */
export function useTimeHeld(): (since: Day, until: Day) => string {
  const { t } = useTranslation();
  return (since, until) => {
    const { years, months, days } = timeSince(since, until);
    if (years > 0)
      return t('promotions.time.andMonths', { years: t('promotions.time.years', { count: years }), count: months });
    return months > 0 ? t('promotions.time.months', { count: months }) : t('promotions.time.days', { count: days });
  };
}
