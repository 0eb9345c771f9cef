import { html } from 'hono/html';
import type { Money } from '../money/totals';
import { type Content, lines, type Markup } from './markup';
import type { DocumentFormat } from './wording';

type Labelled = readonly [label: string, value: Content];

const definitions = (items: readonly Labelled[]): Markup[] =>
  items
    .filter(([, value]) => value)
    .map(([label, value]) => html`<div><dt class="label">${label}</dt><dd>${value}</dd></div>`);

/** A fact without a value is left out. */
export const facts = (items: readonly Labelled[]): Markup => html`<dl>${definitions(items)}</dl>`;

export const figures = (items: readonly Labelled[]): Markup => html`<dl class="figures">${definitions(items)}</dl>`;

export const section = (title: Content, content: Content): Markup =>
  html`<section><h2>${title}</h2>${content}</section>`;

export const beside = (sections: readonly Content[]): Markup => html`<div class="beside">${sections}</div>`;

/** For a table of many figures. It wraps a figure sooner than cut it off. */
export const dense = (content: Content): Markup => html`<div class="dense">${content}</div>`;

export const note = (text: string): Markup => html`<p class="note">${text}</p>`;

/** A line for each currency. */
export const amounts = (totals: readonly Money[], format: DocumentFormat): Content =>
  totals.length === 0 ? '–' : lines(totals.map(({ amountMinor, currency }) => format.money(amountMinor, currency)));

export interface Column<Row> {
  heading: string;
  cell(row: Row, index: number): Content;
  total?: Content;
  /** Figures stand flush right and never wrap. */
  isFigure?: boolean;
  /** The share of the table that it keeps, however long a name beside it. */
  percent?: number;
}

/** Its header is repeated on every page. Its totals stand once, which a `tfoot` would not. */
export function table<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): Markup {
  const classOf = ({ isFigure }: Column<Row>): string => (isFigure ? 'figure' : 'text');
  const cells = (contentOf: (column: Column<Row>) => Content | undefined): Markup[] =>
    columns.map((column) => html`<td class="${classOf(column)}">${contentOf(column)}</td>`);
  return html`<table>
<colgroup>${columns.map(({ percent }) => (percent ? html`<col style="width: ${percent}%">` : html`<col>`))}</colgroup>
<thead><tr>${columns.map((column) => html`<th scope="col" class="${classOf(column)}">${column.heading}</th>`)}</tr></thead>
<tbody>
${rows.map((row, index) => html`<tr>${cells(({ cell }) => cell(row, index))}</tr>`)}
${columns.some(({ total }) => total) && html`<tr class="total">${cells(({ total }) => total)}</tr>`}
</tbody>
</table>`;
}
