import type { Paper } from '@rollbook/core/documents/paper';
import type { Wording } from '@rollbook/core/documents/wording';
import type { ParseKeys } from 'i18next';
import type { Format } from './format';
import { i18n } from './i18n';

/** A document that asks for a key with no words does not compile. */
export type DocumentWording = Wording<ParseKeys>;

export const documentWording = (format: Format, paper: Paper): DocumentWording => ({
  t: i18n.t as DocumentWording['t'],
  language: i18n.language,
  format,
  paper,
});
