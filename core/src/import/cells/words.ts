import { foldText } from '../../students/names';
import type { Cell } from '../sheet';

/** Marks of direction and zero-width spaces, which come along with pasted text. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'string' ? cell.replace(INVISIBLE, '').trim() : String(cell ?? '');

export const isFilled = (cell: Cell | undefined): boolean => cell !== '' && textOf(cell) !== '';

/** Text without capitals, accents or punctuation, as the word lists are written. */
export const keyOf = (text: string): string =>
  foldText(text.replace(/[º°ª]|\ufe0f/g, ' '))
    .replace(/[\s.,;:_/\\()[\]*?!#"&+]+/g, ' ')
    .trim();

/** Looks text up in lists of words, each parted by commas. */
export function vocabulary<Meaning extends string>(
  lists: Partial<Record<Meaning, string>>,
): (text: string) => Meaning | undefined {
  const squeezed = (text: string): string => keyOf(text).replaceAll(' ', '');
  const meanings = new Map(
    Object.entries<string | undefined>(lists).flatMap(([meaning, words = '']) =>
      words.split(',').map((word) => [squeezed(word), meaning as Meaning]),
    ),
  );
  return remembering((text) => meanings.get(squeezed(text)));
}

/** A figure without full-width digits, or the exponent that a narrow column gives it. */
export function plainFigure(written: string): string {
  const text = written.normalize('NFKC');
  // Four decimals, since three could be taken for thousands.
  return /^-?\d(?:[.,]\d+)?e[+-]?\d\d?$/i.test(text) ? Number(text.replace(',', '.')).toFixed(4) : text;
}

const REMEMBERED_TEXTS = 20_000;

/** A long file repeats few dates, times and words, so each is worked out once. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (results.has(text)) return results.get(text) as Result;
    if (results.size >= REMEMBERED_TEXTS) results.clear();
    const result = read(text);
    results.set(text, result);
    return result;
  };
}

/** What people and programs write in place of an empty cell. Outlook's empty date is 0/0/00. */
export const isPlaceholder = (text: string): boolean =>
  /^(?:[-–—?.]+|n[/.]a\.?|null|none|unknown|unbekannt|keine?|inconnue?|desconocid[oa]|0+([/.-])0+\1(?:0+))$/i.test(
    text,
  );

/** What a spreadsheet shows for a formula that failed, or in a column that is too narrow. */
export const isErrorValue = (cell: Cell | undefined): boolean =>
  typeof cell === 'string' && cell[0] === '#' && /^#(?:N\/[AD]|NV|[¡¿]?[\p{Lu}/0]{3,}[!?]|#{2,})$/u.test(cell);

const TOTAL =
  /^(?:(?:grand|sub|sous)[ -]?)?(?:total(?:s|es)?|totais|totaux|gesamt\w*|(?:zwischen)?summe)\b|^(?:sum|suma|somme|(?:head ?)?count|anzahl|average|attendance|attendees|presentes?|present|anwesend):?$/i;

export const isTotal = (text: string): boolean => TOTAL.test(text);
