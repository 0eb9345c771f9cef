import { gradingDayForm } from '@rollbook/core/grading/forms';
import type { Day } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { DayField } from '../../ui/forms/day-field';
import { Form } from '../../ui/forms/form';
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
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={submitLabel} busy={save.busy} onPress={save.submit} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Form save={save}>
        <DayField control={form.control} name="date" label={t('promotions.fields.date')} hint={hint} />
        {warning ? <Banner tone="caution" message={warning} /> : null}
      </Form>
    </Dialog>
  );
}
