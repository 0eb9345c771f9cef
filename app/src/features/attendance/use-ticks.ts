import { markStudent, unmarkStudent } from '@rollbook/client/attendance/actions';
import type { Roll } from '@rollbook/client/attendance/queries';
import { useCallback, useMemo, useState } from 'react';
import { useClub } from '../club';

export interface Tap {
  studentId: string;
  name: string;
  present: boolean;
}

export interface Ticks {
  ticked: ReadonlySet<string>;
  tick(tap: Tap): Promise<void>;
  /** Taps that could not be saved, until their row is tapped again. */
  failures: readonly (Tap & { error: unknown })[];
}

const others = <T extends Tap>(taps: readonly T[], { studentId }: Tap): T[] =>
  taps.filter((tap) => tap.studentId !== studentId);

/** The saved roll with each row's latest tap laid over it, so that a tick shows before its write ends. */
export function useTicks({ session, presentIds }: Roll): Ticks {
  const { store } = useClub();
  const [taps, setTaps] = useState<readonly (Tap & { isSaved?: boolean })[]>([]);
  const [failures, setFailures] = useState<Ticks['failures']>([]);

  // A tap stands until the roll has been read again with it, or the tick would blink.
  const unread = taps.filter((tap) => !tap.isSaved || presentIds.includes(tap.studentId) !== tap.present);
  if (unread.length < taps.length) setTaps(unread);

  const tick = useCallback(
    async (tap: Tap) => {
      setTaps((all) => [...others(all, tap), tap]);
      setFailures((all) => others(all, tap));
      try {
        await (tap.present ? markStudent : unmarkStudent)(store, session.id, tap.studentId);
        setTaps((all) => all.map((each) => (each === tap ? { ...tap, isSaved: true } : each)));
      } catch (error) {
        setTaps((all) => all.filter((each) => each !== tap));
        setFailures((all) => [...others(all, tap), { ...tap, error }]);
      }
    },
    [store, session.id],
  );

  const ticked = useMemo(() => {
    const ids = new Set(presentIds);
    for (const { studentId, present } of taps) ids[present ? 'add' : 'delete'](studentId);
    return ids;
  }, [presentIds, taps]);

  return { ticked, tick, failures };
}
