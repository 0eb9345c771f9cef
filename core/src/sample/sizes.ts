export const CLUB_SIZES = ['small', 'typical', 'large', 'tenfold'] as const;
export type ClubSize = (typeof CLUB_SIZES)[number];

export interface Scale {
  /** Those who have left are included. */
  students: number;
  weeks: number;
  /** The share of students who were there on the first day. */
  founders: number;
  /** At 1 people join at a steady rate; above it, ever faster. */
  growth: number;
  /** The share of students who have left. */
  leavers: number;
  visitors: number;
  /** Where a size promises a number, the club makes a little more and is thinned to it. */
  marks?: number;
  payments?: number;
}

export const SCALES: Record<ClubSize, Scale> = {
  small: { students: 30, weeks: 104, founders: 0.5, growth: 1, leavers: 0.15, visitors: 12 },
  typical: { students: 220, weeks: 313, founders: 0.14, growth: 2.4, leavers: 0.22, visitors: 150 },
  large: {
    students: 1000,
    weeks: 260,
    founders: 0.14,
    growth: 1,
    leavers: 0.35,
    visitors: 500,
    marks: 250_000,
    payments: 25_000,
  },
  // Ten times the typical club's people and rows, to show whether a cost grows faster than the club.
  tenfold: { students: 2200, weeks: 313, founders: 0.14, growth: 2.4, leavers: 0.22, visitors: 1500 },
};
