import { RuleError } from '../../problems';
import type { Extent } from './limits';

// Some programs give every tag a prefix, as in `<x:row>`.
const ROW_END = /<\/(?:\w+:)?row>/;
const ROW_START = /<(?:\w+:)?row[\s>]/g;
const VALUE = /<(?:\w+:)?(?:v|is)[\s>]/;
/** The address of a row, or of a cell that is not just `<c/>`. */
const ADDRESS = /<(?:\w+:)?(?:c|row)(?=\s)(?![^<>]*\/>)[^<>]*?\sr=["']([^"'<]*)/g;
const STEP = 256 * 1024;

/** The XML of each row that holds a value. Formatting alone often reaches down to row 1,048,576. */
export function* filledRows(worksheet: Uint8Array): Generator<string> {
  const decoder = new TextDecoder();
  let rest = '';
  for (let start = 0; start < worksheet.length; ) {
    const end = start + Math.max(STEP, rest.length);
    const pieces = (rest + decoder.decode(worksheet.subarray(start, end), { stream: true })).split(ROW_END);
    rest = pieces.pop() ?? '';
    start = end;
    for (const piece of pieces.filter((xml) => VALUE.test(xml))) {
      const opening = piece.match(ROW_START)?.at(-1) ?? '';
      yield `${piece.slice(piece.lastIndexOf(opening))}</${opening.slice(1, -1)}>`;
    }
  }
}

/** Widens `extent` to take in a row. */
export function extend(extent: Extent, rowXml: string): void {
  for (const [, address = ''] of rowXml.matchAll(ADDRESS)) {
    const digitsAt = address.search(/\d/);
    if (!/^[A-Z]*\d+$/.test(address)) throw new RuleError('damagedWorkbook');
    let column = 0;
    for (let index = 0; index < digitsAt; index++) column = column * 26 + address.charCodeAt(index) - 64;
    extent.columns = Math.max(extent.columns, column);
    extent.rows = Math.max(extent.rows, Number(address.slice(digitsAt)));
  }
}
