import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Action, Button } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { Column, Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useIsSpread } from '../../ui/layout/use-spread';
import { DoubtfulPayments } from './doubtful-payments';

interface Props {
  /** Leads between the dues and the payments, in a club that has both. */
  switcher?: ReactNode;
  pager?: ReactNode;
  search?: ReactNode;
  /** Whether the content is a list, which scrolls by itself. */
  isList: boolean;
  /** False where the content offers to record a payment itself. */
  hasAction?: boolean;
  children: ReactNode;
}

export function useRecordAction(): Action {
  const { t } = useTranslation();
  const router = useRouter();
  return { label: t('payments.record'), icon: Plus, onPress: () => router.push('/payments/new') };
}

/** The frame of the Payments tab. Its action is in the header, since a footer would cost a phone a row of the list. */
export function PaymentsPage({ switcher, pager, search, isList, hasAction = true, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isSpread = useIsSpread();
  const record = useRecordAction();
  const Controls = isSpread ? Row : Column;
  return (
    <Screen
      title={t('payments.title')}
      width={isSpread ? 'spread' : 'column'}
      scroll={!isList}
      actions={hasAction && <Button {...record} icon={isWide ? record.icon : undefined} />}
      keepsWordsWhole
      toolbar={
        <>
          <Controls gap={isSpread ? 'xl' : 'sm'}>
            {switcher && <View style={isSpread && styles.switcher}>{switcher}</View>}
            {pager && <View style={isSpread && styles.pager}>{pager}</View>}
            {search && <View style={isSpread && styles.search}>{search}</View>}
          </Controls>
          <DoubtfulPayments />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ switcher: { width: 230 }, pager: { width: 310 }, search: { flex: 1 } });
