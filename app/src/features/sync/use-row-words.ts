import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { createRowWords, type RowWords } from './row-words';

/** Names any row in the club's words. */
export function useRowWords(): RowWords {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createRowWords(t, format), [t, format]);
}
