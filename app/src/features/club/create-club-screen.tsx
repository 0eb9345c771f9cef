import { CURRENCIES } from '@rollbook/core/money/currencies';
import { newClubRequest } from '@rollbook/core/sync/requests';
import { timeZonesNames } from '@vvo/tzdb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceRegion } from '../../platform/region';
import { Chip } from '../../ui/chips';
import { FormScreen } from '../../ui/forms/form-screen';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Column, Row } from '../../ui/layout/stack';
import { useDevice } from '../account';
import { useLikelyName, YourNameField } from './your-name-field';

const SPORTS = ['bjj', 'judo', 'karate', 'taekwondo'] as const;
const newClub = newClubRequest.omit(['id']);

export function CreateClubScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [{ currency, timeZone, weekStart }] = useState(deviceRegion);
  const form = useSchemaForm(newClub, { name: '', sport: '', currency, timeZone, displayName: useLikelyName() });
  const save = useSave(form, (details) => device.clubs.create({ ...details, weekStart }));
  const { control } = form;
  const currencies = CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: t('club.create.currencyOption', { code, name }),
  }));
  // A device may know its zone by an older name than the list does.
  const zones = [...new Set([timeZone, ...timeZonesNames])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));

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
          {SPORTS.map((key) => t(`club.create.sports.${key}`)).map((sport) => (
            <Chip
              key={sport}
              label={sport}
              onPress={() => form.setValue('sport', sport, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <YourNameField control={control} name="displayName" />
      <SelectField control={control} name="currency" label={t('club.create.currency')} options={currencies} />
      <SelectField
        control={control}
        name="timeZone"
        label={t('club.create.timeZone')}
        hint={t('club.create.timeZoneHint')}
        options={zones}
      />
    </FormScreen>
  );
}
