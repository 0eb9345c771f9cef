import type { Pricing } from '@rollbook/core/plans/forms';
import type { FeePlan } from '@rollbook/core/tables/tables';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';

export const usePricing = (): Pricing => ({ currency: useClub().club.currency, marks: useFormat().numberMarks });

/** Says what a plan gives for a price, as in "€90.00 for 10 classes". */
export function useTermsText(): (plan: FeePlan, priceMinor: number) => string {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useClub().club;
  return ({ kind, everyMonths, classes, validMonths }, priceMinor) => {
    const price = money(priceMinor, currency);
    if (kind === 'recurring') return t('plans.terms.recurring', { price, count: everyMonths });
    if (kind !== 'card') return t(`plans.terms.${kind}`, { price });
    const card = t('plans.terms.card', { price, count: classes });
    return validMonths ? t('plans.terms.expiringCard', { card, count: validMonths }) : card;
  };
}
