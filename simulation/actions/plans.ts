import { putOnPlan, takeOffPlan } from '@rollbook/client/plans/enrolments';
import { endPause, pauseFees } from '@rollbook/client/plans/pauses';
import { addPlan, changePrice, deletePlan, editPlan, setPlanRetired } from '@rollbook/client/plans/plans';
import { PLAN_KINDS } from '@rollbook/core/tables/fees';
import type { Actions } from './action';
import { departures } from './students';

export const plans: Actions = {
  addPlan: [
    1,
    (user) =>
      addPlan(user.store, {
        name: user.text(),
        kind: user.random.chance(0.6) ? 'recurring' : user.random.pick(PLAN_KINDS),
        everyMonths: user.random.pick([1, 1, 3]),
        amountMinor: user.amount(),
      }),
  ],
  editPlan: [
    1,
    async (user) => {
      const change = user.random.pick([{ name: user.text() }, { kind: user.random.pick(PLAN_KINDS) }]);
      await editPlan(user.store, await user.pick('feePlans'), change);
    },
  ],
  retireOrOfferPlan: [
    1,
    async (user) => {
      const { id, retired } = await user.pick('feePlans');
      await user.keepUndo(setPlanRetired(user.store, id, !retired));
    },
  ],
  deletePlan: [1, async (user) => user.keepUndo(deletePlan(user.store, await user.pickId('feePlans')))],
  changePrice: [
    2,
    async (user) =>
      user.keepUndo(changePrice(user.store, await user.pickId('feePlans'), user.month(0, 2), user.amount())),
  ],
  putOnPlan: [
    4,
    async (user) => {
      const ownPrice = user.random.chance(0.4) && { amountMinor: user.amount(), reason: user.text() };
      const placing = { planId: await user.pickId('feePlans'), fromMonth: user.month(-2, 0), ...ownPrice };
      await user.keepUndo(putOnPlan(user.store, [await user.pickId('students')], placing));
    },
  ],
  takeOffPlan: [
    1,
    async (user) => user.keepUndo(takeOffPlan(user.store, await user.pickId('students'), user.month(-1, 1))),
  ],
  pauseFees: [
    2,
    async (user) => {
      const pause = { fromMonth: user.month(-2, 0), reason: user.text() };
      await user.keepUndo(pauseFees(user.store, await user.pickId('students'), pause));
    },
  ],
  endPause: [1, async (user) => user.keepUndo(endPause(user.store, await user.pickId('pauses'), user.month(-1, 1)))],
  ...departures,
};
