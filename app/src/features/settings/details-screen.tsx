import { editClub } from '@rollbook/client/club/edit-club';
import { clubs } from '@rollbook/core/tables/club';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSaveAndLeave } from '../../ui/forms/use-save-and-leave';
import { OwnerOnly, useClub } from '../club';
import { TimeZoneField, WeekStartField } from './club-fields';

const detailsForm = clubs.schema.pick(['name', 'sport', 'timeZone', 'weekStart']);

export function ClubDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, club } = useClub();
  const [opened] = useState(club);
  const { name, sport, timeZone, weekStart } = opened;
  const form = useSchemaForm(detailsForm, { name, sport, timeZone, weekStart });
  const save = useSaveAndLeave(form, '/club', (details) => editClub(store, opened, details));
  const { control } = form;
  const place = { title: t('settings.detailsTitle'), back: '/club' };
  return (
    <OwnerOnly {...place}>
      <FormScreen {...place} form={form} save={save}>
        <TextField control={control} name="name" label={t('club.create.name')} autoCapitalize="words" />
        <TextField control={control} name="sport" label={t('club.create.sport')} autoCapitalize="words" />
        <TimeZoneField control={control} name="timeZone" />
        <WeekStartField control={control} name="weekStart" />
      </FormScreen>
    </OwnerOnly>
  );
}
