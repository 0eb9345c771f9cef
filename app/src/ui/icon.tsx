import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './theme/tokens';
import { useColors } from './theme/use-colors';

/** Import each from `lucide-react-native/icons/NAME`: the package's root would bundle them all. */
export type IconType = LucideIcon;

interface Props {
  icon: IconType;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
}

/** An ornament to words beside it, and so hidden from screen readers. */
export function Icon({ icon: Glyph, tone = 'ink', size = 20, strokeWidth }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
