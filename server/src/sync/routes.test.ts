import { randomUUID } from 'node:crypto';
import { markId } from '@rollbook/core/ids';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DATABASES, startTestServer } from '../testing/test-server';

describe.each(DATABASES)('the sync routes on %s', (database) => {
  let server, owner, instructor, stranger, clubId, student, session;
  beforeAll(async () => {
    server = await startTestServer({ database });
    owner = await server.signIn('owner@example.com');
    instructor = await server.signIn('instructor@example.com');
    stranger = await server.signIn('stranger@example.com');
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    clubId = await server.createClub(owner);
    await server.addInstructor(owner, clubId, instructor);
    student = {
      id: randomUUID(),
      firstName: 'Mara',
      lastName: 'Lindqvist',
      stripes: 0,
      joinedOn: '2026-01-05',
      status: 'active',
    };
    session = {
      id: randomUUID(),
      title: 'Randori',
      kind: 'training',
      startsAt: '2027-03-15T18:00',
      endsAt: '2027-03-15T19:00',
      groupIds: [],
      status: 'planned',
    };
    await push({ students: { created: [student] }, sessions: { created: [session] } });
  });

  const push = (changes, query = '', as = owner) =>
    server.request('POST', `/sync/push?clubId=${clubId}${query}`, { token: as.token, body: { changes } });
  const pull = async (cursor = 0) =>
    (await server.request('GET', `/sync/pull?clubId=${clubId}&lastPulledAt=${cursor}`, { token: owner.token })).body;
  const mark = () => ({
    id: markId(student.id, session.id),
    sessionId: session.id,
    studentId: student.id,
    isVisitor: false,
  });
  const payment = () => ({
    id: randomUUID(),
    studentId: student.id,
    amountMinor: 99_999_999_999,
    method: 'cash',
    paidOn: '2027-03-31',
  });

  test('a pull has three lists for every table, and an idle one keeps its cursor', async () => {
    const first = await pull();
    expect(Object.keys(first.changes)).toEqual(TABLE_NAMES);
    expect(first.changes.students).toMatchObject({
      created: [],
      deleted: [],
      updated: [{ id: student.id, updatedBy: owner.user.id }],
    });
    expect(first.changes.students.updated[0]).not.toHaveProperty('clubId');
    expect(await pull(first.timestamp)).toMatchObject({
      timestamp: first.timestamp,
      hasMore: false,
      changes: { students: { updated: [] } },
    });
  });

  test('rows with few fields get their defaults, and a marked session is held', async () => {
    const visitor = { id: randomUUID(), sessionId: session.id, isVisitor: true, visitorName: 'Sam Trial' };
    const { body } = await push(
      { attendance: { created: [visitor] }, payments: { created: [payment()] } },
      '',
      instructor,
    );
    expect(body.rejected).toEqual([]);
    expect((await pull()).changes).toMatchObject({
      attendance: { updated: [{ markedBy: instructor.user.id, markedAt: expect.any(Number), isVisitor: true }] },
      payments: {
        updated: [
          { currency: 'EUR', recordedBy: instructor.user.id, amountMinor: 99_999_999_999, paidOn: '2027-03-31' },
        ],
      },
      sessions: { updated: [{ status: 'held', groupIds: [] }] },
    });
  });

  test('a field left out keeps its value, and null clears it', async () => {
    await push({ students: { updated: [{ id: student.id, lastName: null, notes: `<b>O'Neil?; --\\ 🥋` }] } });
    expect((await pull()).changes.students.updated).toMatchObject([
      { firstName: 'Mara', lastName: null, notes: `<b>O'Neil?; --\\ 🥋` },
    ]);
  });

  test.each([
    ['a pushed row changed', () => [{ students: { updated: [student] } }, { students: { updated: [student] } }]],
    [
      'its student was deleted',
      () => [{ students: { deleted: [student.id] } }, { payments: { created: [payment()] } }],
    ],
    [
      'a deletion would take a changed row along',
      () => [{ payments: { created: [payment()] } }, { students: { deleted: [student.id] } }],
    ],
  ])('pull_first writes nothing when %s', async (_, story) => {
    const [first, second] = story();
    const { timestamp } = await pull();
    await push(first);
    const before = await pull();
    expect(await push(second, `&lastPulledAt=${timestamp}`)).toMatchObject({
      status: 409,
      body: { error: 'pull_first' },
    });
    expect((await pull()).timestamp).toBe(before.timestamp);
  });

  test('a repeated pushId gets the same answer and writes nothing', async () => {
    const send = () => push({ students: { updated: [student, { id: randomUUID() }] } }, `&pushId=${session.id}`);
    const [first, second] = await Promise.all([send(), send()]);
    const { timestamp } = await pull();
    expect(first.body.rejected).toHaveLength(1);
    expect([second, await send()]).toEqual([first, first]);
    expect((await pull()).timestamp).toBe(timestamp);
  });

  test('only `created` brings a row back, and a deleted row leaves only its id', async () => {
    await push({ attendance: { created: [mark()] } });
    await push({ students: { deleted: [student.id] } });
    expect(await server.db('students').where({ clubId })).toEqual([]);
    expect((await push({ students: { updated: [student] } })).body.rejected).toEqual([
      { table: 'students', id: student.id, reason: 'gone' },
    ]);
    expect((await pull()).changes).toMatchObject({
      students: { deleted: [student.id] },
      attendance: { deleted: [mark().id] },
    });
    await push({ students: { created: [student] } });
    expect((await pull()).changes.students).toMatchObject({ updated: [{ id: student.id }], deleted: [] });
  });

  test('a session with attendance is never deleted, and the next pull corrects the device', async () => {
    await push({ attendance: { created: [mark()] } });
    const { timestamp } = await pull();
    expect((await push({ sessions: { deleted: [session.id] } })).body.rejected).toMatchObject([
      { reason: 'hasAttendance' },
    ]);
    expect((await pull(timestamp)).changes.sessions.updated).toMatchObject([{ id: session.id }]);
  });

  test('bad rows are listed with their reasons, and the rest is written', async () => {
    const named = (firstName) => ({ ...student, id: randomUUID(), firstName });
    const { body } = await push({
      students: {
        created: [
          named('Jun'),
          named(' '),
          named('a\0'),
          named('\ud83e'),
          named(7),
          { ...named('Day'), joinedOn: '2027-02-30' },
          null,
        ],
      },
      attendance: { created: [{ ...mark(), id: randomUUID() }] },
      payments: {
        created: [
          { ...payment(), amountMinor: 0 },
          { ...payment(), studentId: randomUUID() },
        ],
      },
      lockers: { created: [{ id: randomUUID() }] },
    });
    expect(body.rejected.map(({ reason }) => reason)).toEqual([
      'id: badId',
      'unknownTable',
      'firstName: required',
      'firstName: badCharacter',
      'firstName: badCharacter',
      'firstName: wrongType',
      'joinedOn: badDay',
      'id: notDerivedId',
      'amountMinor: tooSmall:1',
      'studentId: gone',
    ]);
    expect((await pull()).changes.students.updated).toHaveLength(2);
  });

  test('only the owner changes the club, and nobody pushes a membership or a new owner', async () => {
    const { changes } = await pull();
    const promoted = changes.memberships.updated.map((row) => ({ ...row, role: 'owner' }));
    const settings = {
      clubs: { updated: [{ id: clubId, name: 'Renamed', ownerId: instructor.user.id }] },
      memberships: { updated: promoted },
    };
    expect((await push(settings, '', instructor)).body.rejected).toHaveLength(3);
    expect((await push(settings)).body.rejected).toHaveLength(2);
    expect((await pull()).changes.clubs.updated).toMatchObject([{ name: 'Renamed', ownerId: owner.user.id }]);
  });

  test('a stranger neither reads nor writes, and ids mean nothing in another club', async () => {
    const refused = { status: 403, body: { error: 'not_a_member' } };
    expect(await server.request('GET', `/sync/pull?clubId=${clubId}`, stranger)).toMatchObject(refused);
    expect(await push({ students: { deleted: [student.id] } }, '', stranger)).toMatchObject(refused);
    const otherClub = await server.createClub(stranger);
    const { body } = await server.request('POST', `/sync/push?clubId=${otherClub}`, {
      token: stranger.token,
      body: { changes: { payments: { created: [payment()] }, students: { deleted: [student.id] } } },
    });
    expect(body.rejected).toMatchObject([{ reason: 'studentId: gone' }]);
    expect((await pull()).changes.students.updated).toHaveLength(1);
  });

  test('a malformed or oversized request is refused whole', async () => {
    for (const changes of [undefined, [], { students: 1 }, { students: { created: {} } }])
      expect((await push(changes)).status).toBe(400);
    expect((await push({}, '&lastPulledAt=soon')).status).toBe(400);
    expect((await push({ students: { deleted: Array.from({ length: 2001 }, () => randomUUID()) } })).status).toBe(413);
  });
});
