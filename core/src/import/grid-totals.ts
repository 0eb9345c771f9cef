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
 * Whether a grid's row adds up two or more of the rows just above it. Any other row without a name may be someone's
 * entries, and is listed.
 */
export function addsUpRowsAbove(rows: readonly Cell[][], index: number, { headerRow, columns }: Layout): boolean {
  const dated = columns.flatMap(({ field }, at) =>
    field?.startsWith('grid') && isFilled(rows[index]?.[at] ?? '') ? at : [],
  );
  let rest = dated.map((at) => worthOf(rows[index]?.[at]));
  let count = 0;
  for (let above = index - 1; above >= headerRow && dated.length > 0; above--) {
    const cells = rows[above] ?? [];
    if (!cells.some(isFilled)) continue;
    if (!cells.map(textOf).some(hasLetter)) break;
    rest = dated.map((at, place) => (rest[place] as number) - worthOf(cells[at]));
    if (++count > 1 && rest.every((left) => left === 0)) return true;
  }
  return false;
}
