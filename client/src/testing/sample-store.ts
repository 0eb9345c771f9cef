import { randomUUID } from 'node:crypto';
import { generateClub } from '@rollbook/core/sample/generate-club';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import type { ClubSize } from '@rollbook/core/sample/sizes';
import { stampCreation } from '@rollbook/core/sync/stamps';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { openDatabase } from '../node/ports';
import type { Clock } from '../ports';
import { deriveOccurrences } from '../series/derive';
import { ClubStore } from '../store/club-store';
import { changeSyncState } from '../sync/state';
import { testClock } from './test-store';

const CLUB_ID = '3b9c1f0e-6a52-4d18-8f47-c20d5e7a91b4';
const OWNER_ID = 'a47e02d9-15c3-4b6f-9d80-7f31be64c2a5';

/** A generated club in memory, on its owner's device, with nothing pending. */
export async function sampleStore(
  size: ClubSize,
  { seed = 1, clock = testClock() }: { seed?: number; clock?: Clock } = {},
): Promise<ClubStore> {
  const today = dayOf(wallClockAt(clock.now(), SAMPLE_CLUB.timeZone));
  const club = generateClub({ size, seed, today, clubId: CLUB_ID, ownerId: OWNER_ID });
  const store = await ClubStore.open(openDatabase(), { clubId: CLUB_ID, userId: OWNER_ID, clock, newId: randomUUID });
  const write = { stamp: clock.now(), userId: OWNER_ID };
  await store.maintain(async (tx) => {
    for (const table of TABLE_NAMES)
      await tx.putRows(
        table,
        club[table].map((row) => stampCreation(table, row, write, false)),
      );
    await deriveOccurrences(tx);
    await changeSyncState(tx, { isComplete: true });
  });
  return store;
}
