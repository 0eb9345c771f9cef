import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { scaledType, useFontScale } from './theme/font-scale';
import { useLettering } from './theme/lettering';
import type { Tone } from './theme/tokens';
import { LETTERED, TYPE, type Variant } from './theme/type';
import { useColors } from './theme/use-colors';

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Makes the text a heading of this level. */
  level?: 1 | 2 | 3;
}

/** Already larger than doubled body text, and a sum of money cannot wrap. */
const MOST_SCALE: Partial<Record<Variant, number>> = { display: 1.3 };
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };
/** A browser would keep such text as wide as its longest word, and push it off the screen. */
const CLAMPED: TextStyle = { minWidth: 0 };

export function Text({ variant = 'body', tone = 'ink', align, level, style, ...props }: Props): ReactElement {
  const color = useColors()[tone];
  const lettering = useLettering();
  const { allowFontScaling = true, maxFontSizeMultiplier = MOST_SCALE[variant], numberOfLines } = props;
  const scale = Math.min(useFontScale(), allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1);
  const type = [
    TABULAR,
    !!numberOfLines && CLAMPED,
    TYPE[variant],
    LETTERED.includes(variant) && lettering,
    { color, textAlign: align },
    style,
  ];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={scaledType(type, scale)}
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Large text gets the lines that it needs to say as much.
      numberOfLines={numberOfLines && !maxFontSizeMultiplier ? Math.ceil(numberOfLines * scale ** 2) : numberOfLines}
    />
  );
}
