import { type Household, keepHouseholds } from '@rollbook/core/dues/households';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Whoever pays keeps their line until the screen is left, so that the list never moves under the finger. */
export function useHouseholds(owing: readonly Household[]): readonly Household[] {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState({ owing, isFocused, households: owing });
  if (shown.owing !== owing || shown.isFocused !== isFocused) {
    setShown({ owing, isFocused, households: isFocused ? keepHouseholds(shown.households, owing) : owing });
  }
  return shown.households;
}
