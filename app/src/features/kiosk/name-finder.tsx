import { type NameFilter, NO_FILTER, OTHER_LETTERS } from '@rollbook/client/kiosk/names';
import { chunksOf } from '@rollbook/core/lists';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../ui/chips';
import { Column, Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { SearchBar } from '../../ui/search-bar';
import { useFontScale } from '../../ui/theme/font-scale';
import { space } from '../../ui/theme/tokens';

const LEAST_KEY_WIDTH = 44;

interface Props {
  letters: readonly string[];
  filter: NameFilter;
  onChange(filter: NameFilter): void;
}

/** Rows of equal length, as on a keyboard, so that no letter is left on a line of its own. */
function useKeysInRow(count: number): number {
  const room = useWindowDimensions().width - 2 * space.lg + space.xs;
  const mostInRow = Math.floor(room / (LEAST_KEY_WIDTH * useFontScale() + space.xs));
  return Math.ceil(count / Math.ceil(count / mostInRow));
}

export function NameFinder({ letters, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const keysInRow = useKeysInRow(letters.length);
  const rows = isWide ? [...chunksOf(letters, keysInRow)] : [letters];
  const keys = (
    <Column gap="xs" role="group" aria-label={t('kiosk.letters')}>
      {rows.map((row) => (
        <Row key={row[0]} gap="xs">
          {row.map((letter) => (
            <Chip
              key={letter}
              label={letter}
              aria-label={letter === OTHER_LETTERS ? t('kiosk.otherLetters') : undefined}
              selected={letter === filter.letter}
              style={isWide && styles.key}
              onPress={() => onChange(letter === filter.letter ? NO_FILTER : { ...NO_FILTER, letter })}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
  return (
    <>
      <SearchBar
        label={t('kiosk.search')}
        value={filter.search}
        onChange={(search) => onChange({ ...NO_FILTER, search })}
      />
      {isWide ? (
        keys
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          {keys}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, minWidth: 0, maxWidth: 2 * LEAST_KEY_WIDTH, paddingHorizontal: 0 },
});
