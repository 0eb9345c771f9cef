import { derivedId } from '../ids';
import type { Group, Programme, Rank } from '../tables/tables';

export type ProgrammeName = 'Adults' | 'Kids';

export interface Belt {
  name: string;
  color: string;
  secondColor?: string;
  maxStripes: number;
  classesPerStripe: number;
  leastMonths: number;
  fromAge: number;
}

const WHITE = '#F5F3EE';
const BLACK = '#1A1A1A';
const KIDS_PACE = { maxStripes: 4, classesPerStripe: 20, leastMonths: 0 };

const kidsBelts = (name: string, color: string, fromAge: number): Belt[] => [
  { name: `${name} and white`, color, secondColor: WHITE, fromAge, ...KIDS_PACE },
  { name, color, fromAge, ...KIDS_PACE },
  { name: `${name} and black`, color, secondColor: BLACK, fromAge, ...KIDS_PACE },
];

export const BELTS: Record<ProgrammeName, readonly Belt[]> = {
  Adults: [
    { name: 'White', color: WHITE, maxStripes: 4, classesPerStripe: 40, leastMonths: 0, fromAge: 0 },
    { name: 'Blue', color: '#1F56B5', maxStripes: 4, classesPerStripe: 65, leastMonths: 24, fromAge: 16 },
    { name: 'Purple', color: '#66329B', maxStripes: 4, classesPerStripe: 65, leastMonths: 18, fromAge: 16 },
    { name: 'Brown', color: '#6B4226', maxStripes: 4, classesPerStripe: 65, leastMonths: 12, fromAge: 18 },
    { name: 'Black', color: BLACK, maxStripes: 6, classesPerStripe: 450, leastMonths: 372, fromAge: 19 },
  ],
  Kids: [
    { name: 'White', color: WHITE, fromAge: 0, ...KIDS_PACE },
    ...kidsBelts('Grey', '#8C9096', 4),
    ...kidsBelts('Yellow', '#F2C318', 7),
    ...kidsBelts('Orange', '#EE7A1A', 10),
    ...kidsBelts('Green', '#2B8A47', 13),
  ],
};

const GROUP_COLORS = {
  Beginners: '#3F7CAC',
  Advanced: '#66329B',
  'Competition team': '#9B1C22',
  'Little kids': '#C98A12',
  Juniors: '#2C7A4B',
};
export type GroupName = keyof typeof GROUP_COLORS;

export const programmeId = (name: ProgrammeName, clubId: string): string => derivedId(`programme ${name}`, clubId);
export const groupId = (name: GroupName, clubId: string): string => derivedId(`group ${name}`, clubId);
export const rankId = (programme: ProgrammeName, order: number, clubId: string): string =>
  derivedId(`rank ${programme} ${order}`, clubId);

export function academyRows(clubId: string): { programmes: Programme[]; ranks: Rank[]; groups: Group[] } {
  const programmes = Object.keys(BELTS) as ProgrammeName[];
  return {
    programmes: programmes.map((name, order) => ({ id: programmeId(name, clubId), name, order })),
    ranks: programmes.flatMap((programme) =>
      BELTS[programme].map(({ name, color, secondColor = null, maxStripes }, order) => ({
        id: rankId(programme, order, clubId),
        programmeId: programmeId(programme, clubId),
        name,
        color,
        secondColor,
        order,
        maxStripes,
        retired: false,
      })),
    ),
    groups: Object.entries(GROUP_COLORS).map(([name, color]) => ({
      id: groupId(name as GroupName, clubId),
      name,
      color,
    })),
  };
}
