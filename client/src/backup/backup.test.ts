import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { requireBackupSize } from '@rollbook/core/backup/read';
import { enrolmentId, markId, waiverId } from '@rollbook/core/ids';
import { fieldsOf, pickFields } from '@rollbook/core/tables/rows';
import { TABLE_NAMES } from '@rollbook/core/tables/tables';
import { startTestServer } from '@rollbook/server/testing/test-server';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { Device } from '../account/device';
import { localCatalogueOf } from '../account/device-state';
import { closeClub } from '../closures/actions';
import { databaseFilesIn, memoryKeyValueStore, openDatabase } from '../node/ports';
import { addPlan } from '../plans/plans';
import { deriveOccurrences } from '../series/derive';
import { ClubStore } from '../store/club-store';
import { eraseStudent } from '../students/erase';
import { runSync } from '../sync/run';
import { sampleStore } from '../testing/sample-store';
import { startTestClub, TestDevice } from '../testing/test-club';
import { testClock, testStore } from '../testing/test-store';
import { isBackupDue, noteBackup } from './last-backup';
import { makeBackup } from './make';
import { fillFromBackup } from './restore';
import { restoreOnDevice } from './restore-on-device';

const ignore = () => {};
const backupOf = (store: ClubStore) => store.read((db) => makeBackup(db, 'Backup', ignore));
const addStudent = (store: ClubStore, firstName: string, notes?: string) =>
  store.write((db) => db.create('students', { firstName, notes, joinedOn: '2026-01-05' }));

async function restored(file: Uint8Array, name = 'North Dojo') {
  const context = { clubId: randomUUID(), userId: randomUUID(), clock: testClock(), newId: randomUUID };
  const store = await ClubStore.open(openDatabase(), context);
  await fillFromBackup(store, file, name, ignore);
  return store;
}

/** All but what a restore gives anew: the club's id, its owner and who has access. */
const contents = (store: ClubStore) =>
  store.read(async (db) => {
    const { ownerId: _, ...club } = pickFields(await db.club(), fieldsOf('clubs'));
    const tables: Record<string, unknown> = { club };
    for (const table of TABLE_NAMES.filter((name) => name !== 'clubs' && name !== 'memberships'))
      tables[table] = (await db.rows(table, 'ORDER BY id')).map((row) => pickFields(row, ['id', ...fieldsOf(table)]));
    return tables;
  });

const addSeries = (store: ClubStore, id: string, lineageId: string, title: string) =>
  store.write(async (db) => {
    const times = { startDate: '2027-03-01', count: 6, startTime: '18:00', endTime: '19:00' };
    await db.create('series', { id, lineageId, title, rule: 'weekly', weekdays: [1], ...times });
    await deriveOccurrences(db);
  });
const sessionsOf = (store: ClubStore) => store.read((db) => db.rows('sessions', 'ORDER BY startsAt'));

const addDues = (store: ClubStore, studentId: string, planId: string, words: string) =>
  store.write(async (db) => {
    const [month, reason] = ['2027-02', words];
    const family = await db.create('families', { payerName: words, contact: words });
    await db.update('students', { id: studentId, familyId: family.id });
    const id = enrolmentId(studentId, month);
    await db.create('enrolments', { id, studentId, planId, fromMonth: month, amountMinor: 0, reason });
    await db.create('pauses', { studentId, fromMonth: month, reason });
    await db.create('waivers', { id: waiverId(studentId, month), studentId, month, reason });
    const paid = { studentId, method: 'cash', paidOn: '2027-02-01', category: 'seminar' } as const;
    const payment = await db.create('payments', { ...paid, amountMinor: 900, periodMonth: month, months: 3 });
    await db.create('payments', { ...paid, amountMinor: -400, refundOf: payment.id, isDistinct: true });
  });

const addMatDetails = (store: ClubStore, studentId: string, words: string) =>
  store.write(async (db) => {
    await db.update('students', { id: studentId, alert: words });
    await db.create('visitors', { name: words, studentId });
    const { id: programmeId } = await db.create('programmes', { name: studentId, order: 0 });
    const asks = { stripeClasses: 20, beltMonths: 6, beltAge: 16, countsDays: true, agesByYear: true };
    await db.create('ranks', { programmeId, name: words, color: '#ffffff', order: 0, ...asks });
  });

test('backup then restore gives the same club, whatever was typed, marked, deleted or erased', async () => {
  const words = fc.string({ unit: 'binary', maxLength: 25 }).map((text) => `A${text.replaceAll('\0', '\n')}`);
  const person = fc.record({ name: words, notes: words, fate: fc.constantFrom('stays', 'deleted', 'erased') });
  const fates = fc.array(fc.constantFrom('untouched', 'deleted', 'marked', 'renamed'), { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(person, { maxLength: 4 }), fates, async (people, sessionFates) => {
      const store = await testStore();
      const lineageId = randomUUID();
      await addSeries(store, lineageId, lineageId, 'Randori');
      const students = await Promise.all(people.map(({ name, notes }) => addStudent(store, name, notes)));
      const plan = await addPlan(store, { name: 'Card', kind: 'card', validMonths: 6, amountMinor: 9000 });
      for (const { id, firstName } of students) await addDues(store, id, plan.id, firstName);
      for (const { id, firstName } of students) await addMatDetails(store, id, firstName);
      for (const [index, { id }] of (await sessionsOf(store)).entries()) {
        await store.write(async (db) => {
          const fate = sessionFates[index];
          if (fate === 'deleted') await db.remove('sessions', [id]);
          if (fate === 'renamed') await db.update('sessions', { id, title: 'Kata', taughtBy: 'Mio' });
          if (fate !== 'marked') return;
          await db.update('sessions', { id, status: 'held' });
          for (const student of students)
            await db.create('attendance', { id: markId(student.id, id), sessionId: id, studentId: student.id });
        });
      }
      for (const [index, { id }] of students.entries()) {
        if (people[index]?.fate === 'deleted') await store.write((db) => db.remove('students', [id]));
        if (people[index]?.fate === 'erased') await eraseStudent(store, id);
      }
      await closeClub(store, { startDate: '2027-03-15', endDate: '2027-03-29', reason: people[0]?.name });
      const copy = await restored((await backupOf(store)).bytes);
      const copyOfCopy = await restored((await backupOf(copy)).bytes);
      expect(await contents(copy)).toEqual(await contents(store));
      expect(await contents(copyOfCopy)).toEqual(await contents(store));
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a generated club comes back whole', async () => {
  const store = await sampleStore('small');
  const { name } = await store.read((db) => db.club());
  expect(await contents(await restored((await backupOf(store)).bytes, name))).toEqual(await contents(store));
});

test('a restored club goes to a server beside its original, with its deletions, newest series and names', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { a, b, student, session } = await startTestClub(server);
  const [low, high] = [randomUUID(), randomUUID()].sort() as [string, string];
  for (const [older, newer, lineageId] of [
    [low, high, low],
    [randomUUID(), low.replace(/^......../, '00000000'), high],
  ] as const) {
    await addSeries(a.store, older, lineageId, 'Older');
    await a.sync();
    await addSeries(a.store, newer, lineageId, 'Newer');
    await a.sync();
  }
  await a.remove('sessions', (await sessionsOf(a.store))[0]?.id as string);
  await b.create('attendance', { id: markId(student.id, session.id), sessionId: session.id, studentId: student.id });
  for (const device of [b, a]) await device.sync();

  const copy = await TestDevice.open(server, a.account, randomUUID());
  copy.clock.set(Date.now());
  await fillFromBackup(copy.store, (await backupOf(a.store)).bytes, 'North Dojo', ignore);
  await runSync(copy);
  const fresh = await TestDevice.open(server, a.account, copy.clubId);
  await fresh.sync();

  expect({ ...(await contents(fresh.store)), club: null }).toEqual({ ...(await contents(a.store)), club: null });
  expect(await copy.notices()).toEqual([]);
  const coach = (await a.all('memberships')).find(({ role }) => role === 'instructor');
  for (const device of [copy, fresh]) {
    const members = (await device.all('memberships')).sort((one, other) => one.status.localeCompare(other.status));
    expect(members).toMatchObject([
      { userId: a.account.user.id, role: 'owner', status: 'active' },
      { userId: b.account.user.id, displayName: coach?.displayName, status: 'removed' },
    ]);
  }
  await expect((await TestDevice.open(server, b.account, copy.clubId)).sync()).rejects.toThrow();
});

async function smallFile() {
  const store = await testStore();
  const { id } = await addStudent(store, 'Mara');
  await store.write((db) =>
    db.create('payments', { studentId: id, amountMinor: 4950, method: 'cash', paidOn: '2027-03-01' }),
  );
  return { store, id, file: (await backupOf(store)).bytes };
}

test('a bad file is refused by its cause and leaves nothing, and a good one stands beside its namesake', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'rollbook-backup-'));
  const device = await Device.launch({
    serverUrl: '',
    fetch: () => Promise.reject(new Error('Restoring needs no network')),
    databases: databaseFilesIn(folder),
    mostDatabases: 2,
    settings: memoryKeyValueStore(),
    secrets: memoryKeyValueStore(),
    clock: testClock(),
    newId: randomUUID,
  });
  onTestFinished(() => device.clubs.release().then(() => rmSync(folder, { recursive: true })));
  const restore = (bytes: Uint8Array) =>
    restoreOnDevice(device, bytes, { copyName: (name) => `${name} (restored)`, onProgress: ignore });
  const { file, id } = await smallFile();
  const text = gunzipSync(file).toString();
  const edited = (from: string | RegExp, to: string) => gzipSync(text.replace(from, to));

  const refusals: [Uint8Array, string][] = [
    [new Uint8Array(), 'notABackup'],
    [Buffer.from('First name,Last name\n'), 'notABackup'],
    [gzipSync('{"format":"other"}\n'), 'notABackup'],
    // Stored, since a cut through compressed bytes can also read as damage.
    [gzipSync(text, { level: 0 }).subarray(0, -40), 'backupCutShort'],
    [edited(/[^\n]*4950[^\n]*\n/, ''), 'backupCutShort'],
    [file.map((byte, index) => (index === file.length - 6 ? byte ^ 1 : byte)), 'backupDamaged'],
    [Buffer.concat([Buffer.from([0x1f, 0x8b, 8, 8]), Buffer.alloc(20e6, 'name')]), 'backupDamaged'],
    [edited('"version":1', '"version":2'), 'backupTooNew'],
    [edited('"table":"payments"', '"table":"lockers"'), 'backupTooNew'],
    [edited('"firstName"', '"shoeSize"'), 'backupTooNew'],
    [edited('2026-01-05', '2026-02-30'), `backupBadRow:${text.split('2026-01-05')[0]?.split('\n').length}`],
    // A student without an id, and a first payment whose instructor is "as above".
    [edited(`"${id}"`, 'null'), `backupBadRow:${text.split(id)[0]?.split('\n').length}`],
    [edited(/(,4950,.*)"[\w-]{36}"/, '$1{}'), `backupBadRow:${text.split(',4950,')[0]?.split('\n').length}`],
    [edited(id, randomUUID()), 'backupInconsistent'],
    [gzipSync(text.replace('"rows":3', '"rows":4').replace(/[^\n]*Mara[^\n]*\n/, '$&$&')), 'backupInconsistent'],
    [gzipSync(Buffer.concat([Buffer.from(text), Buffer.alloc(20e6)])), 'backupUnpacksTooLarge'],
  ];
  for (const [bytes, problem] of refusals) await expect(restore(bytes)).rejects.toMatchObject({ problem });
  expect(() => requireBackupSize(100e6 + 1)).toThrow('backupTooLarge:100');
  expect([localCatalogueOf(device.state).clubs, readdirSync(folder)]).toEqual([[], []]);

  await restore(file);
  await restore(file);
  expect(localCatalogueOf(device.state).clubs.map(({ name }) => name)).toEqual(['North Dojo', 'North Dojo (restored)']);
});

test('no cut or changed byte gives a different club', async () => {
  const { store, file } = await smallFile();
  const original = await contents(store);
  const position = fc.nat(file.length - 1);
  const cut = position.map((length) => file.subarray(0, length));
  const changed = fc
    .tuple(position, fc.nat(7))
    .map(([at, bit]) => file.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte)));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cut, changed), (bytes) =>
      restored(bytes).then(
        async (copy) => void expect(await contents(copy)).toEqual(original),
        (error) => void expect(error.problem).toMatch(/^(notABackup|backupDamaged|backupCutShort)$/),
      ),
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a backup is due once there are students, and again after a week with new entries', async () => {
  const clock = testClock();
  const store = await testStore({}, clock);
  const answers: boolean[] = [];
  const week = () => clock.advance(7 * 24 * 3_600_000);
  const backUp = async () => noteBackup(store, (await backupOf(store)).mark);
  const add = () => addStudent(store, 'Mara');
  for (const step of [ignore, add, backUp, add, week, backUp, week]) {
    await step();
    answers.push(await store.read(isBackupDue));
  }
  expect(answers).toEqual([false, true, false, false, true, false, false]);
});
