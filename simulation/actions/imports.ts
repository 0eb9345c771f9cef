import { runImport } from '@rollbook/client/import/run';
import type { Records } from '@rollbook/core/import/records';
import type { Actions, User } from './action';

const NOTHING: Records = { students: [], attendance: [], promotions: [], payments: [], problems: [] };

async function importing(user: User, records: Partial<Records>): Promise<void> {
  const result = runImport(user.store, { records: { ...NOTHING, ...records }, choices: {} });
  await user.keepUndo(result.then(({ undo }) => undo));
}

// Few names and days, so that two devices often import the same row.
const someone = (user: User): { row: number; firstName: string } => ({
  row: 2,
  firstName: user.random.pick(['Ada', 'Ben']),
});

export const imports: Actions = {
  importAttendance: [1, (user) => importing(user, { attendance: [{ ...someone(user), date: user.day(-1, 0) }] })],
  importPayment: [
    1,
    (user) =>
      importing(user, {
        payments: [{ ...someone(user), paidOn: user.day(-1, 0), amountMinor: 5000, currency: 'EUR' }],
      }),
  ],
};
