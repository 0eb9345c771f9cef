import type { WeeklyClass } from '@rollbook/client/reports/classes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { BarList } from '../../ui/charts/bar-list';
import { ChartCard } from '../../ui/charts/chart-card';

export function ClassesChart({ classes }: { classes: readonly WeeklyClass[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const heading = t('reports.classes.title');
  const bars = classes.map(({ weekday, time, title, average }) => {
    const name = t('reports.classes.name', {
      weekday: format.weekday(weekday, 'long'),
      time: format.time(time),
      title,
    });
    return { id: name, name, value: average };
  });
  return (
    <ChartCard title={heading} figures={[]}>
      <BarList
        title={heading}
        nameHeading={t('reports.classes.class')}
        valueHeading={t('reports.classes.average')}
        tone="training"
        bars={bars}
      />
    </ChartCard>
  );
}
