import { searchByName } from '@rollbook/core/students/names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../buttons';
import { Dialog } from '../feedback/dialog';
import { Row } from '../layout/stack';
import { List } from '../lists/list';
import { SearchBar } from '../search-bar';
import { Text } from '../text';
import { space, type Tone } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface Bar {
  id: string;
  name: string;
  value: number;
}

interface Props {
  title: string;
  nameHeading: string;
  valueHeading: string;
  tone: Tone;
  /** The longest first. */
  bars: readonly Bar[];
  /** For values other than plain counts. */
  formatValue?(value: number): string;
}

const FIRST_BARS = 7;
const CHARACTER_WIDTH = 10;

function BarRow({ bar, list: { bars, tone, formatValue } }: { bar: Bar; list: Props }): ReactElement {
  const colors = useColors();
  const { number } = useFormat();
  const textOf = formatValue ?? number;
  const longest = bars[0]?.value ?? 0;
  const share = bar.value > 0 ? bar.value / longest : 0;
  // Every row leaves the same room for its figure, so that the bars keep one scale.
  const minWidth = Math.max(44, textOf(longest).length * CHARACTER_WIDTH);
  return (
    <Row role="row" gap="md" style={styles.row}>
      <View role="rowheader" style={styles.name}>
        <Text variant="small">{bar.name}</Text>
        <View style={{ backgroundColor: colors.soft.muted }}>
          <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[tone] }]} />
        </View>
      </View>
      <Text role="cell" variant="figure" align="right" style={{ minWidth }}>
        {textOf(bar.value)}
      </Text>
    </Row>
  );
}

function Headings({ nameHeading, valueHeading }: Props): ReactElement {
  return (
    <Row role="row" style={styles.headings}>
      {[nameHeading, valueHeading].map((heading) => (
        <Text key={heading} role="columnheader" variant="small" tone="muted">
          {heading}
        </Text>
      ))}
    </Row>
  );
}

function AllBars({ list, onClose }: { list: Props; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Dialog
      title={list.title}
      scroll={false}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.close')} onPress={onClose} />}
    >
      <View style={styles.search}>
        <SearchBar label={t('common.search')} value={query} onChange={setQuery} />
      </View>
      <View role="table" aria-label={list.title} style={styles.all}>
        <List
          data={searchByName(list.bars, query, ({ name }) => name)}
          startsOverOn={query}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BarRow bar={item} list={list} />}
          contentContainerStyle={styles.allRows}
          ListHeaderComponent={<Headings {...list} />}
          ListEmptyComponent={<Text tone="muted">{t('common.noMatches')}</Text>}
        />
      </View>
    </Dialog>
  );
}

/** A ranking that is its own table. It shows its head, and the rest in a list that can be searched. */
export function BarList(list: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <View role="table" aria-label={list.title}>
        <Headings {...list} />
        {list.bars.slice(0, FIRST_BARS).map((bar) => (
          <BarRow key={bar.id} bar={bar} list={list} />
        ))}
      </View>
      {list.bars.length > FIRST_BARS && (
        <Button kind="quiet" label={t('charts.showAll', { count: list.bars.length })} onPress={() => setOpen(true)} />
      )}
      {isOpen && <AllBars list={list} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'space-between' },
  row: { paddingVertical: space.xs, alignItems: 'flex-end' },
  name: { flex: 1, gap: 2, paddingBottom: space.xs },
  bar: { height: 6 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  all: { flex: 1 },
  allRows: { paddingHorizontal: space.lg },
});
