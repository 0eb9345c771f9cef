import { countDue } from '@rollbook/client/grading/list';
import { useClubQuery } from '../club';

/** How many students are ready or near. It counts classes, so mount it once its screen has been drawn. */
export const useGradingCount = (): number | undefined => useClubQuery(countDue);
