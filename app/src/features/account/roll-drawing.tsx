import type { ReactElement } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { LIGHT } from '../../ui/theme/tokens';

// A page of the roll book: a line for each student, with their belt, their name and a tick for each class.
const LINES = [
  { belt: '#1F1B18', bar: '#B3262C', stripes: 2, name: [34, 52], ticks: [0, 1, 2, 3, 4] },
  { belt: '#F3EEE3', bar: '#1F1B18', stripes: 3, name: [46, 30], ticks: [0, 2, 3, 4] },
  { belt: '#2B54A3', bar: '#1F1B18', stripes: 1, name: [28, 60], ticks: [0, 1, 3, 4] },
  { belt: '#63398F', bar: '#1F1B18', stripes: 4, name: [40, 38], ticks: [1, 2, 3] },
  { belt: '#6B4226', bar: '#1F1B18', stripes: 2, name: [24, 44], ticks: [0, 1, 2] },
  { belt: '#F3EEE3', bar: '#1F1B18', stripes: 1, name: [50, 34], ticks: [2, 3] },
  { belt: '#2B54A3', bar: '#1F1B18', stripes: 3, name: [32, 42], ticks: [0, 1, 3] },
  { belt: '#F3EEE3', bar: '#1F1B18', stripes: 0, name: [42, 48], ticks: [1, 2] },
] as const;
const CLASSES = [0, 1, 2, 3, 4];
const [WIDTH, TOP, LINE, FIRST_CLASS, CLASS] = [360, 14, 36, 210, 28];
const HEIGHT = TOP + LINES.length * LINE + 60;

function StudentLine({ belt, bar, stripes, name, ticks }: (typeof LINES)[number]): ReactElement {
  return (
    <>
      <Rect
        x={16}
        y={12}
        width={64}
        height={12}
        rx={1.5}
        fill={belt}
        stroke={LIGHT.ink}
        strokeOpacity={0.35}
        strokeWidth={0.75}
      />
      <Rect x={52} y={12} width={21} height={12} fill={bar} />
      {CLASSES.slice(0, stripes).map((stripe) => (
        <Rect key={stripe} x={68.5 - stripe * 4.5} y={12} width={2} height={12} fill={LIGHT.surface} />
      ))}
      <Path
        d={`M98 18h${name[0]}m10 0h${name[1]}`}
        stroke={LIGHT.outline}
        strokeOpacity={0.55}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {ticks.map((column) => (
        <Path
          key={column}
          d={`M${FIRST_CLASS + column * CLASS + 7.5} 19l4.5 5q3.5-8 9-13`}
          fill="none"
          stroke={LIGHT.accent}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Line x1={0} x2={WIDTH} y1={LINE} y2={LINE} stroke={LIGHT.rule} />
    </>
  );
}

/** Paper is the same colour by day and by night. It is drawn from the top, and its foot may be cut off. */
export function RollDrawing(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`-14 -20 ${WIDTH + 40} ${HEIGHT - 50}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Rect width={WIDTH} height={HEIGHT} rx={6} fill={LIGHT.rule} transform="translate(10 -8) rotate(1.5)" />
      <G transform="rotate(-2.5)">
        <Rect width={WIDTH} height={HEIGHT} rx={6} fill={LIGHT.surface} />
        <Rect x={FIRST_CLASS + 4 * CLASS} width={CLASS} height={HEIGHT} fill={LIGHT.soft.accent} />
        {CLASSES.map((column) => (
          <Path key={column} d={`M${FIRST_CLASS + column * CLASS} 0v${HEIGHT}`} stroke={LIGHT.rule} />
        ))}
        <Path d={`M0 ${TOP - 2.5}h${WIDTH}M0 ${TOP}h${WIDTH}`} stroke={LIGHT.accent} strokeWidth={0.75} />
        {LINES.map((line, index) => (
          <G key={line.name.join()} transform={`translate(0 ${TOP + index * LINE})`}>
            <StudentLine {...line} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
