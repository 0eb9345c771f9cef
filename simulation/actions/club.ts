import { editClub } from '@rollbook/client/club/edit-club';
import type { Actions } from './action';

export const club: Actions = {
  editClub: [
    1,
    async (user) => {
      const change = user.random.pick([{ name: user.text() }, { weekStart: 7 }, { timeZone: 'Pacific/Auckland' }]);
      await editClub(user.store, await user.pick('clubs'), change);
    },
  ],
};
