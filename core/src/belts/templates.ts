import { BELT_COLORS, type BeltColor } from './colors';
import { NO_REQUIREMENTS, type RankValues, type Requirements } from './details';

interface Grade {
  scale: 'kyu' | 'gup' | 'dan';
  number: number;
}

type TagColor = 'yellow' | 'green' | 'blue' | 'red' | 'black';

/** A rank in no language yet: the app words it from its colours, its `naming` and its grade. */
export interface TemplateRank {
  color: BeltColor;
  secondColor?: BeltColor;
  /** What the name goes by: "Grey and white", "Blue striped", "Poom" or only "2nd dan". */
  naming: 'colors' | 'striped' | 'poom' | 'grade';
  /** Such a belt goes by its tag alone: "Yellow tag". */
  tag?: TagColor;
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
const tag = (color: BeltColor, next: TagColor): TemplateRank => ({ ...belt(color, next), tag: next });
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

const months = (...figures: number[]): Requirements[] => figures.map((beltMonths) => ({ beltMonths }));
const years = (...figures: number[]): Requirements[] => months(...figures.map((figure) => figure * 12));
const nothing = (times: number): Requirements[] => Array.from({ length: times }, () => ({}));
const byYearOfBirth = (all: Requirements[]): Requirements[] => all.map((each) => ({ ...each, agesByYear: true }));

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
  aikido: [belt('white'), ...graded('kyu', repeated(5, byGrade(belt('white')))), ...blackDans(5)],
} satisfies Record<string, readonly TemplateRank[]>;

export type TemplateKey = keyof typeof BELT_TEMPLATES;
export const TEMPLATE_KEYS = Object.keys(BELT_TEMPLATES) as TemplateKey[];

/** What each rank asks for the belt after it, lowest first, where the art's federation or custom gives a figure. */
const REQUIREMENTS: Partial<Record<TemplateKey, readonly Requirements[]>> = {
  bjjAdults: byYearOfBirth([
    { beltAge: 16 },
    { beltMonths: 24, beltAge: 16 },
    { beltMonths: 18, beltAge: 18 },
    { beltMonths: 12, beltAge: 19 },
    { beltMonths: 31 * 12, beltAge: 50 },
    { beltMonths: 7 * 12, beltAge: 57 },
    { beltMonths: 10 * 12, beltAge: 67 },
  ]),
  // An age opens each colour, which has three belts.
  bjjKids: byYearOfBirth([4, 7, 10, 13].flatMap((beltAge) => [{ beltAge }, ...nothing(2)])),
  shotokan: [...months(3, 3, 3, 3, 3, 3, 3, 3, 3, 6), ...years(1, 2)],
  taekwondoItf: [...months(3, 3, 4, 4, 4, 4, 4, 5, 6, 6, 18), ...years(2, 3, 4, 5, 6, 7, 8)],
  taekwondoWt: [...nothing(5), { beltAge: 15 }, ...years(1, 2, 3, 4, 5, 6, 7, 8)],
  aikido: [30, 40, 50, 50, 60, 70].map((beltClasses) => ({ beltClasses, countsDays: true })),
};

export const SPORT_TEMPLATES = {
  bjj: ['bjjAdults', 'bjjKids'],
  judo: ['judo', 'judoHalfBelts'],
  karate: ['shotokan', 'kyokushin'],
  taekwondo: ['taekwondoItf', 'taekwondoWt'],
  aikido: ['aikido'],
} as const satisfies Record<string, readonly TemplateKey[]>;

type Sport = keyof typeof SPORT_TEMPLATES;
export const SPORTS = Object.keys(SPORT_TEMPLATES) as Sport[];

export const templateRanks = (key: TemplateKey, nameOf: (rank: TemplateRank) => string): RankValues[] =>
  BELT_TEMPLATES[key].map(
    (rank: TemplateRank, place): RankValues => ({
      name: nameOf(rank),
      color: BELT_COLORS[rank.color],
      secondColor: rank.secondColor ? BELT_COLORS[rank.secondColor] : null,
      maxStripes: rank.maxStripes,
      ...NO_REQUIREMENTS,
      ...REQUIREMENTS[key]?.[place],
    }),
  );
