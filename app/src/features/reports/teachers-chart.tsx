import type { Teachers } from '@rollbook/client/reports/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarList } from '../../ui/charts/bar-list';
import { ChartCard } from '../../ui/charts/chart-card';
import { Text } from '../../ui/text';

export function TeachersChart({ teachers: { named, unnamed } }: { teachers: Teachers }): ReactElement {
  const { t } = useTranslation();
  const title = t('reports.teachers.title');
  return (
    <ChartCard title={title} figures={[]}>
      <BarList
        title={title}
        nameHeading={t('reports.teachers.instructor')}
        valueHeading={t('reports.teachers.classes')}
        tone="training"
        bars={named.map(({ name, sessions }) => ({ id: name, name, value: sessions }))}
      />
      {unnamed > 0 && (
        <Text variant="small" tone="muted">
          {t('reports.teachers.unnamed', { count: unnamed })}
        </Text>
      )}
    </ChartCard>
  );
}
