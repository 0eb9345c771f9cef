import { changeClosure, closeClub, liftClosure } from '@rollbook/client/closures/actions';
import { addDays } from '@rollbook/core/time/days';
import type { Actions } from './action';

/** The stories about sessions and about series share these, since a closure meets both. */
export const closures: Actions = {
  closeClub: [
    2,
    (user) => {
      const startDate = user.day(-3, 6);
      const endDate = addDays(startDate, user.random.integer(0, 9));
      return user.keepUndo(closeClub(user.store, { startDate, endDate, reason: user.text() }));
    },
  ],
  changeClosure: [
    1,
    async (user) => {
      const { id, startDate } = await user.pick('closures');
      await user.keepUndo(changeClosure(user.store, { id, endDate: addDays(startDate, user.random.integer(0, 9)) }));
    },
  ],
  liftClosure: [1, async (user) => user.keepUndo(liftClosure(user.store, await user.pickId('closures')))],
};
