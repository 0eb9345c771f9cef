import { recordPayment } from '@rollbook/client/payments/actions';
import { type LikelyPayment, likelyPayment, listPayers, type Payer } from '@rollbook/client/payments/queries';
import { type PaymentInput, paymentForm } from '@rollbook/core/payments/form';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useToast } from '../../ui/feedback/toast';
import { useSchemaForm } from '../../ui/forms/use-form';
import { Screen } from '../../ui/layout/screen';
import { useClub, useClubQuery } from '../club';
import { PaymentEditor } from './payment-editor';
import { likelyValuesOf, useLikelyValues } from './use-likely-values';

interface Props {
  payers: readonly Payer[];
  payerId: string | undefined;
  likely: LikelyPayment;
}

function NewPayment({ payers, payerId, likely }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, numberMarks } = useFormat();
  const { store, club, today } = useClub();
  const toast = useToast();
  const first = likelyValuesOf(likely, club.currency, numberMarks);
  const form = useSchemaForm(paymentForm(club.currency, numberMarks), {
    ...first,
    payerId: payerId ?? '',
    paidOn: today,
    category: 'fees',
    note: null,
  });
  const untilFilled = useLikelyValues(form, first);
  async function record(input: PaymentInput): Promise<void> {
    await recordPayment(store, input);
    toast(t('payments.editor.recorded', { amount: money(input.amountMinor, input.currency) }));
  }
  return (
    <PaymentEditor
      title={t('payments.record')}
      form={form}
      currency={club.currency}
      payers={payers}
      untilFilled={untilFilled}
      onSave={record}
    />
  );
}

function NoPayers(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('payments.record')} back="/payments">
      <EmptyState
        icon={Users}
        title={t('payments.noPayers.title')}
        message={t('payments.noPayers.message')}
        action={{ label: t('payments.noPayers.action'), icon: Plus, onPress: () => router.replace('/students/new') }}
      />
    </Screen>
  );
}

export function NewPaymentScreen(): ReactNode {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  const payers = useClubQuery(listPayers, useFormat().locale);
  const likely = useClubQuery(likelyPayment, studentId ?? null);
  if (!payers || !likely) return null;
  if (payers.length === 0) return <NoPayers />;
  return <NewPayment payers={payers} payerId={payers.find(({ id }) => id === studentId)?.id} likely={likely} />;
}
