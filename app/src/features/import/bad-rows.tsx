import type { RowProblem } from '@rollbook/core/import/records';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProblemText } from '../../i18n/use-problem-text';
import { Tag } from '../../ui/chips';
import { Section } from '../../ui/layout/section';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { ShortList } from './short-list';

function BadRow({ row, problem, column, value }: RowProblem): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  return (
    <View style={useRowStyle()}>
      <Tag tone="caution" label={t('importing.row', { row })} />
      <View style={{ flex: 1 }}>
        {column || value ? (
          <Text numberOfLines={2} style={{ fontWeight: '500' }}>
            {column && value ? t('importing.bad.cell', { column, value }) : column || value}
          </Text>
        ) : null}
        <Text variant="small" tone="muted">
          {problemText(problem)}
        </Text>
      </View>
    </View>
  );
}

export function BadRows({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  return (
    <Section title={t('importing.bad.title')} note={t('importing.bad.note')}>
      <ShortList items={problems} keyOf={(problem) => problems.indexOf(problem)}>
        {(problem) => <BadRow {...problem} />}
      </ShortList>
    </Section>
  );
}
