import { filterStudents, type StudentFilter } from '@rollbook/core/students/filter';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SplitView } from '../../ui/layout/split-view';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useDirectory } from './directory';
import { StudentDetail } from './student-detail';
import { StudentList } from './student-list';

export function StudentsScreen(): ReactElement {
  const router = useRouter();
  const isWide = useIsWide();
  const { students, groups = [] } = useDirectory() ?? {};
  const [filter, setFilter] = useState<StudentFilter>({ query: '', groupId: null, status: 'active' });
  // A group that has been deleted would otherwise go on hiding everyone.
  const groupId = groups.some(({ id }) => id === filter.groupId) ? filter.groupId : null;
  const found = useMemo(() => filterStudents(students ?? [], { ...filter, groupId }), [students, filter, groupId]);
  const { student: wantedId } = useLocalSearchParams<{ student?: string }>();
  const shown = isWide ? (students?.find(({ id }) => id === wantedId) ?? found[0]) : undefined;
  const list = (
    <StudentList
      students={students}
      found={found}
      groups={groups}
      filter={{ ...filter, groupId }}
      onFilter={setFilter}
      selectedId={shown?.id}
      onOpen={(id) => (isWide ? router.setParams({ student: id }) : router.push(`/students/${id}`))}
    />
  );
  // An empty pane keeps the list its width while a search finds nobody.
  return (
    <SplitView
      list={list}
      detail={!!students?.length && <View style={{ flex: 1 }}>{shown && <StudentDetail id={shown.id} />}</View>}
    />
  );
}
