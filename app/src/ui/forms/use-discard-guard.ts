import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback/confirm';
import { useBrowserGuard } from './use-browser-guard';
import { isSavedOrSaving } from './use-save';

/** Asks before a screen with unsaved changes is left, unless it is its own save that leaves. */
export function useDiscardGuard<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isDirty } = useFormState({ control: form.control });

  const mayLeave = async (): Promise<boolean> =>
    isSavedOrSaving(form) ||
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    });

  useBrowserGuard(isDirty && isFocused, mayLeave);
  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
