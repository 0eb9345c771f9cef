import { monthlyReport } from '@rollbook/client/documents/monthly-report';
import { monthlyDocument } from '@rollbook/core/documents/monthly-report';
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
import { usePrint } from './use-print';

const monthForm = object({ month: month() });

interface Props {
  likelyMonth: Month;
  onClose(): void;
}

export function MonthlyPdfDialog({ likelyMonth, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const print = usePrint();
  const form = useSchemaForm(monthForm, { month: likelyMonth });
  const save = useSave(form, async (chosen) => {
    await print((db) => monthlyReport(db, chosen.month), monthlyDocument);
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
    <Dialog title={t('documents.monthly.button')} onClose={onClose} actions={actions}>
      <Text tone="muted">{t('documents.monthly.about')}</Text>
      <Form save={save}>
        <MonthField control={form.control} name="month" label={t('documents.monthly.month')} near={likelyMonth} />
      </Form>
    </Dialog>
  );
}
