import { type Namesake, namesakesAmong } from '@rollbook/core/students/namesakes';
import type { TableName } from '@rollbook/core/tables/tables';
import type { Reader } from '../store/reader';
import { NOT_MERGED } from './merged';
import type { ListedStudent } from './queries';

export const NAMESAKE_TABLES: readonly TableName[] = ['students', 'merges', 'erasures'];

/** Over the whole club, so that a student reads the same in every list. Erased students have no name to share. */
export const namesakesOf = async (db: Reader): Promise<Map<string, Namesake>> =>
  namesakesAmong(
    await db.query<ListedStudent>(
      `SELECT id, firstName, lastName, birthDate, joinedOn, status FROM students
       WHERE ${NOT_MERGED} AND id NOT IN (SELECT id FROM erasures)`,
    ),
  );
