import { listGroups } from '@rollbook/client/groups/queries';
import { type Candidate, listCandidates, listPlans, type PricedPlan } from '@rollbook/client/plans/queries';
import { filterStudents } from '@rollbook/core/students/filter';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { FieldRow } from '../../ui/forms/form';
import { Select } from '../../ui/forms/select-field';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { Screen } from '../../ui/layout/screen';
import { useGoBack } from '../../ui/layout/use-go-back';
import { CheckRow } from '../../ui/lists/check-row';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { useClubQuery } from '../club';
import { useStudentName } from '../namesakes';
import { PlacingDialog } from './placing-dialog';
import { WithPlan } from './with-plan';

const EVERYONE = 'everyone';
const NO_PLAN = 'noPlan';

/** `among` is one of the two above, or a group's id. Those on the plan already are left out, and keep their price. */
function shownOf(students: readonly Candidate[], planId: string, among: string, query: string): readonly Candidate[] {
  const others = students.filter((student) => (among === NO_PLAN ? !student.planId : student.planId !== planId));
  const groupId = among === EVERYONE || among === NO_PLAN ? null : among;
  return filterStudents(others, { query, groupId, status: 'active' });
}

function PickStudents({ plan }: { plan: PricedPlan }): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const back = `/club/plans/${plan.id}` as const;
  const goBack = useGoBack(back);
  const students = useClubQuery(listCandidates, useFormat().locale);
  const groups = useClubQuery(listGroups) ?? [];
  const plans = useClubQuery(listPlans) ?? [];
  const [query, setQuery] = useState('');
  const [among, setAmong] = useState(EVERYONE);
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const [isPlacing, setPlacing] = useState(false);
  const isPlaced = useRef(false);
  useDiscardGuard(picked.size > 0, () => isPlaced.current);
  const shown = useMemo(() => shownOf(students ?? [], plan.id, among, query), [students, plan.id, among, query]);

  function pick(some: readonly Candidate[], isPicked: boolean): void {
    const next = new Set(picked);
    for (const { id } of some) next[isPicked ? 'add' : 'delete'](id);
    setPicked(next);
  }
  const toolbar = (
    <FieldRow>
      <SearchBar label={t('common.search')} value={query} onChange={setQuery} />
      <Select<string>
        value={among}
        onChange={setAmong}
        aria={{ 'aria-label': t('plans.picker.among'), 'aria-invalid': false }}
        options={[
          { value: EVERYONE, label: t('plans.picker.everyone') },
          { value: NO_PLAN, label: t('plans.picker.noPlan') },
          ...groups.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
    </FieldRow>
  );
  const movers = students?.filter(({ id, planId }) => planId && picked.has(id)).length;
  const label = picked.size ? t('plans.picker.next', { count: picked.size }) : t('plans.picker.nobody');
  const footer = <Button label={label} disabled={picked.size === 0} onPress={() => setPlacing(true)} />;
  return (
    <Screen title={t('plans.picker.title')} subtitle={plan.name} {...{ back, toolbar, footer }} scroll={false}>
      {shown.length > 0 && (
        <>
          <CheckRow
            title={t('plans.picker.all', { count: shown.length })}
            checked={shown.every(({ id }) => picked.has(id))}
            onChange={(isPicked) => pick(shown, isPicked)}
          />
          <List
            data={shown}
            extraData={picked}
            startsOverOn={among + query}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => {
              const present = plans.find(({ id }) => id === item.planId);
              return (
                <CheckRow
                  title={nameOf(item)}
                  subtitle={present && t('plans.picker.nowOn', { plan: present.name })}
                  checked={picked.has(item.id)}
                  onChange={(isPicked) => pick([item], isPicked)}
                />
              );
            }}
          />
        </>
      )}
      {students && shown.length === 0 && (
        <EmptyState icon={Users} title={t('plans.picker.emptyTitle')} message={t('plans.picker.emptyMessage')} />
      )}
      {isPlacing && (
        <PlacingDialog
          title={t('plans.picker.placing', { count: picked.size })}
          studentIds={[...picked]}
          plans={[plan]}
          warning={movers ? t('plans.picker.movers', { count: movers }) : undefined}
          onSaved={() => {
            isPlaced.current = true;
            setPlacing(false);
            goBack();
          }}
          onClose={() => setPlacing(false)}
        />
      )}
    </Screen>
  );
}

export const PickStudentsScreen = (): ReactElement => <WithPlan>{({ plan }) => <PickStudents plan={plan} />}</WithPlan>;
