import { countDrifting } from '@rollbook/client/drifting/queries';
import { useClubQuery } from '../club';

export const useDriftingCount = (): number | undefined => useClubQuery(countDrifting);
