import { visitsOf } from '@rollbook/client/students/queries';
import { dayOf, monthOf, timeOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';

const PAGE = 40;

export function StudentVisits({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const [most, setMost] = useState(PAGE);
  const visits = useClubQuery(visitsOf, studentId, most);
  if (!visits) return null;
  const { total, latest } = visits;
  if (total === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('students.visits.empty.title')}
        message={t('students.visits.empty.message')}
      />
    );
  }
  const months = [...new Set(latest.map(({ startsAt }) => monthOf(startsAt)))];
  return (
    <Column gap="lg">
      <Text tone="muted">{t('students.visits.count', { count: total })}</Text>
      {months.map((month) => (
        <Section key={month} title={format.month(month)}>
          {latest
            .filter(({ startsAt }) => monthOf(startsAt) === month)
            .map(({ id, title, kind, startsAt }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={t('students.visits.when', {
                  day: format.day(dayOf(startsAt), 'weekday'),
                  time: format.time(timeOf(startsAt)),
                })}
                trailing={kind !== 'training' && <Tag label={t(`sessions.kinds.${kind}`)} tone={kind} />}
                chevron
                onPress={() => router.push(`/sessions/${id}`)}
              />
            ))}
        </Section>
      ))}
      {latest.length < total && (
        <Button kind="secondary" label={t('students.visits.earlier')} onPress={() => setMost(most + PAGE)} />
      )}
    </Column>
  );
}
