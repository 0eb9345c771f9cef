import { applyNotice, reassignNotice } from '@rollbook/client/sync/fixes';
import { listNotices } from '@rollbook/client/sync/notices';
import type { Actions } from './action';

export const notices: Actions = {
  fixNotice: [
    2,
    async (user) => {
      const waiting = await user.store.read(listNotices);
      if (waiting.length === 0) return;
      const { id, row } = user.random.pick(waiting);
      if (row.studentId && user.random.chance(0.3)) await reassignNotice(user.store, id, await user.pickId('students'));
      else await applyNotice(user.store, id);
    },
  ],
};
