import type { ClassHistory } from '@rollbook/client/attendance/class-history';
import type { Roll, RollTarget } from '@rollbook/client/attendance/queries';
import type { RollLine } from '@rollbook/client/attendance/roll-lines';
import type { Roster } from '@rollbook/client/attendance/roster';
import { dropInsAt } from '@rollbook/client/dues/roll';
import { dayOf } from '@rollbook/core/time/days';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { useColumnCount } from '../../ui/layout/use-spread';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { StudentFeeDialog, useFeeMarks } from '../dues';
import { NewcomerOffers } from './newcomer-offers';
import { NobodyListed } from './nobody-listed';
import { RollFooter } from './roll-footer';
import { RollHeading } from './roll-heading';
import { RollShortcuts } from './roll-shortcuts';
import { StudentRow } from './student-row';
import { useReadyIds } from './use-ready-ids';
import { useRollLines } from './use-roll-lines';
import { type Tap, useTicks } from './use-ticks';
import { VisitorDialog } from './visitor-dialog';
import { VisitorRow } from './visitor-row';

export interface OpenRollProps {
  target: RollTarget;
  roll: Roll;
  roster: Roster;
  history: ClassHistory;
  hasPlans: boolean;
}

export function OpenRoll({ target, roll, roster, history, hasPlans }: OpenRollProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = useColumnCount();
  const [typed, setTyped] = useState('');
  const [isAddingVisitor, setAddingVisitor] = useState(false);
  const [addedLineId, setAddedLineId] = useState<string>();
  const [paying, setPaying] = useState<Tap>();
  const { session, visitors } = roll;
  const search = typed.trim();
  const day = dayOf(session.startsAt);
  const back = typeof target === 'string' ? (`/sessions/${target}` as const) : '/';
  const lines = useRollLines(roll, { listed: roster.students, regularIds: history.regularIds }, search);
  const students = useMemo(
    () => lines?.flatMap((line) => (line.kind === 'student' ? line.student : [])) ?? [],
    [lines],
  );
  const listedIds = useMemo(() => roster.students.map(({ id }) => id), [roster]);
  const { ticked, recent, toggle, failures } = useTicks(roll, target);
  const feeMarks = useFeeMarks(roll, students, hasPlans);
  const readyIds = useReadyIds(students);
  const dropIns = useClubQuery(dropInsAt, hasPlans && visitors.length > 0 ? session.id : null);
  // Forgotten on a search, after which the list starts at its top again.
  if (search && addedLineId) setAddedLineId(undefined);

  function renderLine({ item: line }: { item: RollLine }): ReactElement {
    if (line.kind === 'heading') return <RollHeading title={t(`attendance.${line.id}`)} />;
    if (line.kind === 'visitor') return <VisitorRow {...line.visitor} target={target} dropIns={dropIns} />;
    const { id, student } = line;
    return (
      <StudentRow
        student={student}
        day={day}
        present={ticked.has(id)}
        recent={recent}
        hasFailed={failures.some(({ studentId }) => studentId === id)}
        isReady={readyIds.has(id)}
        hasPlans={hasPlans}
        inGrid={columns > 1}
        markedStanding={feeMarks.get(id)}
        onTap={toggle}
        onFee={setPaying}
      />
    );
  }

  function finishAdding(lineId: string): void {
    setAddedLineId(lineId);
    setAddingVisitor(false);
    setTyped('');
  }

  const shortcuts = <RollShortcuts target={target} listedIds={listedIds} history={history} ticked={ticked} />;
  const newcomers = <NewcomerOffers target={target} typed={search} present={visitors} onAdded={finishAdding} />;
  const invited =
    roster.groupNames.length > 0 ? (
      <Note text={t('attendance.listedGroups', { groups: format.list(roster.groupNames) })} />
    ) : null;

  return (
    <Screen
      title={session.title}
      subtitle={t('sessions.dayAndTime', { day: format.day(day, 'short'), time: format.span(session) })}
      back={back}
      toolbar={<SearchBar label={t('attendance.search')} value={typed} onChange={setTyped} />}
      footer={
        <RollFooter
          roll={roll}
          students={students}
          back={back}
          ticked={ticked}
          failures={failures}
          onAddVisitor={() => setAddingVisitor(true)}
        />
      }
      width={columns > 1 ? 'spread' : 'column'}
      scroll={false}
    >
      {lines?.length === 0 && !search ? (
        <NobodyListed hasGroups={roster.groupNames.length > 0} />
      ) : (
        lines && (
          <List
            startsOverOn={search}
            showsRow={lines.findIndex(({ id }) => id === addedLineId)}
            data={lines}
            numColumns={columns}
            overrideItemLayout={(layout, { kind }) => {
              layout.span = kind === 'student' ? 1 : columns;
            }}
            ListHeaderComponent={!search && listedIds.length > 0 ? shortcuts : null}
            ListEmptyComponent={<Note text={t('attendance.noMatch')} />}
            ListFooterComponent={search ? newcomers : invited}
            renderItem={renderLine}
            keyExtractor={({ id }) => id}
            getItemType={({ kind }) => kind}
          />
        )
      )}
      {paying && <StudentFeeDialog key={paying.studentId} {...paying} onClose={() => setPaying(undefined)} />}
      {isAddingVisitor && (
        <VisitorDialog
          target={target}
          likelyName={lines?.length === 0 ? search : ''}
          onAdded={finishAdding}
          onClose={() => setAddingVisitor(false)}
        />
      )}
    </Screen>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <Column padded>
      <Text variant="small" tone="muted" align="center">
        {text}
      </Text>
    </Column>
  );
}
