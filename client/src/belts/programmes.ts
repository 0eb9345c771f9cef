import type { ProgrammePlan } from '@rollbook/core/belts/details';
import { requireOwnName } from '@rollbook/core/club/unique-names';
import { derivedId } from '@rollbook/core/ids';
import { RuleError } from '@rollbook/core/problems';
import type { Club, Programme } from '@rollbook/core/tables/tables';
import type { ClubStore } from '../store/club-store';
import type { Editor } from '../store/editor';
import type { Undo } from '../store/undo';
import { isAnyRankUsed, listProgrammes, ranksOf } from './queries';

export const nextOrder = (rows: readonly { order: number }[]): number =>
  Math.max(-1, ...rows.map(({ order }) => order)) + 1;

/** A club starts with one programme. It has one id on every device, and bears the sport's name until it gets another. */
export const firstProgrammeOf = (club: Club): Programme => ({
  id: derivedId('first programme', club.id),
  name: club.sport,
  order: 0,
});

export async function firstProgramme(db: Editor): Promise<Programme> {
  const [first] = await listProgrammes(db);
  const club = await db.club();
  return first ?? db.create('programmes', firstProgrammeOf(club));
}

export async function appendRanks(db: Editor, programmeId: string, ranks: ProgrammePlan['ranks']): Promise<void> {
  const first = nextOrder(await ranksOf(db, programmeId));
  const added = await db.createAll(
    'ranks',
    ranks.map((rank, index) => ({ ...rank, programmeId, order: first + index })),
  );
  const all = await ranksOf(db, programmeId);
  for (const { id } of added) requireOwnName(id, all);
}

/** Gives a club that has a single programme its ranks, and names that programme after them. */
export async function startRanks(db: Editor, { name, ranks }: ProgrammePlan): Promise<void> {
  const { id } = await db.update('programmes', { id: (await firstProgramme(db)).id, name });
  await appendRanks(db, id, ranks);
}

export const applyTemplate = (store: ClubStore, plan: ProgrammePlan): Promise<Undo> =>
  store.writeWithUndo((db) => startRanks(db, plan));

export const addProgramme = (store: ClubStore, { name, ranks }: ProgrammePlan): Promise<Programme> =>
  store.write(async (db) => {
    const programme = await db.create('programmes', { name, order: nextOrder(await listProgrammes(db)) });
    requireOwnName(programme.id, await listProgrammes(db));
    await appendRanks(db, programme.id, ranks);
    return programme;
  });

export const renameProgramme = (store: ClubStore, id: string, name: string): Promise<void> =>
  store.write(async (db) => {
    await db.update('programmes', { id, name });
    requireOwnName(id, await listProgrammes(db));
  });

/** Takes its ranks along. Refused while a student's history or a session refers to it. */
export const removeProgramme = (store: ClubStore, id: string): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    if (!(await listProgrammes(db)).some((other) => other.id !== id)) throw new RuleError('lastProgramme');
    const rankIds = (await ranksOf(db, id)).map((rank) => rank.id);
    if (await isAnyRankUsed(db, rankIds)) throw new RuleError('programmeHasStudents');
    const session = await db.value(
      'SELECT id FROM series WHERE programmeId = ? UNION ALL SELECT id FROM sessions WHERE programmeId = ? LIMIT 1',
      [id, id],
    );
    if (session) throw new RuleError('programmeHasSessions');
    await db.remove('ranks', rankIds);
    await db.remove('programmes', [id]);
  });
