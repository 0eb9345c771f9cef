import { type Debt, methodOf } from '@rollbook/core/dues/households';
import { RuleError } from '@rollbook/core/problems';
import { acceptOwnRepeats } from '../payments/doubts';
import type { ClubStore } from '../store/club-store';
import type { Undo } from '../store/undo';
import { ledgersOf } from './accounts';

/**
 * Records that one student's debt, or one family's, is paid today. It refuses an amount that is no longer what is owed,
 * so neither a second tap nor a list that a colleague's payment has outdated pays twice.
 */
export const settleDebts = (store: ClubStore, debts: readonly Debt[]): Promise<Undo> =>
  store.writeWithUndo(async (db) => {
    const ledgers = await ledgersOf(
      db,
      debts.map(({ id }) => id),
    );
    if (debts.some(({ id, amountMinor }) => ledgers.get(id)?.owedMinor !== amountMinor))
      throw new RuleError('duesChanged');
    const shared = {
      method: methodOf(debts),
      paidOn: await db.today(),
      splitId: debts.length > 1 ? db.context.newId() : null,
    };
    const payments = await db.createAll(
      'payments',
      debts.map(({ id, amountMinor, periodMonth, months }) => ({
        ...shared,
        studentId: id,
        amountMinor,
        periodMonth,
        months,
      })),
    );
    await acceptOwnRepeats(
      db,
      payments.map(({ id }) => id),
    );
  });
