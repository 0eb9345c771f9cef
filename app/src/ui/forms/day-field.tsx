import { ALL_TIME, at, type Day, yearOf } from '@rollbook/core/time/days';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../buttons';
import { Row } from '../layout/stack';
import { Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';
import { usePickerLocale } from './picker-locale';

// The picker speaks in the device's own Dates. Noon exists on every day, whatever the clocks do.
const toDate = (day: Day): Date => new Date(at(day, '12:00'));
const toDay = (date: Date): Day =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DayField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = usePickerLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field<Values, Day> {...props}>
      {({ value, onChange, aria }) => (
        <Row gap="xs">
          <PickerButton
            shown={value && format.day(value)}
            icon={Calendar}
            aria={aria}
            isOpen={isOpen}
            onPress={() => setOpen(true)}
          />
          {props.optional && value && (
            <IconButton
              label={t('common.clearField', { label: props.label })}
              icon={X}
              tone="muted"
              onPress={() => onChange(null)}
            />
          )}
          {isOpen && (
            <DatePickerModal
              visible
              mode="single"
              locale={locale}
              label={props.label}
              date={value ? toDate(value) : undefined}
              startYear={yearOf(ALL_TIME.from)}
              endYear={yearOf(ALL_TIME.to)}
              onDismiss={() => setOpen(false)}
              onConfirm={({ date }) => {
                setOpen(false);
                if (date) onChange(toDay(date));
              }}
            />
          )}
        </Row>
      )}
    </Field>
  );
}
