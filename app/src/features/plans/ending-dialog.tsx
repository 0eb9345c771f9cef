import type { Undo } from '@rollbook/client/store/undo';
import { monthForm } from '@rollbook/core/plans/forms';
import type { Month } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MonthField } from '../../ui/forms/month-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';

interface Props {
  subject: 'endPlan' | 'endPause';
  likely: Month;
  end(month: Month): Promise<Undo>;
  onClose(): void;
}

/** Asks from which month a plan or a pause no longer holds. */
export function EndingDialog({ subject, likely, end, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  const form = useSchemaForm(monthForm, { month: likely });
  const save = useSave(form, async ({ month }) => {
    offerUndo(t(`plans.${subject}.done`), await end(month));
    onClose();
  });
  return (
    <FormDialog title={t(`plans.${subject}.title`)} save={save} onClose={onClose}>
      <MonthField
        control={form.control}
        name="month"
        label={t(`plans.${subject}.month`)}
        hint={t(`plans.${subject}.hint`)}
        near={likely}
      />
    </FormDialog>
  );
}
