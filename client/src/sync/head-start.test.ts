import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { occurrenceId } from '@rollbook/core/ids';
import { PULL_PAGE_ROWS } from '@rollbook/core/sync/wire';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { addDays, weekdayOf } from '@rollbook/core/time/days';
import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { markStudent, unmarkStudent } from '../attendance/actions';
import { classHistory } from '../attendance/class-history';
import { rollOf } from '../attendance/queries';
import { clubStanding } from '../club/standing';
import { rollSeriesForward } from '../series/derive';
import { loseAnswer, startTestClub, TestDevice } from '../testing/test-club';

describe.each(DATABASES)("A new device's head start, on %s", (kind) => {
  let server, a, mara, ivo, today, lineageId, fresh;
  beforeAll(async () => {
    server = await startTestServer({ database: kind });
  });
  afterAll(() => server.close());

  const classOn = (days) => occurrenceId(addDays(today, days), lineageId);
  const standing = () => fresh.store.read(clubStanding);
  const presentOn = async (device) => (await device.store.read((db) => rollOf(db, classOn(0)))).presentIds.sort();

  /** A weekly class that Mara has come to for ten weeks, in a club too big for one page. */
  beforeEach(async () => {
    ({ a, student: mara } = await startTestClub(server));
    today = await a.store.read((db) => db.today());
    ivo = await a.create('students', { firstName: 'Ivo', joinedOn: '2026-01-05' });
    lineageId = randomUUID();
    await a.create('series', {
      id: lineageId,
      lineageId,
      rule: 'weekly',
      weekdays: [weekdayOf(today)],
      startDate: addDays(today, -70),
      startTime: '18:00',
      endTime: '19:00',
      title: 'Basics',
    });
    await rollSeriesForward(a.store);
    for (let days = -70; days < 0; days += 7) await markStudent(a.store, classOn(days), mara.id);
    await a.create('payments', { studentId: mara.id, amountMinor: 1, method: 'cash', paidOn: today });
    await a.sync();
    await server.db('clubLogs').where({ clubId: a.clubId }).increment('counter', PULL_PAGE_ROWS);
    const folder = mkdtempSync(join(tmpdir(), 'rollbook-head-start-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    fresh = await TestDevice.open(server, a.account, a.clubId, join(folder, 'club.db'));
  });

  async function stopBeforeHistoryEnds() {
    await a.sync();
    fresh.meddle(`lastPulledAt=${PULL_PAGE_ROWS}&`, loseAnswer);
    await expect(fresh.sync()).rejects.toThrow();
  }

  async function expectSameEverywhere() {
    for (const device of [a, fresh, a]) await device.sync();
    expect(await standing()).toMatchObject({ isComplete: true });
    expect(await fresh.pending()).toBe(0);
    for (const table of TABLE_NAMES) expect(await fresh.all(table)).toEqual(await a.all(table));
  }

  test("today's roll opens with its regulars, and its marks outlive a crash and go after the whole pull", async () => {
    await stopBeforeHistoryEnds();
    expect(await standing()).toMatchObject({ isComplete: false });
    expect(await fresh.all('payments')).toEqual([]);
    const session = await fresh.find('sessions', classOn(0));
    expect((await fresh.store.read((db) => classHistory(db, session))).regularIds).toEqual([mara.id]);

    await markStudent(fresh.store, session.id, ivo.id);
    await fresh.restart();
    expect(await standing()).toMatchObject({ isComplete: false });
    fresh.requests.length = 0;
    await expectSameEverywhere();
    expect(fresh.requests[0].url).toContain(`lastPulledAt=${PULL_PAGE_ROWS}&`);
    expect(await presentOn(a)).toEqual([ivo.id]);
  });

  test("a colleague's marks show, one can be taken back, and what they do meanwhile is kept", async () => {
    await markStudent(a.store, classOn(0), mara.id);
    await stopBeforeHistoryEnds();
    expect(await presentOn(fresh)).toEqual([mara.id]);
    await unmarkStudent(fresh.store, classOn(0), mara.id);
    await markStudent(a.store, classOn(0), ivo.id);
    await unmarkStudent(a.store, classOn(-7), mara.id);
    await expectSameEverywhere();
    expect(await presentOn(fresh)).toEqual([ivo.id]);
  });

  test('a class that was deleted is not offered', async () => {
    await a.remove('sessions', classOn(0));
    await a.sync();
    fresh.meddle('headStartAt', (send) => send());
    fresh.meddle('/sync/pull', loseAnswer);
    await expect(fresh.sync()).rejects.toThrow();
    expect(await standing()).toMatchObject({ isComplete: false });
    expect(await fresh.find('sessions', classOn(0))).toBeNull();
    await expectSameEverywhere();
  });

  test('a class that is restored after the head start arrives, and leaves no grave', async () => {
    await a.remove('sessions', classOn(0));
    await a.sync();
    fresh.meddle('headStartAt', (send) => send());
    fresh.meddle('/sync/pull', loseAnswer);
    await expect(fresh.sync()).rejects.toThrow();
    await a.restore('sessions', classOn(0));
    await expectSameEverywhere();
    const [entry] = await fresh.store.maintain((tx) => tx.entries('sessions', [classOn(0)]));
    expect(entry).toMatchObject({ row: { title: 'Basics' }, grave: null });
  });

  test('a roster of more than a page opens only once all of it is there', async () => {
    const names = Array.from({ length: PULL_PAGE_ROWS }, (_, index) => ({ name: `Visitor ${index}` }));
    await a.store.write((db) => db.createAll('visitors', names));
    await a.sync();
    let firstPage;
    fresh.meddle('headStartAt', async (send) => {
      const response = await send();
      firstPage = await response.clone().json();
      return response;
    });
    fresh.meddle('headStartAt', loseAnswer);
    await expect(fresh.sync()).rejects.toThrow();
    expect(Object.values(firstPage.changes).flatMap(({ updated }) => updated)).toHaveLength(PULL_PAGE_ROWS);
    expect(await standing()).toBeNull();
    await expectSameEverywhere();
  }, 30_000);
});
