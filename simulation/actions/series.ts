import { deleteFollowing, planSeries, repeatSession } from '@rollbook/client/series/actions';
import { editFollowing } from '@rollbook/client/series/edit-following';
import { reachFrom } from '@rollbook/client/timetable/queries';
import type { Repeat } from '@rollbook/core/series/recurrence';
import type { Actions, User } from './action';
import { closures } from './closures';
import { aChangeTo, aSession } from './sessions';

const IS_OCCURRENCE = 'lineageId IS NOT NULL';

const aRepeat = (user: User): Repeat =>
  user.random.pick<Repeat>([
    { rule: 'weekly', weekdays: [1, 4], interval: 1, endDate: null, count: user.random.integer(2, 5) },
    { rule: 'everyNDays', weekdays: [], interval: 3, endDate: user.day(7, 16), count: null },
    { rule: 'everyNDays', weekdays: [], interval: 90, endDate: null, count: null },
  ]);

export const series: Actions = {
  ...closures,
  planSeries: [1, (user) => planSeries(user.store, aSession(user), aRepeat(user))],
  repeatSession: [
    1,
    async (user) =>
      repeatSession(user.store, await user.pickId('sessions', 'lineageId IS NULL'), aSession(user), aRepeat(user)),
  ],
  splitSeries: [
    4,
    async (user) => {
      const session = await user.pick('sessions', IS_OCCURRENCE);
      const repeat = user.random.chance(0.2) ? aRepeat(user) : undefined;
      await editFollowing(user.store, session.id, aChangeTo(user, session), repeat);
    },
  ],
  changeTimetableFrom: [
    2,
    async (user) => {
      const { lineageId } = await user.pick('series');
      const reach = await user.store.read((db) => reachFrom(db, lineageId, user.day(0, 9)));
      if (!reach) return;
      const session = await user.pick('sessions', `id = '${reach.sessionId}'`);
      await editFollowing(user.store, session.id, aChangeTo(user, session));
    },
  ],
  moveEndOfSeries: [
    3,
    async (user) => {
      const { id, seriesId } = await user.pick('sessions', IS_OCCURRENCE);
      const { rule, weekdays, interval } = await user.pick('series', `id = '${seriesId}'`);
      const count = user.random.integer(1, 6);
      await editFollowing(user.store, id, {}, { rule, weekdays, interval, endDate: null, count });
    },
  ],
  deleteFollowing: [
    2,
    async (user) =>
      user.undos.push((await deleteFollowing(user.store, await user.pickId('sessions', IS_OCCURRENCE))).undo),
  ],
};
