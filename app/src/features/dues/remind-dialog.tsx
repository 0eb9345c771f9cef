import { type Debt, type Household, sinceOf, totalOf } from '@rollbook/core/dues/households';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useClub } from '../club';
import { ContactDialog } from '../contact';

export function RemindDialog({
  household: { id, payerName, contact, debts },
  onClose,
}: {
  household: Household;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { club } = useClub();
  const router = useRouter();
  const first = debts[0] as Debt;
  const name = payerName ?? first.firstName;
  const words = {
    name,
    club: club.name,
    names: format.list(debts.map(({ firstName }) => firstName)),
    amount: format.money(totalOf(debts), club.currency),
    month: format.month(sinceOf(debts)),
  };
  const message = {
    subject: t('dues.reminder.subject', words),
    text: t(payerName ? 'dues.reminder.family' : 'dues.reminder.own', words),
  };
  return (
    <ContactDialog
      title={t('dues.remind', words)}
      name={name}
      contact={contact}
      message={message}
      onAddContact={() => router.push(id === first.id ? `/students/${id}/edit` : `/students/families/${id}`)}
      onClose={onClose}
    />
  );
}
