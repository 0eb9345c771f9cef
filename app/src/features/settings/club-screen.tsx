import { listInstructors } from '@rollbook/client/club/instructors';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui/chips';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { Fact } from '../../ui/lists/fact';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { SignOutRow, useDevice, useDeviceState } from '../account';
import { useClub, useClubQuery } from '../club';
import { SyncBadge } from '../sync';
import { InviteButton } from './invite-button';

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useDeviceState();
  const { club, role, userId } = useClub();
  const instructors = useClubQuery(listInstructors);
  const attempt = useAttempt();
  return (
    <Screen title={club.name} subtitle={club.sport} actions={<SyncBadge />}>
      <Column gap="md">
        <Section
          title={t('club.instructors.title')}
          note={role === 'owner' ? undefined : t('club.instructors.ownerInvites')}
        >
          {instructors?.map((instructor) => {
            const name = instructor.displayName ?? user?.email ?? '';
            return (
              <ListRow
                key={instructor.userId}
                leading={<Monogram name={name} />}
                title={name}
                subtitle={t(`club.roles.${instructor.role}`)}
                trailing={instructor.userId === userId && <Tag label={t('club.instructors.you')} />}
              />
            );
          })}
        </Section>
        {role === 'owner' && <InviteButton />}
      </Column>
      <Section title={t('club.details')}>
        <Fact icon={Coins} label={t('club.create.currency')} value={club.currency} />
        <Fact icon={Globe} label={t('club.create.timeZone')} value={club.timeZone.replaceAll('_', ' ')} />
      </Section>
      <Section title={t('account.title')}>
        <ListRow
          icon={ArrowLeftRight}
          title={t('club.switch')}
          chevron
          onPress={() => attempt(() => device.clubs.close())}
        />
        <SignOutRow />
      </Section>
    </Screen>
  );
}
