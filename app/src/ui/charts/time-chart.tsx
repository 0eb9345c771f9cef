import ChartColumn from 'lucide-react-native/icons/chart-column';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons';
import { Column } from '../layout/stack';
import { Text } from '../text';
import type { Chart } from './chart';
import { ChartCard, type Figure } from './chart-card';
import { ChartTable } from './chart-table';
import { Legend } from './legend';
import { Plot } from './plot';
import { PointValues } from './point-values';

interface Props {
  chart: Chart;
  figures: Figure[];
  nothing?: string | undefined;
}

/** Columns or a line over time, which a button turns into a table. */
export function TimeChart({ chart, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, points } = chart;
  const [isTable, setTable] = useState(false);
  const [chosenName, setChosenName] = useState<string>();
  const found = points.findIndex(({ name }) => name === chosenName);
  const choice = {
    chart,
    chosen: found < 0 ? points.length - 1 : found,
    onChoose: (index: number) => setChosenName(points[index]?.name),
  };
  const toggle = (
    <IconButton
      label={t(isTable ? 'charts.showChart' : 'charts.showTable', { title })}
      icon={isTable ? ChartColumn : Table}
      tone="muted"
      onPress={() => setTable(!isTable)}
    />
  );
  return (
    <ChartCard title={title} action={toggle} {...card}>
      {isTable ? (
        <ChartTable chart={chart} />
      ) : (
        <Column gap="sm">
          <Text variant="small" tone="muted">
            {chart.unit}
          </Text>
          <Plot {...choice} />
          <Legend chart={chart} />
          <PointValues {...choice} />
        </Column>
      )}
    </ChartCard>
  );
}
