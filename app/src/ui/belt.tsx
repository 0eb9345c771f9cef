import { barOf, LEAST_PLACES, TAPE } from '@rollbook/core/belts/bar';
import type { Rank } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme/use-colors';

const SIZES = {
  small: { width: 40, height: 12, stripe: 2 },
  medium: { width: 64, height: 16, stripe: 2.5 },
  large: { width: '100%', height: 32, stripe: 5 },
} as const;

// Cloth and tape keep their colours in both themes.
const STITCH = '#80808059';

interface Props {
  rank: Pick<Rank, 'color' | 'secondColor' | 'maxStripes'>;
  stripes?: number;
  /** A large belt is as wide as its place. */
  size?: keyof typeof SIZES;
}

/** A belt with its second colour, bar and stripes. It stands beside the rank's name, so screen readers pass it over. */
export function Belt({ rank, stripes = 0, size = 'medium' }: Props): ReactElement {
  const { outline } = useColors();
  const { width, height, stripe } = SIZES[size];
  const bar = barOf(rank, stripes);
  const places = Math.max(LEAST_PLACES, stripes);
  // Many stripes are drawn thinner, so that the bar never fills the belt.
  const barWidth = stripe * (2 * Math.min(places, LEAST_PLACES * 2) + 1);
  const tapeWidth = barWidth / (2 * places + 1);
  return (
    <View aria-hidden style={[styles.belt, { width, height, backgroundColor: rank.color, borderColor: outline }]}>
      {rank.secondColor && <View style={[styles.band, { backgroundColor: rank.secondColor }]} />}
      {size === 'large' && <View style={styles.stitching} />}
      {bar && (
        <View
          style={{
            width: barWidth,
            marginRight: stripe * 3,
            paddingHorizontal: tapeWidth,
            // Without an edge of bar around it, tape on a white belt reads as a gap.
            paddingVertical: height / 8,
            gap: tapeWidth,
            flexDirection: 'row-reverse',
            backgroundColor: bar,
          }}
        >
          {Array.from({ length: stripes }, (_, place) => place).map((place) => (
            <View key={place} style={{ width: tapeWidth, backgroundColor: TAPE }} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { borderWidth: 1, borderRadius: 2, flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
  band: { position: 'absolute', top: '33%', bottom: '33%', left: 0, right: 0 },
  stitching: {
    position: 'absolute',
    top: '18%',
    bottom: '18%',
    left: -2,
    right: -2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: STITCH,
  },
});
