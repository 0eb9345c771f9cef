/** Lengths are in points, 72 to the inch. */
export interface Paper {
  /** As CSS names it. */
  name: string;
  width: number;
  height: number;
}

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'letter', width: 612, height: 792 };
// The regions to which Unicode's locale data gives US Letter.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const PAGE_MARGINS = { top: 44, right: 48, bottom: 56, left: 48 };

export const paperOf = (regionCode: string | null): Paper => (LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4);
