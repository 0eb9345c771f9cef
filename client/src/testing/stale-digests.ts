import { isDeepStrictEqual } from 'node:util';
import { coveredIds, digestsOf } from '../digests/digest';
import { DIGESTS } from '../digests/fill';
import type { ClubStore } from '../store/club-store';

/** Says where a digest differs from a fresh computation. It leaves them all filled, for the next change to outdate. */
export async function staleDigests(store: ClubStore): Promise<string[]> {
  const found: string[] = [];
  for (const digest of DIGESTS) {
    await store.read(async (db) => {
      const kept = await digestsOf(db, digest);
      const fresh = await digest.workOut(db, await coveredIds(db, digest), await digest.settingOf(db));
      for (const id of new Set([...kept.keys(), ...fresh.keys()])) {
        if (isDeepStrictEqual(kept.get(id), fresh.get(id))) continue;
        found.push(`${digest.name} of ${id} is ${JSON.stringify(kept.get(id))}, not ${JSON.stringify(fresh.get(id))}`);
      }
    });
  }
  return found;
}
