import { readAmount } from '@rollbook/core/money/amounts';
import { digitsOf } from '@rollbook/core/money/currencies';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMoneyFormat } from './money-format';

const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'pl-PL', 'ja-JP', 'ar-EG', 'fa-IR', 'bn-BD'];

test.each([
  [10_000, 'JPY', '¥10,000'],
  [12_345, 'KWD', 'KWD 12.345'],
  [476, 'EUR', '€4.76'],
  [-5, 'EUR', '-€0.05'],
  [1_500_050, 'IQD', 'IQD 1,500.050'],
  [Number.MAX_SAFE_INTEGER, 'EUR', '€90,071,992,547,409.91'],
])('%i in %s shows as %s', (amountMinor, currency, shown) => {
  expect(createMoneyFormat('en-US').money(amountMinor, currency).replace(/\s/, ' ')).toBe(shown);
});

test.each(LOCALES)('%s shows amounts as Intl does, and reads its own numbers back', (locale) => {
  const { money, numberMarks } = createMoneyFormat(locale);
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.constantFrom('JPY', 'EUR', 'KWD'), (amountMinor, currency) => {
      const minimumFractionDigits = digitsOf(currency);
      const value = amountMinor / 10 ** minimumFractionDigits;
      expect(money(amountMinor, currency)).toBe(value.toLocaleString(locale, { style: 'currency', currency }));
      const typed = value.toLocaleString(locale, { minimumFractionDigits });
      expect(readAmount(typed, currency, numberMarks)).toEqual({ amountMinor });
    }),
    { seed: 3 },
  );
});

test('a currency is named in the language', () => {
  expect(createMoneyFormat('de').currencyName('CHF')).toBe('Schweizer Franken');
  expect(createMoneyFormat('pt-BR').currencyName('BRL')).toBe('Real brasileiro');
  expect(createMoneyFormat('fr').currencyName('QQQ')).toBeNull();
});
