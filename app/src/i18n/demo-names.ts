import type { TFunction } from 'i18next';

const NAMES = [
  'adults',
  'kids',
  'beginners',
  'advanced',
  'competitionTeam',
  'littleKids',
  'juniors',
  'fundamentals',
  'noGi',
  'kidsBjj',
  'allLevels',
  'openMat',
  'advancedGi',
  'sparring',
  'wrestling',
  'guardPassing',
  'backAttacks',
  'halfGuard',
  'escapes',
  'takedowns',
  'selfDefence',
  'cityOpen',
  'coastalCup',
  'nationals',
  'noGiOpen',
  'interclub',
  'mainMat',
  'arena',
  'newYear',
  'christmas',
  'adultsMonthly',
  'kidsMonthly',
  'adultsQuarterly',
  'card',
  'dropIn',
  'assistants',
] as const;

/** The demo club is generated in English, so each of its names is found by its English text. */
export function demoNames(t: TFunction): (english: string) => string {
  const names = new Map<string, string>(NAMES.map((key) => [t(`demo.${key}`, { lng: 'en' }), t(`demo.${key}`)]));
  return (english) => names.get(english) ?? english;
}
