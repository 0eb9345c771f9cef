import { lettersOf, NO_FILTER, namesToShow } from '@rollbook/client/kiosk/names';
import { type DoorStudent, doorAt, doorStudents, type OpenClass } from '@rollbook/client/kiosk/queries';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { List } from '../../ui/lists/list';
import { useFontScale } from '../../ui/theme/font-scale';
import { space } from '../../ui/theme/tokens';
import { useClub, useClubQuery, useTablesQuery, useWallClock } from '../club';
import { AnswerBar } from './answer-bar';
import { ClassChoice } from './class-choice';
import { NameFinder } from './name-finder';
import { NameTile } from './name-tile';
import { NextClass } from './next-class';
import { useCheckIn } from './use-check-in';
import { useTimeout } from './use-timeout';

const LEAST_TILE_WIDTH = 230;
const IDLE_MS = 30_000;
const NAMES_AND_BELTS = ['students', 'promotions', 'ranks', 'programmes'] as const;

export function DoorScreen({ actions }: { actions: ReactNode }): ReactElement {
  const { club } = useClub();
  const door = useClubQuery(doorAt, useWallClock(club.timeZone));
  const students = useTablesQuery(NAMES_AND_BELTS, doorStudents, useFormat().locale);
  if (students && door && door.open.length > 0) return <Names students={students} open={door.open} actions={actions} />;
  return (
    <Screen title={club.name} width="full" actions={actions}>
      {door?.open.length === 0 && <NextClass session={door.next} />}
    </Screen>
  );
}

interface NamesProps {
  students: readonly DoorStudent[];
  open: readonly OpenClass[];
  actions: ReactNode;
}

function Names({ students, open, actions }: NamesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { answer, enter } = useCheckIn();
  const [filter, setFilter] = useState(NO_FILTER);
  const [choosing, setChoosing] = useState<DoorStudent | null>(null);
  useTimeout(filter, IDLE_MS, () => setFilter(NO_FILTER));
  useTimeout(choosing, IDLE_MS, () => setChoosing(null));
  const letters = useMemo(() => lettersOf(students), [students]);
  const shown = useMemo(() => namesToShow(students, open, filter), [students, open, filter]);
  const present = useMemo(() => new Set(open.flatMap(({ presentIds }) => presentIds)), [open]);

  function tap(student: DoorStudent): void {
    Keyboard.dismiss();
    if (open.length > 1) setChoosing(student);
    else void enter(student, open[0] as OpenClass);
  }

  return (
    <Screen
      title={format.list(open.map(({ title }) => title))}
      subtitle={format.list(open.map(format.span))}
      width="full"
      scroll={false}
      actions={actions}
      toolbar={<NameFinder letters={letters} filter={filter} onChange={setFilter} />}
      footer={<AnswerBar answer={answer} />}
    >
      <List
        data={shown}
        extraData={open}
        numColumns={Math.max(1, Math.floor(width / (LEAST_TILE_WIDTH * fontScale)))}
        keyExtractor={({ id }) => id}
        startsOverOn={JSON.stringify([filter, open.map(({ id }) => id)])}
        contentContainerStyle={styles.tiles}
        renderItem={({ item }) => (
          <NameTile student={item} isPresent={present.has(item.id)} onPress={() => tap(item)} />
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t('kiosk.noName')} message={t('kiosk.closed.message')} />}
      />
      {choosing && (
        <ClassChoice
          student={choosing}
          classes={open}
          onChoose={(session) => {
            setChoosing(null);
            void enter(choosing, session);
          }}
          onClose={() => setChoosing(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { padding: space.md } });
