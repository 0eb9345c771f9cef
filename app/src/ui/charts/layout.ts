import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { type Chart, heightOf } from './chart';

export const PLOT_HEIGHT = 180;
/** Room above the top line and below the axis, for a point drawn on either. */
const MARGIN = 8;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 12;
const TICK_COUNT = 4;

export interface PlotLayout {
  /** Where the plot starts, after the upright axis's labels. */
  left: number;
  /** The width that each point has. */
  step: number;
  /** From a point's index to its left edge. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  yTicks: number[];
  /** As many labels as fit, counted back from the last point, each kept within the width. */
  xTicks: { index: number; left: number; width: number }[];
}

export function layOut(
  { points, formatTick }: Pick<Chart, 'points' | 'formatTick'>,
  width: number,
  textScale: number,
): PlotLayout {
  const widthOf = (labels: string[]): number =>
    labels.reduce((most, label) => Math.max(most, label.length), 0) * CHARACTER_WIDTH * textScale + LABEL_GAP;
  // An axis that reaches at least its number of ticks has no halves of a person or a cent on it.
  const highest = points.reduce((most, point) => Math.max(most, heightOf(point)), TICK_COUNT);
  const lowest = points.reduce((least, point) => Math.min(least, heightOf(point)), 0);
  const y = scaleLinear([lowest, highest], [PLOT_HEIGHT - MARGIN, MARGIN]).nice(TICK_COUNT);
  const yTicks = y.ticks(TICK_COUNT);
  const left = widthOf(yTicks.map(formatTick));
  const x = scaleLinear([0, points.length], [left, width]);
  const step = x(1) - x(0);

  const labelWidth = widthOf(points.map(({ tick }) => tick));
  const last = points.length - 1;
  const centred = (index: number): number => x(index + 0.5) - labelWidth / 2;
  const overhang = Math.max(0, centred(last) + labelWidth - width);
  const every = Math.max(1, Math.ceil((labelWidth + overhang) / step));
  const xTicks = points
    .map((_, index) => ({ index, left: Math.min(centred(index), width - labelWidth), width: labelWidth }))
    .filter((tick) => (last - tick.index) % every === 0 && tick.left >= 0);
  return { left, step, x, y, yTicks, xTicks };
}
