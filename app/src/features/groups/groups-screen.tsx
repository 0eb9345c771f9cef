import { countGroupMembers, listGroups } from '@rollbook/client/groups/queries';
import { sharingAName } from '@rollbook/core/club/unique-names';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Tag } from '../../ui/chips';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Swatch } from '../../ui/forms/color-field';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClub, useClubQuery } from '../club';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { role } = useClub();
  const isOwner = role === 'owner';
  const groups = useClubQuery(listGroups);
  const members = useClubQuery(countGroupMembers);
  const namesakes = sharingAName(groups ?? []);
  const add = { icon: Plus, label: t('groups.add'), onPress: () => router.push('/club/groups/new') };
  return (
    <Screen title={t('groups.title')} back="/club" footer={isOwner && !!groups?.length && <Button {...add} />}>
      {groups?.length === 0 && (
        <EmptyState
          icon={Users}
          title={t('groups.empty.title')}
          message={t(`groups.empty.${role}`)}
          action={isOwner ? add : undefined}
        />
      )}
      {members && !!groups?.length && (
        <Section note={isOwner ? undefined : t('settings.ownerChanges')}>
          {groups.map(({ id, name, color }) => (
            <ListRow
              key={id}
              leading={<Swatch color={color} />}
              title={name}
              subtitle={t('groups.students', { count: members[id] ?? 0 })}
              trailing={namesakes.has(id) && <Tag tone="caution" label={t('belts.sameName.flag')} />}
              chevron={isOwner}
              onPress={isOwner ? () => router.push(`/club/groups/${id}`) : undefined}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
