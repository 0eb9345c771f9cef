import { countRecentVisitors } from '@rollbook/client/visitors/queries';
import { useClubQuery } from '../club';

/** Those of the last month. Null if the club has no visitors at all. */
export const useVisitorCount = (): number | null | undefined => useClubQuery(countRecentVisitors);
