import { closeClub } from '@rollbook/client/closures/actions';
import { exportCalendar } from '@rollbook/client/export/calendar';
import { planSeries } from '@rollbook/client/series/actions';
import { editFollowing } from '@rollbook/client/series/edit-following';
import { cancelSession, deleteSession, editSession, markHeld, restoreSession } from '@rollbook/client/sessions/actions';
import { startTestClub } from '@rollbook/client/testing/test-club';
import ICAL from 'ical.js';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer } from '../testing/test-server';
import { feedPeriod } from './sessions';

const now = () => Date.parse('2027-03-15T12:00:00Z');
const WEEKLY = { rule: 'weekly', weekdays: [1], interval: 1, endDate: null, count: null };

const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => ({
    ...Object.fromEntries(event.getAllProperties().map((each) => [each.name, each.getFirstValue().toString()])),
    dtstamp: undefined,
  }));

async function publish(server, { account, clubId }) {
  const { body } = await server.request('POST', `/clubs/${clubId}/feed`, account);
  return server.url + new URL(body.url).pathname;
}

describe.each(DATABASES)('on %s', (database) => {
  let server, club, a, url;
  beforeAll(async () => {
    server = await startTestServer({ database, now });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    club = await startTestClub(server);
    ({ a } = club);
    url = await publish(server, a);
  });

  test('the feed is the calendar of a device, across both clock changes, and tells nothing else', async () => {
    const times = (day, hour = 18) => ({ startsAt: `${day}T${hour}:00`, endsAt: `${day}T${hour + 1}:30` });
    const details = { title: 'Judo; all, levels', location: 'Hall 2', notes: 'secret', taughtBy: 'secret' };
    await planSeries(a.store, { ...details, ...times('2027-01-04') }, WEEKLY);
    const on = async (day) => (await a.all('sessions')).find(({ plannedFor }) => plannedFor === day).id;
    await deleteSession(a.store, await on('2027-04-05'));
    await cancelSession(a.store, await on('2027-04-12'));
    await editSession(a.store, await on('2027-04-19'), times('2027-04-20', 10));
    await editSession(a.store, await on('2027-04-26'), times('2027-01-05'));
    await editFollowing(a.store, await on('2027-12-06'), times('2027-12-06', 19));
    await closeClub(a.store, { startDate: '2027-08-01', endDate: '2027-08-20', reason: 'secret' });
    await restoreSession(a.store, await on('2027-08-09'));
    await a.sync();

    const response = await fetch(url);
    const text = await response.text();
    const events = eventsIn(text);
    const { bytes } = await a.store.read((db) => exportCalendar(db, feedPeriod('2027-03-15'), 'Calendar'));
    expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(events).toEqual(eventsIn(new TextDecoder().decode(bytes)));
    expect(events.map(({ dtstart }) => dtstart)).toEqual(
      expect.arrayContaining([
        '2027-03-22T17:00:00Z',
        '2027-03-29T16:00:00Z',
        '2027-10-25T16:00:00Z',
        '2027-11-01T17:00:00Z',
      ]),
    );
    const cancelled = events.filter(({ status }) => status === 'CANCELLED').map(({ dtstart }) => dtstart.slice(0, 10));
    expect(cancelled).toEqual(['2027-04-12', '2027-08-02', '2027-08-16']);
    expect(events[0]).toMatchObject({ summary: details.title, location: details.location });
    expect(text).not.toMatch(/secret|Mara/);
  });

  test('a poll gets the calendar again only once it has changed', async () => {
    const headers = { 'if-none-match': (await fetch(url)).headers.get('etag') };
    await markHeld(a.store, club.session.id);
    await a.sync();
    expect((await fetch(url, { headers })).status).toBe(304);
    await editSession(a.store, club.session.id, { title: 'Newaza' });
    await a.sync();
    expect(await (await fetch(url, { headers })).text()).toContain('SUMMARY:Newaza');
  });

  test('an address ends when it is replaced or stopped, and with its club', async () => {
    const answerAt = (address) => fetch(address).then(async (answer) => [answer.status, await answer.text()]);
    const nothing = await answerAt(`${server.url}/feeds/`);
    expect(nothing[0]).toBe(404);
    expect((await fetch(url)).status).toBe(200);
    const second = await publish(server, a);
    expect([await answerAt(url), (await fetch(second)).status]).toEqual([nothing, 200]);
    await server.request('DELETE', `/clubs/${a.clubId}/feed`, a.account);
    expect(await answerAt(second)).toEqual(nothing);
    const third = await publish(server, a);
    await server.request('DELETE', `/clubs/${a.clubId}`, a.account);
    expect([await answerAt(third), await server.db('feeds').where({ clubId: a.clubId })]).toEqual([nothing, []]);
  });
});

test('polling is limited, and a failure is logged without the token', async () => {
  const server = await startTestServer({ now, env: { RATE_LIMIT_SCALE: '1' } });
  try {
    const account = await server.signIn('owner@example.org');
    const url = await publish(server, { account, clubId: await server.createClub(account) });
    await server.db.schema.dropTable('closures');
    expect((await fetch(url)).status).toBe(500);
    expect(server.logged.join()).toContain('/feeds/:file');
    expect(server.logged.join()).not.toContain(url.slice(-36, -4));
    const statuses = [];
    for (let poll = 0; poll < 120; poll++) statuses.push((await fetch(`${server.url}/feeds/wrong`)).status);
    expect(statuses).toEqual([...Array(119).fill(404), 429]);
  } finally {
    await server.close();
  }
});
