import { countVisitors } from '@rollbook/client/visitors/queries';
import { useClubQuery } from '../club';

export const useVisitorCount = (): number | undefined => useClubQuery(countVisitors);
