import { requireOwnName } from '@rollbook/core/club/unique-names';
import type { Group } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import { patchSince } from '../store/patch';
import type { Undo } from '../store/undo';

type GroupDetails = Omit<Group, 'id'>;

export const addGroup = (store: ClubStore, details: GroupDetails): Promise<Group> =>
  store.write(async (db) => {
    const group = await db.create('groups', details);
    requireOwnName(group.id, await db.rows('groups'));
    return group;
  });

export const editGroup = (store: ClubStore, opened: Group, details: Partial<GroupDetails>): Promise<void> =>
  store.write(async (db) => {
    const group = await db.update('groups', patchSince(opened, details));
    if (group.name !== opened.name) requireOwnName(group.id, await db.rows('groups'));
  });

/** Its students stay in the club. Sessions keep its id, so that Undo invites it to them again. */
export const deleteGroup = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo((db) => db.remove('groups', [id]));
