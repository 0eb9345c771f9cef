import { object } from 'yup';
import { ranks } from '../tables/club';
import type { Rank } from '../tables/tables';

export type RankDetails = Pick<Rank, 'name' | 'color' | 'secondColor' | 'maxStripes'>;

/** A programme with its ranks, lowest first, before any of it is stored. */
export interface ProgrammePlan {
  name: string;
  ranks: readonly RankDetails[];
}

const { name, color, secondColor, maxStripes } = ranks.fields;
export const rankForm = object({ name, color, secondColor, maxStripes });
