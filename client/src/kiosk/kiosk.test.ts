import { studentGroupId } from '@rollbook/core/ids';
import { expect, test } from 'vitest';
import { memoryKeyValueStore } from '../node/ports';
import { eraseStudent } from '../students/erase';
import { testClock, testStore } from '../testing/test-store';
import { checkIn, TAKE_BACK_MS } from './check-in';
import { KioskLock, newRecoveryCode } from './lock';
import { lettersOf, NO_FILTER, namesToShow, OTHER_LETTERS } from './names';
import { doorAt, doorStudents } from './queries';

const PIN = '73914602';

async function lockedDevice() {
  const ports = { settings: memoryKeyValueStore(), clock: testClock() };
  const recoveryCode = newRecoveryCode();
  // Each call starts the app afresh, as a reload does.
  const launch = () => new KioskLock(ports, () => {});
  const isLocked = () => new Promise((resolve) => new KioskLock(ports, resolve).load());
  await launch().lock(PIN, recoveryCode);
  return { ...ports, recoveryCode, launch, isLocked };
}

test('the lock outlasts a restart, holds neither secret as text, and opens to either', async () => {
  for (const secret of ['pin', 'recoveryCode']) {
    const { settings, recoveryCode, launch, isLocked } = await lockedDevice();
    expect(await settings.get('kiosk')).not.toMatch(new RegExp(`${PIN}|${recoveryCode}`));
    await expect(launch().unlock('')).rejects.toThrow('wrongPin');
    expect(await isLocked()).toBe(true);
    await launch().unlock(secret === 'pin' ? PIN : recoveryCode);
    expect(await isLocked()).toBe(false);
  }
});

test('a PIN of three digits is refused', async () => {
  await expect((await lockedDevice()).launch().lock('123', newRecoveryCode())).rejects.toThrow('pinTooShort:4');
});

test('wrong tries bring a wait that doubles up to five minutes, across restarts and for the right PIN too', async () => {
  const { clock, launch, isLocked } = await lockedDevice();
  const kiosk = launch();
  const atOnce = await Promise.all(
    ['1', '2', '3', PIN].map((pin) => kiosk.unlock(pin).catch((error) => error.problem)),
  );
  expect(atOnce).toEqual(['wrongPin', 'wrongPin', 'wrongPin', 'pinMustWait:15']);
  for (const seconds of [15, 30, 60, 120, 240, 300, 300]) {
    await expect(launch().unlock(PIN)).rejects.toMatchObject({ problem: `pinMustWait:${seconds}` });
    clock.advance(seconds * 1000);
    await expect(launch().unlock('0000')).rejects.toThrow('wrongPin');
  }
  clock.set('2001-01-01');
  await launch().unlock(PIN);
  expect(await isLocked()).toBe(false);
});

test('another proof opens the lock only if it holds', async () => {
  const { launch, isLocked } = await lockedDevice();
  await expect(launch().unlockAfter(() => Promise.reject(new Error('wrong code')))).rejects.toThrow('wrong code');
  expect(await isLocked()).toBe(true);
  await launch().unlockAfter(async () => {});
  expect(await isLocked()).toBe(false);
});

async function evening() {
  const clock = testClock();
  const store = await testStore({}, clock);
  const made = await store.write(async (db) => {
    const student = (firstName: string, more = {}) =>
      db.create('students', { firstName, joinedOn: '2026-01-01', ...more });
    const session = (title: string, from: string, to: string, more = {}) =>
      db.create('sessions', { title, startsAt: `2027-03-15T${from}`, endsAt: `2027-03-15T${to}`, ...more });
    const group = await db.create('groups', { name: 'Kids', color: '#2255aa' });
    const emil = await student('Émil', { alert: 'Asthma' });
    await student('Ana');
    await student('Zed', { status: 'archived' });
    await db.create('studentGroups', { id: studentGroupId(emil.id, group.id), studentId: emil.id, groupId: group.id });
    await session('Called off', '17:00', '19:00', { status: 'cancelled' });
    await session('Away', '09:00', '22:00', { kind: 'competition' });
    await session('Adults', '18:00', '19:30');
    return { emil, kids: await session('Kids', '17:00', '18:00', { groupIds: [group.id] }) };
  });
  return { ...made, store, clock, door: (time: string) => store.read((db) => doorAt(db, `2027-03-15T${time}`)) };
}

test.each([
  ['16:29', [], 'Kids'],
  ['16:30', ['Kids'], 'Adults'],
  ['17:30', ['Kids', 'Adults'], undefined],
  ['18:00', ['Adults'], undefined],
  ['19:30', [], undefined],
])('at %s the door is open for %j', async (time, titles, nextTitle) => {
  const { open, next } = await (await evening()).door(time);
  expect([open.map(({ title }) => title), next?.title]).toEqual([titles, nextTitle]);
});

test('the kiosk knows names and belts only, lists the invited, and finds any active student', async () => {
  const { store, door } = await evening();
  const students = await store.read((db) => doorStudents(db, 'en'));
  expect(Object.keys(students[0] ?? {})).toEqual(['id', 'firstName', 'lastName', 'ranks', 'number']);
  expect(lettersOf(students)).toEqual(['A', 'E']);
  const names = async (time: string, filter = {}) =>
    namesToShow(students, (await door(time)).open, { ...NO_FILTER, ...filter }).map(({ firstName }) => firstName);
  expect(await names('17:00')).toEqual(['Émil']);
  expect(await names('17:00', { letter: 'A' })).toEqual(['Ana']);
  expect(await names('17:00', { search: 'e' })).toEqual(['Émil']);
  expect(await names('17:45')).toEqual(['Ana', 'Émil']);
});

test('namesakes have a number at the door, until one is erased', async () => {
  const { store } = await evening();
  const [, second] = await store.write((db) =>
    db.createAll('students', [
      { firstName: 'Zoe', joinedOn: '2020-01-01', birthDate: '2010-01-01' },
      { firstName: 'Zoë', joinedOn: '2021-01-01' },
    ]),
  );
  const numbers = async () => (await store.read(doorStudents)).map(({ number }) => number).filter(Boolean);
  expect(await numbers()).toEqual([1, 2]);
  await eraseStudent(store, second.id);
  expect(await numbers()).toEqual([]);
});

test('a few names in other alphabets share a key, and a club that writes in one keeps its letters', () => {
  const named = (...names: string[]) => names.map((firstName) => ({ id: firstName, firstName, lastName: null }));
  const mixed = named('Ana', 'Łukasz', 'Zoe', 'Оксана', '美咲');
  expect(lettersOf(mixed)).toEqual(['A', 'L', 'Z', OTHER_LETTERS]);
  expect(namesToShow(mixed, [], { ...NO_FILTER, letter: OTHER_LETTERS })).toEqual(named('Оксана', '美咲'));
  expect(lettersOf(named('Ana', 'Иван', 'Оксана'))).toEqual(['A', 'И', 'О']);
});

test('only the tap that made a mark can take it back, and only at once', async () => {
  const { store, clock, door, emil, kids } = await evening();
  const present = async () => (await door('17:00')).open[0]?.presentIds;
  await (await checkIn(store, kids.id, emil.id))?.();
  expect(await present()).toEqual([]);
  const takeBack = await checkIn(store, kids.id, emil.id);
  expect(await checkIn(store, kids.id, emil.id)).toBeNull();
  clock.advance(TAKE_BACK_MS + 1);
  await expect(takeBack?.()).rejects.toThrow('tooLateToTakeBack');
  expect(await present()).toEqual([emil.id]);
});
