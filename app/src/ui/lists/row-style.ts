import type { ViewStyle } from 'react-native';
import { ROW_HEIGHT, space } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

/** One ruled line of the ledger. */
export function useRowStyle(isMarked = false): ViewStyle {
  const colors = useColors();
  return {
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: isMarked ? colors.soft.accent : colors.surface,
  };
}
