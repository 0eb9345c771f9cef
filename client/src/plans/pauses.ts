import { lastChargedMonth } from '@rollbook/core/dues/charges';
import { firstMonthOf } from '@rollbook/core/dues/terms';
import type { Pause } from '@rollbook/core/tables/tables';
import { addMonths, laterOf, type Month, monthOf } from '@rollbook/core/time/days';
import { accountsOf } from '../dues/accounts';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Undo } from '../store/undo';

export type PauseDetails = Pick<Pause, 'fromMonth'> & Partial<Pick<Pause, 'toMonth' | 'reason'>>;

export const pauseFees = (store: ClubStore, studentId: string, details: PauseDetails): Promise<Undo> =>
  store.writeWithUndo((db) => db.create('pauses', { ...details, studentId }));

/** `backIn` is the first month that is charged again: this one if left out. A pause left with no month goes. */
export const endPause = (store: ClubStore, id: string, backIn?: Month): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const { fromMonth } = await db.get('pauses', id);
    const toMonth = addMonths(backIn ?? monthOf(await db.today()), -1);
    await (toMonth < fromMonth ? db.remove('pauses', [id]) : db.update('pauses', { id, toMonth }));
  });

/** Comes before an archived student is made active, so that their time away does not become debt. */
export async function pauseTimeAway(db: Editor, studentId: string): Promise<void> {
  const account = (await accountsOf(db, [studentId])).get(studentId);
  const first = account && firstMonthOf(account.enrolments);
  const last = account ? lastChargedMonth(account) : null;
  if (!first || last === null) return;
  const fromMonth = laterOf(first, addMonths(last, 1));
  const toMonth = addMonths(monthOf(await db.today()), -1);
  if (fromMonth <= toMonth) await db.create('pauses', { studentId, fromMonth, toMonth });
}
