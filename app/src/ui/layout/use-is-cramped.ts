import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../theme/font-scale';

const LARGE_TEXT = 1.3;
/** At usual text only a zoomed window counts, and not one that a keyboard has shortened. */
const LEAST_HEIGHT = { largeText: 480, usualText: 280 };

export const useIsLargeText = (): boolean => useFontScale() > LARGE_TEXT;

/** Whether a header and a footer that stayed in place would leave no room between them. */
export function useIsCramped(): boolean {
  const room = useWindowDimensions().height / useFontScale();
  return room < LEAST_HEIGHT[useIsLargeText() ? 'largeText' : 'usualText'];
}
