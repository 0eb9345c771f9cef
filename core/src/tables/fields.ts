import { validate as isUuid } from 'uuid';
import {
  type ArraySchema,
  array,
  type BooleanSchema,
  boolean,
  type NumberSchema,
  number,
  type Schema,
  type StringSchema,
  string,
} from 'yup';
import { remembered } from '../lists';
import { isCurrency } from '../money/currencies';
import { type Problem, withLimit } from '../problems';
import { isDay, isMonth, isTime, isWallClock } from '../time/days';
import { isTimeZone } from '../time/zones';

export const LENGTHS = { name: 60, visitorName: 80, line: 200, notes: 5000 } as const;
const LONGEST_LIST = 500;
const LATEST_MOMENT = Date.UTC(2200, 0);

type Text<T extends string = string> = StringSchema<T>;

// Postgres refuses NUL and half of a surrogate pair, and would fail the whole batch.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/;

// Each step of a yup schema copies it, and a launch describes every table. So the common ones are made once.
const ANY_TEXT: Text = string()
  .typeError('wrongType')
  .transform((value: unknown) => (typeof value === 'string' ? value.trim() || null : value))
  .required('required');
const ANY_INTEGER = number().typeError('notANumber').required('required').integer('notWhole');
const FLAG = boolean().typeError('wrongType').required('required').default(false);
const texts = new Map<number, Text>();
const optionals = new WeakMap<object, Schema>();

const shaped = (problem: Problem, fits: (text: string) => boolean): Text =>
  ANY_TEXT.test(problem, problem, (value) => !value || fits(value));

const fitsIn = (value: string, most: number): boolean =>
  value.length <= most || (value.length <= most * 2 && [...value].length <= most);

export const text = (most: number): Text =>
  remembered(texts, most, () =>
    shaped(withLimit('tooLong', most), (value) => fitsIn(value, most)).test(
      'storable',
      'badCharacter',
      (value) => !value || !UNSTORABLE.test(value),
    ),
  );

/** What `text` says of a value, for files of more cells than yup checks in good time. */
export function textProblem(value: string, most: number): Problem | null {
  if (!fitsIn(value, most)) return withLimit('tooLong', most);
  return UNSTORABLE.test(value) ? 'badCharacter' : null;
}

/** Ids are lower case, so that one UUID cannot name two rows. */
export const isId = (value: unknown): value is string =>
  typeof value === 'string' && isUuid(value) && value === value.toLowerCase();

/** For a field whose values seldom repeat: what passes `isValid` need not go through yup, which is slow. */
export interface Shortcut {
  isValid?(value: unknown): boolean;
}

const ID = shaped('badId', isId).meta({ isValid: isId } satisfies Shortcut);
export const id = (): Text => ID;
export const day = (): Text => shaped('badDay', isDay);
export const month = (): Text => shaped('badMonth', isMonth);
export const time = (): Text => shaped('badTime', isTime);
export const wallClock = (): Text => shaped('badDay', isWallClock);
export const currency = (): Text => shaped('badCurrency', isCurrency);
export const timeZone = (): Text => shaped('badTimeZone', isTimeZone);
export const color = (): Text => shaped('badColor', (value) => /^#[0-9a-f]{6}$/i.test(value));
export const email = (): Text => text(LENGTHS.line).email('badEmail');

export const choice = <const T extends string>(choices: readonly T[]): Text<T> =>
  ANY_TEXT.oneOf(choices, 'badChoice') as Text<T>;

export const integer = (least: number, most: number): NumberSchema<number> =>
  ANY_INTEGER.min(least, withLimit('tooSmall', least)).max(most, withLimit('tooLarge', most));

const isMoment = (value: unknown): boolean =>
  typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= LATEST_MOMENT;
export const moment = (): NumberSchema<number> =>
  integer(0, LATEST_MOMENT).meta({ isValid: isMoment } satisfies Shortcut);
export const weekday = (): NumberSchema<number> => integer(1, 7);
export const flag = (): BooleanSchema<boolean, object, boolean, 'd'> => FLAG;

export const listOf = <T>(item: Schema<T>): ArraySchema<T[], object, T[], 'd'> =>
  array(item)
    .typeError('wrongType')
    .required('required')
    .max(LONGEST_LIST, withLimit('tooMany', LONGEST_LIST))
    .default((): T[] => []);

/** May be left out or cleared. Empty text counts as cleared. */
export function optional<T>(field: Schema<T, object, unknown, '' | 'd'>): Schema<T | null, object, null, 'd'> {
  const found = optionals.get(field) ?? field.notRequired().default(null);
  optionals.set(field, found);
  return found;
}
