import { listedPaymentsOf } from '@rollbook/client/payments/queries';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Section } from '../../ui/layout/section';
import { useClubQuery } from '../club';
import { PaymentRow } from './payment-row';
import { PaymentTotals } from './payment-totals';

/** Everything one student has paid, for a screen that scrolls. */
export function StudentPayments({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const payments = useClubQuery(listedPaymentsOf, studentId);
  if (!payments) return null;
  if (payments.length === 0) {
    return <EmptyState icon={Wallet} title={t('payments.empty.title')} message={t('payments.ofStudent.empty')} />;
  }
  return (
    <Section>
      <PaymentTotals payments={payments} />
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Section>
  );
}
