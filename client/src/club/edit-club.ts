import type { Club } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import { patchSince } from '../store/patch';

type Details = Partial<Pick<Club, 'name' | 'sport' | 'timeZone' | 'weekStart'>>;

/** Sessions are kept in wall-clock time, so a new zone moves none of them. */
export const editClub = (store: ClubStore, opened: Club, details: Details): Promise<Club> =>
  store.write((db) => db.update('clubs', patchSince(opened, details)));
