import { randomUUID } from 'node:crypto';
import { PULL_PAGE_ROWS } from '@rollbook/core/sync/wire';
import { ClubWrite } from '@rollbook/server/sync/club-write';
import { startTestServer, type TestServer } from '@rollbook/server/testing/test-server';
import type { Database, Statement } from 'better-sqlite3';

const DAY_MS = 86_400_000;

/** No story cuts the server's power, and all of them ask the same few things, which knex would compile each time. */
function quicken(connection: Database): void {
  connection.pragma('synchronous = OFF');
  const prepare = connection.prepare.bind(connection);
  const statements = new Map<string, Statement>();
  connection.prepare = ((sql: string) => {
    if (!statements.has(sql)) statements.set(sql, prepare(sql));
    return statements.get(sql);
  }) as Database['prepare'];
}

/** The real server, shared by all the stories of one process. Its clock moves only when told to. */
export class SimulatedServer {
  private constructor(
    readonly real: TestServer,
    private readonly clock: { now: number },
  ) {}

  static async start(): Promise<SimulatedServer> {
    const clock = { now: Date.UTC(2027, 2, 15) };
    const real = await startTestServer({ now: () => clock.now });
    const connection = await real.db.client.acquireConnection();
    quicken(connection);
    await real.db.client.releaseConnection(connection);
    return new SimulatedServer(real, clock);
  }

  /** Lets the last story's rate limits run out, and gives the id for the next one's club. */
  nextClub(): string {
    this.clock.now += 2 * DAY_MS;
    return randomUUID();
  }

  fetch(url: string, init: RequestInit): Promise<Response> {
    this.clock.now += 500;
    return fetch(url, init);
  }

  /** Moves the counter as a page of writes would, so that a pull across this point comes in two pages. */
  fillPage(clubId: string, userId: string): Promise<string> {
    return this.real.db.transaction(async (trx) => {
      await trx('clubLogs').where({ clubId }).increment('counter', PULL_PAGE_ROWS);
      return (await ClubWrite.begin(trx, { clubId, userId, now: this.clock.now })).finish();
    });
  }
}
