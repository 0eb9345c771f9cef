import { html, raw } from 'hono/html';
import type { Club } from '../tables/tables';
import type { Day } from '../time/days';
import { aside, type Content, typed } from './markup';
import type { Paper } from './paper';
import { stylesFor } from './styles';
import type { Wording } from './wording';

/** A whole page of HTML that needs no script, font or picture from elsewhere. */
export interface Printable {
  /** Safe as a file's name on any system, and without an extension. */
  name: string;
  html: string;
  paper: Paper;
}

export interface Letterhead {
  club: Pick<Club, 'name' | 'sport' | 'currency'>;
  madeOn: Day;
}

export type PageWord = 'documents.madeOn' | 'documents.separator';

interface Page {
  letterhead: Letterhead;
  /** What sort of document this is, such as "Class report". */
  kind: string;
  title: string;
  name: Printable['name'];
  body: Content;
}

export function page(
  { letterhead: { club, madeOn }, kind, title, name, body }: Page,
  { t, format, language, paper }: Wording<PageWord>,
): Printable {
  const footer = [club.name, kind].join(t('documents.separator'));
  const markup = html`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>${raw(stylesFor(paper, footer))}</style>
</head>
<body>
<header>
<div><div class="club">${typed(club.name)}</div>${aside(typed(club.sport))}</div>
<div class="made">${aside(t('documents.madeOn', { day: format.day(madeOn, 'long') }))}</div>
</header>
<p class="label kind">${kind}</p>
<h1>${typed(title)}</h1>
${body}
</body>
</html>`;
  return { name, html: String(markup), paper };
}
