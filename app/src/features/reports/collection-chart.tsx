import type { OverTime } from '@rollbook/client/reports/charts';
import { digitsOf } from '@rollbook/core/money/currencies';
import type { Collection } from '@rollbook/core/reports/collection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { TimeChart } from '../../ui/charts/time-chart';
import { useClub } from '../club';
import { useTimeAxis } from './use-time-axis';

const partsOf = ({ expectedMinor, collectedMinor }: Collection): number[] => [
  collectedMinor,
  expectedMinor - collectedMinor,
];

/** A column is as high as what was expected, and its solid part is what came in. */
export function CollectionChart({ collection }: { collection: OverTime<Collection> }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const { currency } = useClub().club;
  const { total } = collection;
  const axis = useTimeAxis(
    collection,
    (sum) => partsOf(sum).map((amountMinor) => amountMinor / 10 ** digitsOf(currency)),
    (sum) => [sum.expectedMinor, ...partsOf(sum)].map((amountMinor) => money(amountMinor, currency)),
  );
  const [collected, open] = [t('books.collection.collected'), t('books.collection.open')];
  return (
    <TimeChart
      chart={{
        ...axis,
        title: t('books.collection.title'),
        shape: 'columns',
        unit: t('books.collection.unit', { currency }),
        formatTick: number,
        series: [
          { label: collected, tone: 'good' },
          { label: open, tone: 'caution', texture: 'stripes' },
        ],
        columns: [t('books.collection.expected'), collected, open],
      }}
      figures={[
        { value: money(total.expectedMinor, currency), label: t('books.collection.expectedFigure') },
        { value: money(total.collectedMinor, currency), label: t('books.collection.collectedFigure') },
      ]}
      nothing={total.expectedMinor === 0 ? t('books.collection.none') : undefined}
    />
  );
}
