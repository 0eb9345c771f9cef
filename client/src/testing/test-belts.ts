import type { Rank } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';

/** A new programme of White and Blue, with four stripes each. */
export const addTestBelts = (
  store: ClubStore,
  name = 'Adults',
): Promise<{ programmeId: string; white: Rank; blue: Rank }> =>
  store.write(async (db) => {
    const { id: programmeId } = await db.create('programmes', { name, order: (await db.rows('programmes')).length });
    const white = await db.create('ranks', { programmeId, name: 'White', color: '#ffffff', order: 0, maxStripes: 4 });
    const blue = await db.create('ranks', { programmeId, name: 'Blue', color: '#1f56b5', order: 1, maxStripes: 4 });
    return { programmeId, white, blue };
  });
