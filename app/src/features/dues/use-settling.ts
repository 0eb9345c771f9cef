import { settleDebts } from '@rollbook/client/dues/settle';
import type { Undo } from '@rollbook/client/store/undo';
import type { Debt } from '@rollbook/core/dues/households';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

/** One tap on Paid: a student's debt, or a family's. */
export interface Settlement {
  debts: readonly Debt[];
  undo: Undo;
}

export interface Settling {
  /** By student. */
  settlements: ReadonlyMap<string, Settlement>;
  settle(debts: readonly Debt[]): Promise<void>;
  undo(settlement: Settlement): Promise<void>;
}

export function useSettling(): Settling {
  const { store } = useClub();
  const attempt = useAttempt();
  const [settlements, setSettlements] = useState<Settling['settlements']>(new Map());
  const busyIds = useRef(new Set<string>()).current;
  // Undo lasts as long as the paid lines do: until the screen is left.
  useFocusEffect(useCallback(() => () => setSettlements(new Map()), []));

  // A second tap that lands while the first is being written does nothing.
  async function once(debts: readonly Debt[], work: () => Promise<Settlement | undefined>): Promise<void> {
    const ids = debts.map(({ id }) => id);
    if (ids.some((id) => busyIds.has(id))) return;
    for (const id of ids) busyIds.add(id);
    await attempt(async () => {
      const made = await work();
      setSettlements((all) => {
        const next = new Map([...all].filter(([id]) => !ids.includes(id)));
        if (made) for (const id of ids) next.set(id, made);
        return next;
      });
    });
    for (const id of ids) busyIds.delete(id);
  }

  const settle = (debts: readonly Debt[]): Promise<void> =>
    once(debts, async () => ({ debts, undo: await settleDebts(store, debts) }));
  const undo = (settlement: Settlement): Promise<void> =>
    once(settlement.debts, async () => {
      await settlement.undo();
      return undefined;
    });
  return { settlements, settle, undo };
}
