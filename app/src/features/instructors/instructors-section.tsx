import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import { InviteButton } from './invite-button';
import { useInstructors } from './use-instructors';

/** The Club tab's way to the instructors, with its main action. */
export function InstructorsSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useClub();
  const names = useInstructors()?.map(({ name }) => name) ?? [];
  return (
    <Column gap="md">
      <Section title={t('instructors.heading')}>
        <ListRow
          icon={Users}
          title={t('instructors.title')}
          subtitle={format.list(names)}
          chevron
          onPress={() => router.push('/club/instructors')}
        />
      </Section>
      {role === 'owner' && <InviteButton />}
    </Column>
  );
}
