import { atFaceValue } from '@rollbook/core/money/amounts';
import type { Money } from '@rollbook/core/money/totals';
import type { ClubStore } from '../store/club-store';
import type { Reader } from '../store/reader';

const PRICED_TABLES = ['payments', 'planPrices', 'enrolments'] as const;
const IN_CURRENCY = 'WHERE currency = ? AND amountMinor IS NOT NULL';

/** What a change of the club's currency would relabel. Students' own prices count as prices. */
export async function countInClubCurrency(db: Reader): Promise<{ payments: number; prices: number }> {
  const { currency } = await db.club();
  const count = async (table: (typeof PRICED_TABLES)[number]): Promise<number> =>
    (await db.value<number>(`SELECT count(*) FROM ${table} ${IN_CURRENCY}`, [currency])) ?? 0;
  return { payments: await count('payments'), prices: (await count('planPrices')) + (await count('enrolments')) };
}

/** Payments and prices in the club's old currency keep their face values. If one would be rounded, nothing changes. */
export const changeCurrency = (store: ClubStore, currency: string): Promise<void> =>
  store.write(async (db) => {
    const club = await db.club();
    if (club.currency === currency) return;
    await db.update('clubs', { id: club.id, currency });
    for (const table of PRICED_TABLES) {
      const rows = await db.query<Money & { id: string }>(
        `SELECT id, amountMinor, currency FROM ${table} ${IN_CURRENCY}`,
        [club.currency],
      );
      await db.updateAll(
        table,
        rows.map((row) => ({ id: row.id, amountMinor: atFaceValue(row, currency), currency })),
      );
    }
  });
