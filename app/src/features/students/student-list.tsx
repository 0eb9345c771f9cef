import type { DirectoryEntry } from '@rollbook/client/students/queries';
import { filterStudents, type StudentFilter } from '@rollbook/core/students/filter';
import { useRouter } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { List } from '../../ui/lists/list';
import { SearchBar } from '../../ui/search-bar';
import { TARGET } from '../../ui/theme/tokens';
import { useClub } from '../club';
import { type FilterProps, StudentFilters } from './student-filters';
import { StudentLinks } from './student-links';
import { StudentRow } from './student-row';

interface Props extends FilterProps {
  students: readonly DirectoryEntry[] | undefined;
  found: readonly DirectoryEntry[];
  selectedId: string | undefined;
  onOpen(id: string): void;
}

function NoMatch({ students = [], filter, onFilter }: Pick<Props, 'students' | 'filter' | 'onFilter'>): ReactElement {
  const { t } = useTranslation();
  const query = filter.query.trim();
  const everyone: StudentFilter = { query, groupId: null, status: 'any' };
  return filterStudents(students, everyone).length > 0 ? (
    <EmptyState
      icon={Search}
      title={t('students.noMatch.filtered')}
      message={t('students.noMatch.others')}
      action={{ label: t('students.noMatch.showAll'), onPress: () => onFilter(everyone) }}
    />
  ) : (
    <EmptyState icon={Search} title={t('students.noMatch.title', { query })} message={t('students.noMatch.message')} />
  );
}

export function StudentList({ students, found, groups, filter, onFilter, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isWide = useIsWide();
  const { role } = useClub();
  // The links are counted once the list is drawn, and stand where they move neither a row nor the Add button.
  const links = useDeferredValue(!!students, false) && <StudentLinks />;
  const title = t('students.title');
  const add = { label: t('students.add'), icon: Plus, onPress: () => router.push('/students/new') };
  const importList = {
    label: t('importing.fromStudents'),
    icon: FileInput,
    onPress: () => router.push('/club/import'),
  };

  if (!students?.length) {
    return (
      <Screen title={title} width="full">
        {students && (
          <EmptyState
            icon={Users}
            title={t('students.empty.title')}
            message={t('students.empty.message')}
            action={add}
            otherAction={role === 'owner' ? importList : undefined}
          />
        )}
      </Screen>
    );
  }

  const total = filterStudents(students, { ...filter, query: '', groupId: null }).length;
  return (
    <Screen
      title={title}
      subtitle={
        found.length < total
          ? t('students.found', { found: found.length, total })
          : t('students.count', { count: total })
      }
      width="full"
      scroll={false}
      toolbar={
        <>
          <SearchBar
            label={t('students.search')}
            value={filter.query}
            onChange={(query) => onFilter({ ...filter, query })}
            onSubmit={() => filter.query && found[0] && onOpen(found[0].id)}
          />
          <StudentFilters groups={groups} filter={filter} onFilter={onFilter} />
        </>
      }
      actions={isWide && <Button {...add} />}
      footer={
        <Row>
          <View style={styles.links}>{links}</View>
          {!isWide && <IconButton {...add} filled />}
        </Row>
      }
    >
      <List
        data={found}
        startsOverOn={JSON.stringify(filter)}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StudentRow
            student={item}
            groups={groups}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        ListEmptyComponent={<NoMatch students={students} filter={filter} onFilter={onFilter} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { flex: 1, minHeight: TARGET } });
