import { strFromU8 } from 'fflate';
import { format } from 'numfmt';

const NUMBER_FORMAT = /<(?:\w+:)?numFmt\s[^<>]*>/g;
/** Named styles have the same tags, and come first. */
const CELL_STYLES_START = /<(?:\w+:)?cellXfs[\s>]/;
const STYLE = /<(?:\w+:)?xf\b[^<>]*>/g;
/** Digits and what stands between them. Money and dates have commas or letters too. */
const DIGITS_FORMAT = /^(General|[\d#+()"\\ ./-]){1,60}$/;
/** A cell that holds a whole number as long as a phone's: its tag's name, its attributes, and the number. */
const LONG_NUMBER = /(<(?:\w+:)?c)(\s[^<>]*)>\s*(<(?:\w+:)?v>)(\d{7,15}|\d\.\d+E\+?(?:[6-9]|1[0-4]))(?=<)/g;
const PREFIXED_PHONE = /^\(?[0+][\d() ./-]+$/;

const attributeOf = (tag: string, name: string): string | undefined =>
  new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2]?.replaceAll('&quot;', '"');

/** A spreadsheet drops the 0 or + that starts a phone number, and people bring it back with the cell's format. */
export class PhoneFormats {
  private readonly byStyle = new Map<number, string>();

  constructor(stylesXml: Uint8Array = new Uint8Array()) {
    const [formats = '', styles = ''] = strFromU8(stylesXml).split(CELL_STYLES_START, 2);
    const codes = new Map(
      formats.match(NUMBER_FORMAT)?.map((tag) => [attributeOf(tag, 'numFmtId'), attributeOf(tag, 'formatCode')]),
    );
    styles.match(STYLE)?.forEach((tag, style) => {
      const code = codes.get(attributeOf(tag, 'numFmtId'));
      if (code && code !== 'General' && DIGITS_FORMAT.test(code)) this.byStyle.set(style, code);
    });
  }

  /** The worksheet with each such number turned into the text that its owner sees. */
  applyTo(worksheet: string): string {
    if (this.byStyle.size === 0) return worksheet;
    return worksheet.replace(LONG_NUMBER, (cell, tag: string, attributes: string, valueTag: string, digits: string) => {
      const code = this.byStyle.get(Number(attributeOf(attributes, 's')));
      if (!code || (attributeOf(attributes, 't') ?? 'n') !== 'n') return cell;
      const shown = format(code, Number(digits), { throws: false });
      return PREFIXED_PHONE.test(shown)
        ? `${tag} r="${attributeOf(attributes, 'r')}" t="str">${valueTag}${shown}`
        : cell;
    });
  }
}
