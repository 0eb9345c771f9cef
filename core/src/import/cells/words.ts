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
    .replace(/[\s.,;:_/\\()[\]*?!¿¡#"&+]+/g, ' ')
    .trim();

/** Looks text up in lists of words, each parted by commas. The words that `ignored` finds count on neither side. */
export function vocabulary<Meaning extends string>(
  lists: Partial<Record<Meaning, string>>,
  ignored = /$^/g,
): (text: string) => Meaning | undefined {
  const squeezed = (text: string): string => keyOf(text).replace(ignored, '').replaceAll(' ', '');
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

const PLACEHOLDER = new RegExp(
  `^(?:${[
    '[-–—?.]+',
    'n[/.]a\\.?|null|tb[acd]|not set',
    'unknown|unbekannt|inconnue?|desconocid[oa]|não informad[oa]',
    'none|nenhuma?|ningun[oa]|keine?|ohne|aucune?',
    // Outlook's empty date, and nothing in a spreadsheet's accounting format.
    '0+([/.-])0+\\1(?:0+)',
    '(?:R?\\$|[€£])\\s*-|-\\s*€',
  ].join('|')})$`,
  'i',
);

/** What people and programs write in place of an empty cell. */
export const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text);

/** What a spreadsheet shows for a formula that failed, or in a column that is too narrow. */
export const isErrorValue = (cell: Cell | undefined): boolean =>
  typeof cell === 'string' && cell[0] === '#' && /^#(?:N\/[AD]|NV|[¡¿]?[\p{Lu}/0]{3,}[!?]|#{2,})$/u.test(cell);

const TOTAL =
  /^(?:(?:grand|sub|sous|monthly|daily|class)[ -]?)?(?:total(?:s|es)?|totais|totaux|gesamt\w*|(?:zwischen)?summe)\b|^(?:(?:no\.?|number|#|nb|nombre|n[º°]|qtd\.?|anzahl|daily|class) (?:(?:of|de) )?)?(?:sum|suma|soma|somme|(?:head ?)?count|anzahl|average|attendance|attendees|attending|pr[eé]sent(?:e?s|e)?|anwesende?|effectif|visitors|guests|collected|income|recebido|recaudado|einnahmen|recettes):?$/i;

export const isTotal = (text: string): boolean => TOTAL.test(text);
