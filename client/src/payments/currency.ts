import { atFaceValue } from '@rollbook/core/money/amounts';
import type { Money } from '@rollbook/core/money/totals';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

const PRICED_TABLES = ['payments', 'planPrices', 'enrolments'] as const;

/** How many payments a change of the club's currency would relabel. */
export const countInClubCurrency = async (db: Reader): Promise<number> =>
  (await db.value<number>('SELECT count(*) FROM payments WHERE currency = ?', [(await db.club()).currency])) ?? 0;

/** Payments and prices in the club's old currency keep their face values. If one would be rounded, nothing changes. */
export const changeCurrency = (store: ClubStore, currency: string): Promise<void> =>
  store.write(async (db) => {
    const club = await db.club();
    if (club.currency === currency) return;
    await db.update('clubs', { id: club.id, currency });
    for (const table of PRICED_TABLES) {
      const rows = await db.query<Money & { id: string }>(
        `SELECT id, amountMinor, currency FROM ${table} WHERE currency = ? AND amountMinor IS NOT NULL`,
        [club.currency],
      );
      await db.updateAll(
        table,
        rows.map((row) => ({ id: row.id, amountMinor: atFaceValue(row, currency), currency })),
      );
    }
  });
