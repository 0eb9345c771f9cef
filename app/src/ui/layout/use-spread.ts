import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../theme/font-scale';
import { SPREAD_WIDTH } from '../theme/tokens';

/** A phone's row of a list, which is what each column must hold. */
const PHONE_ROW_WIDTH = 340;

/** How many of a phone's lists would stand side by side on a spread: one to three. */
export function useColumnCount(): number {
  const room = Math.min(useWindowDimensions().width, SPREAD_WIDTH) / useFontScale();
  return Math.max(1, Math.floor(room / PHONE_ROW_WIDTH));
}

/** Whether a row has room to set its details side by side, as in a table. */
export const useIsSpread = (): boolean => useColumnCount() >= 3;
