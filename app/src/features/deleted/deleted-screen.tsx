import { DAYS_KEPT } from '@rollbook/client/deleted/expiry';
import { batchKey, type Extent, listDeleted, SHOWN_AT_FIRST } from '@rollbook/client/deleted/queries';
import { mayWrite } from '@rollbook/core/tables/tables';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Text } from '../../ui/text';
import { useClub, useClubQuery } from '../club';
import { DeletedRow } from './deleted-row';

const MORE_AT_ONCE = 50;

export function DeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useClub();
  const [extent, setExtent] = useState<Extent>({});
  const pages = useClubQuery(listDeleted, extent);
  const extend = (key: string): void => setExtent({ ...extent, [key]: (extent[key] ?? SHOWN_AT_FIRST) + MORE_AT_ONCE });
  const intro = t('deleted.intro', { days: DAYS_KEPT });
  return (
    <Screen title={t('deleted.title')} back="/club">
      {pages?.length === 0 && <EmptyState icon={Trash} title={t('deleted.empty')} message={intro} />}
      {!!pages?.length && <Text tone="muted">{intro}</Text>}
      {pages?.map(({ kind, latest, hasEarlier }) => {
        const title = t(`deleted.kinds.${kind}`);
        const mayRestore = mayWrite(role, kind);
        return (
          <Section key={kind} title={title} note={mayRestore ? undefined : t('deleted.ownerRestores')}>
            {latest.map((deleted) => (
              <Fragment key={deleted.row.id}>
                <DeletedRow deleted={deleted} mayRestore={mayRestore} />
                {deleted.isLastShown && (
                  <ListRow
                    icon={Ellipsis}
                    title={t('deleted.moreTogether')}
                    onPress={() => extend(batchKey(kind, deleted.removedAt))}
                  />
                )}
              </Fragment>
            ))}
            {hasEarlier && (
              <Button
                kind="quiet"
                label={t('deleted.earlier')}
                aria-label={t('deleted.earlierOf', { kind: title })}
                onPress={() => extend(kind)}
              />
            )}
          </Section>
        );
      })}
    </Screen>
  );
}
