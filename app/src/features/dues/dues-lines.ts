import type { Debt, Household } from '@rollbook/core/dues/households';

export interface DuesLine {
  id: string;
  /** Where several of a family owe, their lines stand under one for their payer. */
  kind: 'student' | 'family' | 'member';
  household: Household;
  debts: readonly Debt[];
  /** Those of `debts` that are still to pay. */
  open: readonly Debt[];
}

export const linesOf = (households: readonly Household[], isOpen: (debt: Debt) => boolean): DuesLine[] =>
  households.flatMap((household) => {
    const line = (kind: DuesLine['kind'], id: string, debts: readonly Debt[]): DuesLine => ({
      id: `${household.id} ${id}`,
      kind,
      household,
      debts,
      open: debts.filter(isOpen),
    });
    const { debts } = household;
    if (debts.length === 1) return line('student', '', debts);
    return [line('family', '', debts), ...debts.map((debt) => line('member', debt.id, [debt]))];
  });
