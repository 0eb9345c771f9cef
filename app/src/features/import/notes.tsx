import type { Layout } from '@rollbook/core/import/layout';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useColumnName } from './columns';
import { aboveZero } from './counts';
import type { Preview } from './use-preview';

/** Everything that is assumed, filled in or passed over, so that nothing is guessed in silence. */
export function Notes({ reading, plan, layout }: Preview & { layout: Layout }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const columnName = useColumnName(layout);
  const { dateOrder, leftOut } = reading;
  // The plan counts these two better, as it knows which rows are new.
  const { methodOther, joinedAtEarliestRecord, ...defaults } = reading.defaults;
  const notes = [
    ...(dateOrder && dateOrder.source !== 'answer'
      ? [t(`reading.dateOrder.${dateOrder.order}.${dateOrder.source}`, { example: dateOrder.example })]
      : []),
    ...aboveZero(defaults).map(([key, count]) => t(`reading.defaults.${key}`, { count })),
    ...aboveZero(plan.defaults).map(([key, count]) => t(`importing.defaults.${key}`, { count })),
    ...aboveZero(reading.skipped).map(([key, count]) => t(`reading.skipped.${key}`, { count })),
    ...(leftOut.length > 0
      ? [t('importing.notes.leftOut', { count: leftOut.length, columns: format.list(leftOut.map(columnName)) })]
      : []),
  ];
  if (notes.length === 0) return null;
  return (
    <Section title={t('importing.notes.title')} padded>
      {notes.map((note) => (
        <Row key={note} gap="md" style={{ alignItems: 'flex-start' }}>
          <Icon icon={Info} tone="muted" />
          <Text variant="small" style={{ flex: 1 }}>
            {note}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
