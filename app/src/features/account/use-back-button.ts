import { useEffect } from 'react';
import { onBackButton } from '../../platform/back-button';

/** Sign-in is no route, so Android's back would otherwise act on the screen hidden behind it. */
export function useBackButton(goBack: (() => void) | undefined): void {
  useEffect(() => goBack && onBackButton(goBack), [goBack]);
}
