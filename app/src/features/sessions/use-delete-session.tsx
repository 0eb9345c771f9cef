import { deleteFollowing } from '@rollbook/client/series/actions';
import { recurrenceFrom } from '@rollbook/client/series/queries';
import { deleteSession, undoDeleteSession } from '@rollbook/client/sessions/actions';
import type { Session } from '@rollbook/core/tables/tables';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useUndoOffer } from '../../ui/feedback/use-undoable';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useClub } from '../club';
import { ScopeDialog } from './scope-dialog';

/** Deletes a session, leaves its screen and offers Undo. For one that repeats, `dialog` first asks which to delete. */
export function useDeleteSession({ id, title }: Pick<Session, 'id' | 'title'>): { remove(): void; dialog: ReactNode } {
  const { t } = useTranslation();
  const { store } = useClub();
  const goBack = useGoBack('/');
  const offerUndo = useUndoOffer();
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);

  function leave(message: string, undo: () => Promise<void>): void {
    goBack();
    offerUndo(message, undo);
  }

  async function removeOne(): Promise<void> {
    await deleteSession(store, id);
    leave(t('sessions.deleted', { title }), () => undoDeleteSession(store, id));
  }

  async function removeFollowing(): Promise<void> {
    const { kept, undo } = await deleteFollowing(store, id);
    leave(t('series.deleted', { title, count: kept }), undo);
  }

  async function askOrRemove(): Promise<void> {
    if (await store.read((db) => recurrenceFrom(db, id))) setAsking(true);
    else await removeOne();
  }

  return {
    remove: () => void attempt(askOrRemove),
    dialog: isAsking && (
      <ScopeDialog
        action="delete"
        onChoose={(scope) => attempt(scope === 'one' ? removeOne : removeFollowing)}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
