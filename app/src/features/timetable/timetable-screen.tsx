import { readTimetable } from '@rollbook/client/timetable/queries';
import { timetableDocument } from '@rollbook/core/timetable/document';
import type { StandingClass } from '@rollbook/core/timetable/standing-classes';
import { useRouter } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { COLUMN_WIDTH, space } from '../../ui/theme/tokens';
import { useClubQuery } from '../club';
import { usePrint } from '../documents';
import { FeedSection } from '../feed';
import { ClassDialog } from './class-dialog';
import { ClosureRow } from './closure-row';
import { WeekGrid, WeekList } from './week';

export function TimetableScreen(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const print = usePrint();
  const attempt = useAttempt();
  const timetable = useClubQuery(readTimetable);
  const [opened, open] = useState<StandingClass>();
  if (!timetable) return null;

  const { week, closures } = timetable;
  const hasClasses = week.some(({ classes }) => classes.length > 0);
  const Week = isWide ? WeekGrid : WeekList;
  const add = { label: t('timetable.add'), icon: Plus, onPress: () => router.push('/sessions/new?repeat=weekly') };
  const pdf = {
    label: t('timetable.print'),
    icon: Printer,
    onPress: () => attempt(() => print(readTimetable, timetableDocument)),
  };
  const buttons = (
    <>
      <Button
        kind="secondary"
        label={t('timetable.close')}
        icon={CalendarOff}
        onPress={() => router.push('/timetable/closures/new')}
        style={!isWide && styles.button}
      />
      {hasClasses && <Button {...add} style={!isWide && styles.button} />}
    </>
  );

  return (
    <Screen
      title={t('timetable.title')}
      back="/"
      width="full"
      actions={
        <>
          {hasClasses && <IconButton {...pdf} />}
          {isWide && buttons}
        </>
      }
      footer={!isWide && <Row wrap>{buttons}</Row>}
    >
      {hasClasses ? (
        <Week week={week} onOpen={open} />
      ) : (
        <EmptyState icon={CalendarRange} title={t('timetable.empty')} message={t('timetable.emptyHint')} action={add} />
      )}
      <Column gap="xl" style={[styles.column, !hasClasses && styles.centred]}>
        {closures.length > 0 && (
          <Section title={t('timetable.closures')}>
            {closures.map((closure) => (
              <ClosureRow key={closure.id} closure={closure} />
            ))}
          </Section>
        )}
        <FeedSection />
      </Column>
      {opened && <ClassDialog standing={opened} onClose={() => open(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  column: { maxWidth: COLUMN_WIDTH },
  centred: { width: '100%', alignSelf: 'center' },
});
