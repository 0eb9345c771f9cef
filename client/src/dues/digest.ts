import type { Habit } from '@rollbook/core/dues/households';
import { type NextPayment, nextPaymentOf } from '@rollbook/core/dues/next-payment';
import { type Standing, standingOf } from '@rollbook/core/dues/standing';
import type { Digest } from '../digests/digest';
import { type DuesSetting, duesSettingOf, ledgersIn } from './accounts';
import { habitsOf } from './habits';

interface Dues {
  standing: Standing | null;
  /** The payment that settles what they owe, if they do. */
  debt?: NextPayment & Habit;
}

/** Of everyone who has ever been on a plan. */
export const DUES: Digest<DuesSetting, Dues> = {
  name: 'dues',
  coversArchived: true,
  settingOf: duesSettingOf,
  async workOut(db, studentIds, setting): Promise<Map<string, Dues>> {
    const ledgers = [...(await ledgersIn(db, setting, studentIds))];
    const owingIds = ledgers.flatMap(([id, { owedMinor }]) => (owedMinor > 0 ? id : []));
    const habitOf = await habitsOf(db, owingIds);
    return new Map(
      ledgers.map(([id, ledger]) => {
        const standing = standingOf(ledger, setting.today);
        const next = ledger.owedMinor > 0 && nextPaymentOf(ledger, setting.today);
        return [id, next ? { standing, debt: { ...next, ...habitOf(id) } } : { standing }];
      }),
    );
  },
};
