import { correctPayment, deletePayment, recordPayment } from '@rollbook/client/payments/actions';
import { changeCurrency } from '@rollbook/client/payments/currency';
import type { Actions, User } from './action';

const aPayer = (user: User): Promise<string> => user.pickId(user.random.chance(0.85) ? 'students' : 'visitors');

export const payments: Actions = {
  recordPayment: [
    4,
    async (user) =>
      recordPayment(user.store, { payerId: await aPayer(user), amountMinor: user.amount(), method: 'cash' }),
  ],
  correctPayment: [
    3,
    async (user) => {
      const change = user.random.pick([{ amountMinor: user.amount() }, { note: user.text() }]);
      await correctPayment(user.store, await user.pick('payments', 'refundOf IS NULL'), change);
    },
  ],
  changePayer: [
    1,
    async (user) =>
      correctPayment(user.store, await user.pick('payments', 'refundOf IS NULL'), { payerId: await aPayer(user) }),
  ],
  deletePayment: [2, async (user) => user.keepUndo(deletePayment(user.store, await user.pickId('payments')))],
  changeCurrency: [1, (user) => changeCurrency(user.store, user.random.pick(['EUR', 'JPY', 'KWD']))],
};
