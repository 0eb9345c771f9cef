import { data } from 'currency-codes';

const DIGITS = new Map(data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly string[] = [...DIGITS.keys()];

export const isCurrency = (code: string): boolean => DIGITS.has(code);

/** Decimal places by ISO 4217, which the platforms' own formatters do not always follow. */
export function digitsOf(currency: string): number {
  const digits = DIGITS.get(currency);
  if (digits === undefined) throw new Error(`Unknown currency ${currency}`);
  return digits;
}
