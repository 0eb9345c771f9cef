import { PAGE_MARGINS, type Paper } from './paper';

export const INK = '#1f1b18';
export const MUTED = '#655c53';
const RULE = '#ddd4c4';
export const ACCENT = '#9b1c22';
const FACE = "system-ui, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif";

/** Every character is written as its code, so none can end the string or the style element. */
const cssString = (text: string): string =>
  `"${Array.from(text, (letter) => `\\${letter.codePointAt(0)?.toString(16)} `).join('')}"`;

// Only some engines draw in the page's margins. The empty header keeps the browser's own address and date away.
function pageRule(paper: Paper, footer: string): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const small = `font: 8pt ${FACE}; color: ${MUTED};`;
  return `@page {
  size: ${paper.name};
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @top-center { content: ""; }
  @bottom-left { content: ${cssString(footer)}; ${small} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${small} }
}`;
}

const SHEET = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { color-scheme: only light; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 10pt/1.35 ${FACE}; font-variant-numeric: tabular-nums; color: ${INK}; overflow-wrap: break-word; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt;
  padding-bottom: 8pt; border-bottom: 2pt solid ${ACCENT}; }
header > * { min-width: 0; }
.club { font-size: 14pt; font-weight: 700; }
.made { flex: none; text-align: end; }
.label, th, .tag { font-size: 7.5pt; font-weight: 600; text-transform: uppercase; color: ${MUTED}; }
.kind { margin-top: 20pt; color: ${ACCENT}; font-size: 9pt; }
h1 { font-size: 24pt; line-height: 1.15; }
h2 { margin: 20pt 0 2pt; font-size: 12pt; break-after: avoid; }
.aside, .note { font-size: 8.5pt; color: ${MUTED}; }
.note { margin-top: 10pt; }
.tag { margin-inline-start: 3pt; padding: 1pt 4pt; border: 0.75pt solid ${ACCENT}; border-radius: 3pt;
  color: ${ACCENT}; text-transform: none; white-space: nowrap; }
dl { display: flex; flex-wrap: wrap; gap: 8pt 28pt; margin-top: 14pt; break-inside: avoid; }
dl > div { max-width: 100%; }
dd { font-size: 11pt; }
.figures > div { flex-grow: 1; }
.figures { padding: 10pt 14pt; border-radius: 4pt; background: #f6f1e7; }
.figures dd { font-size: 18pt; font-weight: 700; line-height: 1.2; }
.beside { display: flex; gap: 28pt; break-inside: avoid; }
.beside > * { flex: 1; }
table { width: 100%; border-collapse: separate; border-spacing: 0; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 6pt; text-align: start; vertical-align: baseline; }
th { border-bottom: 1pt solid ${INK}; white-space: nowrap; }
td { border-bottom: 0.5pt solid ${RULE}; overflow-wrap: anywhere; }
tr > :first-child { padding-inline-start: 0; }
tr > :last-child { padding-inline-end: 0; }
.figure { width: 1%; text-align: end; white-space: nowrap; }
.figure + .text, * + .figure { padding-inline-start: 16pt; }
.dense { font-size: 8.5pt; }
.dense td { padding-block: 2pt; }
.dense tr > :first-child { white-space: nowrap; }
.dense .figure { width: auto; padding-inline-start: 4pt; white-space: normal; }
.total { break-before: avoid; }
.total td { border-top: 0.5pt solid ${INK}; border-bottom: 0; font-weight: 700; }
.week { margin-top: 14pt; border-top: 1pt solid ${INK}; }
.weekday { display: flex; gap: 10pt; padding: 8pt 0; border-bottom: 0.5pt solid ${RULE}; break-inside: avoid; }
.weekday h2 { flex: none; width: 96pt; margin: 0; font-size: 14pt; }
.classes { flex: 1; display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8pt; }
.class { padding-inline-start: 7pt; border-inline-start: 2pt solid ${ACCENT}; }
.class .time { color: ${ACCENT}; font-weight: 600; }
.class .title { font-size: 13pt; font-weight: 700; line-height: 1.2; }
.class .limits { font-size: 8.5pt; font-weight: 600; }
.signature { width: 200pt; margin-top: 64pt; padding-top: 4pt; border-top: 0.5pt solid ${INK}; break-inside: avoid; }
.belt { width: 48pt; height: 9pt; margin-inline-end: 6pt; vertical-align: -1pt; outline: 0.5pt solid ${MUTED}; }
`;

export const stylesFor = (paper: Paper, footer: string): string => pageRule(paper, footer) + SHEET;
