import { strFromU8 } from 'fflate';
import { RuleError } from '../../problems';
import { textOf } from './text';

/** Where a text starts, or the last one has ended. */
const BOUNDARY = /<(?:\w+:)?(?:si[\s/>]|extLst)|<\/(?:\w+:)?sst>/g;
/** A cell that refers to a shared text, up to that text's number. */
const REFERENCE = /(\st=["']s["'][^<>]*>\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/[^<]*)?)?<(?:\w+:)?v\b[^<>]*>)([^<]+)/g;

export const isSharedTexts = (part: Uint8Array): boolean => /<(\w+:)?sst\b/.test(strFromU8(part.subarray(0, 512)));

/** A workbook keeps its texts in one list, to which cells refer by number. */
export class SharedTexts {
  private readonly boundaries: number[];

  constructor(private readonly xml: Uint8Array = new Uint8Array()) {
    // Read as Latin-1, in which a character's place is that of its byte.
    this.boundaries = Array.from(textOf(xml, 'latin1').matchAll(BOUNDARY), ({ index }) => index);
  }

  /** A list of only the texts that a worksheet uses, and the worksheet as it refers to that list. */
  narrowTo(worksheet: string): { list: string; worksheet: string } {
    const places = new Map<number, number>();
    const renumbered = worksheet.replace(REFERENCE, (_, upToNumber: string, number: string) => {
      if (!places.has(Number(number))) places.set(Number(number), places.size);
      return upToNumber + places.get(Number(number));
    });
    const texts = Array.from(places.keys(), (number) => {
      const [start, end] = this.boundaries.slice(number, number + 2);
      if (end === undefined) throw new RuleError('damagedWorkbook');
      return strFromU8(this.xml.subarray(start, end));
    });
    return { list: `<sst>${texts.join('')}</sst>`, worksheet: renumbered };
  }
}
