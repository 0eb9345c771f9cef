import { ALL_TIME, addMonths, type Month, yearOf } from '@rollbook/core/time/days';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button, IconButton } from '../buttons';
import { Chip } from '../chips';
import { Dialog } from '../feedback/dialog';
import { Row } from '../layout/stack';
import { Text } from '../text';
import { Field, type FieldProps } from './field';
import { PickerButton } from './picker-button';

interface PickerProps {
  id: string;
  title: string;
  value: Month | null;
  near: Month;
  optional?: boolean;
  onPick(month: Month | null): void;
  onClose(): void;
}

function MonthPicker({ id, title, value, near, optional, onPick, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(value ?? near));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  function pick(month: Month | null): void {
    onPick(month);
    onClose();
  }
  const actions = (
    <>
      {optional && <Button kind="quiet" label={t('payments.monthField.none')} onPress={() => pick(null)} />}
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog id={id} title={title} onClose={onClose} actions={actions}>
      <Row>
        <IconButton
          label={t('payments.monthField.previousYear')}
          icon={ChevronLeft}
          disabled={year <= yearOf(ALL_TIME.from)}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="figure" align="center" aria-live="polite" style={styles.year}>
          {year}
        </Text>
        <IconButton
          label={t('payments.monthField.nextYear')}
          icon={ChevronRight}
          disabled={year >= yearOf(ALL_TIME.to)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row wrap role="radiogroup" aria-label={String(year)}>
        {months.map((month) => (
          <View key={month} style={styles.month}>
            <Chip
              role="radio"
              isFinal
              label={format.monthName(month, 'short')}
              selected={month === value}
              onPress={() => pick(month)}
            />
          </View>
        ))}
      </Row>
    </Dialog>
  );
}

/** While the field is empty, its picker opens on the year of `near`. */
export function MonthField<Values extends FieldValues>({
  near,
  ...props
}: FieldProps<Values> & { near: Month }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pickerId = useId();
  const [isOpen, setOpen] = useState(false);
  const nothing = props.optional ? t('payments.monthField.none') : null;
  return (
    <Field<Values, Month> {...props}>
      {({ value, onChange, aria }) => (
        <>
          <PickerButton
            shown={value ? format.month(value) : nothing}
            icon={Calendar}
            aria={aria}
            isOpen={isOpen}
            pickerId={pickerId}
            onPress={() => setOpen(true)}
          />
          {isOpen && (
            <MonthPicker
              id={pickerId}
              title={props.label}
              value={value}
              near={near}
              optional={props.optional}
              onPick={onChange}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  year: { flex: 1 },
  month: { flexBasis: '30%', flexGrow: 1 },
});
