import { type ReactElement, useId } from 'react';
import { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from '../theme/use-colors';
import { type Chart, heightOf, type Series } from './chart';
import type { PlotLayout } from './layout';

const TILE = 6;
const TEXTURES = { solid: '', stripes: 'M-1 1l2-2M0 6l6-6M5 7l2-2', dots: 'M2 3h2', bars: 'M3 0v6' };
const WIDEST_COLUMN = 56;
const LEAST_STEP_FOR_DOTS = 10;

export const box = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

/** An outline filled with a series' colour and texture. */
export function Filled({ d, series: { tone, texture = 'solid' } }: { d: string; series: Series }): ReactElement {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  return (
    <>
      <Defs>
        <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
          <Rect width={TILE} height={TILE} fill={colors[tone]} />
          <Path d={TEXTURES[texture]} stroke={colors.surface} strokeWidth={1.5} />
        </Pattern>
      </Defs>
      <Path d={d} fill={texture === 'solid' ? colors[tone] : `url(#${id})`} />
    </>
  );
}

/** The frame around a partial week or month. */
export function Dashed({ d }: { d: string }): ReactElement {
  return <Path d={d} fill="none" stroke={useColors().muted} strokeDasharray="3 3" />;
}

interface Props {
  chart: Chart;
  layout: PlotLayout;
}

/** One path for each series, so that five years of weeks cost as little as one month. */
export function Columns({ chart: { series, points }, layout: { x, y, step } }: Props): ReactElement {
  const width = Math.min(step * 0.68, WIDEST_COLUMN);
  const outlineOf = (layer: number): string =>
    points
      .map(({ values }, index) => {
        const base = values.slice(0, layer).reduce((sum, value) => sum + value, 0);
        const top = y(base + (values[layer] ?? 0));
        return box(x(index + 0.5) - width / 2, top, width, y(base) - top);
      })
      .join('');
  return (
    <>
      {series.map((one, layer) => (
        <Filled key={one.label} d={outlineOf(layer)} series={one} />
      ))}
    </>
  );
}

export function Line({ chart: { series, points }, layout: { x, y, step } }: Props): ReactElement {
  const colors = useColors();
  const color = colors[series[0]?.tone ?? 'ink'];
  const spots = points.map((point, index) => ({ point, cx: x(index + 0.5), cy: y(heightOf(point)) }));
  const d = `M${spots.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`;
  return (
    <>
      <Path d={d} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      {step >= LEAST_STEP_FOR_DOTS &&
        spots.map(({ point, ...centre }) => (
          <Circle
            key={point.name}
            {...centre}
            r={3.5}
            stroke={color}
            strokeWidth={2}
            fill={point.isPartial ? colors.surface : color}
          />
        ))}
    </>
  );
}
