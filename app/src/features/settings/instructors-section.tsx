import { listInstructors } from '@rollbook/client/club/instructors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui/chips';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { useDeviceState } from '../account';
import { useClub, useClubQuery } from '../club';
import { InviteButton } from './invite-button';

export function InstructorsSection(): ReactElement {
  const { t } = useTranslation();
  const { user } = useDeviceState();
  const { role, userId } = useClub();
  const instructors = useClubQuery(listInstructors);
  return (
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
  );
}
