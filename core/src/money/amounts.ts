import { type Problem, RuleError, withLimit } from '../problems';
import { LARGEST_AMOUNT_MINOR } from '../tables/payments';
import { digitsOf } from './currencies';
import type { Money } from './totals';

/** How a locale writes 1,234.5. */
export interface NumberMarks {
  group: string;
  decimal: string;
}

export type AmountReading = { amountMinor: number; problem?: never } | { amountMinor?: never; problem: Problem };

const LONGEST_TEXT = 40;
/** Where the digits of the Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width keypads start. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const ARABIC_DECIMAL_MARK = '٫';
/** Threes, or India's twos before the last three, all divided by the same mark. */
const GROUPED = /^[1-9]\d{0,2}([.,' ’٬])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function withPlainDigits(text: string): string {
  return text
    .replace(/[\s，．]/g, (mark) => mark.normalize('NFKC'))
    .replace(/[^ -~]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    });
}

/** The digits before and after the decimal mark, or null for what is not a number. */
function splitNumber(text: string, marks: NumberMarks): { whole: string; fraction: string } | null {
  const [, before = text, mark = '', after = ''] =
    new RegExp(`^(.*)([.,${ARABIC_DECIMAL_MARK}])(\\d*)$`).exec(text) ?? [];
  // Only text such as 1,200 can be read both ways, and there the locale decides.
  const isGroupMark = GROUPED.test(text) && (before.includes(mark) || mark === marks.group);
  if (isGroupMark) return { whole: text.replace(/\D/g, ''), fraction: '' };
  const isNumber = GROUPED.test(before) ? !before.includes(mark) : /^\d*$/.test(before) && before + after !== '';
  return isNumber ? { whole: before.replace(/\D/g, ''), fraction: after } : null;
}

/** Reads typed text digit by digit, so that no float can round it. A comma and a point both mark decimals. */
export function readAmount(typed: string, currency: string, marks: NumberMarks): AmountReading {
  if (typed.length > LONGEST_TEXT) return { problem: 'notAnAmount' };
  const text = withPlainDigits(typed).trim();
  if (/^[-−]/.test(text)) return { problem: 'amountNotPositive' };
  const number = splitNumber(text, marks);
  if (!number) return { problem: 'notAnAmount' };

  const digits = digitsOf(currency);
  if (number.fraction.length > digits) {
    return digits === 0 ? { problem: 'noDecimals' } : { problem: withLimit('tooManyDecimals', digits) };
  }
  const amountMinor = Number(number.whole + number.fraction.padEnd(digits, '0'));
  if (amountMinor === 0) return { problem: 'amountNotPositive' };
  return amountMinor > LARGEST_AMOUNT_MINOR ? { problem: 'amountTooLarge' } : { amountMinor };
}

/** The digits before and after the decimal mark, without a sign. */
export function splitAmount({ amountMinor, currency }: Money): { whole: string; fraction: string } {
  const digits = digitsOf(currency);
  const text = String(Math.abs(amountMinor)).padStart(digits + 1, '0');
  return { whole: text.slice(0, text.length - digits), fraction: text.slice(text.length - digits) };
}

/** An amount as it would be typed, without a sign, which `readAmount` reads back unchanged. */
export function amountText(money: Money, marks: NumberMarks): string {
  const { whole, fraction } = splitAmount(money);
  return fraction ? `${whole}${marks.decimal}${fraction}` : whole;
}

/** The same figure in another currency's minor units: 50.00 euros become 50 yen, and 49.50 are refused. */
export function atFaceValue(money: Money, currency: string): number {
  const { whole, fraction } = splitAmount(money);
  const digits = digitsOf(currency);
  if (/[1-9]/.test(fraction.slice(digits))) throw new RuleError('currencyWouldRound', 'currency');
  const amountMinor = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
  if (amountMinor > LARGEST_AMOUNT_MINOR) throw new RuleError('currencyTooFine', 'currency');
  return money.amountMinor < 0 ? -amountMinor : amountMinor;
}
