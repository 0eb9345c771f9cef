import { DAYS_KEPT } from '@rollbook/client/deleted/expiry';
import { type DeletedKind, listDeleted } from '@rollbook/client/deleted/queries';
import { mayWrite } from '@rollbook/core/tables/tables';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { DeletedRow } from './deleted-row';

const MORE_AT_ONCE = 50;

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useClub();
  const [most, setMost] = useState<Partial<Record<DeletedKind, number>>>({});
  const pages = useClubQuery(listDeleted, most);
  const intro = t('deleted.intro', { days: DAYS_KEPT });
  return (
    <Screen title={t('deleted.title')} back="/club">
      {pages?.length === 0 && <EmptyState icon={Trash} title={t('deleted.empty')} message={intro} />}
      {!!pages?.length && (
        <Column padded>
          <Text tone="muted">{intro}</Text>
        </Column>
      )}
      {pages?.map(({ kind, latest, hasMore }) => {
        const title = t(`deleted.kinds.${kind}`);
        const mayRestore = mayWrite(role, kind);
        return (
          <Section key={kind} title={title} note={mayRestore ? undefined : t('deleted.ownerRestores')}>
            {latest.map((deleted) => (
              <DeletedRow key={deleted.row.id} deleted={deleted} mayRestore={mayRestore} />
            ))}
            {hasMore && (
              <Button
                kind="quiet"
                label={t('deleted.more')}
                aria-label={t('deleted.moreOf', { kind: title })}
                onPress={() => setMost({ ...most, [kind]: latest.length + MORE_AT_ONCE })}
              />
            )}
          </Section>
        );
      })}
    </Screen>
  );
}
