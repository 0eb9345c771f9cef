import type { Roll } from '@rollbook/client/attendance/queries';
import type { RollStudent } from '@rollbook/client/attendance/roster';
import type { Href } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Row } from '../../ui/layout/stack';
import { useGoBack } from '../../ui/layout/use-go-back';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { StatusOffer } from '../sessions';
import { JoiningOffer } from './joining-offer';
import type { Ticks } from './use-ticks';

interface Props {
  roll: Roll;
  students: readonly RollStudent[];
  back: Href;
  ticked: Ticks['ticked'];
  failures: Ticks['failures'];
  onAddVisitor(): void;
}

/** Notices stand under the list, where their coming and going moves no row. The count is of saved marks only. */
export function RollFooter({ roll, students, back, ticked, failures, onAddVisitor }: Props): ReactElement {
  const { t } = useTranslation();
  const { session, visitors } = roll;
  const { isComplete } = useClub();
  const problemText = useProblemText();
  const goBack = useGoBack(back);
  const failure = failures.at(-1);
  const count = ticked.size + visitors.length;
  return (
    <>
      {failure && (
        <Banner
          tone="accent"
          message={t('attendance.notSaved', { name: failure.name, reason: problemText(failure.error) })}
        />
      )}
      <StatusOffer session={session} count={count} />
      {isComplete ? (
        <JoiningOffer session={session} students={students} ticked={ticked} />
      ) : (
        <Text variant="small" tone="muted">
          {t('attendance.historyArriving')}
        </Text>
      )}
      <Row wrap>
        <View style={styles.count}>
          <Text variant="figure">{t('sessions.present', { count })}</Text>
          <Text variant="small" tone="muted">
            {visitors.length > 0 ? t('attendance.visitors', { count: visitors.length }) : t('attendance.savedAtOnce')}
          </Text>
        </View>
        <Row wrap style={styles.buttons}>
          <Button
            kind="secondary"
            label={t('attendance.addVisitor')}
            icon={UserPlus}
            onPress={onAddVisitor}
            style={styles.button}
          />
          <Button label={t('common.done')} onPress={goBack} style={styles.button} />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    flexBasis: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  buttons: { flexGrow: 1, flexBasis: 280 },
  button: { flexGrow: 1, minWidth: 136 },
});
