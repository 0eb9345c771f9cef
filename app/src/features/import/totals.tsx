import type { ImportSummary } from '@rollbook/client/import/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { aboveZero } from './counts';

/** What an import adds, in large figures, and what it passes over. */
export function Totals({ title, summary }: { title: string; summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = aboveZero({ ...summary.adds, completed: summary.completed });
  const known = aboveZero(summary.alreadyThere).reduce((sum, [, count]) => sum + count, 0);
  const bad = summary.problems.length;
  return (
    <Section title={title} padded>
      {figures.length === 0 ? (
        <Text variant="title">{t('importing.totals.nothing')}</Text>
      ) : (
        <Row wrap style={{ columnGap: space.xxl, alignItems: 'flex-start' }}>
          {figures.map(([kind, count]) => (
            <Column key={kind} accessible>
              <Text variant="display">{format.number(count)}</Text>
              <Text tone="muted">{t(`importing.totals.${kind}`, { count })}</Text>
            </Column>
          ))}
        </Row>
      )}
      {known + bad > 0 && (
        <Column gap="xs">
          {known > 0 && <Text variant="small">{t('importing.totals.alreadyThere', { count: known })}</Text>}
          {bad > 0 && (
            <Text variant="small" tone="caution">
              {t('importing.totals.bad', { count: bad })}
            </Text>
          )}
        </Column>
      )}
    </Section>
  );
}
