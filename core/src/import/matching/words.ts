import { distance } from 'fastest-levenshtein';
import { foldText } from '../../students/names';

export const wordsOf = (text: string): string[] =>
  foldText(text)
    .split(/[\s,.;:/()&+°_]+/)
    .filter(Boolean);

const isWithin = (short: readonly string[], long: readonly string[]): boolean =>
  short.length > 0 &&
  short.every((word) => long.some((other) => (word.length === 1 ? other.startsWith(word) : other === word)));

/** Whether one name is the other with words left out, cut to an initial or in another order. */
export const isShortFor = (a: readonly string[], b: readonly string[]): boolean => isWithin(a, b) || isWithin(b, a);

const SHORTEST_MISTYPED = 4;
const lettersOf = (word: string): string => [...word].sort().join('');

/** Whether two names differ in one word only, by one letter or by two that changed places. */
export function isMistyped(a: readonly string[], b: readonly string[]): boolean {
  const [[word, more], [other]] = [a.filter((each) => !b.includes(each)), b.filter((each) => !a.includes(each))];
  if (a.length !== b.length || !word || !other || more) return false;
  if (Math.max(word.length, other.length) < SHORTEST_MISTYPED) return false;
  const edits = distance(word, other);
  return edits === 1 || (edits === 2 && lettersOf(word) === lettersOf(other));
}

export const hasSameWords = (a: readonly string[], b: readonly string[]): boolean =>
  [...a].sort().join() === [...b].sort().join();
