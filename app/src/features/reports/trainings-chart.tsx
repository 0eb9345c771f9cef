import type { StudentTrainings } from '@rollbook/client/reports/charts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { BarList } from '../../ui/charts/bar-list';
import { ChartCard } from '../../ui/charts/chart-card';
import { useStudentName } from '../namesakes';

export function TrainingsChart({ students }: { students: readonly StudentTrainings[] }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { number } = useFormat();
  const title = t('reports.trainings.title');
  const trained = students.filter(({ trainings }) => trainings > 0).length;
  const bars = students.map((student) => {
    const { id, isArchived, trainings } = student;
    const name = nameOf(student, 'short');
    return { id, name: isArchived ? t('reports.trainings.archived', { name }) : name, value: trainings };
  });
  return (
    <ChartCard
      title={title}
      figures={[
        { value: number(trained), label: t('reports.trainings.trained', { count: trained }) },
        { value: number(students.length - trained), label: t('reports.trainings.absent') },
      ]}
      nothing={bars.length === 0 ? t('reports.trainings.none') : undefined}
    >
      {bars.length > 0 && (
        <BarList
          title={title}
          nameHeading={t('reports.trainings.student')}
          valueHeading={t('reports.trainings.count')}
          tone="training"
          bars={bars}
        />
      )}
    </ChartCard>
  );
}
