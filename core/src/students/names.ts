export interface Named {
  firstName: string;
  lastName: string | null;
}

export const fullName = ({ firstName, lastName }: Named): string => (lastName ? `${firstName} ${lastName}` : firstName);

/** A name typed into a search box, which adds no capitals. One that has any is left as it is. */
export const capitalised = (name: string): string =>
  name === name.toLowerCase() ? name.replace(/(^|[\s-])\p{Ll}/gu, (start) => start.toUpperCase()) : name;

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENT_OR_APOSTROPHE = /[\u0300-\u036f]|['’ʼ]/g;

/** Text as someone in a hurry would type it: no capitals, accents, apostrophes or hyphens. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE, '')
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s-]+/g, ' ')
    .trim();

/** Keeps, in their order, the items whose name holds every word of the query. */
export function searchByName<Item>(
  items: readonly Item[],
  query: string,
  nameOf: (item: Item) => string,
): readonly Item[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const name = foldText(nameOf(item));
    return words.every((word) => name.includes(word));
  });
}

/** By first name, as people are called on the mat, in the alphabet of the user's language. */
export function sortByName<Person extends Named>(people: readonly Person[], locale?: string): Person[] {
  const { compare } = new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' });
  return [...people].sort((a, b) => compare(a.firstName, b.firstName) || compare(a.lastName ?? '', b.lastName ?? ''));
}

/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first = '']) => first);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
