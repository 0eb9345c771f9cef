import { CURRENCIES } from '@rollbook/core/money/currencies';
import { WEEKDAYS } from '@rollbook/core/time/days';
import { timeZonesNames } from '@vvo/tzdb';
import { type ReactElement, useMemo } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { FieldProps } from '../../ui/forms/field';
import { SelectField } from '../../ui/forms/select-field';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

export const zoneName = (zone: string): string => zone.replaceAll('_', ' ');

export function CurrencyField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useMemo(
    () =>
      CURRENCIES.map((code) => {
        const name = format.currencyName(code);
        return { value: code, label: name ? t('club.create.currencyOption', { code, name }) : code };
      }),
    [t, format],
  );
  return <SelectField {...field} label={t('club.create.currency')} options={options} />;
}

export function TimeZoneField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const chosen: string = useWatch({ control: field.control, name: field.name });
  // A device may know its zone by an older name than the list does.
  const options = [...new Set([chosen, ...timeZonesNames])].map((zone) => ({ value: zone, label: zoneName(zone) }));
  return (
    <SelectField {...field} label={t('club.create.timeZone')} hint={t('club.create.timeZoneHint')} options={options} />
  );
}

export function WeekStartField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const options = WEEKDAYS.map((value) => ({ value, label: format.weekday(value, 'long') }));
  return <SelectField {...field} label={t('settings.weekStart')} options={options} />;
}
