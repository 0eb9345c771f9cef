import { recentDoubts } from '@rollbook/client/payments/queries';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { useClub, useClubQuery } from '../club';

/** Leads to the newest entry that is in doubt, for as long as there is one. */
export function DoubtfulPayments(): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const router = useRouter();
  const doubtful = useClubQuery(recentDoubts, useClub().today) ?? [];
  const [first] = doubtful;
  if (!first) return null;
  const amount = money(first.amountMinor, first.currency);
  return (
    <Banner
      tone="caution"
      message={t('payments.doubts.banner', { count: doubtful.length, name: first.payer.name, amount })}
      action={{ label: t('payments.doubts.review'), onPress: () => router.push(`/payments/${first.id}`) }}
    />
  );
}
