import { letterheadOf } from '@rollbook/client/documents/letterhead';
import { certificatesOf } from '@rollbook/client/grading/certificates';
import { type Award, certificatesDocument } from '@rollbook/core/documents/certificates';
import { gradingDocument } from '@rollbook/core/documents/grading-list';
import type { GradingList } from '@rollbook/core/grading/candidates';
import type { Day } from '@rollbook/core/time/days';
import { useFormat } from '../../i18n/use-format';
import { usePrint } from '../documents';

interface Prints {
  printList(list: GradingList): Promise<void>;
  printCertificates(awards: readonly Award[], date: Day): Promise<void>;
  printCertificatesOf(date: Day): Promise<void>;
}

export function useGradingPrints(): Prints {
  const print = usePrint();
  const { locale } = useFormat();
  return {
    printList: (list) => print(async (db) => ({ ...list, letterhead: await letterheadOf(db) }), gradingDocument),
    printCertificates: (awards, date) =>
      print(async (db) => ({ club: await db.club(), date, awards }), certificatesDocument),
    printCertificatesOf: (date) => print((db) => certificatesOf(db, date, locale), certificatesDocument),
  };
}
