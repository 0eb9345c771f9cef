import { router, useLocalSearchParams } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useDevice, useDeviceState } from '../account';
import { JoinForm } from './join-club-screen';

/** Where an invite's link leads. The code stays in the address until it is used, so a reload does not lose it. */
export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  const device = useDevice();
  const { user, open, course } = useDeviceState();
  const home = open ? '/' : '/my-clubs';
  // Whoever signs in here came to join a club, not to upload their own.
  useEffect(() => {
    if (user && course === 'connecting') device.choose('signIn');
  }, [device, user, course]);

  if (user) return <JoinForm key={code} linkedCode={code} back={home} onJoined={() => router.replace('/')} />;
  return (
    <Screen title={t('club.join.invitedTitle')} back={home}>
      <EmptyState
        icon={Ticket}
        title={t('club.join.needsAccount')}
        message={t('club.join.clubsStay')}
        action={{ label: t('club.join.signIn'), onPress: () => device.choose('connecting') }}
      />
    </Screen>
  );
}
