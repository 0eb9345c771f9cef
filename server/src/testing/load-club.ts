import { randomUUID } from 'node:crypto';
import { chunksOf, sumOf } from '@rollbook/core/lists';
import { generateClub, type SampleClub } from '@rollbook/core/sample/generate-club';
import { SAMPLE_CLUB, SAMPLE_OWNER_NAME } from '@rollbook/core/sample/setting';
import type { ClubSize } from '@rollbook/core/sample/sizes';
import { PUSH_BATCH_ROWS, type PushAnswer } from '@rollbook/core/sync/wire';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { type Day, dayOf } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import jwt from 'jsonwebtoken';
import { storeClub } from './store-club';

interface LoadOptions {
  url: string;
  /** Whoever this signs in becomes the owner. */
  token: string;
  size: ClubSize;
  seed?: number;
  /** The club's present day, unless given. */
  today?: Day;
  /** The server's own folder. With it, the rows are written there in place of being pushed. */
  dataDir?: string;
  onProgress?: (sentRows: number, allRows: number) => void;
}

export interface LoadedClub {
  clubId: string;
  today: Day;
  rows: SampleClub;
}

/** Creating the club makes its own row and its owner's membership. */
const PUSHED_TABLES = TABLE_NAMES.filter((table) => table !== 'clubs' && table !== 'memberships');

/** Creates a generated club on a running server, with the requests that a device would make. */
export async function loadClub(options: LoadOptions): Promise<LoadedClub> {
  const {
    url,
    token,
    size,
    seed = 1,
    today = dayOf(wallClockAt(Date.now(), SAMPLE_CLUB.timeZone)),
    onProgress,
  } = options;
  const clubId = randomUUID();
  const ownerId = String(jwt.decode(token)?.sub);
  const rows = generateClub({ size, seed, today, clubId, ownerId });

  async function post<Answer>(path: string, body: unknown): Promise<Answer> {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`POST ${path} answered ${response.status} ${await response.text()}`);
    return (await response.json()) as Answer;
  }

  await post('/clubs', { id: clubId, ...SAMPLE_CLUB, displayName: SAMPLE_OWNER_NAME });
  if (options.dataDir) {
    await storeClub(options.dataDir, { clubId, userId: ownerId, now: Date.now() }, rows, PUSHED_TABLES);
    return { clubId, today, rows };
  }
  const allRows = sumOf(PUSHED_TABLES, (table) => rows[table].length);
  let sentRows = 0;
  for (const table of PUSHED_TABLES) {
    for (const created of chunksOf<object>(rows[table], PUSH_BATCH_ROWS)) {
      const { rejected } = await post<PushAnswer>(`/sync/push?clubId=${clubId}`, { changes: { [table]: { created } } });
      if (rejected.length > 0)
        throw new Error(`The server rejected ${rejected.length} rows, first ${JSON.stringify(rejected[0])}`);
      sentRows += created.length;
      onProgress?.(sentRows, allRows);
    }
  }
  return { clubId, today, rows };
}
