import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOut, PLOT_HEIGHT } from './layout';

test('labels neither overlap nor leave the chart, and whole-number ticks reach the highest and lowest values', () => {
  const values = fc.array(fc.integer({ min: -100_000, max: 100_000 }), { minLength: 1, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(values, fc.integer({ min: 250, max: 900 }), (heights, width) => {
      const points = heights.map((value) => ({
        name: '',
        tick: '28 Dec',
        isPartial: false,
        values: [value],
        cells: [],
      }));
      const { xTicks, yTicks, y } = layOut({ points, formatTick: String }, width, 1.3);
      expect(yTicks.every(Number.isInteger)).toBe(true);
      expect(y(Math.max(...heights))).toBeGreaterThan(0);
      expect(y(Math.min(...heights))).toBeLessThan(PLOT_HEIGHT);
      expect(xTicks.at(-1)?.index).toBe(points.length - 1);
      let edge = 0;
      for (const tick of xTicks) {
        expect(tick.left).toBeGreaterThanOrEqual(edge - 1e-6);
        edge = tick.left + tick.width;
      }
      expect(edge).toBeLessThanOrEqual(width + 1e-6);
    }),
    { seed: 1 },
  );
});
