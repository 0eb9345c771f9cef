import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback/confirm';
import { isSavedOrSaving } from './use-save';
import { useUnloadGuard } from './use-unload-guard';

/** Asks before a screen with unsaved changes is left, unless it is its own save that leaves. */
export function useDiscardGuard<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    };
    if (isSavedOrSaving(form) || (await confirm(question))) navigation.dispatch(data.action);
  });
}
