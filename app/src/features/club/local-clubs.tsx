import { localCatalogueOf } from '@rollbook/client/account/device-state';
import { DEMO_CLUB_ID } from '@rollbook/client/account/reach';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { RestoreRow, useDevice, useDeviceState } from '../account';

/** "Your clubs" for someone with no account. */
export function LocalClubsScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const isEmpty = localCatalogueOf(useDeviceState()).clubs.length === 0;
  const footer = (
    <>
      <Button
        kind={isEmpty ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('club.create.title')}
        onPress={() => router.push('/my-clubs/new')}
      />
      <Button kind="quiet" label={t('start.otherWays')} onPress={() => device.choose('signIn')} />
    </>
  );
  return (
    <Screen title={t('club.picker.title')} footer={footer}>
      {isEmpty && <EmptyState icon={BookOpen} title={t('club.picker.emptyTitle')} message={t('start.emptyMessage')} />}
      <LocalClubsSection />
      <Section>
        <RestoreRow />
      </Section>
    </Screen>
  );
}

export function LocalClubsSection(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const attempt = useAttempt();
  const clubs = localCatalogueOf(useDeviceState()).clubs.filter(({ isUnfinished }) => !isUnfinished);
  if (clubs.length === 0) return null;
  return (
    <Section title={t('start.onlyHere')}>
      {clubs.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<Monogram name={name} size={44} />}
          title={name}
          subtitle={id === DEMO_CLUB_ID ? t('start.demo.mark') : undefined}
          chevron
          onPress={() => attempt(() => device.localClubs.open(id))}
        />
      ))}
    </Section>
  );
}
