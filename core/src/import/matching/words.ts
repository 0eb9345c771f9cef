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

export const hasSameWords = (a: readonly string[], b: readonly string[]): boolean =>
  [...a].sort().join() === [...b].sort().join();
