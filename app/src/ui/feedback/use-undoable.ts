import { useTranslation } from 'react-i18next';
import { useToast } from './toast';
import { useAttempt } from './use-attempt';

type Undo = () => unknown;

/** Says what was just done, and offers to take it back. */
export function useUndoOffer(): (message: string, undo: Undo) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  return (message, undo) => toast(message, { label: t('common.undo'), onPress: () => attempt(undo) });
}

/** Runs an action that gives its own undo, then shows `message` with Undo, or else what went wrong. */
export function useUndoable(): (action: () => Promise<Undo>, message: string) => Promise<void> {
  const attempt = useAttempt();
  const offerUndo = useUndoOffer();
  return (action, message) => attempt(async () => offerUndo(message, await action()));
}
