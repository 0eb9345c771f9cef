import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useOnce } from '../../ui/forms/use-once';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stack';
import { List } from '../../ui/lists/list';
import { ListRow } from '../../ui/lists/list-row';
import { useStudentName } from '../namesakes';
import { useRankName } from '../promotions';
import type { Graded } from './promote-button';
import { useGradingPrints } from './use-grading-prints';

interface Props {
  graded: Graded;
  onUndone(): void;
  onDone(): void;
}

/** Who was just promoted. Its Undo stays for as long as it takes to read forty names, as a toast's would not. */
export function GradedScreen({ graded: { promoted, date, undo }, onUndone, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const attempt = useAttempt();
  const rankName = useRankName();
  const { printCertificates } = useGradingPrints();
  const takeBack = useOnce(() => undo().then(onUndone));
  const toolbar = (
    <Banner
      tone="good"
      message={t('grading.promoted', { count: promoted.length, day: format.day(date) })}
      action={{ label: t('common.undo'), onPress: () => attempt(takeBack) }}
    />
  );
  const footer = (
    <Row wrap>
      <Button
        kind="secondary"
        label={t('grading.certificates')}
        icon={Printer}
        style={styles.action}
        onPress={() => attempt(() => printCertificates(promoted, date))}
      />
      <Button label={t('common.done')} style={styles.action} onPress={onDone} />
    </Row>
  );
  return (
    <Screen title={t('grading.title')} back="/students" scroll={false} {...{ toolbar, footer }}>
      <List
        data={promoted}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <ListRow
            title={nameOf({ ...item, id: item.studentId })}
            subtitle={rankName(item.next)}
            trailing={<Belt {...item.next} />}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
