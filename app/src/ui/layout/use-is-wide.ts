import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../theme/tokens';

/** Whether there is room for the side rail, and for a list beside its detail. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
