import { INVITE_PATH } from '@rollbook/core/sync/invite-link';
import { usePathname } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';

/** Tells someone who opened an invite's link why they are asked to sign in. */
export function InvitedBanner(): ReactNode {
  const { t } = useTranslation();
  return usePathname() === INVITE_PATH && <Banner tone="good" icon={Ticket} message={t('club.join.signInFirst')} />;
}
