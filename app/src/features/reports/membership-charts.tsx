import type { OverTime } from '@rollbook/client/reports/charts';
import type { Membership } from '@rollbook/core/reports/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { Chart, Series } from '../../ui/charts/chart';
import { TimeChart } from '../../ui/charts/time-chart';
import { useTimeAxis } from './use-time-axis';

interface Props {
  membership: OverTime<Membership>;
}

/** Draws and lists some of a month's counts. */
function useCounts(
  membership: OverTime<Membership>,
  counts: (Omit<Series, 'label'> & { count: keyof Membership })[],
): Omit<Chart, 'title' | 'shape' | 'unit'> {
  const { t } = useTranslation();
  const { number } = useFormat();
  const valuesOf = (sum: Membership): number[] => counts.map(({ count }) => sum[count]);
  const axis = useTimeAxis(membership, valuesOf, (sum) => valuesOf(sum).map(number));
  const series = counts.map(({ count, ...look }) => ({ ...look, label: t(`reports.counts.${count}`) }));
  return { ...axis, series, columns: series.map(({ label }) => label), formatTick: number };
}

export function ActiveChart({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { active } = membership.total;
  const counts = useCounts(membership, [{ count: 'active', tone: 'ink' }]);
  return (
    <TimeChart
      chart={{ ...counts, title: t('reports.active.title'), shape: 'line', unit: t('reports.active.unit') }}
      figures={[{ value: number(active), label: t('reports.active.total', { count: active }) }]}
    />
  );
}

export function TurnoverChart({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { joined, left } = membership.total;
  const counts = useCounts(membership, [
    { count: 'joined', tone: 'good' },
    { count: 'left', tone: 'caution', texture: 'stripes' },
  ]);
  return (
    <TimeChart
      chart={{ ...counts, title: t('reports.turnover.title'), shape: 'columns', unit: t('reports.turnover.unit') }}
      figures={[
        { value: number(joined), label: t('reports.turnover.joined', { count: joined }) },
        { value: number(left), label: t('reports.turnover.left', { count: left }) },
      ]}
    />
  );
}

export function VisitorsChart({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { joined, visitorsJoined } = membership.total;
  const counts = useCounts(membership, [{ count: 'visitorsJoined', tone: 'good' }]);
  return (
    <TimeChart
      chart={{ ...counts, title: t('reports.visitors.title'), shape: 'columns', unit: t('reports.visitors.unit') }}
      figures={[{ value: number(visitorsJoined), label: t('reports.visitors.ofJoined', { count: joined }) }]}
    />
  );
}
