import type { Colors } from '../theme/tokens';
import { RADIUS, space, TARGET } from '../theme/tokens';

interface Box {
  minHeight: number;
  paddingLeft: number;
  paddingRight: number;
  borderWidth: number;
  borderStyle: 'solid';
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

/** The frame of every field, in terms that both React Native and CSS read. */
export const boxStyle = (colors: Colors, isInvalid = false): Box => ({
  minHeight: TARGET,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: RADIUS,
  borderColor: isInvalid ? colors.accent : colors.outline,
  backgroundColor: colors.surface,
});
