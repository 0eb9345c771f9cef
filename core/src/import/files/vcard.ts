import quotedPrintable from 'quoted-printable';
import VCard from 'vcf';
import { RuleError, withLimit } from '../../problems';
import { splitName } from '../cells/people';
import type { Sheet } from '../sheet';
import { checkExtents } from './limits';
import { pause } from './pause';
import { textOf } from './text';

const TITLES = ['First name', 'Last name', 'Birth date', 'Email', 'Phone', 'Notes', 'Groups'];
const CARDS_BETWEEN_PAUSES = 2_000;
/** What an iPhone writes for a birthday without a year. */
const NO_YEAR = '1604';
/** Version 2.1 continues an encoded line with `=` at its end, where later versions indent the next. */
const CONTINUED_LINES = /^[^:\r\n]{0,200}QUOTED-PRINTABLE(?:.*=\r\n)+/gim;

export const isVCard = (text: string): boolean => /^\s*BEGIN:VCARD/i.test(text);

interface Entry {
  /** Still with its backslash escapes. */
  value: string;
  types: string;
}

function entriesOf(card: VCard, name: string): Entry[] {
  return [card.get(name) ?? []].flat().flatMap((property) => {
    const [, parameters] = property.toJSON();
    const types = [parameters.type, parameters.encoding, parameters.pref && 'pref'].join().toLowerCase();
    const value = property.valueOf();
    if (!value) return [];
    if (!types.includes('quoted-printable')) return { value, types };
    const bytes = Uint8Array.from(quotedPrintable.decode(value), (character) => character.charCodeAt(0));
    return { value: textOf(bytes, parameters.charset?.toString()), types };
  });
}

const plain = (value = ''): string =>
  value.replace(/\\(.)/g, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped)).trim();

function namesOf(card: VCard): string[] {
  const [last, first] = (entriesOf(card, 'n')[0]?.value ?? '').split(/(?<!\\);/).map(plain);
  if (first || last) return first ? [first, last ?? ''] : [last ?? '', ''];
  const { firstName, lastName } = splitName(plain(entriesOf(card, 'fn')[0]?.value));
  return [firstName, lastName ?? ''];
}

function birthDateOf(card: VCard): string {
  const written = plain(entriesOf(card, 'bday')[0]?.value);
  if (written.startsWith('--') || written.startsWith(NO_YEAR)) return '';
  return written.replace(/^(\d{4})-?(\d\d)-?(\d\d)(T.*)?$/, '$1-$2-$3');
}

/** The one that is marked as preferred, else a mobile's, else the first. */
function likeliest(entries: Entry[]): string {
  const usable = entries.filter(({ types }) => !/fax|pager/.test(types));
  const marked = (type: string): Entry | undefined => usable.find(({ types }) => types.includes(type));
  return plain((marked('pref') ?? marked('cell') ?? usable[0])?.value).replace(/^(tel|mailto):/i, '');
}

function rowOf(text: string): string[] {
  const lines = text.replace(/\r*\n|\r/g, '\r\n').replace(CONTINUED_LINES, (line) => line.replaceAll('=\r\n', ''));
  const card = new VCard().parse(lines);
  const notes = entriesOf(card, 'note').map(({ value }) => plain(value));
  const contacts = ['email', 'tel'].map((name) => likeliest(entriesOf(card, name)));
  return [
    ...namesOf(card),
    birthDateOf(card),
    ...contacts,
    notes.join('\n'),
    plain(entriesOf(card, 'categories')[0]?.value),
  ];
}

/** A row of titles, then a row for each contact. */
export async function readVCards(text: string): Promise<Sheet> {
  const cards = text.trim().split(/^(?=BEGIN:VCARD)/im);
  checkExtents([{ rows: cards.length + 1, columns: TITLES.length }]);
  const rows = [[...TITLES]];
  for (const card of cards) {
    if (rows.length % CARDS_BETWEEN_PAUSES === 0) await pause();
    try {
      rows.push(rowOf(card));
    } catch {
      throw new RuleError(withLimit('damagedContact', rows.length));
    }
  }
  return { name: null, rows };
}
