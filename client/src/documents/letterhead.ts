import type { Letterhead } from '@rollbook/core/documents/page';
import type { Reader } from '../store/reader';

export const letterheadOf = async (db: Reader): Promise<Letterhead> => ({
  club: await db.club(),
  madeOn: await db.today(),
});
