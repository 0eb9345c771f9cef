import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT } from './theme/tokens';

const SIDE = 200;
/** The blank margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4;

/** Dark on light in either theme, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1} fill={LIGHT.surface} />
        <Path d={squares.join('')} fill={LIGHT.ink} />
      </Svg>
    </View>
  );
}
