import { BELT_COLORS, type BeltColor } from '../../belts/colors';
import type { RankDetails } from '../../belts/details';
import { wordsOf } from './words';

// In English, Portuguese, Spanish, German and French, without accents. Lowest belt first.
const COLOR_WORDS: Record<BeltColor, string> = {
  white: 'white branca branco blanco blanca weiss weisser blanc blanche',
  grey: 'grey gray cinza cinzenta cinzento gris grise grau grauer',
  yellow: 'yellow amarela amarelo amarillo amarilla gelb gelber jaune',
  orange: 'orange laranja naranja oranger orangener',
  green: 'green verde grun gruen gruner vert verte',
  blue: 'blue azul blau blauer bleu bleue',
  purple: 'purple violet roxa roxo morado morada purpura violeta lila violett violetter violette',
  brown: 'brown marrom castanha castanho marron cafe braun brauner',
  red: 'red vermelha vermelho rojo roja rot roter rouge',
  black: 'black preta preto negro negra schwarz schwarzer noir noire',
};
const COLORS = Object.keys(COLOR_WORDS) as BeltColor[];
const COLOR_OF = new Map(COLORS.flatMap((color) => COLOR_WORDS[color].split(' ').map((word) => [word, color])));
const FILLERS = new Set('belt faixa cinto cinturon cinta gurt gurtel guertel ceinture and e y und et'.split(' '));
const GRADE = /\b(\d{1,2}) ?(?:st|nd|rd|th|o|a|er|e|eme)? ?(kyu|kup|gup|geup|dan)\b/;

/** What a belt's name says, whatever its language. */
export interface BeltMeaning {
  colors: BeltColor[];
  /** Rises with the belt: 5th kyu is -5, and 2nd dan is 2. */
  grade: number | null;
  otherWords: string;
}

export function meaningOf(name: string): BeltMeaning {
  const text = wordsOf(name).join(' ');
  const [, number, scale] = GRADE.exec(text) ?? [];
  const words = wordsOf(text.replace(GRADE, '').replace(/\B(gurt|belt)\b/g, '')).filter((word) => !FILLERS.has(word));
  return {
    colors: words.flatMap((word) => COLOR_OF.get(word) ?? []),
    grade: number ? Number(number) * (scale === 'dan' ? 1 : -1) : null,
    otherWords: words.filter((word) => !COLOR_OF.has(word)).join(' '),
  };
}

/** A rank whose name has no colour, such as "1st dan", goes by the colours that it is drawn in. */
export function meaningOfRank({ name, color, secondColor }: RankDetails): BeltMeaning {
  const meaning = meaningOf(name);
  if (meaning.colors.length > 0) return meaning;
  const colors = [color, secondColor].flatMap((dye) => COLORS.filter((each) => BELT_COLORS[each] === dye));
  return { ...meaning, colors };
}

export function meanTheSame(a: BeltMeaning, b: BeltMeaning): boolean {
  if (a.grade !== null && b.grade !== null) return a.grade === b.grade;
  if (a.otherWords !== b.otherWords) return false;
  return a.colors.length > 0 ? a.colors.join() === b.colors.join() : a.otherWords !== '';
}

export function dyesOf({ colors, grade }: BeltMeaning): Pick<RankDetails, 'color' | 'secondColor'> {
  const [first = grade === null ? 'grey' : grade > 0 ? 'black' : 'white', second] = colors;
  return { color: BELT_COLORS[first], secondColor: second ? BELT_COLORS[second] : null };
}

function heightOf({ colors, grade, otherWords }: BeltMeaning, isRedHighest: boolean): number {
  if (grade !== null && grade > 0) return COLORS.length - 1 + grade / 100;
  const [first, second] = colors;
  if (!first) return grade === null ? 2 * COLORS.length : grade;
  if (first === 'red' && isRedHighest) return COLORS.length + (second === 'black' ? 0 : second ? 1 : 2);
  const place = COLORS.indexOf(first);
  if (second) return place + (COLORS.indexOf(second) < place ? -0.3 : 0.3);
  return place + (otherWords ? 0.2 : 0);
}

/** Sets each new rank where its colour or grade usually stands. The ladder's own ranks keep their order. */
export function withNewRanks<Each extends RankDetails>(ladder: readonly Each[], added: readonly Each[]): Each[] {
  const withMeaning = (rank: Each): BeltMeaning & { rank: Each } => ({ ...meaningOfRank(rank), rank });
  const [placed, waiting] = [ladder.map(withMeaning), added.map(withMeaning)];
  // Arts with a brown belt give red above black; those without give it just below.
  const isRedHighest = [...placed, ...waiting].some(({ colors }) => colors[0] === 'brown');
  const isAbove = (a: BeltMeaning, b: BeltMeaning): boolean =>
    a.grade !== null && b.grade !== null ? a.grade > b.grade : heightOf(a, isRedHighest) > heightOf(b, isRedHighest);
  for (const belt of waiting) {
    let place = placed.length;
    while (place > 0 && isAbove(placed[place - 1] as BeltMeaning, belt)) place--;
    placed.splice(place, 0, belt);
  }
  return placed.map(({ rank }) => rank);
}
