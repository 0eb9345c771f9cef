import { promoteCandidates } from '@rollbook/client/grading/actions';
import { gradingList } from '@rollbook/client/grading/list';
import { correctPromotion, promote, removePromotion } from '@rollbook/client/promotions/actions';
import { editStudent } from '@rollbook/client/students/actions';
import type { Actions } from './action';

export const promotions: Actions = {
  promote: [
    3,
    async (user) => {
      const promotion = { studentId: await user.pickId('students'), toRankId: await user.pickId('ranks') };
      await user.keepUndo(promote(user.store, [{ ...promotion, date: user.day(-2, 0) }]));
    },
  ],
  promoteMany: [
    1,
    async (user) => {
      const { candidates } = await user.store.read((db) => gradingList(db));
      const studentIds = await user.pickIds('students');
      const ticked = studentIds.flatMap((id) => candidates.find(({ studentId }) => studentId === id) ?? []);
      await user.keepUndo(promoteCandidates(user.store, ticked, user.day(0, 0)));
    },
  ],
  correctPromotion: [
    2,
    async (user) => {
      const opened = await user.pick('promotions');
      const { toRankId, stripes, date, note } = opened;
      const change = user.random.pick([
        { note: user.text() },
        { stripes: user.random.integer(0, 4) },
        { date: user.day(-9, 0) },
      ]);
      await user.keepUndo(correctPromotion(user.store, opened, { toRankId, stripes, date, note, ...change }));
    },
  ],
  removePromotion: [1, async (user) => user.keepUndo(removePromotion(user.store, await user.pickId('promotions')))],
  setStartingBelt: [
    2,
    async (user) => {
      const { id, programmeId } = await user.pick('ranks');
      const rankId = user.random.chance(0.8) ? id : null;
      const belt = { programmeId, rankId, stripes: 0, heldSince: user.day(-200, -100), classesBefore: null };
      await editStudent(user.store, { id: await user.pickId('students') }, { belts: [belt] });
    },
  ],
};
