import { readAttended, readPaid } from './cells/choices';
import { readWrittenAmount } from './cells/money';
import { hasLetter } from './cells/people';
import { isFilled, textOf } from './cells/words';
import type { Layout } from './layout';
import type { Cell } from './sheet';

/** In hundredths, so that sums are exact. A tick counts as one. */
function worthOf(cell: Cell | undefined): number {
  const amount = readWrittenAmount(cell ?? '');
  if (amount) return Math.round(Number(amount.figure.replace(/[^\d](?=\d{3})/g, '').replace(',', '.')) * 100);
  return (readAttended(textOf(cell)) ?? readPaid(textOf(cell))) === 'yes' ? 100 : 0;
}

/**
 * Whether a grid's row adds up two or more of the rows just above it. A row with a name must add up all of
 * them, and be more than any in some column: one who came on the days that two others missed is no total.
 */
export function addsUpRowsAbove(
  rows: readonly Cell[][],
  index: number,
  { headerRow, columns }: Layout,
  isNamed = false,
): boolean {
  const dated = columns.flatMap(({ field }, at) =>
    field?.startsWith('grid') && isFilled(rows[index]?.[at] ?? '') ? at : [],
  );
  let rest = dated.map((at) => worthOf(rows[index]?.[at]));
  const sums = rest;
  let count = 0;
  let isNobodys = sums.map((sum) => sum > 0);
  for (let above = index - 1; above >= headerRow && dated.length > 0; above--) {
    const cells = rows[above] ?? [];
    if (!cells.some(isFilled)) continue;
    if (!cells.map(textOf).some(hasLetter)) break;
    rest = dated.map((at, place) => (rest[place] as number) - worthOf(cells[at]));
    isNobodys = dated.map((at, place) => !!isNobodys[place] && worthOf(cells[at]) !== sums[place]);
    if (++count > 1 && !isNamed && rest.every((left) => left === 0)) return true;
  }
  return isNamed && isNobodys.includes(true) && rest.every((left) => left === 0);
}
