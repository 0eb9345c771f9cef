import type { KnownClub } from '@rollbook/client/account/catalogue';
import { catalogueOf } from '@rollbook/client/account/device-state';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { AccountRow, RestoreRow, SignOutRow, useDevice, useDeviceState } from '../account';
import { LocalClubsScreen, LocalClubsSection } from './local-clubs';
import { LostClubNotice } from './lost-club-notice';
import { MakeRoomDialog } from './make-room-dialog';
import { useClubListing } from './use-club-listing';

const HALF = { flexGrow: 1, flexBasis: 220 };

export function ClubPickerScreen(): ReactElement {
  return useDeviceState().user ? <AccountsClubsScreen /> : <LocalClubsScreen />;
}

function AccountsClubsScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const device = useDevice();
  const { clubs, lost } = catalogueOf(useDeviceState());
  const listing = useClubListing();
  const attempt = useAttempt();
  const [waitingForRoom, setWaitingForRoom] = useState<{ step(): void }>();
  const sorted = [...clubs].sort((one, other) => one.name.localeCompare(other.name, locale));

  const withRoom = (step: () => void): void => (device.clubs.isFull ? setWaitingForRoom({ step }) : step());

  function open({ id, file }: KnownClub): void {
    const step = (): void => void attempt(() => device.clubs.open(id));
    if (file) step();
    else withRoom(step);
  }

  const footer = (
    <Row wrap>
      <Button
        kind={clubs.length > 0 ? 'secondary' : 'primary'}
        icon={Plus}
        label={t('club.create.title')}
        style={HALF}
        onPress={() => withRoom(() => router.push('/my-clubs/new'))}
      />
      <Button
        kind="secondary"
        icon={KeyRound}
        label={t('club.join.title')}
        style={HALF}
        onPress={() => withRoom(() => router.push('/my-clubs/join'))}
      />
    </Row>
  );

  return (
    <Screen title={t('club.picker.title')} footer={footer}>
      {lost.map((club) => (
        <LostClubNotice key={club.id} club={club} />
      ))}
      {listing.status === 'failed' && (
        <Banner
          tone="caution"
          message={t('club.picker.notListed')}
          action={{ label: t('common.retry'), onPress: listing.retry }}
        />
      )}
      {clubs.length > 0 ? (
        <Section>
          {sorted.map((club) => {
            const role = t(`club.roles.${club.role}`);
            return (
              <ListRow
                key={club.id}
                leading={<Monogram name={club.name} size={44} />}
                title={club.name}
                subtitle={club.file ? t('club.picker.onDevice', { role }) : role}
                chevron
                onPress={() => open(club)}
              />
            );
          })}
        </Section>
      ) : listing.status === 'loading' ? (
        <ProgressBar label={t('club.picker.loading')} />
      ) : (
        lost.length === 0 && (
          <EmptyState icon={BookOpen} title={t('club.picker.emptyTitle')} message={t('club.picker.emptyMessage')} />
        )
      )}
      <LocalClubsSection />
      <Section>
        <RestoreRow />
      </Section>
      <Section title={t('account.title')}>
        <AccountRow />
        <SignOutRow />
      </Section>
      {waitingForRoom && (
        <MakeRoomDialog
          clubs={sorted.filter(({ file }) => file)}
          onRoom={waitingForRoom.step}
          onClose={() => setWaitingForRoom(undefined)}
        />
      )}
    </Screen>
  );
}
