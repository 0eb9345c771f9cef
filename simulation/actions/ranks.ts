import { addProgramme, applyTemplate, removeProgramme, renameProgramme } from '@rollbook/client/belts/programmes';
import {
  addRank,
  editRank,
  moveRank,
  reinstateRank,
  removeRank,
  restoreMissedRanks,
} from '@rollbook/client/belts/ranks';
import type { ProgrammePlan, RankDetails } from '@rollbook/core/belts/details';
import type { Actions, User } from './action';

const aRank = (user: User): RankDetails => ({ name: user.text(), color: '#0000aa', secondColor: null, maxStripes: 4 });
const aPlan = (user: User): ProgrammePlan => ({ name: user.text(), ranks: [aRank(user), aRank(user)] });

/** By name, since the first programme's id comes from the club's, which is new each time that a story is played. */
const aProgrammeId = (user: User): Promise<string> =>
  user.pickId('programmes', `name = (SELECT ${user.random.pick(['min', 'max'])}(name) FROM programmes)`);

export const ranks: Actions = {
  addRank: [1, (user) => addRank(user.store, aRank(user))],
  renameRank: [1, async (user) => editRank(user.store, await user.pick('ranks'), { name: user.text() })],
  setRequirements: [
    1,
    async (user) => editRank(user.store, await user.pick('ranks'), { stripeClasses: user.random.integer(1, 99) }),
  ],
  moveRank: [1, async (user) => moveRank(user.store, await user.pickId('ranks'), user.random.pick([-1, 1] as const))],
  removeRank: [2, async (user) => user.keepUndo(removeRank(user.store, await user.pickId('ranks')))],
  reinstateRank: [1, async (user) => user.keepUndo(reinstateRank(user.store, await user.pickId('ranks', 'retired')))],
  restoreMissedRanks: [1, (user) => restoreMissedRanks(user.store)],
  applyTemplate: [1, (user) => user.keepUndo(applyTemplate(user.store, aPlan(user)))],
  addProgramme: [1, (user) => addProgramme(user.store, aPlan(user))],
  renameProgramme: [1, async (user) => renameProgramme(user.store, await aProgrammeId(user), user.text())],
  removeProgramme: [1, async (user) => user.keepUndo(removeProgramme(user.store, await aProgrammeId(user)))],
};
