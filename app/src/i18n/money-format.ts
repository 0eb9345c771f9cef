import { type NumberMarks, splitAmount } from '@rollbook/core/money/amounts';
import { digitsOf } from '@rollbook/core/money/currencies';

export interface MoneyFormat {
  /** With the decimals that ISO 4217 gives the currency. */
  money(amountMinor: number, currency: string): string;
  numberMarks: NumberMarks;
}

export function createMoneyFormat(locale: string): MoneyFormat {
  const numbers = new Intl.NumberFormat(locale);
  const formatters = new Map<string, Intl.NumberFormat>();
  function formatter(currency: string): Intl.NumberFormat {
    const digits = digitsOf(currency);
    const options = { currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
    const found = formatters.get(currency) ?? new Intl.NumberFormat(locale, { style: 'currency', ...options });
    formatters.set(currency, found);
    return found;
  }
  const localDigits = Array.from({ length: 10 }, (_, digit) => numbers.format(digit));
  const inLocalDigits = (text: string): string => text.replace(/\d/g, (digit) => localDigits[Number(digit)] ?? digit);

  // Only the whole units pass through Intl, which takes floats. The decimals then replace its zeros.
  function money(amountMinor: number, currency: string): string {
    const { whole, fraction } = splitAmount({ amountMinor, currency });
    const text = formatter(currency).format(amountMinor < 0 ? -Number(whole) : Number(whole));
    const zeros = inLocalDigits('0'.repeat(fraction.length));
    const start = text.lastIndexOf(zeros);
    return text.slice(0, start) + inLocalDigits(fraction) + text.slice(start + zeros.length);
  }

  // Hermes has no formatToParts on iOS.
  const marks = numbers.format(1_111_111.1).split(numbers.format(1)).filter(Boolean);
  return { money, numberMarks: { group: marks.at(-2) ?? '', decimal: marks.at(-1) ?? '.' } };
}
