import { isWeekday } from './cells/dates';
import { isBelt } from './cells/people';
import { isFilled, textOf } from './cells/words';
import { isDayNumber, isGridTitle } from './grid-titles';
import type { Sheet } from './sheet';
import { meaningOf } from './titles';

const SEARCHED_ROWS = 40;
const NAME_TITLES: unknown[] = ['name', 'fullName', 'paidBy', 'firstName', 'lastName'];

interface Line {
  row: number;
  texts: string[];
}

export const isNameTitle = (text: string): boolean => NAME_TITLES.includes(meaningOf(text));
const isGridPart = (text: string): boolean => isGridTitle(text) || isDayNumber(text) || isWeekday(text);

/** How much a line looks like a header. One known word among data ("Ana, Student, 1990") does not count. */
function scoreOf({ texts }: Line): number {
  const known = new Set(texts.map(meaningOf).filter(Boolean)).size;
  const dated = texts.filter(isGridTitle).length;
  const hasName = texts.some(isNameTitle);
  const looksLikeData =
    texts.some((text) => text.includes('@')) || (dated > 0 && !isNameTitle(texts[0] ?? '') && known < 2);
  if (dated >= 2 && dated === texts.length) return 2;
  if (looksLikeData || (known < 2 && !hasName)) return 0;
  return known + (hasName ? 1 : 0) + (texts.length > 1 ? 0.5 : 0) + (hasName && texts.some(isGridPart) ? 1 : 0);
}

/** Titles in another language: words above cells that hold dates, numbers or addresses, or dates above marks. */
function unknownHeader(lines: Line[]): Line | undefined {
  const [first, ...rest] = lines.filter(({ texts }) => texts.length > 1);
  if (!first || rest.length === 0) return undefined;
  const holdsData = ({ texts }: Line): boolean => texts.some((text) => /[\d@]/.test(text));
  const isDated = ({ texts }: Line): boolean => texts.some(isGridTitle);
  if (first.texts.filter(isGridTitle).length > 1 && !rest.some(isDated)) return first;
  const isWidest = rest.every(({ texts }) => texts.length <= first.texts.length);
  return isWidest && !holdsData(first) && !first.texts.some(isBelt) && rest.filter(holdsData).length * 2 > rest.length
    ? first
    : undefined;
}

/** The row that holds the columns' titles, from 1, or 0 if there is none. */
export function findHeaderRow({ rows }: Sheet): number {
  const lines: Line[] = [];
  for (let at = 0; at < rows.length && lines.length < SEARCHED_ROWS; at++) {
    const texts = (rows[at] ?? []).filter(isFilled).map(textOf);
    if (texts.length > 0) lines.push({ row: at + 1, texts });
  }
  // A lone word is a header only at the top, or it would cut off the names above it.
  const scores = lines.map((line, at) => (line.texts.length === 1 && at > 2 ? 0 : scoreOf(line)));
  const best = Math.max(0, ...scores);
  const isLone = best === 2 && lines[scores.indexOf(best)]?.texts.length === 1;
  const found = best > 0 ? lines[isLone ? scores.lastIndexOf(best) : scores.indexOf(best)] : undefined;
  return ((isLone || !found ? unknownHeader(lines) : undefined) ?? found)?.row ?? 0;
}
