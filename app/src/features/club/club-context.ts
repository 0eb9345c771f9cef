import type { Reach } from '@rollbook/client/account/reach';
import type { ClubStore } from '@rollbook/client/store/club-store';
import type { Role } from '@rollbook/core/tables/club';
import type { Club } from '@rollbook/core/tables/tables';
import type { Day } from '@rollbook/core/time/days';
import { createContext, use } from 'react';

interface CurrentClub {
  store: ClubStore;
  club: Club;
  userId: string;
  role: Role;
  /** False while history is still arriving, when only today's rolls are open. */
  isComplete: boolean;
  reach: Reach;
  /** By the club's clock, not the device's. */
  today: Day;
}

export const ClubContext = createContext<CurrentClub | null>(null);

export function useClub(): CurrentClub {
  const current = use(ClubContext);
  if (!current) throw new Error('A screen that needs a club must be under the ClubProvider');
  return current;
}
