import { listDeleted } from '@rollbook/client/deleted/queries';
import { restoreDeleted } from '@rollbook/client/deleted/restore';
import type { Actions } from './action';

export const undo: Actions = {
  undo: [4, async ({ undos, random }) => undos.splice(random.chance(0.8) ? -1 : 0, 1)[0]?.()],
  restoreDeleted: [
    2,
    async ({ store, random }) => {
      const deleted = (await store.read(listDeleted)).flatMap(({ latest }) => latest);
      if (deleted.length === 0) return;
      const { table, row } = random.pick(deleted);
      await restoreDeleted(store, table, row.id);
    },
  ],
};
