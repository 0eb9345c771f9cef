import { waiverId } from '@rollbook/core/ids';
import type { Month } from '@rollbook/core/time/days';
import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';

export const waiveMonth = (store: ClubStore, studentId: string, month: Month, reason: string | null): Promise<Undo> =>
  store.writeWithUndo((db) => db.create('waivers', { id: waiverId(studentId, month), studentId, month, reason }));

export const takeBackWaiver = (store: ClubStore, studentId: string, month: Month): Promise<Undo> =>
  store.writeWithUndo((db) => db.remove('waivers', [waiverId(studentId, month)]));
