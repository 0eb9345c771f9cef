import { type Debt, totalOf } from '@rollbook/core/dues/households';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/use-colors';
import { useClub } from '../club';

export function DuesTotal({ debts }: { debts: readonly Debt[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { surface, outline } = useColors();
  const { currency } = useClub().club;
  return (
    <Column
      padded
      role="group"
      aria-label={t('dues.total')}
      style={{ backgroundColor: surface, borderColor: outline, borderBottomWidth: 1 }}
    >
      <Text variant="label" tone="muted">
        {t('dues.owing', { count: debts.length })}
      </Text>
      <Text variant="display">{money(totalOf(debts), currency)}</Text>
    </Column>
  );
}
