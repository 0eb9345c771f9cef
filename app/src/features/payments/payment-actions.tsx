import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { listedRefundsOf } from '@rollbook/client/payments/queries';
import { leftOf } from '@rollbook/core/payments/refunds';
import type { Payment } from '@rollbook/core/tables/tables';
import { useRouter } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { useClubQuery } from '../club';
import { PaymentRow } from './payment-row';
import { ReceiptButton } from './receipt-button';

interface Props {
  payment: Payment;
  /** A receipt and a refund go by what is saved, and so wait while the form differs from it. */
  isEdited: boolean;
}

export function PaymentActions({ payment, isEdited }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const router = useRouter();
  const refunds = useClubQuery(listedRefundsOf, payment.id) ?? [];
  const hasPlans = useClubQuery(hasFeePlans);
  if (!hasPlans && !payment.refundOf && refunds.length === 0) return null;
  const leftMinor = leftOf(payment, refunds);
  const left =
    leftMinor > 0
      ? t('payments.refund.left', { amount: money(leftMinor, payment.currency) })
      : t('payments.refund.nothingLeft');
  return (
    <>
      <Row wrap>
        <ReceiptButton paymentId={payment.id} disabled={isEdited} />
        {leftMinor > 0 && (
          <Button
            kind="secondary"
            label={t('payments.refund.name')}
            icon={Undo2}
            disabled={isEdited}
            onPress={() => router.push({ pathname: '/payments/refund', params: { paymentId: payment.id } })}
          />
        )}
      </Row>
      {refunds.length > 0 && (
        <Section title={t('payments.refund.list')} note={left}>
          {refunds.map((refund) => (
            <PaymentRow key={refund.id} payment={refund} />
          ))}
        </Section>
      )}
    </>
  );
}
