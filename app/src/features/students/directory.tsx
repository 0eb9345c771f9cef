import { listGroups } from '@rollbook/client/groups/queries';
import type { Reader } from '@rollbook/client/store/reader';
import { DIRECTORY_TABLES, type DirectoryEntry, studentDirectory } from '@rollbook/client/students/queries';
import type { Group, TableName } from '@rollbook/core/tables/tables';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useClub, useTablesQuery } from '../club';

type Directory = { students: DirectoryEntry[]; groups: Group[] } | undefined;

const TABLES: readonly TableName[] = [...DIRECTORY_TABLES, 'groups'];
const DirectoryContext = createContext<Directory>(undefined);

/** During a first download, every page would have it read again. */
const directoryOnceComplete = async (db: Reader, isComplete: boolean, locale: string): Promise<Directory> =>
  isComplete ? { students: await studentDirectory(db, locale), groups: await listGroups(db) } : undefined;

/** Read after the first screen's own queries and kept current, so that a thousand students open as soon as thirty. */
export function DirectoryProvider({ children }: PropsWithChildren): ReactElement {
  const directory = useTablesQuery(TABLES, directoryOnceComplete, useClub().isComplete, useFormat().locale);
  return <DirectoryContext value={directory}>{children}</DirectoryContext>;
}

export const useDirectory = (): Directory => use(DirectoryContext);
