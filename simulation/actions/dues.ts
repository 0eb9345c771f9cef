import { duesList } from '@rollbook/client/dues/list';
import { settleDebts } from '@rollbook/client/dues/settle';
import { takeBackWaiver, waiveMonth } from '@rollbook/client/dues/waivers';
import {
  editFamily,
  joinFamily,
  leaveFamily,
  recordFamilyPayment,
  startFamily,
} from '@rollbook/client/families/actions';
import { recordRefund } from '@rollbook/client/payments/refunds';
import { RuleError } from '@rollbook/core/problems';
import type { Actions } from './action';
import { departures } from './students';

export const dues: Actions = {
  settleDebts: [
    3,
    async (user) => {
      const { households } = await user.store.read(duesList);
      if (households.length === 0) throw new RuleError('gone');
      await user.keepUndo(settleDebts(user.store, user.random.pick(households).debts));
    },
  ],
  waiveMonth: [
    2,
    async (user) =>
      user.keepUndo(waiveMonth(user.store, await user.pickId('students'), user.month(-1, 0), user.text())),
  ],
  takeBackWaiver: [
    1,
    async (user) => {
      const { studentId, month } = await user.pick('waivers');
      await user.keepUndo(takeBackWaiver(user.store, studentId, month));
    },
  ],
  refund: [
    2,
    async (user) => {
      const { id, amountMinor } = await user.pick('payments', 'refundOf IS NULL');
      await recordRefund(user.store, id, { refundedMinor: Math.ceil(amountMinor / user.random.integer(1, 2)) });
    },
  ],
  startFamily: [
    2,
    async (user) =>
      startFamily(user.store, { payerName: user.text(), contact: user.text() }, [await user.pickId('students')]),
  ],
  joinFamily: [
    2,
    async (user) => user.keepUndo(joinFamily(user.store, await user.pickId('students'), await user.pickId('families'))),
  ],
  leaveFamily: [1, async (user) => user.keepUndo(leaveFamily(user.store, await user.pickId('students')))],
  editFamily: [
    1,
    async (user) => {
      const family = await user.pick('families');
      await editFamily(user.store, family, { payerName: family.payerName, contact: user.text() });
    },
  ],
  payForFamily: [
    2,
    async (user) => {
      const familyId = await user.pickId('families');
      await user.keepUndo(recordFamilyPayment(user.store, { familyId, amountMinor: user.amount(), method: 'card' }));
    },
  ],
  ...departures,
};
