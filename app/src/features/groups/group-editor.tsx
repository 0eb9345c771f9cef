import { addGroup, deleteGroup, editGroup } from '@rollbook/client/groups/actions';
import { listGroups } from '@rollbook/client/groups/queries';
import { GROUP_COLORS, nextGroupColor } from '@rollbook/core/club/group-colors';
import { groups } from '@rollbook/core/tables/club';
import type { Group } from '@rollbook/core/tables/tables';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/buttons';
import { ColorField } from '../../ui/forms/color-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useClosingStep } from '../../ui/forms/use-closing-step';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { OwnerOnly, OwnersRow, useClub, useClubQuery } from '../club';

const LIST = '/club/groups';
const groupForm = groups.schema.omit(['id']);

function GroupEditor({ opened, color }: { opened?: Group; color: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const form = useSchemaForm(groupForm, { name: opened?.name ?? '', color });
  const closeWith = useClosingStep(form, LIST);
  const save = useSaveAndLeave(form, LIST, (details) =>
    opened ? editGroup(store, opened, details) : addGroup(store, details),
  );
  const remove = opened && (
    <IconButton
      label={t('groups.delete')}
      icon={Trash}
      tone="accent"
      onPress={() => closeWith(() => deleteGroup(store, opened.id), t('groups.deleted', { name: opened.name }))}
    />
  );
  return (
    <FormScreen title={t(opened ? 'groups.edit' : 'groups.add')} back={LIST} actions={remove} form={form} save={save}>
      <TextField control={form.control} name="name" label={t('groups.name')} autoFocus={!opened} />
      <ColorField control={form.control} name="color" label={t('groups.color')} palette={GROUP_COLORS} />
    </FormScreen>
  );
}

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const others = useClubQuery(listGroups);
  return (
    <OwnerOnly title={t('groups.add')} back={LIST}>
      {others && <GroupEditor color={nextGroupColor(others)} />}
    </OwnerOnly>
  );
}

export function EditGroupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnersRow table="groups" title={t('groups.edit')} back={LIST}>
      {(group) => <GroupEditor opened={group} color={group.color} />}
    </OwnersRow>
  );
}
