import { type InferType, object } from 'yup';
import { ranks } from '../tables/club';
import type { Rank } from '../tables/tables';

/** What a rank asks for its next stripe and for the next belt. */
export const NO_REQUIREMENTS = {
  stripeClasses: null,
  stripeMonths: null,
  stripeAge: null,
  beltClasses: null,
  beltMonths: null,
  beltAge: null,
  countsDays: false,
  agesByYear: false,
} satisfies Partial<Rank>;

export type RequirementField = keyof typeof NO_REQUIREMENTS;
export type Requirements = Partial<Pick<Rank, RequirementField>>;
export const REQUIREMENT_FIELDS = Object.keys(NO_REQUIREMENTS) as RequirementField[];

export type RankDetails = Pick<Rank, 'name' | 'color' | 'secondColor' | 'maxStripes'> & Requirements;

/** A programme with its ranks, lowest first, before any of it is stored. */
export interface ProgrammePlan {
  name: string;
  ranks: readonly RankDetails[];
}

export const rankForm = object(ranks.fields).pick([
  'name',
  'color',
  'secondColor',
  'maxStripes',
  ...REQUIREMENT_FIELDS,
]);
export type RankValues = InferType<typeof rankForm>;
