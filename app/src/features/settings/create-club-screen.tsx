import { SPORT_TEMPLATES, SPORTS } from '@rollbook/core/belts/templates';
import { searchByName } from '@rollbook/core/students/names';
import { newClubRequest } from '@rollbook/core/sync/requests';
import { clubs } from '@rollbook/core/tables/club';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { templatePlan } from '../../i18n/belt-templates';
import { deviceRegion } from '../../platform/region';
import { Chip } from '../../ui/chips';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useOnce } from '../../ui/forms/use-once';
import { useSave } from '../../ui/forms/use-save';
import { Column, Row } from '../../ui/layout/stack';
import { useDevice } from '../account';
import { TemplateField, templateChoice } from '../belts';
import { useLikelyName, YourNameField } from '../club';
import { CurrencyField, TimeZoneField, WeekStartField } from './club-fields';

const newClub = newClubRequest.omit(['id']).shape({ weekStart: clubs.fields.weekStart, template: templateChoice });

export function CreateClubScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [region] = useState(deviceRegion);
  const form = useSchemaForm(newClub, { name: '', sport: '', template: null, displayName: useLikelyName(), ...region });
  const create = useOnce(({ template, ...details }: InferType<typeof newClub>) =>
    device.clubs.create({
      ...details,
      belts: template ? templatePlan(t, template) : { name: details.sport, ranks: [] },
    }),
  );
  const save = useSave(form, create);
  const { control } = form;
  const sports = SPORTS.map((key) => ({ key, name: t(`club.create.sports.${key}`) }));
  const typedSport = useWatch({ control, name: 'sport' });
  const likelySports = typedSport ? searchByName(sports, typedSport, ({ key, name }) => `${name} ${key}`) : [];

  return (
    <FormScreen
      title={t('club.create.title')}
      back="/my-clubs"
      form={form}
      save={save}
      saveLabel={t('club.create.title')}
    >
      <TextField control={control} name="name" label={t('club.create.name')} autoCapitalize="words" autoFocus />
      <Column gap="sm">
        <TextField control={control} name="sport" label={t('club.create.sport')} autoCapitalize="words" />
        <Row wrap>
          {sports.map(({ key, name }) => (
            <Chip
              key={key}
              label={name}
              onPress={() => form.setValue('sport', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <TemplateField
        control={control}
        name="template"
        label={t('belts.title')}
        optional
        likely={likelySports.flatMap(({ key }) => SPORT_TEMPLATES[key])}
      />
      <CurrencyField control={control} name="currency" />
      <TimeZoneField control={control} name="timeZone" />
      <WeekStartField control={control} name="weekStart" />
      <YourNameField control={control} name="displayName" />
    </FormScreen>
  );
}
