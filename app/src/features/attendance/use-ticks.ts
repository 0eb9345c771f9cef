import { markStudent, unmarkStudent } from '@rollbook/client/attendance/actions';
import type { Roll, RollTarget } from '@rollbook/client/attendance/queries';
import { useCallback, useMemo, useState } from 'react';
import { tapFeedback } from '../../platform/haptics';
import { useClub } from '../club';

export interface Tap {
  studentId: string;
  name: string;
  present: boolean;
}

export interface Ticks {
  /** Who is present on disk. A tick never promises more than that. */
  ticked: ReadonlySet<string>;
  /** Each row's latest tap, while it is being written. */
  saving: readonly Tap[];
  tick(tap: Tap): Promise<void>;
  /** Taps that could not be saved, until their row is tapped again. */
  failures: readonly (Tap & { error: unknown })[];
}

const others = <T extends Tap>(taps: readonly T[], { studentId }: Tap): T[] =>
  taps.filter((tap) => tap.studentId !== studentId);

export function useTicks({ presentIds }: Roll, target: RollTarget): Ticks {
  const { store } = useClub();
  const [saving, setSaving] = useState<readonly Tap[]>([]);
  const [saved, setSaved] = useState<readonly Tap[]>([]);
  const [failures, setFailures] = useState<Ticks['failures']>([]);

  // A saved tap shows without waiting for the roll to be read again, and gives way once it has been.
  const unread = saved.filter((tap) => presentIds.includes(tap.studentId) !== tap.present);
  if (unread.length < saved.length) setSaved(unread);

  const tick = useCallback(
    async (tap: Tap) => {
      tapFeedback();
      setSaving((all) => [...others(all, tap), tap]);
      setFailures((all) => others(all, tap));
      try {
        await (tap.present ? markStudent : unmarkStudent)(store, target, tap.studentId);
        setSaved((all) => [...others(all, tap), tap]);
      } catch (error) {
        setFailures((all) => [...others(all, tap), { ...tap, error }]);
      }
      setSaving((all) => all.filter((each) => each !== tap));
    },
    [store, target],
  );

  const ticked = useMemo(() => {
    const ids = new Set(presentIds);
    for (const { studentId, present } of saved) ids[present ? 'add' : 'delete'](studentId);
    return ids;
  }, [presentIds, saved]);

  return { ticked, saving, tick, failures };
}
