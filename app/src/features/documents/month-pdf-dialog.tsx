import { month } from '@rollbook/core/tables/fields';
import type { Month } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MonthField } from '../../ui/forms/month-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Text } from '../../ui/text';

const monthForm = object({ month: month() });

interface Props {
  title: string;
  about: string;
  label: string;
  likelyMonth: Month;
  onMake(month: Month): Promise<void>;
  onClose(): void;
}

/** Asks which month a PDF is for, or starts in. */
export function MonthPdfDialog({ title, about, label, likelyMonth, onMake, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(monthForm, { month: likelyMonth });
  const save = useSave(form, async (chosen) => {
    await onMake(chosen.month);
    // Closing it sooner would take iOS's share sheet down with it.
    onClose();
  });
  const intro = <Text tone="muted">{about}</Text>;
  return (
    <FormDialog title={title} intro={intro} save={save} saveLabel={t('documents.monthly.make')} onClose={onClose}>
      <MonthField control={form.control} name="month" label={label} near={likelyMonth} />
    </FormDialog>
  );
}
