import type { OpenClub } from '@rollbook/client/account/open-club';
import { useState } from 'react';
import { useDevice } from '../account';

/** The club that this screen was opened in. The screen goes when that club closes. */
export function useOpenClub(): OpenClub {
  const [open] = useState(useDevice().state.open);
  if (!open) throw new Error('No club is open');
  return open;
}
