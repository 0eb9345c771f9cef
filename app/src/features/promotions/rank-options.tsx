import type { Rank } from '@rollbook/core/tables/tables';
import { Belt } from '../../ui/belt';
import type { Option } from '../../ui/chips';

export const rankOptions = (ranks: readonly Rank[]): Option<string>[] =>
  ranks.map((rank) => ({ value: rank.id, label: rank.name, picture: <Belt rank={rank} /> }));

export const stripeOptions = (most: number): Option<number>[] =>
  Array.from({ length: most + 1 }, (_, stripes) => ({ value: stripes, label: String(stripes) }));
