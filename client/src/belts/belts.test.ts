import { sharingAName } from '@rollbook/core/club/unique-names';
import { startTestServer } from '@rollbook/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import type { ClubStore } from '../store/club-store';
import { startTestClub } from '../testing/test-club';
import { testStore } from '../testing/test-store';
import { addProgramme, applyTemplate, removeProgramme, renameProgramme } from './programmes';
import { listLadders, listMissedRankIds, listRanks } from './queries';
import { addRank, editRank, moveRank, reinstateRank, removeRank, restoreMissedRanks } from './ranks';

const rank = (name: string) => ({ name, color: '#1F56B5', secondColor: null, maxStripes: 4 });
const ADULTS = { name: 'Adults', ranks: ['White', 'Blue', 'Black'].map(rank) };

const outline = async (store: ClubStore) =>
  (await store.read(listLadders)).map(({ programme, ranks }) => `${programme.name}: ${ranks.map(({ name }) => name)}`);

async function dojo() {
  const store = await testStore({ belts: ADULTS });
  const [white, blue] = await store.read(listRanks);
  if (!white || !blue) throw new Error('The club has no ranks');
  const award = (toRankId: string, stripes = 0) =>
    store.write(async (db) => {
      const student = await db.create('students', { firstName: 'Mara', joinedOn: '2026-01-05' });
      await db.create('promotions', { studentId: student.id, toRankId, stripes, date: '2026-01-05' });
    });
  return { store, white, blue, award };
}

test('a template fills an empty club, and Undo empties it again', async () => {
  const store = await testStore({ belts: { name: 'Judo', ranks: [] } });
  const undo = await applyTemplate(store, ADULTS);
  expect(await outline(store)).toEqual(['Adults: White,Blue,Black']);
  await undo();
  expect(await outline(store)).toEqual(['Judo: ']);
});

test('names are unique within a programme, whatever their capitals', async () => {
  const { store, white } = await dojo();
  const taken = { problem: 'nameTaken', field: 'name' };
  await expect(addRank(store, rank(' BLUE '))).rejects.toMatchObject(taken);
  await expect(editRank(store, white, { name: 'black' })).rejects.toMatchObject(taken);
  await expect(addProgramme(store, { name: 'adults', ranks: [] })).rejects.toMatchObject(taken);
  const kids = await addProgramme(store, { name: 'Kids', ranks: [rank('White')] });
  await expect(renameProgramme(store, kids.id, 'Adults')).rejects.toMatchObject(taken);
  await addRank(store, rank('Blue'), kids.id);
  await editRank(store, white, { name: 'WHITE' });
  expect(await outline(store)).toEqual(['Adults: WHITE,Blue,Black', 'Kids: White,Blue']);
});

test('a rank moves one place, and no further than the ends', async () => {
  const { store, white, blue } = await dojo();
  await moveRank(store, white.id, -1);
  await moveRank(store, blue.id, 1);
  await moveRank(store, blue.id, 1);
  expect(await outline(store)).toEqual(['Adults: White,Black,Blue']);
});

test('a rank in use is retired, and any other deleted', async () => {
  const { store, white, blue, award } = await dojo();
  await award(blue.id);
  await removeRank(store, blue.id);
  const undo = await removeRank(store, white.id);
  expect(await store.read(listRanks)).toMatchObject([{ name: 'Blue', retired: true }, { name: 'Black' }]);
  await undo();
  await reinstateRank(store, blue.id);
  expect((await store.read(listRanks)).map(({ retired }) => retired)).toEqual([false, false, false]);
});

test('most stripes stay between what was awarded and 12', async () => {
  const { store, blue, award } = await dojo();
  await award(blue.id, 3);
  await expect(editRank(store, blue, { maxStripes: 2 })).rejects.toMatchObject({ problem: 'stripesAwarded:3' });
  await expect(editRank(store, blue, { maxStripes: 13 })).rejects.toMatchObject({ problem: 'tooLarge:12' });
  await editRank(store, blue, { maxStripes: 3 });
  expect(await store.read((db) => db.get('ranks', blue.id))).toMatchObject({ maxStripes: 3 });
});

test('only an unused programme can go, and never the last', async () => {
  const { store, white, award } = await dojo();
  await expect(removeProgramme(store, white.programmeId)).rejects.toMatchObject({ problem: 'lastProgramme' });
  const kids = await addProgramme(store, { name: 'Kids', ranks: [rank('Grey')] });
  const undo = await removeProgramme(store, kids.id);
  expect(await store.read(listRanks)).toHaveLength(3);
  await undo();
  expect(await outline(store)).toEqual(['Adults: White,Blue,Black', 'Kids: Grey']);

  await award(white.id);
  const times = { startsAt: '2027-03-15T18:00', endsAt: '2027-03-15T19:00' };
  await store.write((db) => db.create('sessions', { title: 'Kids', programmeId: kids.id, ...times }));
  await expect(removeProgramme(store, white.programmeId)).rejects.toMatchObject({ problem: 'programmeHasStudents' });
  await expect(removeProgramme(store, kids.id)).rejects.toMatchObject({ problem: 'programmeHasSessions' });
});

test('one name given on two offline devices is kept twice and flagged; an instructor changes nothing', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { a, b, everywhere } = await startTestClub(server);
  const laptop = (await everywhere())[2] as typeof a;
  await expect(addRank(b.store, rank('Green'))).rejects.toMatchObject({ problem: 'ownerOnly' });
  for (const device of [a, laptop]) await addRank(device.store, rank('Green'));
  for (const device of [a, laptop, a, b]) await device.sync();
  for (const { store } of [a, b, laptop]) {
    expect(await outline(store)).toEqual(['Judo: Green,Green']);
    expect(sharingAName(await store.read(listRanks)).size).toBe(2);
  }
});

test('a rank deleted while an offline instructor gave it comes back retired, with its programme', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { a, b, student, everywhere } = await startTestClub(server);
  await applyTemplate(a.store, { name: 'Adults', ranks: [] });
  const kids = await addProgramme(a.store, { name: 'Kids', ranks: [rank('Grey'), rank('Yellow')] });
  await everywhere();
  const [grey] = await b.store.read(listRanks);
  await b.create('promotions', { studentId: student.id, toRankId: grey?.id, date: '2026-02-01' });
  await removeProgramme(a.store, kids.id);
  await everywhere();
  expect(await a.store.read(listMissedRankIds)).toEqual([grey?.id]);

  await restoreMissedRanks(a.store);
  for (const { store } of await everywhere()) {
    expect(await outline(store)).toEqual(['Adults: ', 'Kids: Grey']);
    expect(await store.read(listRanks)).toMatchObject([{ retired: true }]);
    expect(await store.read(listMissedRankIds)).toEqual([]);
  }
});
