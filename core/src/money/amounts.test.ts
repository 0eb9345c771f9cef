import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LARGEST_AMOUNT_MINOR } from '../tables/payments';
import { amountText, atFaceValue, readAmount } from './amounts';
import { digitsOf } from './currencies';
import { totalsByCurrency } from './totals';

const MARKS = {
  en: { group: ',', decimal: '.' },
  de: { group: '.', decimal: ',' },
  fr: { group: '\u202f', decimal: ',' },
  ar: { group: '٬', decimal: '٫' },
};
const SEEDED = { seed: 3, numRuns: 500 };
const anyMarks = fc.constantFrom(...Object.values(MARKS));
const anyCurrency = fc.constantFrom('JPY', 'EUR', 'KWD', 'CLF');
const anyAmount = fc.integer({ min: 1, max: LARGEST_AMOUNT_MINOR });

test.each([
  ['10000', 'JPY', 'en', 10_000],
  ['10,000', 'JPY', 'en', 10_000],
  ['１０，０００', 'JPY', 'en', 10_000],
  ['12.345', 'KWD', 'en', 12_345],
  ['12.345', 'KWD', 'fr', 12_345],
  ['12,345', 'KWD', 'de', 12_345],
  ['0.345', 'KWD', 'de', 345],
  ['١٢٫٣٤٥', 'KWD', 'ar', 12_345],
  ['4,76', 'EUR', 'en', 476],
  ['19.99', 'EUR', 'de', 1999],
  ['1,200', 'EUR', 'en', 120_000],
  ['1.200', 'EUR', 'de', 120_000],
  ['1,200', 'KWD', 'en', 1_200_000],
  ['1,200', 'KWD', 'de', 1200],
  ['1.200,50', 'EUR', 'en', 120_050],
  ['1,200.50', 'EUR', 'de', 120_050],
  ['1.200.000', 'EUR', 'en', 120_000_000],
  ['1\u202f200', 'EUR', 'en', 120_000],
  ['1’200.5', 'CHF', 'de', 120_050],
  ['1,20,000', 'INR', 'en', 12_000_000],
  [' 50. ', 'EUR', 'en', 5000],
  [',5', 'EUR', 'en', 50],
] as const)('%s in %s, on a device set to %s, is %i', (text, currency, locale, amountMinor) => {
  expect(readAmount(text, currency, MARKS[locale])).toEqual({ amountMinor });
});

test.each([
  ['0', 'EUR', 'en', 'amountNotPositive'],
  ['0,00', 'EUR', 'en', 'amountNotPositive'],
  ['-5', 'EUR', 'en', 'amountNotPositive'],
  ['1.200', 'EUR', 'en', 'tooManyDecimals:2'],
  ['1,200', 'EUR', 'de', 'tooManyDecimals:2'],
  ['1234,567', 'EUR', 'en', 'tooManyDecimals:2'],
  ['12.3456', 'KWD', 'en', 'tooManyDecimals:3'],
  ['49.5', 'JPY', 'en', 'noDecimals'],
  ['1000000000', 'EUR', 'en', 'amountTooLarge'],
] as const)('%s in %s, on a device set to %s, is refused as %s', (text, currency, locale, problem) => {
  expect(readAmount(text, currency, MARKS[locale])).toEqual({ problem });
});

test.each([
  '',
  '.',
  '1e3',
  '0x10',
  '€5',
  '5 0',
  '1.2.3',
  '1,200,50',
  '12,34.5',
  '1..2',
  '5\n5',
  '5²',
  '½',
  '9'.repeat(99),
])('%j is not an amount', (text) => expect(readAmount(text, 'EUR', MARKS.en)).toEqual({ problem: 'notAnAmount' }));

test('an amount is read back as it was written', () => {
  fc.assert(
    fc.property(anyAmount, anyCurrency, anyMarks, (amountMinor, currency, marks) => {
      expect(readAmount(amountText({ amountMinor, currency }, marks), currency, marks)).toEqual({ amountMinor });
    }),
    SEEDED,
  );
});

test('a comma and a point before the cents mean the same in every locale', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999 }), fc.nat(99), anyMarks, (euros, cents, marks) => {
      for (const mark of ',.') {
        const text = `${euros}${mark}${String(cents).padStart(2, '0')}`;
        expect(readAmount(text, 'EUR', marks)).toEqual({ amountMinor: euros * 100 + cents });
      }
    }),
    SEEDED,
  );
});

test('whatever is accepted keeps every digit that was typed', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,- '), maxLength: 10 });
  const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(typed, anyCurrency, anyMarks, (text, currency, marks) => {
      const { amountMinor } = readAmount(text, currency, marks);
      fc.pre(amountMinor !== undefined);
      expect(significant(String(amountMinor))).toBe(significant(text));
    }),
    SEEDED,
  );
});

test('a face value is kept exactly, or refused', () => {
  const roundAmount = fc.tuple(fc.integer({ min: 1, max: 9_999_999 }), fc.nat(4)).map(([n, zeros]) => n * 10 ** zeros);
  fc.assert(
    fc.property(roundAmount, anyCurrency, anyCurrency, (amountMinor, from, to) => {
      const scaled = BigInt(amountMinor) * 10n ** BigInt(digitsOf(to));
      const unit = 10n ** BigInt(digitsOf(from));
      const change = () => atFaceValue({ amountMinor, currency: from }, to);
      if (scaled % unit !== 0n) expect(change).toThrow('currencyWouldRound');
      else if (scaled / unit > LARGEST_AMOUNT_MINOR) expect(change).toThrow('currencyTooFine');
      else expect(change()).toBe(Number(scaled / unit));
    }),
    SEEDED,
  );
});

test('different currencies are never added', () => {
  const amounts = [
    { amountMinor: 10_000, currency: 'JPY' },
    { amountMinor: 476, currency: 'EUR' },
    { amountMinor: 1999, currency: 'EUR' },
  ];
  expect(totalsByCurrency(amounts)).toEqual([
    { amountMinor: 2475, currency: 'EUR' },
    { amountMinor: 10_000, currency: 'JPY' },
  ]);
});
