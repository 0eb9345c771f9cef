import type { Named } from '../../students/names';
import { meaningOf } from '../matching/belt-names';
import { isPlaceholder, plainFigure, remembering } from './words';

const LIST_MARK = /^(?:\d{1,4}\s?[.)-]|[-–*•·]+)\s*|\*+$/g;
/** Most names are two such words, and need none of the slower rules. */
const PLAIN_NAME = /^([A-Z][a-z]+) ([A-Z][a-z]{3,})$/;
const HONORIFIC = /^(?:(?:mrs?|ms|miss|dra?|sra|herr|frau|mme|mlle|sensei)\.?|sr\.) (?=\S+ \S)/i;
const SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;
const isCapitals = (word: string): boolean =>
  word.length > 2 && !word.includes('.') && word === word.toUpperCase() && word !== word.toLowerCase();

/** Emoji, which lists from chats and phones carry beside names. */
const PICTURES = /[\u2600-\u27bf\u2b50\u{1f000}-\u{1faff}][\ufe0f\u200d]*/gu;

export const tidyName = (text: string): string => text.normalize().replace(PICTURES, ' ').replace(/\s+/g, ' ').trim();
export const withoutListMark = (text: string): string => text.replace(LIST_MARK, '');
export const isEmail = (text: string): boolean => /^[^\s@]+@[^\s@]+$/.test(text);
export const isPhone = (text: string): boolean => /^\+?[\d\s().-]{7,20}$/.test(text);
export const hasLetter = (text: string): boolean => /\p{L}/u.test(text);

/** A remark among the names. A name's small words are short: de la, van der. */
export const isSentence = (text: string): boolean =>
  text.length > 20 &&
  /^\p{Lu}/u.test(text) &&
  (text.match(/ \p{Ll}{4}/gu)?.length ?? 0) >= 3 &&
  text.split(' ').length > 5;

/** The first word is the first name, since last names of several words are the commoner. */
export const splitName = remembering((written): Named => {
  const [, firstName, lastName] = PLAIN_NAME.exec(written) ?? [];
  if (firstName && lastName) return { firstName, lastName };
  const text = withoutListMark(tidyName(written)).replace(HONORIFIC, '');
  const parts = text.split(',').map((part) => part.trim());
  const [last = '', ...first] = parts.filter((part) => part && !SUFFIX.test(part));
  const suffixes = parts.filter((part) => SUFFIX.test(part));
  if (first.length > 0) return { firstName: first.join(' '), lastName: [last, ...suffixes].join(' ') };

  const words = [...last.split(' '), ...suffixes];
  // French lists put the last name first, in capitals.
  const given = words.findIndex((word) => !isCapitals(word));
  if (given > 0 && /\p{Ll}/u.test(words[given] ?? '')) {
    return { firstName: words.slice(given).join(' '), lastName: words.slice(0, given).join(' ') };
  }
  return { firstName: words[0] ?? '', lastName: words.slice(1).join(' ') || null };
});

const BETWEEN_NAMES = /[,;\n]/;
/** Before a whole name only, since "Ortega y Gasset" is one. */
const AND_BETWEEN_NAMES = / (?:and|&|e|y|und|et) (?=\S+ \S)/;
export const namesTwoPeople = (text: string): boolean => / (?:&|\+|and|und) /.test(text);
export const namesListedIn = (text: string): string[] =>
  text
    .split(BETWEEN_NAMES)
    .flatMap((part) => part.split(AND_BETWEEN_NAMES))
    .map((name) => name.trim())
    .filter(Boolean);

/** Two parts may be `García López, Ana María`, but three whole names are three people. */
export const listsSeveralNames = (text: string): boolean =>
  BETWEEN_NAMES.test(text) && namesListedIn(text).filter((name) => name.includes(' ')).length > 2;

/** Google parts several values of one cell with this. */
export const SEVERAL = ':::';
const OWN_LABEL = /^\*|^(?:my ?contacts|starred|imported (?:on )?\d.*|import\S* (?:am|le|el|em) \d.*)$/i;

/** A contact list's own labels are no groups. */
export const splitGroups = (text: string): string[] =>
  text
    .split(/:::|[;,|\n]/)
    .map((group) => tidyName(group))
    .filter((group) => group && !isPlaceholder(group) && !OWN_LABEL.test(group));

const STRIPE = '(?:stripes?|tabs?|tips?|graus?|grados?|listras?|rayas?|franjas?|streifen|barrettes?)';
const STRIPES = new RegExp(
  `(\\d{1,2}|\\bno|\\bone|\\btwo|\\bthree|\\bfour)\\s?(?:st|nd|rd|th|[º°.])?[\\s-]*${STRIPE}\\b|\\b${STRIPE}:?\\s*(\\d{1,2})\\b`,
  'i',
);
const COUNTS = ['no', 'one', 'two', 'three', 'four'];
const LONGEST_BELT = 200;

function isBeltName(text: string): boolean {
  const { colors, grade, otherWords } = meaningOf(text);
  return !otherWords && (colors.length > 0 || grade !== null);
}

export const isBelt = (text: string): boolean => isBeltName(splitBelt(text).belt);

/** Takes the stripes out of `Blue Belt - 3 stripes` or `Azul (2)`. The 1 of `1st Dan` belongs to the belt. */
export const splitBelt = remembering((text): { belt: string; stripes: number | null } => {
  if (text.length > LONGEST_BELT) return { belt: text, stripes: null };
  const [named, before, after] = STRIPES.exec(text) ?? [];
  if (named) {
    const count = (before ?? after ?? '').toLowerCase();
    const belt = text
      .replace(named, '')
      .replace(/\(\s*\)/, '')
      .replace(/^[\s,:/–-]+|(?:[\s,:/+–-]|\b(?:with|com|con|mit|avec)\b)+$/gi, '');
    return { belt, stripes: COUNTS.includes(count) ? COUNTS.indexOf(count) : Number(count) };
  }
  const [, colour = '', count] = /^(\D+?)[\s,(+-]+(\d)\)?$/.exec(text) ?? [];
  return isBeltName(colour) ? { belt: colour, stripes: Number(count) } : { belt: text, stripes: null };
});

/** Reads `3`, `3.0`, `1,200`, `3 stripes` or `III`. */
export function readCount(written: string): number | null {
  const text = plainFigure(written);
  if (/^[I|]{1,4}$|^IV$/.test(text)) return text === 'IV' ? 4 : text.length;
  if (/^(?:no|sem|sin|sans|ohne) \p{L}+$/iu.test(text)) return 0;
  const [, digits] = /^([1-9]\d{0,2}(?:[.,'\s]\d{3})+|-?\d+)(?:[.,]0+)?\s?[\p{L}°\s]*$/u.exec(text) ?? [];
  return digits ? Number(digits.replace(/[^\d-]/g, '')) : null;
}
