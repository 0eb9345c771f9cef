import type { ListedVisitor } from '@rollbook/client/visitors/queries';
import { dayOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';

export function VisitorHistory({ visitor: { visits, payments } }: { visitor: ListedVisitor }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  return (
    <>
      {visits.length > 0 && (
        <Section title={t('visitors.visits')}>
          {visits.map(({ id, title, startsAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={format.day(dayOf(startsAt))}
              chevron
              onPress={() => router.push(`/sessions/${id}`)}
            />
          ))}
        </Section>
      )}
      {payments.length > 0 && (
        <Section title={t('visitors.payments')}>
          {payments.map(({ id, amountMinor, currency, paidOn }) => (
            <ListRow
              key={id}
              title={format.money(amountMinor, currency)}
              subtitle={format.day(paidOn)}
              chevron
              onPress={() => router.push(`/payments/${id}`)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
