import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from './tokens';

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(color.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries({ light: LIGHT, dark: DARK }))('the %s theme', (_, colors) => {
  test.each(Object.keys(colors.soft))('keeps %s text readable wherever it stands', (tone) => {
    const grounds =
      tone === 'onAccent' ? [colors.accent] : [colors.ground, colors.surface, colors.soft[tone], colors.soft.accent];
    for (const ground of grounds) expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
  });

  test('shows the edge of a control', () => {
    for (const ground of [colors.ground, colors.surface])
      expect(contrast(colors.outline, ground)).toBeGreaterThanOrEqual(3);
  });
});
