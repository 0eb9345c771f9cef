import type { Tone } from '../theme/tokens';

export interface Series {
  label: string;
  tone: Tone;
  /** Tells the series apart where its colour cannot. */
  texture?: 'solid' | 'stripes' | 'dots' | 'bars';
}

export interface Point {
  /** In full, and unlike any other point's. */
  name: string;
  /** Short enough for the axis. */
  tick: string;
  isPartial: boolean;
  /** One for each series. */
  values: number[];
  /** One for each column. */
  cells: string[];
}

/** Figures along a time axis, in words and numbers, ready to be drawn or listed. */
export interface Chart {
  title: string;
  /** Columns stack their series; a line draws their sum. */
  shape: 'columns' | 'line';
  /** What the upright axis measures. */
  unit: string;
  formatTick(value: number): string;
  series: Series[];
  /** What one point is, and what a partial one is: "Week" and "Partial week". */
  pointLabel: string;
  partialLabel: string;
  /** The headings of a point's cells, the main figure first. */
  columns: string[];
  points: Point[];
  totals: string[];
}

export const heightOf = ({ values }: Point): number => values.reduce((sum, value) => sum + value, 0);
