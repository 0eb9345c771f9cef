import { columnsOf } from '@rollbook/core/tables/columns';
import { TABLE_NAMES, tableOf } from '@rollbook/core/tables/tables';
import { LOCAL_USER_ID } from '../account/reach';
import type { ClubStore } from '../store/club-store';

/** Gives the store's user all that was entered without an account. It is one transaction, and safe to repeat. */
export async function replaceLocalAuthor(store: ClubStore): Promise<void> {
  const { clubId, userId } = store.context;
  if ((await store.read((db) => db.find('clubs', clubId)))?.ownerId !== LOCAL_USER_ID) return;
  await store.maintain(async (tx) => {
    for (const table of TABLE_NAMES) {
      // A field names its author if that is what it defaults to.
      const defaults: Record<string, unknown> = tableOf(table).defaults({ userId, now: 0, currency: '' });
      for (const { name } of columnsOf(table).filter(({ name }) => name === 'updatedBy' || defaults[name] === userId))
        await tx.query(`UPDATE ${table} SET ${name} = ? WHERE ${name} = ?`, [userId, LOCAL_USER_ID]);
    }
    await tx.query('UPDATE graves SET row = replace(row, ?, ?)', [LOCAL_USER_ID, userId]);
    await tx.query('UPDATE pending SET base = replace(base, ?, ?) WHERE base IS NOT NULL', [LOCAL_USER_ID, userId]);
  });
}
