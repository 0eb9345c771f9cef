import { searchByName } from '@rollbook/core/students/names';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/lists/list-row';
import { useRowStyle } from '../../ui/lists/row-style';
import { SearchBar } from '../../ui/search-bar';

const STEP = 50;
const SEARCHABLE_FROM = 20;

interface Props<Item> {
  items: readonly Item[];
  first?: number;
  keyOf(item: Item): string | number;
  search?: { label: string; nameOf(item: Item): string };
  children(item: Item): ReactElement;
}

/** The first few of any number of rows, and more on request. */
export function ShortList<Item>({ items, first = 5, keyOf, search, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowStyle = useRowStyle();
  const [limit, setLimit] = useState(first);
  const [query, setQuery] = useState('');
  const found = search && query ? searchByName(items, query, search.nameOf) : items;
  // "Show more" takes a row itself, so it never hides just one.
  const shown = found.length > limit + 1 ? found.slice(0, limit) : found;
  return (
    <>
      {search && (items.length >= SEARCHABLE_FROM || query !== '') && (
        <View style={rowStyle}>
          <View style={{ flex: 1 }}>
            <SearchBar label={search.label} value={query} onChange={setQuery} />
          </View>
        </View>
      )}
      {shown.map((item) => (
        <Fragment key={keyOf(item)}>{children(item)}</Fragment>
      ))}
      {found.length === 0 && <ListRow tone="muted" title={t('common.noMatches')} />}
      {shown.length < found.length && (
        <ListRow
          tone="accent"
          title={t('importing.showMore', { rest: format.number(found.length - shown.length) })}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
