import type { ListedStudent } from '@rollbook/client/students/queries';
import { fullName, searchByName } from '@rollbook/core/students/names';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button, Fab } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { List } from '../../ui/lists/list';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { SearchBar } from '../../ui/search-bar';

interface Props {
  students: ListedStudent[] | undefined;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function StudentList({ students, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchByName(students ?? [], query, fullName), [students, query]);
  const title = t('students.title');
  const add = { label: t('students.add'), icon: Plus, onPress: () => router.push('/students/new') };

  if (!students?.length) {
    return (
      <Screen title={title} width="full">
        {students && (
          <EmptyState
            icon={Users}
            title={t('students.empty.title')}
            message={t('students.empty.message')}
            action={add}
          />
        )}
      </Screen>
    );
  }

  const total = students.length;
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
        <SearchBar
          label={t('students.search')}
          value={query}
          onChange={setQuery}
          onSubmit={() => query && found[0] && onOpen(found[0].id)}
        />
      }
      actions={isWide && <Button {...add} />}
      fab={!isWide && <Fab {...add} />}
    >
      <List
        data={found}
        startsOverOn={query}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            title={fullName(item)}
            subtitle={t('students.joined', { day: format.day(item.joinedOn) })}
            leading={<Monogram name={fullName(item)} />}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={t('students.noMatch.title', { query: query.trim() })}
            message={t('students.noMatch.message')}
          />
        }
      />
    </Screen>
  );
}
