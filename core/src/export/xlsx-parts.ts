import { html } from 'hono/html';
import type { Heading } from './sheet';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** A cell's style is its format's place in this list. The heading's style comes after them. */
export const NUMBER_FORMATS = ['General', '@', 'yyyy-mm-dd', '0', '0.00', '0.000', '0.0000'];
export const HEADING_STYLE = NUMBER_FORMATS.length;
const FIRST_OWN_FORMAT = 164;

// XML has no room for control characters, so the format spells them `_x000B_`, and text of that shape likewise.
const SPELLED_OUT = /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu;
const spelledOut = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escaped = (text: string): string => String(html`${text.replace(SPELLED_OUT, spelledOut)}`);

const relationships = (targets: Record<string, string>): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(([type, target]) => `<Relationship Id="${type}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

const contentType = (path: string, type: string): string =>
  `<Override PartName="/${path}" ContentType="${SPREADSHEET_TYPE}.${type}+xml"/>`;

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${contentType('xl/workbook.xml', 'sheet.main')}${contentType(SHEET_PATH, 'worksheet')}
${contentType('xl/styles.xml', 'styles')}${contentType('xl/sharedStrings.xml', 'sharedStrings')}
</Types>`;

const style = (format: number, font: number): string =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;

const STYLES = `<styleSheet ${MAIN}>
<numFmts>${NUMBER_FORMATS.map((code, index) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${code}"/>`).join('')}</numFmts>
<fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders><border/></borders>
<cellStyleXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs>${NUMBER_FORMATS.map((_, index) => style(FIRST_OWN_FORMAT + index, 0)).join('')}${style(0, 1)}</cellXfs>
</styleSheet>`;

/** The heading row stays in view while the rest scrolls. */
export const sheetStart = (headings: readonly Heading[]): string => `${DECLARATION}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${headings.map(({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`).join('')}</cols>
<sheetData>`;

export const SHEET_END = '</sheetData></worksheet>';

/** Everything in the workbook but its one sheet, by path. */
export function partsAround(sheetName: string, texts: readonly string[]): [path: string, xml: string][] {
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets><sheet name="${escaped(sheetName)}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/styles.xml': STYLES,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${texts.map((text) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`).join('')}</sst>`,
  };
  return Object.entries(parts).map(([path, xml]) => [path, DECLARATION + xml]);
}
