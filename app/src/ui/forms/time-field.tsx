import type { Time } from '@rollbook/core/time/days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';
import { Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';
import { usePickerLocale } from './picker-locale';

const twoDigits = (number: number): string => String(number).padStart(2, '0');

export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = usePickerLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field<Values, Time> {...props}>
      {({ value, onChange, aria }) => (
        <>
          <PickerButton
            shown={value && format.time(value)}
            icon={Clock}
            aria={aria}
            isOpen={isOpen}
            onPress={() => setOpen(true)}
          />
          {isOpen && (
            <TimePickerModal
              visible
              locale={locale}
              label={props.label}
              cancelLabel={t('common.cancel')}
              confirmLabel={t('common.done')}
              use24HourClock={format.uses24Hours}
              {...(value && { hours: Number(value.slice(0, 2)), minutes: Number(value.slice(3)) })}
              onDismiss={() => setOpen(false)}
              onConfirm={({ hours, minutes }) => {
                setOpen(false);
                onChange(`${twoDigits(hours % 24)}:${twoDigits(minutes)}`);
              }}
            />
          )}
        </>
      )}
    </Field>
  );
}
