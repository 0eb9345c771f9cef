import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Text } from '../text';
import { Dialog } from './dialog';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}
type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error('useConfirm needs a UiProvider')));

/** Asks a yes-or-no question. Prefer a toast with Undo where the step can be taken back. */
export const useConfirm = (): Confirm => use(ConfirmContext);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve(answer: boolean): void }>();
  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setAsked({ ...question, resolve })), []);
  function answer(isYes: boolean): void {
    asked?.resolve(isYes);
    setAsked(undefined);
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button kind="secondary" label={asked.cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
              <Button
                kind={asked.danger ? 'danger' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text tone="muted">{asked.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
