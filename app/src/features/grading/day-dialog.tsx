import { gradingDayForm } from '@rollbook/core/grading/forms';
import type { Day } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/feedback/banner';
import { DayField } from '../../ui/forms/day-field';
import { FormDialog } from '../../ui/forms/form-dialog';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';

interface Props {
  title: string;
  hint: string;
  likelyDay: Day;
  warningFor?(date: Day): string | undefined;
  submitLabel: string;
  onSubmit(date: Day): Promise<void>;
  onClose(): void;
}

/** Asks for the day of a grading. */
export function DayDialog({ title, hint, likelyDay, warningFor, submitLabel, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(gradingDayForm, { date: likelyDay });
  const save = useSave(form, ({ date }) => onSubmit(date).then(onClose));
  const typedDay = useWatch({ control: form.control, name: 'date' });
  const warning = typedDay && warningFor?.(typedDay);
  return (
    <FormDialog title={title} save={save} saveLabel={submitLabel} onClose={onClose}>
      <DayField control={form.control} name="date" label={t('promotions.fields.date')} hint={hint} />
      {warning ? <Banner tone="caution" message={warning} /> : null}
    </FormDialog>
  );
}
