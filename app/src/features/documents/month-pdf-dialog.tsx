import { month } from '@rollbook/core/tables/fields';
import type { Month } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Form } from '../../ui/forms/form';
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
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('documents.monthly.make')} busy={save.busy} onPress={save.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text tone="muted">{about}</Text>
      <Form save={save}>
        <MonthField control={form.control} name="month" label={label} near={likelyMonth} />
      </Form>
    </Dialog>
  );
}
