import type { Visitor } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Chip } from '../../ui/chips';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useReturningVisitors } from './use-returning-visitors';

export function ReturningVisitors({
  typed,
  onChoose,
}: {
  typed: string;
  onChoose(visitor: Visitor): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const offered = useReturningVisitors(typed);
  if (offered.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {t('attendance.returning')}
      </Text>
      <Row wrap>
        {offered.map((visitor) => (
          <Chip
            key={visitor.id}
            label={visitor.contact ? format.list([visitor.name, visitor.contact]) : visitor.name}
            onPress={() => onChoose(visitor)}
          />
        ))}
      </Row>
    </Column>
  );
}
