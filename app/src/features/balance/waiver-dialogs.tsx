import type { DuesMonth } from '@rollbook/client/dues/student-dues';
import { takeBackWaiver, waiveMonth } from '@rollbook/client/dues/waivers';
import { waiverForm } from '@rollbook/core/dues/waiver-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { useUndoable, useUndoOffer } from '../../ui/feedback/use-undoable';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useSchemaForm } from '../../ui/forms/use-form';
import { useSave } from '../../ui/forms/use-save';
import { Text } from '../../ui/text';
import { useClub } from '../club';

interface Props {
  studentId: string;
  month: DuesMonth;
  onClose(): void;
}

export function WaiveDialog({ studentId, month: { month, chargedMinor, paidMinor }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, club } = useClub();
  const offerUndo = useUndoOffer();
  const named = { month: format.month(month) };
  const form = useSchemaForm(waiverForm, { reason: null });
  const save = useSave(form, async ({ reason }) => {
    const undo = await waiveMonth(store, studentId, month, reason);
    onClose();
    offerUndo(t('balance.waive.done', named), undo);
  });
  const intro = (
    <Text>
      {t(paidMinor > 0 ? 'balance.waive.messagePaid' : 'balance.waive.message', {
        charged: format.money(chargedMinor, club.currency),
        paid: format.money(paidMinor, club.currency),
      })}
    </Text>
  );
  return (
    <FormDialog
      title={t('balance.waive.title', named)}
      intro={intro}
      save={save}
      saveLabel={t('balance.waive.action')}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('balance.waive.reason')} optional />
    </FormDialog>
  );
}

export function TakeBackDialog({ studentId, month: { month, waiverReason }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useClub();
  const undoable = useUndoable();
  const named = { month: useFormat().month(month) };
  function takeBack(): void {
    onClose();
    void undoable(() => takeBackWaiver(store, studentId, month), t('balance.takeBack.done', named));
  }
  const actions = (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('balance.takeBack.action')} onPress={takeBack} />
    </>
  );
  return (
    <Dialog title={t('balance.takeBack.title', named)} onClose={onClose} actions={actions}>
      {waiverReason && <Text tone="muted">{waiverReason}</Text>}
      <Text>{t('balance.takeBack.message')}</Text>
    </Dialog>
  );
}
