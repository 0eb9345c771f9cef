import { possibleRelatives, type Relative } from '@rollbook/client/families/queries';
import { searchByName } from '@rollbook/core/students/names';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Column } from '../../ui/layout/stack';
import { List } from '../../ui/lists/list';
import { ListRow } from '../../ui/lists/list-row';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { useClubQuery } from '../club';
import { useStudentName } from '../namesakes';

interface Props {
  studentId: string;
  otherAction?: ReactNode;
  onPick(relative: Relative): void;
  onClose(): void;
}

/** The club's other students, those most likely of this one's family first. */
export function RelativePicker({ studentId, otherAction, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const { locale } = useFormat();
  const [query, setQuery] = useState('');
  const relatives = useClubQuery(possibleRelatives, studentId, locale);
  const found = searchByName(relatives ?? [], query, ({ name, family }) => `${name} ${family?.payerName ?? ''}`);
  const aboutOf = ({ likeness, family }: Relative): string =>
    [
      ...(likeness ? [t(`families.likeness.${likeness}`)] : []),
      ...(family ? [t('families.paidBy', { name: family.payerName })] : []),
    ].join(t('payments.separator'));
  const actions = (
    <>
      {otherAction}
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('families.choose')} scroll={false} onClose={onClose} actions={actions}>
      <Column padded gap="lg" style={{ paddingTop: 0 }}>
        <SearchBar label={t('common.search')} value={query} onChange={setQuery} />
        {relatives && found.length === 0 && <Text tone="muted">{t('common.noMatches')}</Text>}
      </Column>
      <List
        startsOverOn={query}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow title={nameOf(item)} subtitle={aboutOf(item)} onPress={() => onPick(item)} />
        )}
      />
    </Dialog>
  );
}
