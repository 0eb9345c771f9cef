import { type NumberMarks, splitAmount } from '@rollbook/core/money/amounts';
import { digitsOf } from '@rollbook/core/money/currencies';

export interface MoneyFormat {
  /** With the decimals that ISO 4217 gives the currency. */
  money(amountMinor: number, currency: string): string;
  /** Null for a currency that the locale has no name for. */
  currencyName(currency: string): string | null;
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

  // Hermes has no DisplayNames, so the name is taken from "1 euro".
  function currencyName(currency: string): string | null {
    const whole = { currency, minimumFractionDigits: 0, maximumFractionDigits: 0 };
    const one = new Intl.NumberFormat(locale, { style: 'currency', currencyDisplay: 'name', ...whole }).format(1);
    const name = one.replace(numbers.format(1), '').trim();
    return name === currency ? null : name;
  }

  // Hermes has no formatToParts on iOS.
  const marks = numbers.format(1_111_111.1).split(numbers.format(1)).filter(Boolean);
  return { money, currencyName, numberMarks: { group: marks.at(-2) ?? '', decimal: marks.at(-1) ?? '.' } };
}
