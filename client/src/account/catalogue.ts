import type { ClubListing } from '@rollbook/core/sync/wire';
import type { KeyValueStore } from '../ports';
import type { KeptEntry } from '../sync/kept-entries';

const KEY = 'catalogue';

export interface KnownClub extends ClubListing {
  /** The name of its database, if the club is on this device. */
  file: string | null;
  /** Set while its database is first being filled. */
  isUnfinished?: boolean;
}

export type LossReason = 'membership_removed' | 'club_deleted';

/** What stays of a club that the server took away: the person's own entries that never reached it. */
export interface LostClub {
  id: string;
  name: string;
  reason: LossReason;
  unsent: KeptEntry[];
}

/** One account's clubs, as this device knows them. */
export interface Catalogue {
  clubs: KnownClub[];
  lost: LostClub[];
  lastOpenId: string | null;
}

export const EMPTY_CATALOGUE: Catalogue = { clubs: [], lost: [], lastOpenId: null };

export const withClub = (catalogue: Catalogue, club: KnownClub): Catalogue => ({
  ...catalogue,
  clubs: [...catalogue.clubs.filter(({ id }) => id !== club.id), club],
});

export const withoutClub = (catalogue: Catalogue, clubId: string): Catalogue => ({
  ...catalogue,
  clubs: catalogue.clubs.filter(({ id }) => id !== clubId),
  lastOpenId: catalogue.lastOpenId === clubId ? null : catalogue.lastOpenId,
});

/** A club on the device stays even if the server does not list it: it may be new, or the server restored. */
export function withListing(catalogue: Catalogue, listing: readonly ClubListing[]): Catalogue {
  const held = catalogue.clubs.filter(({ file }) => file !== null);
  const listed = listing.map(({ id, name, role }) => ({
    id,
    name,
    role,
    file: held.find((club) => club.id === id)?.file ?? null,
  }));
  const isUnlisted = ({ id }: { id: string }): boolean => !listed.some((club) => club.id === id);
  return {
    ...catalogue,
    clubs: [...listed, ...held.filter(isUnlisted)],
    // Someone who has been invited back need not be told that they were out.
    lost: catalogue.lost.filter((club) => isUnlisted(club) || club.unsent.length > 0),
  };
}

/** Entries from an earlier loss of the same club stay, and none is listed twice. */
export function withLoss(catalogue: Catalogue, loss: LostClub): Catalogue {
  const earlier = catalogue.lost.find(({ id }) => id === loss.id)?.unsent ?? [];
  const unsent = [...new Map([...earlier, ...loss.unsent].map((entry) => [JSON.stringify(entry), entry])).values()];
  return { ...catalogue, lost: [...catalogue.lost.filter(({ id }) => id !== loss.id), { ...loss, unsent }] };
}

/** Every account's catalogue, by user id. */
export type Catalogues = Record<string, Catalogue>;

export async function readCatalogues(settings: KeyValueStore): Promise<Catalogues> {
  return JSON.parse((await settings.get(KEY)) ?? '{}');
}

export const writeCatalogues = (settings: KeyValueStore, catalogues: Catalogues): Promise<void> =>
  settings.set(KEY, JSON.stringify(catalogues));

export const countDatabases = (catalogues: Catalogues): number =>
  Object.values(catalogues).flatMap(({ clubs }) => clubs.filter(({ file }) => file !== null)).length;
