import { type AmountReading, readAmount } from '../../money/amounts';
import { digitsOf, isCurrency } from '../../money/currencies';
import type { Cell } from '../sheet';
import { plainFigure, remembering, textOf } from './words';

export type DecimalMark = '.' | ',';

export interface WrittenAmount {
  /** Digits and their marks. */
  figure: string;
  /** A currency's sign, code or name. */
  sign: string;
  isNegative: boolean;
  /** Where the figure alone shows it. */
  decimalMark: DecimalMark | null;
}

/** The currencies that a sign can stand for. One that names several is the club's own, or unclear. */
const SIGNS: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  '£': 'GBP',
  R$: 'BRL',
  REAIS: 'BRL',
  US$: 'USD',
  A$: 'AUD',
  AU$: 'AUD',
  C$: 'CAD',
  CA$: 'CAD',
  NZ$: 'NZD',
  MX$: 'MXN',
  $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BRL',
  '¥': 'JPY CNY',
  円: 'JPY',
  '₹': 'INR',
  RS: 'INR PKR LKR NPR',
  '₩': 'KRW',
  '₪': 'ILS',
  '₺': 'TRY',
  '₱': 'PHP',
  '฿': 'THB',
  ZŁ: 'PLN',
  KČ: 'CZK',
  KR: 'SEK NOK DKK ISK',
  FR: 'CHF',
  R: 'ZAR',
};

export function readCurrency(sign: string, clubCurrency: string): string | null {
  const key = sign.toUpperCase().replace(/\.$/, '');
  if (!key || isCurrency(key)) return key || clubCurrency;
  const [only, ...others] = SIGNS[key]?.split(' ') ?? [];
  if (others.includes(clubCurrency) || only === clubCurrency) return clubCurrency;
  return only && others.length === 0 ? only : null;
}

const LONGEST_AMOUNT = 40;
const AMOUNT = /^([^\d.,]*(?:[a-z]\.\s*)?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–]{0,2})?(\D*)$/i;

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');

function decimalMarkOf(figure: string): DecimalMark | null {
  const marks = (figure.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks.at(-1);
  if (!last || /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return null;
  return marks.length > 1 && marks[0] === last ? otherMark(last) : last;
}

const readText = remembering((text): WrittenAmount | null => {
  const [, before = '', figure, after = ''] = (text.length <= LONGEST_AMOUNT && AMOUNT.exec(plainFigure(text))) || [];
  if (!figure) return null;
  const around = before + after;
  const sign = around.replace(/[-−–+()\s]/g, '');
  if (sign && !isCurrency(sign.toUpperCase()) && !SIGNS[sign.toUpperCase().replace(/\.$/, '')]) return null;
  return { figure, sign, isNegative: /[-−–]/.test(around) || before.includes('('), decimalMark: decimalMarkOf(figure) };
});

/** A workbook's number is exact to 15 digits. The rest is the noise of its sums. */
export function readWrittenAmount(cell: Cell): WrittenAmount | null {
  if (typeof cell === 'string') return readText(textOf(cell));
  const figure = String(Number(Math.abs(cell).toPrecision(14)));
  return { figure, sign: '', isNegative: cell < 0, decimalMark: '.' };
}

export function minorUnitsOf(figure: string, currency: string, decimal: DecimalMark): AmountReading {
  const [whole = '', fraction = '', ...more] = figure.split(decimal);
  if (more.length > 0) return { problem: 'notAnAmount' };
  // Zeros past the currency's decimals say nothing: 5000.00 yen.
  const digits = digitsOf(currency);
  const kept = fraction.slice(0, digits) + fraction.slice(digits).replace(/0+$/, '');
  return readAmount(`${whole}${decimal}${kept}`, currency, { decimal, group: otherMark(decimal) });
}
