import { pauseFees } from '@rollbook/client/plans/pauses';
import { pauseForm } from '@rollbook/core/plans/forms';
import { monthOf } from '@rollbook/core/time/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { MonthField } from '../../ui/forms/month-field';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { useClub } from '../club';

export function PauseDialog({ studentId, onClose }: { studentId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store, today } = useClub();
  const offerUndo = useUndoOffer();
  const now = monthOf(today);
  const form = useSchemaForm(pauseForm, { fromMonth: now, toMonth: null, reason: null });
  const save = useSave(form, async (details) => {
    offerUndo(t('plans.pause.done'), await pauseFees(store, studentId, details));
    onClose();
  });
  const { control } = form;
  return (
    <FormDialog title={t('plans.pause.title')} save={save} onClose={onClose}>
      <MonthField control={control} name="fromMonth" label={t('plans.pause.first')} near={now} />
      <MonthField
        control={control}
        name="toMonth"
        label={t('plans.pause.last')}
        hint={t('plans.pause.lastHint')}
        optional
        near={now}
      />
      <TextField control={control} name="reason" label={t('plans.reason')} optional />
    </FormDialog>
  );
}
