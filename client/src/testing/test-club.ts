import { randomUUID } from 'node:crypto';
import type { SignInAnswer } from '@rollbook/core/sync/wire';
import type { Row, Session, Student, TableName } from '@rollbook/core/tables/tables';
import type { TestServer } from '@rollbook/server/testing/test-server';
import { foundClub } from '../club/found-club';
import { openDatabase } from '../node/ports';
import type { Fetch } from '../ports';
import { type Call, createRequester } from '../server/requests';
import { ClubStore } from '../store/club-store';
import type { NewRow, Patch } from '../store/editor';
import { listNotices, type Notice } from '../sync/notices';
import { runSync } from '../sync/run';
import { countPending } from '../sync/unsent';
import { TEST_CLUB, type TestClock, testClock } from './test-store';

/** Stands between a device and the server for one request. */
export type Meddler = (send: () => Promise<Response>) => Promise<Response>;

export const loseAnswer: Meddler = async (send) => {
  await (await send()).arrayBuffer();
  throw new TypeError('Network request failed');
};

/** The real store and sync on a network that a test can interfere with. */
export class TestDevice {
  store!: ClubStore;
  readonly clock: TestClock = testClock();
  readonly requests: { url: string; body: unknown }[] = [];
  readonly call: Call;
  private readonly meddlers: { route: string; meddle: Meddler }[] = [];

  private constructor(
    server: TestServer,
    readonly account: SignInAnswer,
    readonly clubId: string,
    private readonly file?: string,
  ) {
    const meddledFetch: Fetch = (url, init) => {
      this.requests.push({ url, body: init.body && JSON.parse(init.body as string) });
      // A kept connection would be stale after the server restarts.
      const send = (): Promise<Response> => fetch(url, { ...init, headers: { ...init.headers, connection: 'close' } });
      const index = this.meddlers.findIndex(({ route }) => url.includes(route));
      const [meddler] = index < 0 ? [] : this.meddlers.splice(index, 1);
      return meddler ? meddler.meddle(send) : send();
    };
    const request = createRequester({ serverUrl: server.url, fetch: meddledFetch, clock: this.clock });
    this.call = (method, path, body, patience) => request(method, path, { ...patience, body, token: account.token });
  }

  static async open(server: TestServer, account: SignInAnswer, clubId: string, file?: string): Promise<TestDevice> {
    const device = new TestDevice(server, account, clubId, file);
    await device.restart();
    return device;
  }

  async restart(): Promise<void> {
    await this.store?.close();
    const context = { clubId: this.clubId, userId: this.account.user.id, clock: this.clock, newId: randomUUID };
    this.store = await ClubStore.open(openDatabase(this.file), context);
  }

  /** Interferes with the next request whose address contains `route`. */
  meddle(route: string, meddle: Meddler): void {
    this.meddlers.push({ route, meddle });
  }

  sync(): Promise<void> {
    return runSync(this);
  }

  create<T extends TableName>(table: T, row: NewRow<T>): Promise<Row<T>> {
    return this.store.write((db) => db.create(table, row));
  }

  update<T extends TableName>(table: T, patch: Patch<T>): Promise<Row<T>> {
    return this.store.write((db) => db.update(table, patch));
  }

  remove(table: TableName, id: string): Promise<void> {
    return this.store.write((db) => db.remove(table, [id]));
  }

  restore(table: TableName, id: string): Promise<string[]> {
    return this.store.write((db) => db.restore(table, [id]));
  }

  find<T extends TableName>(table: T, id: string): Promise<Row<T> | null> {
    return this.store.read((db) => db.find(table, id));
  }

  all<T extends TableName>(table: T): Promise<Row<T>[]> {
    return this.store.read((db) => db.rows(table, 'ORDER BY id'));
  }

  pending(): Promise<number> {
    return this.store.read(countPending);
  }

  notices(): Promise<Notice[]> {
    return this.store.read(listNotices);
  }
}

export interface TestClub {
  /** The owner's device. */
  a: TestDevice;
  /** An instructor's. */
  b: TestDevice;
  student: Student;
  session: Session;
  /** Syncs both until each has the other's changes, and adds a third device that has only what the server has. */
  everywhere(): Promise<TestDevice[]>;
}

/** A club with one student and one planned session, synced to two instructors. */
export async function startTestClub(server: TestServer, fileOfA?: string): Promise<TestClub> {
  const clubId = randomUUID();
  const owner = await server.signIn(`owner-${clubId}@example.com`);
  const instructor = await server.signIn(`instructor-${clubId}@example.com`);
  const a = await TestDevice.open(server, owner, clubId, fileOfA);
  await foundClub(a.store, TEST_CLUB);
  const student = await a.create('students', { firstName: 'Mara', joinedOn: '2026-01-05' });
  const session = await a.create('sessions', {
    title: 'Randori',
    startsAt: '2027-03-15T18:00',
    endsAt: '2027-03-15T20:00',
  });
  await a.sync();
  await server.addInstructor(owner, clubId, instructor);
  const b = await TestDevice.open(server, instructor, clubId);
  await b.sync();
  await a.sync();
  return {
    a,
    b,
    student,
    session,
    async everywhere(): Promise<TestDevice[]> {
      const fresh = await TestDevice.open(server, owner, clubId);
      for (const device of [a, b, a, fresh]) await device.sync();
      return [a, b, fresh];
    },
  };
}
