import { type NameFilter, NO_FILTER } from '@rollbook/client/kiosk/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../ui/chips';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { SearchBar } from '../../ui/search-bar';

interface Props {
  letters: readonly string[];
  filter: NameFilter;
  onChange(filter: NameFilter): void;
}

export function NameFinder({ letters, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const keys = (
    <Row gap="xs" wrap={isWide} role="group" aria-label={t('kiosk.letters')}>
      {letters.map((letter) => (
        <Chip
          key={letter}
          label={letter}
          selected={letter === filter.letter}
          onPress={() => onChange(letter === filter.letter ? NO_FILTER : { ...NO_FILTER, letter })}
        />
      ))}
    </Row>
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
