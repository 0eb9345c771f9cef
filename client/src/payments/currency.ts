import { atFaceValue } from '@rollbook/core/money/amounts';
import type { Money } from '@rollbook/core/money/totals';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

/** How many payments a change of the club's currency would relabel. */
export const countInClubCurrency = async (db: Reader): Promise<number> =>
  (await db.value<number>('SELECT count(*) FROM payments WHERE currency = ?', [(await db.club()).currency])) ?? 0;

/** Payments in the club's old currency keep their face values. If one would be rounded, nothing changes. */
export const changeCurrency = (store: ClubStore, currency: string): Promise<void> =>
  store.write(async (db) => {
    const club = await db.club();
    if (club.currency === currency) return;
    await db.update('clubs', { id: club.id, currency });
    const payments = await db.query<Money & { id: string }>(
      'SELECT id, amountMinor, currency FROM payments WHERE currency = ?',
      [club.currency],
    );
    await db.updateAll(
      'payments',
      payments.map((payment) => ({ id: payment.id, amountMinor: atFaceValue(payment, currency), currency })),
    );
  });
