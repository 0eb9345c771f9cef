import type { RollTarget } from '@rollbook/client/attendance/queries';
import { likelyStart, unplannedClass } from '@rollbook/core/sessions/class-now';
import { isWallClock } from '@rollbook/core/time/days';
import { wallClockAt } from '@rollbook/core/time/zones';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui/buttons';
import { useClub } from '../club';

/** Opens the roll of a class that nobody planned. It is only an address until someone is marked. */
export function useClassNow(): Action {
  const { t } = useTranslation();
  const router = useRouter();
  const { store, club } = useClub();
  function onPress(): void {
    const { clock, newId } = store.context;
    router.push(`/sessions/${newId()}/roll?unplannedAt=${likelyStart(wallClockAt(clock.now(), club.timeZone))}`);
  }
  return { label: t('attendance.classNow'), icon: Play, onPress };
}

/** What the address asks the roll of. */
export function useRollTarget(): RollTarget {
  const { t } = useTranslation();
  const { id, unplannedAt = '' } = useLocalSearchParams<{ id: string; unplannedAt?: string }>();
  const title = t('attendance.unplannedTitle');
  return useMemo(
    () => (isWallClock(unplannedAt) ? unplannedClass(id, title, unplannedAt) : id),
    [id, title, unplannedAt],
  );
}
