import { NAMESAKE_TABLES, namesakesOf } from '@rollbook/client/students/namesakes';
import { fullName, type Named } from '@rollbook/core/students/names';
import type { Namesake } from '@rollbook/core/students/namesakes';
import { createContext, type PropsWithChildren, type ReactElement, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useTablesQuery } from '../club';

type NameOf = (student: { id: string } & (Named | { name: string }), length?: 'withClue' | 'short') => string;

const plainName: NameOf = (student) => ('name' in student ? student.name : fullName(student));
const Names = createContext(plainName);

/** A long line then wraps before the clue, and not inside it. */
const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');

/** Read once for all screens, so that no row has a query of its own. */
export function NamesakesProvider({ children }: PropsWithChildren): ReactElement {
  const namesakes = useTablesQuery(NAMESAKE_TABLES, namesakesOf);
  return <Names value={useNamesAmong(namesakes?.size ? namesakes : undefined)}>{children}</Names>;
}

/** A student's name wherever one is picked from many: "Ana Silva", or beside a namesake "Ana Silva #2 (born 2016)". */
export const useStudentName = (): NameOf => use(Names);

function useNamesAmong(namesakes?: ReadonlyMap<string, Namesake>): NameOf {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback<NameOf>(
    (student, length = 'withClue') => {
      const plain = plainName(student);
      const namesake = namesakes?.get(student.id);
      if (!namesake) return plain;
      const { number, clue } = namesake;
      const name = t('identity.namesake.numbered', { name: plain, number });
      if (!clue || length === 'short') return name;
      return 'born' in clue
        ? t('identity.namesake.born', { name, year: clue.born })
        : t('identity.namesake.joined', { name, month: unbroken(format.month(clue.joined, 'short')) });
    },
    [t, format, namesakes],
  );
}
