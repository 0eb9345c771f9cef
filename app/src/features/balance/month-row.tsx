import type { DuesMonth } from '@rollbook/client/dues/student-dues';
import type { MonthState } from '@rollbook/core/dues/explanation';
import { unpaidOf } from '@rollbook/core/dues/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Tag } from '../../ui/chips';
import { Row } from '../../ui/layout/stack';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { useClub } from '../club';
import { useMonthLines } from './use-month-lines';

const TONES: Partial<Record<MonthState, Tone>> = { open: 'caution', partPaid: 'caution', paid: 'good' };

export const canWaive = ({ chargedMinor, isWaived }: DuesMonth): boolean => chargedMinor > 0 || isWaived;

export function MonthRow({ month, onPress }: { month: DuesMonth; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useClub().club;
  const style = useRowStyle();
  const state = month.isAhead && month.state === 'partPaid' ? 'partAhead' : month.state;
  const label = t(`balance.state.${state}`, { amount: format.money(unpaidOf(month), currency) });
  const lines = useMonthLines(month);
  const content = (
    <View style={styles.content}>
      <Row wrap style={styles.heading}>
        <Text style={styles.title}>{format.month(month.month)}</Text>
        <Tag label={label} tone={state === 'partAhead' ? 'muted' : TONES[state]} />
      </Row>
      {lines.map((line) => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
  if (!canWaive(month)) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  heading: { justifyContent: 'space-between' },
  title: { fontWeight: '500' },
});
