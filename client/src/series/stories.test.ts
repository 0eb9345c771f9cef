import { DATABASES, startTestServer } from '@rollbook/server/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addVisitor } from '../attendance/actions';
import { cancelSession, deleteSession, editSession } from '../sessions/actions';
import { startTestClub } from '../testing/test-club';
import { deleteFollowing, planSeries } from './actions';
import { rollSeriesForward } from './derive';
import { editFollowing } from './edit-following';

const JUDO = { title: 'Judo', startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };
const DAILY = { rule: 'everyNDays', weekdays: [], interval: 1, endDate: null, count: null } as const;

describe.each(DATABASES)('8. Generated rows are weakest, on %s', (database) => {
  let server, club, a, b;
  beforeAll(async () => {
    server = await startTestServer({ database });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a, b } = club);
  });

  const occurrences = (device) =>
    device.store.read((db) => db.rows('sessions', 'WHERE lineageId IS NOT NULL ORDER BY startsAt'));
  async function share(repeat) {
    await planSeries(a.store, JUDO, repeat);
    await a.sync();
    await b.sync();
    return occurrences(b);
  }
  async function expectEverywhere(sessions) {
    for (const device of await club.everywhere()) {
      expect(await occurrences(device)).toMatchObject(sessions);
      expect([await device.pending(), await device.notices()]).toEqual([0, []]);
    }
  }
  const titled = (...titles) => titles.map((title) => ({ title }));

  describe.each(['A', 'B'])('when %s syncs first', (name) => {
    const syncFirst = () => (name === 'A' ? a : b).sync();

    test('A splits a series while B extends it', async () => {
      const sessions = await share({ ...DAILY, count: 4 });
      await editFollowing(a.store, sessions[2].id, { title: 'Randori' });
      await editFollowing(b.store, sessions[3].id, {}, { ...DAILY, count: 5 });
      expect(await occurrences(b)).toHaveLength(8);
      await syncFirst();
      await expectEverywhere(titled('Judo', 'Judo', 'Randori', 'Randori'));
    });

    test('both split on one day', async () => {
      const sessions = await share({ ...DAILY, count: 3 });
      await editFollowing(a.store, sessions[1].id, { title: 'A' });
      await editFollowing(b.store, sessions[1].id, { title: 'B' });
      await syncFirst();
      const last = name === 'A' ? 'B' : 'A';
      await expectEverywhere(titled('Judo', last, last));
    });

    test('A deletes a series while B takes one of its rolls', async () => {
      const sessions = await share({ ...DAILY, count: 3 });
      await deleteFollowing(a.store, sessions[0].id);
      await addVisitor(b.store, sessions[1].id, { name: 'Sam' });
      await syncFirst();
      await expectEverywhere([{ id: sessions[1].id, status: 'held' }]);
    });

    test('both touch one occurrence, and neither change is lost', async () => {
      const [session] = await share({ ...DAILY, count: 1 });
      await cancelSession(a.store, session.id);
      await editSession(b.store, session.id, { notes: 'Grading' });
      await syncFirst();
      await expectEverywhere([{ status: 'cancelled', notes: 'Grading' }]);
    });
  });

  test('A splits a series while B rolls it forward past 400 sessions', async () => {
    const sessions = await share(DAILY);
    await editFollowing(a.store, sessions[2].id, { title: 'Randori' });
    b.clock.set('2027-06-15T12:00:00Z');
    await rollSeriesForward(b.store);
    await club.everywhere();
    expect(await occurrences(b)).toMatchObject(titled('Judo', 'Judo', ...Array(457).fill('Randori')));
  });

  test('A generates and deletes an occurrence; B generates it', async () => {
    const [first, second, third] = await share({ ...DAILY, count: 3 });
    await deleteSession(a.store, second.id);
    await editFollowing(b.store, first.id, { title: 'Randori' });
    await expectEverywhere([first, third].map(({ id }) => ({ id, title: 'Randori' })));
  });

  test('deleting "this and following" is undone after it has synced', async () => {
    const sessions = await share({ ...DAILY, count: 3 });
    const { undo } = await deleteFollowing(a.store, sessions[0].id);
    await expectEverywhere([]);
    await undo();
    await expectEverywhere(sessions.map(({ id }) => ({ id })));
  });
});
