import { html } from 'hono/html';
import { barOf, LEAST_PLACES, TAPE } from '../belts/bar';
import type { HeldRank } from '../promotions/history';
import { aside, type Markup, typed } from './markup';
import { MUTED } from './styles';
import type { Wording } from './wording';

export type BeltWord = 'documents.stripes';

const [LENGTH, WIDTH] = [96, 18];
const BAR = { start: 54, length: 32 };

const band = (x: number, length: number, color: string, inset = 0): Markup =>
  html`<rect x="${x}" y="${inset}" width="${length}" height="${WIDTH - 2 * inset}" fill="${color}"/>`;

const cloth = ({ color, secondColor }: HeldRank['rank'], length: number): Markup =>
  html`${band(0, length, color)}${secondColor && band(0, length, secondColor, WIDTH / 3)}`;

function beltEnd({ rank, stripes }: HeldRank): Markup {
  const slot = BAR.length / (Math.max(LEAST_PLACES, stripes) + 0.5);
  const bar = barOf(rank, stripes);
  const bands = [
    cloth(rank, LENGTH),
    bar && band(BAR.start, BAR.length, bar),
    Array.from({ length: stripes }, (_, index) => band(BAR.start + BAR.length - (index + 1) * slot, slot / 2, TAPE)),
  ];
  return html`${bands}`;
}

const drawing = (held: HeldRank): Markup =>
  html`<svg class="belt" viewBox="0 0 ${LENGTH} ${WIDTH}" aria-hidden="true">${beltEnd(held)}</svg>`;

/** A belt as it is worn: around the waist, with a knot and two ends. */
export function tiedBelt(held: HeldRank): Markup {
  const piece = (transform: string, length: number, face: Markup = cloth(held.rank, length)): Markup =>
    html`<g transform="${transform} translate(0 ${-WIDTH / 2})">${face}<rect width="${length}" height="${WIDTH}" fill="none" stroke="${MUTED}" stroke-width="0.6"/></g>`;
  const pieces = [
    piece('translate(-110 0)', 220),
    piece('rotate(142)', LENGTH),
    piece('rotate(38)', LENGTH, beltEnd(held)),
    piece('rotate(-22) translate(-17 0)', 34),
    piece('rotate(72) translate(-16 0)', 32),
  ];
  return html`<svg viewBox="-120 -22 240 96" aria-hidden="true">${pieces}</svg>`;
}

/** A belt with its name, since a page may be printed without colour. */
export const belt = (held: HeldRank, { t }: Wording<BeltWord>): Markup =>
  html`${drawing(held)}${typed(held.rank.name)} ${held.stripes > 0 && aside(t('documents.stripes', { count: held.stripes }))}`;
