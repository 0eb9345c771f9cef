import { BELT_COLORS, type BeltColor } from './colors';
import type { RankDetails } from './details';

interface Grade {
  scale: 'kyu' | 'gup' | 'dan';
  number: number;
}

/** A rank in no language yet: the app words it from its colours, its `naming` and its grade. */
export interface TemplateRank {
  color: BeltColor;
  secondColor?: BeltColor;
  /** What the name goes by: "Grey and white", "Yellow tag", "Blue striped", "Poom" or only "2nd dan". */
  naming: 'colors' | 'tag' | 'striped' | 'poom' | 'grade';
  grade?: Grade;
  maxStripes: number;
}

const belt = (color: BeltColor, secondColor?: BeltColor): TemplateRank => ({
  color,
  secondColor,
  naming: 'colors',
  maxStripes: 0,
});
const belts = (...colors: BeltColor[]): TemplateRank[] => colors.map((color) => belt(color));
const tag = (color: BeltColor, next: BeltColor): TemplateRank => ({ ...belt(color, next), naming: 'tag' });
const byGrade = (rank: TemplateRank): TemplateRank => ({ ...rank, naming: 'grade' });
const repeated = (times: number, rank: TemplateRank): TemplateRank[] => Array.from({ length: times }, () => rank);

const withStripes = (maxStripes: number, ranks: TemplateRank[]): TemplateRank[] =>
  ranks.map((rank) => ({ ...rank, maxStripes }));

/** Student grades count down to the first, and dan grades up from it. */
const graded = (scale: Grade['scale'], ranks: TemplateRank[]): TemplateRank[] =>
  ranks.map((rank, index) => ({
    ...rank,
    grade: { scale, number: scale === 'dan' ? index + 1 : ranks.length - index },
  }));

const blackDans = (count: number): TemplateRank[] => graded('dan', repeated(count, byGrade(belt('black'))));

const JUDO_DANS = graded(
  'dan',
  [...repeated(5, belt('black')), ...repeated(3, belt('red', 'white')), ...repeated(2, belt('red'))].map(byGrade),
);

/** Starting points that the owner edits, lowest rank first. */
const BELT_TEMPLATES = {
  bjjAdults: [
    ...withStripes(4, belts('white', 'blue', 'purple', 'brown')),
    ...withStripes(6, belts('black')),
    belt('red', 'black'),
    belt('red', 'white'),
    belt('red'),
  ],
  bjjKids: withStripes(4, [
    belt('white'),
    ...(['grey', 'yellow', 'orange', 'green'] as const).flatMap((color) => [
      belt(color, 'white'),
      belt(color),
      belt(color, 'black'),
    ]),
  ]),
  judo: [...graded('kyu', belts('white', 'yellow', 'orange', 'green', 'blue', 'brown')), ...JUDO_DANS],
  judoHalfBelts: [
    belt('white'),
    belt('white', 'yellow'),
    belt('yellow'),
    belt('yellow', 'orange'),
    belt('orange'),
    belt('orange', 'green'),
    ...belts('green', 'blue', 'brown'),
    ...JUDO_DANS,
  ],
  shotokan: [
    ...graded('kyu', belts('white', 'white', 'yellow', 'orange', 'green', 'blue', 'purple', 'brown', 'brown', 'brown')),
    ...blackDans(5),
  ],
  kyokushin: [
    belt('white'),
    ...graded(
      'kyu',
      belts('orange', 'blue', 'yellow', 'green', 'brown').flatMap((plain): TemplateRank[] => [
        plain,
        { ...plain, secondColor: 'black', naming: 'striped' },
      ]),
    ),
    ...blackDans(5),
  ],
  taekwondoItf: [
    ...graded('gup', [
      belt('white'),
      tag('white', 'yellow'),
      belt('yellow'),
      tag('yellow', 'green'),
      belt('green'),
      tag('green', 'blue'),
      belt('blue'),
      tag('blue', 'red'),
      belt('red'),
      tag('red', 'black'),
    ]),
    ...blackDans(9),
  ],
  // WT sets no colours below poom, so these are the five that most clubs share.
  taekwondoWt: [
    ...belts('white', 'yellow', 'green', 'blue', 'red'),
    { ...belt('red', 'black'), naming: 'poom' },
    ...blackDans(9),
  ],
  aikido: [...graded('kyu', repeated(5, byGrade(belt('white')))), ...blackDans(5)],
} satisfies Record<string, readonly TemplateRank[]>;

export type TemplateKey = keyof typeof BELT_TEMPLATES;
export const TEMPLATE_KEYS = Object.keys(BELT_TEMPLATES) as TemplateKey[];

export const SPORT_TEMPLATES = {
  bjj: ['bjjAdults', 'bjjKids'],
  judo: ['judo', 'judoHalfBelts'],
  karate: ['shotokan', 'kyokushin'],
  taekwondo: ['taekwondoItf', 'taekwondoWt'],
  aikido: ['aikido'],
} as const satisfies Record<string, readonly TemplateKey[]>;

type Sport = keyof typeof SPORT_TEMPLATES;
export const SPORTS = Object.keys(SPORT_TEMPLATES) as Sport[];

export const templateRanks = (key: TemplateKey, nameOf: (rank: TemplateRank) => string): RankDetails[] =>
  BELT_TEMPLATES[key].map(
    (rank: TemplateRank): RankDetails => ({
      name: nameOf(rank),
      color: BELT_COLORS[rank.color],
      secondColor: rank.secondColor ? BELT_COLORS[rank.secondColor] : null,
      maxStripes: rank.maxStripes,
    }),
  );
