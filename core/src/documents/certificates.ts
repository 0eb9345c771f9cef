import { html, raw } from 'hono/html';
import type { HeldRank } from '../promotions/history';
import { fullName, type Named } from '../students/names';
import type { Day } from '../time/days';
import { type BeltWord, tiedBelt } from './belt';
import { fileNameOf } from './file-name';
import { type Markup, typed } from './markup';
import type { Letterhead, Printable } from './page';
import { PAGE_MARGINS, type Paper } from './paper';
import { ACCENT, INK, MUTED } from './styles';
import type { Wording } from './wording';

export interface Award extends Named {
  next: HeldRank;
}

export interface Certificates {
  club: Letterhead['club'];
  date: Day;
  awards: readonly Award[];
}

type CertificateWording = Wording<
  BeltWord | 'grading.certificates' | `grading.certificate.${'title' | 'awardedTo' | 'rank' | 'date' | 'instructor'}`
>;

/** Text longer than this is set smaller, so that a certificate keeps to its page. */
const LONG_TEXT = 32;

function stylesFor(paper: Paper): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  // The empty margin boxes keep the browser's own address and date away.
  return `
@page { size: ${paper.name}; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @top-center { content: ""; } @bottom-center { content: ""; } }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 13pt/1.25 Georgia, 'Noto Serif', serif; color: ${INK}; text-align: center; overflow-wrap: anywhere; }
article { height: ${paper.height - top - bottom - 4}pt; padding: 5pt; border: 3pt solid ${ACCENT}; break-inside: avoid; }
article + article { break-before: page; }
.sheet { height: 100%; padding: 44pt 36pt 32pt; border: 0.75pt solid ${ACCENT}; overflow: hidden;
  display: flex; flex-direction: column; justify-content: space-between; }
.club { font-size: 20pt; font-weight: 700; }
.quiet { color: ${MUTED}; font-style: italic; }
h1 { font-size: 27pt; font-weight: 400; color: ${ACCENT}; }
.name, .rank { margin-top: 8pt; font-size: 34pt; font-weight: 700; }
.rank { font-size: 26pt; }
.long { font-size: 17pt; }
svg { flex: none; width: 300pt; height: 120pt; margin: 0 auto; }
footer { display: flex; align-items: flex-end; gap: 40pt; }
footer > div { flex: 1; }
footer .quiet { margin-top: 4pt; padding-top: 4pt; border-top: 0.5pt solid ${INK}; font-size: 10pt; }`;
}

const fitted = (kind: string, text: string): Markup =>
  html`<p class="${kind} ${text.length > LONG_TEXT ? 'long' : ''}">${typed(text)}</p>`;

/** A page for each award. */
export function certificatesDocument({ club, date, awards }: Certificates, wording: CertificateWording): Printable {
  const { t, format, language, paper } = wording;
  const certificate = (award: Award): Markup => html`<article><div class="sheet">
<div>${fitted('club', club.name)}<p class="quiet">${typed(club.sport)}</p></div>
<h1>${t('grading.certificate.title')}</h1>
<div><p class="quiet">${t('grading.certificate.awardedTo')}</p>${fitted('name', fullName(award))}</div>
${tiedBelt(award.next)}
<div><p class="quiet">${t('grading.certificate.rank')}</p>${fitted('rank', award.next.rank.name)}
${award.next.stripes > 0 && html`<p>${t('documents.stripes', { count: award.next.stripes })}</p>`}</div>
<footer>
<div>${format.day(date, 'long')}<p class="quiet">${t('grading.certificate.date')}</p></div>
<div><p class="quiet">${t('grading.certificate.instructor')}</p></div>
</footer>
</div></article>`;
  const name = fileNameOf(t('grading.certificates'), date);
  const markup = html`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${name}</title><style>${raw(stylesFor(paper))}</style></head>
<body>${awards.map(certificate)}</body>
</html>`;
  return { name, html: String(markup), paper };
}
