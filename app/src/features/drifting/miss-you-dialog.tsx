import type { Drifter } from '@rollbook/client/drifting/queries';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClub } from '../club';
import { ContactDialog } from '../contact';

export function MissYouDialog({ student, onClose }: { student: Drifter; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { firstName, payerName, contact } = student;
  const name = payerName ?? firstName;
  const words = { name, student: firstName, club: useClub().club.name };
  const message = {
    subject: t('drifting.message.subject', words),
    text: t(payerName ? 'drifting.message.family' : 'drifting.message.own', words),
  };
  return (
    <ContactDialog
      title={t('drifting.contact', words)}
      name={name}
      contact={contact}
      message={message}
      onAddContact={() => router.push(`/students/${student.id}/edit`)}
      onClose={onClose}
    />
  );
}
