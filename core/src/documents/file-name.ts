import type { Day, Month } from '../time/days';

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_SUBJECT = 56;
const UNFIT_FOR_A_PATH = /[\p{Cc}\s<>:"/\\|?*%#[\]^`{}]+/gu;

/** "Evening class 2027-03-15" */
export function fileNameOf(subject: string, dated: Day | Month): string {
  const letters = Array.from(subject.replace(UNFIT_FOR_A_PATH, ' ').replace(/^[. ]+/, ''));
  return `${letters.slice(0, LONGEST_SUBJECT).join('').trim()} ${dated}`.trim();
}
