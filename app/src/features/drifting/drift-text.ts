import { type Drift, habitOf } from '@rollbook/core/drifting/drift';
import { RECENT_WEEKS } from '@rollbook/core/drifting/weeks';
import type { TFunction } from 'i18next';

// English has a word for two times, but no plural form that would choose it.

function usualText(t: TFunction, perWeek: number): string {
  const { unit, count } = habitOf(perWeek);
  return unit === 'timesAWeek' && count === 2 ? t('drifting.usual.twiceAWeek') : t(`drifting.usual.${unit}`, { count });
}

function recentText(t: TFunction, count: number): string {
  const weeks = RECENT_WEEKS;
  if (count === 0) return t('drifting.now.stopped');
  return count === 2 ? t('drifting.now.twice', { weeks }) : t('drifting.now.times', { count, weeks });
}

export function driftText(t: TFunction, { usualPerWeek, recentVisits }: Drift): string {
  const recent = recentText(t, recentVisits);
  return usualPerWeek > 0 ? t('drifting.sentences', { first: usualText(t, usualPerWeek), second: recent }) : recent;
}
