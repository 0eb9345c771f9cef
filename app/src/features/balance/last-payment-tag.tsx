import { balanceOfStudent } from '@rollbook/client/payments/queries';
import { yearOf } from '@rollbook/core/time/days';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Tag } from '../../ui/chips';
import { useClub, useClubQuery } from '../club';

/** The balance status of someone on no plan, who never "owes". */
export function LastPaymentTag({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useClub();
  const balance = useClubQuery(balanceOfStudent, studentId, today);
  if (!balance) return null;
  if (balance.state === 'none') return <Tag label={t('payments.balance.none')} />;
  if (balance.state === 'lastPaid') {
    const day = format.day(balance.day, yearOf(balance.day) === yearOf(today) ? 'dayAndMonth' : 'long');
    return <Tag label={t('payments.balance.lastPaid', { day })} />;
  }
  const month = yearOf(balance.month) === yearOf(today) ? format.monthName(balance.month) : format.month(balance.month);
  return <Tag label={t('payments.balance.paidFor', { month })} tone="good" icon={Check} />;
}
