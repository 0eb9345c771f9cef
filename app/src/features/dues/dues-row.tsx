import { type Debt, type Household, methodOf, sinceOf, totalOf } from '@rollbook/core/dues/households';
import { monthOf, yearOf } from '@rollbook/core/time/days';
import { useRouter } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/buttons';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useIsSpread } from '../../ui/layout/use-spread';
import { RowCell } from '../../ui/lists/row-cell';
import { Text } from '../../ui/text';
import { space, TARGET } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { Touchable } from '../../ui/touchable';
import { useClub } from '../club';
import { useStudentName } from '../namesakes';
import type { DuesLine } from './dues-lines';
import { PaidButton, PaidStamp } from './paid-button';
import type { Settling } from './use-settling';

interface Props {
  line: DuesLine;
  settling: Settling;
  onRemind(household: Household): void;
}

export function DuesRow({ line: { kind, household, debts, open }, settling, onRemind }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const colors = useColors();
  const router = useRouter();
  const isWide = useIsWide();
  const isSpread = useIsSpread();
  const { club, today } = useClub();
  const first = debts[0] as Debt;
  const isPaid = open.length === 0;
  const counted = isPaid ? debts : open;
  const settlements = debts.flatMap(({ id }) => settling.settlements.get(id) ?? []);
  // A payment for several students is taken back on their payer's line, and one for a single student on their own.
  const settlement = settlements.find((made) => made.debts.length > 1 === (kind === 'family'));

  const name =
    kind === 'family' && household.payerName
      ? household.payerName
      : t(`payments.payer.${first.status}`, { name: nameOf(first) });
  const amount = format.money(totalOf(counted), club.currency);
  const method = t(`payments.methods.${methodOf(counted)}`);
  const since = sinceOf(counted);
  const month = yearOf(since) === yearOf(today) ? format.monthName(since) : format.month(since, 'short');
  const when = since === monthOf(today) ? month : t('dues.since', { month });
  const payer = kind === 'student' && household.payerName ? t('dues.payer', { name: household.payerName }) : null;
  const page = kind === 'family' ? (`/students/families/${household.id}` as const) : (`/students/${first.id}` as const);
  const editor = kind === 'family' ? (`${page}/pay` as const) : (`/payments/new?studentId=${first.id}` as const);
  const figure = (
    <Text variant={isWide ? 'figure' : 'label'} tone={isPaid ? 'muted' : 'ink'} style={isPaid && styles.struck}>
      {amount}
    </Text>
  );

  return (
    <Row gap="xs" style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.rule }]}>
      {kind === 'member' && <View style={[styles.bracket, { backgroundColor: colors.rule }]} />}
      <Touchable
        aria-label={isPaid ? name : t('dues.otherAmount', { name, amount, when })}
        onPress={() => router.push(isPaid ? page : editor)}
        style={[styles.words, kind === 'member' && styles.member]}
      >
        <View style={styles.fill}>
          <Row gap="xs">
            {kind === 'family' && <Icon icon={Users} tone="muted" size={16} />}
            <Text numberOfLines={2} style={styles.name}>
              {name}
            </Text>
          </Row>
          {!isSpread && (
            <Text variant="small" tone="muted">
              {!isWide && figure}
              {!isWide && t('payments.separator')}
              {when}
            </Text>
          )}
          {!isSpread && payer && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {payer}
            </Text>
          )}
        </View>
        {isSpread && (
          <>
            <RowCell text={when} width={150} />
            <RowCell text={payer} width={190} />
          </>
        )}
        {isWide && <View style={styles.amount}>{figure}</View>}
      </Touchable>
      <View style={styles.aside}>
        {settlement && (
          <IconButton label={t('dues.undo', { name })} icon={Undo2} onPress={() => settling.undo(settlement)} />
        )}
        {!isPaid && kind !== 'member' && (
          <IconButton
            label={t('dues.remind', { name: household.payerName ?? name })}
            icon={MessageSquare}
            tone="muted"
            onPress={() => onRemind({ ...household, debts: open })}
          />
        )}
      </View>
      {isPaid ? (
        <PaidStamp
          label={t(settlements.length > 0 ? 'dues.paid' : 'dues.settled')}
          aria-label={t('dues.hasPaid', { name })}
        />
      ) : (
        <PaidButton
          label={t('dues.paid')}
          method={method}
          aria-label={t('dues.paidBy', { name, amount, method })}
          onPress={() => settling.settle(open)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.lg, borderBottomWidth: 1 },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: TARGET + space.lg,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  member: { paddingLeft: space.xxl + space.xs },
  bracket: { position: 'absolute', top: 0, bottom: -1, left: space.xl - 1, width: 2 },
  fill: { flex: 1 },
  name: { flexShrink: 1, fontWeight: '500' },
  struck: { textDecorationLine: 'line-through' },
  amount: { minWidth: 110, alignItems: 'flex-end' },
  aside: { width: TARGET },
});
