import { countDue } from '@rollbook/client/grading/list';
import { useClubQuery } from '../club';

/** How many students are ready or near. */
export const useGradingCount = (): number | undefined => useClubQuery(countDue);
