import type { Rank } from '../tables/tables';

const BLACK_BAR = '#161412';
const RED_BAR = '#B3232A';
export const TAPE = '#FFFFFF';
/** A bar has room for this many stripes even while it holds fewer. */
export const LEAST_PLACES = 4;

const isBlack = (color: string): boolean => [1, 3, 5].every((at) => Number.parseInt(color.slice(at, at + 2), 16) < 56);

/** The colour of the bar that holds a belt's stripes, or null for a belt that takes none. */
export function barOf(rank: Pick<Rank, 'color' | 'maxStripes'>, stripes: number): string | null {
  if (rank.maxStripes === 0 && stripes === 0) return null;
  return isBlack(rank.color) ? RED_BAR : BLACK_BAR;
}
