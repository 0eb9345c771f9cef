import type { Reader } from '@rollbook/client/store/reader';
import type { Printable } from '@rollbook/core/documents/page';
import { type DocumentWording, documentWording } from '../../i18n/document-wording';
import { useFormat } from '../../i18n/use-format';
import { devicePaper } from '../../platform/paper';
import { print } from '../../platform/print';
import { useClub } from '../club';

export type Print = <Report>(
  query: (db: Reader) => Promise<Report>,
  template: (report: Report, wording: DocumentWording) => Printable,
) => Promise<void>;

/** Reads a report from this device's copy of the club, lays it out and hands it to the platform. */
export function usePrint(): Print {
  const { store } = useClub();
  const format = useFormat();
  return async (query, template) => print(template(await store.read(query), documentWording(format, devicePaper())));
}
