import { type Roll, rollOf } from '@rollbook/client/attendance/queries';
import { hasFeePlans } from '@rollbook/client/dues/accounts';
import { dropInsAt } from '@rollbook/client/dues/roll';
import { currentRanks } from '@rollbook/client/promotions/current-ranks';
import { inProgramme } from '@rollbook/core/promotions/history';
import { dayOf } from '@rollbook/core/time/days';
import { useLocalSearchParams, useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { useClubQuery, useClubSnapshot } from '../club';
import { StudentFeeDialog, useFeeMarks } from '../dues';
import { SessionGone } from '../sessions';
import { RollFooter } from './roll-footer';
import { StudentRow, VisitorRow } from './roll-rows';
import { type RollLine, useRollLines } from './use-roll-lines';
import { type Tap, useTicks } from './use-ticks';
import { VisitorDialog } from './visitor-dialog';

export function RollScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const roll = useClubQuery(rollOf, id);
  if (!roll) return roll === null ? <SessionGone /> : null;
  return <OpenRoll key={roll.session.id} roll={roll} />;
}

function OpenRoll({ roll }: { roll: Roll }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [isAddingVisitor, setAddingVisitor] = useState(false);
  const [addedMarkId, setAddedMarkId] = useState<string>();
  const ranks = useClubSnapshot(currentRanks);
  const lines = useRollLines(roll, search);
  const { ticked, saving, tick, failures } = useTicks(roll);
  const { session, groupNames } = roll;
  const hasPlans = useClubSnapshot(hasFeePlans) ?? false;
  const feeMarks = useFeeMarks(roll, lines, hasPlans);
  const [paying, setPaying] = useState<Pick<Tap, 'studentId' | 'name'>>();
  const dropIns = useClubQuery(dropInsAt, hasPlans && roll.visitors.length > 0 ? session.id : null);
  // Forgotten on a search, after which the list starts at its top again.
  if (search && addedMarkId) setAddedMarkId(undefined);

  function renderLine({ item: { id, name, visitor } }: { item: RollLine }): ReactElement {
    if (visitor) return <VisitorRow {...visitor} dropIns={dropIns} />;
    const becoming = saving.find(({ studentId }) => studentId === id)?.present;
    const hasFailed = failures.some(({ studentId }) => studentId === id);
    const held = ranks?.[id] ?? [];
    return (
      <StudentRow
        studentId={id}
        name={name}
        present={ticked.has(id)}
        becoming={becoming}
        hasFailed={hasFailed}
        belt={session.programmeId ? inProgramme(held, session.programmeId) : held[0]}
        hasPlans={hasPlans}
        markedStanding={feeMarks.get(id)}
        onTap={tick}
        onFee={setPaying}
      />
    );
  }

  function finishVisitor(markId: string): void {
    setAddedMarkId(markId);
    setAddingVisitor(false);
    setSearch('');
  }

  return (
    <Screen
      title={session.title}
      subtitle={t('sessions.dayAndTime', {
        day: format.day(dayOf(session.startsAt), 'short'),
        time: format.span(session),
      })}
      back={`/sessions/${session.id}`}
      toolbar={<SearchBar label={t('attendance.search')} value={search} onChange={setSearch} />}
      footer={
        <RollFooter roll={roll} ticked={ticked} failures={failures} onAddVisitor={() => setAddingVisitor(true)} />
      }
      scroll={false}
    >
      {lines.length === 0 ? (
        <NobodyListed isSearching={search !== ''} hasStudents={roll.students.length > 0} />
      ) : (
        <List
          startsOverOn={search}
          showsEndOn={lines.find(({ id }) => id === addedMarkId)?.id}
          data={lines}
          ListFooterComponent={
            groupNames.length > 0 && !search ? (
              <Column padded>
                <Text variant="small" tone="muted" align="center">
                  {t('attendance.listedGroups', { groups: format.list(groupNames) })}
                </Text>
              </Column>
            ) : null
          }
          renderItem={renderLine}
          keyExtractor={({ id }) => id}
          getItemType={({ visitor }) => (visitor ? 'visitor' : 'student')}
        />
      )}
      {paying && <StudentFeeDialog key={paying.studentId} {...paying} onClose={() => setPaying(undefined)} />}
      {isAddingVisitor && (
        <VisitorDialog
          sessionId={session.id}
          likelyName={lines.length === 0 ? search : ''}
          onAdded={finishVisitor}
          onClose={() => setAddingVisitor(false)}
        />
      )}
    </Screen>
  );
}

function NobodyListed({ isSearching, hasStudents }: { isSearching: boolean; hasStudents: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (isSearching)
    return (
      <EmptyState icon={SearchX} title={t('attendance.noMatch.title')} message={t('attendance.noMatch.message')} />
    );
  if (hasStudents)
    return (
      <EmptyState
        icon={Users}
        title={t('attendance.emptyGroups.title')}
        message={t('attendance.emptyGroups.message')}
      />
    );
  return (
    <EmptyState
      icon={Users}
      title={t('attendance.noStudents.title')}
      message={t('attendance.noStudents.message')}
      action={{ label: t('attendance.noStudents.action'), onPress: () => router.push('/students/new') }}
    />
  );
}
