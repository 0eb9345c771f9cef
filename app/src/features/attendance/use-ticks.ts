import { markStudent, unmarkStudent } from '@rollbook/client/attendance/actions';
import type { Roll, RollTarget } from '@rollbook/client/attendance/queries';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { tapFeedback } from '../../platform/haptics';
import { nextPaint } from '../../platform/paint';
import { useClub } from '../club';
import { RecentTaps } from './recent-taps';

export interface Tap {
  studentId: string;
  name: string;
}

export interface Ticks {
  /** Who was present on disk when the roll was last read. */
  ticked: ReadonlySet<string>;
  recent: RecentTaps;
  toggle(tap: Tap): Promise<void>;
  /** Taps that could not be saved, until their row is tapped again. */
  failures: readonly (Tap & { error: unknown })[];
}

export function useTicks({ presentIds }: Roll, target: RollTarget): Ticks {
  const { store } = useClub();
  const [recent] = useState(() => new RecentTaps());
  const [failures, setFailures] = useState<Ticks['failures']>([]);
  const ticked = useMemo(() => new Set(presentIds), [presentIds]);
  useLayoutEffect(() => recent.catchUp(ticked), [recent, ticked]);

  const toggle = useCallback(
    (tap: Tap) =>
      // The sync and the reads that a commit starts would otherwise hold up the frame that shows it.
      store.aheadOfAllElse(async () => {
        const { studentId } = tap;
        const isOther = (failure: Tap): boolean => failure.studentId !== studentId;
        tapFeedback();
        const failure = await recent
          .toggle(studentId, (present) => (present ? markStudent : unmarkStudent)(store, target, studentId))
          .then(
            () => null,
            (error: unknown) => ({ ...tap, error }),
          );
        await nextPaint();
        setFailures((all) => (!failure && all.every(isOther) ? all : all.filter(isOther).concat(failure ?? [])));
      }),
    [store, target, recent],
  );

  return { ticked, recent, toggle, failures };
}
