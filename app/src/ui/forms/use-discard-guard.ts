import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../feedback/confirm';
import { useBrowserGuard } from './use-browser-guard';
import { isSavedOrSaving } from './use-save';

/** Asks before a screen with unsaved work is left. `isSaved` lets its own save leave, before it is drawn again. */
export function useDiscardGuard(hasWork: boolean, isSaved?: () => boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const mayLeave = async (): Promise<boolean> =>
    isSaved?.() ||
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    });

  useBrowserGuard(hasWork && isFocused, mayLeave);
  usePreventRemove(hasWork, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}

export function useFormGuard<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty, () => isSavedOrSaving(form));
}
