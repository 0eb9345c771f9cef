import { html } from 'hono/html';
import { barOf, LEAST_PLACES, TAPE } from '../belts/bar';
import type { HeldRank } from '../promotions/history';
import { aside, type Markup, typed } from './markup';
import type { Wording } from './wording';

export type BeltWord = 'documents.stripes';

const [LENGTH, WIDTH] = [96, 18];
const BAR = { start: 54, length: 32 };

const band = (x: number, length: number, color: string, inset = 0): Markup =>
  html`<rect x="${x}" y="${inset}" width="${length}" height="${WIDTH - 2 * inset}" fill="${color}"/>`;

function drawing({ rank, stripes }: HeldRank): Markup {
  const slot = BAR.length / (Math.max(LEAST_PLACES, stripes) + 0.5);
  const bar = barOf(rank, stripes);
  const bands = [
    band(0, LENGTH, rank.color),
    rank.secondColor && band(0, LENGTH, rank.secondColor, WIDTH / 3),
    bar && band(BAR.start, BAR.length, bar),
    Array.from({ length: stripes }, (_, index) => band(BAR.start + BAR.length - (index + 1) * slot, slot / 2, TAPE)),
  ];
  return html`<svg class="belt" viewBox="0 0 ${LENGTH} ${WIDTH}" aria-hidden="true">${bands}</svg>`;
}

/** A belt with its name, since a page may be printed without colour. */
export const belt = (held: HeldRank, { t }: Wording<BeltWord>): Markup =>
  html`${drawing(held)}${typed(held.rank.name)} ${held.stripes > 0 && aside(t('documents.stripes', { count: held.stripes }))}`;
