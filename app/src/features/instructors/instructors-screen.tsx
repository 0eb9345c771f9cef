import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { useClub } from '../club';
import { SyncBadge } from '../sync';
import { HandOverSection } from './hand-over-section';
import { InstructorRow } from './instructor-row';
import { OpenInvites } from './open-invites';
import { useInstructors } from './use-instructors';

export function InstructorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useClub();
  const instructors = useInstructors();
  return (
    <Screen title={t('instructors.title')} back="/club" actions={<SyncBadge />}>
      <Section note={t(`instructors.${role}Note`)}>
        {instructors?.map((instructor) => (
          <InstructorRow key={instructor.userId} instructor={instructor} />
        ))}
      </Section>
      {role === 'owner' && <OpenInvites />}
      {role === 'owner' && instructors && <HandOverSection instructors={instructors} />}
    </Screen>
  );
}
