import type { RankDetails } from '../belts/details';
import { type TemplateKey, type TemplateRank, templateRanks } from '../belts/templates';
import { GROUP_COLORS } from '../club/group-colors';
import { derivedId } from '../ids';
import type { Group, Programme, Rank } from '../tables/tables';

export type ProgrammeName = 'Adults' | 'Kids';

interface Pace {
  classesPerStripe: number;
  leastMonths: number;
  fromAge: number;
}

export type Belt = RankDetails & Pace;

const ADULT_PACES: readonly Pace[] = [
  { classesPerStripe: 40, leastMonths: 0, fromAge: 0 },
  { classesPerStripe: 65, leastMonths: 24, fromAge: 16 },
  { classesPerStripe: 65, leastMonths: 18, fromAge: 16 },
  { classesPerStripe: 65, leastMonths: 12, fromAge: 18 },
  { classesPerStripe: 450, leastMonths: 372, fromAge: 19 },
];
const KIDS_AGES = [0, 4, 4, 4, 7, 7, 7, 10, 10, 10, 13, 13, 13];

function englishName({ color, secondColor }: TemplateRank): string {
  const name = color.charAt(0).toUpperCase() + color.slice(1);
  return secondColor ? `${name} and ${secondColor}` : name;
}

/** As many of the template's ranks as there are paces. */
function paced(template: TemplateKey, paces: readonly Pace[]): Belt[] {
  const ranks = templateRanks(template, englishName);
  return paces.map((pace, order) => ({ ...(ranks[order] as RankDetails), ...pace }));
}

export const TEMPLATE_OF = { Adults: 'bjjAdults', Kids: 'bjjKids' } satisfies Record<ProgrammeName, TemplateKey>;

export const BELTS: Record<ProgrammeName, readonly Belt[]> = {
  Adults: paced(TEMPLATE_OF.Adults, ADULT_PACES),
  Kids: paced(
    TEMPLATE_OF.Kids,
    KIDS_AGES.map((fromAge) => ({ classesPerStripe: 20, leastMonths: 0, fromAge })),
  ),
};

const GROUPS = {
  Beginners: GROUP_COLORS.blue,
  Advanced: GROUP_COLORS.purple,
  'Competition team': GROUP_COLORS.red,
  'Little kids': GROUP_COLORS.yellow,
  Juniors: GROUP_COLORS.green,
};
export type GroupName = keyof typeof GROUPS;

export const programmeId = (name: ProgrammeName, clubId: string): string => derivedId(`programme ${name}`, clubId);
export const groupId = (name: GroupName, clubId: string): string => derivedId(`group ${name}`, clubId);
export const rankId = (programme: ProgrammeName, order: number, clubId: string): string =>
  derivedId(`rank ${programme} ${order}`, clubId);

export function academyRows(clubId: string): { programmes: Programme[]; ranks: Rank[]; groups: Group[] } {
  const programmes = Object.keys(BELTS) as ProgrammeName[];
  return {
    programmes: programmes.map((name, order) => ({ id: programmeId(name, clubId), name, order })),
    ranks: programmes.flatMap((programme) =>
      BELTS[programme].map((belt, order, belts) => ({
        id: rankId(programme, order, clubId),
        programmeId: programmeId(programme, clubId),
        name: belt.name,
        color: belt.color,
        secondColor: belt.secondColor,
        order,
        maxStripes: belt.maxStripes,
        retired: false,
        stripeClasses: belt.classesPerStripe,
        stripeMonths: null,
        stripeAge: null,
        beltClasses: belt.classesPerStripe * (belt.maxStripes + 1),
        beltMonths: belt.leastMonths || null,
        beltAge: belts[order + 1]?.fromAge ?? null,
        countsDays: false,
        agesByYear: true,
      })),
    ),
    groups: Object.entries(GROUPS).map(([name, color]) => ({
      id: groupId(name as GroupName, clubId),
      name,
      color,
    })),
  };
}
