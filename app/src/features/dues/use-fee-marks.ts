import type { Roll } from '@rollbook/client/attendance/queries';
import { type MarkedStandings, type RollWatch, watchRoll } from '@rollbook/client/dues/roll-watch';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useProblemText } from '../../i18n/use-problem-text';
import { useToast } from '../../ui/feedback/toast';
import { useClub } from '../club';

/** The standing of those among `lines` who owe, or whose card is running out. Without `hasPlans` nothing is read. */
export function useFeeMarks(
  { session, presentIds }: Roll,
  lines: readonly { id: string }[],
  hasPlans: boolean,
): MarkedStandings {
  const { store } = useClub();
  const toast = useToast();
  const problemText = useProblemText();
  const isWatching = useIsFocused() && hasPlans;
  const [marked, setMarked] = useState<MarkedStandings>(new Map());
  const [watch, setWatch] = useState<RollWatch>();

  useEffect(() => {
    if (!isWatching) return;
    const started = watchRoll(store, setMarked, (error) => toast(problemText(error)));
    setWatch(started);
    return () => {
      started.stop();
      setWatch(undefined);
      setMarked(new Map());
    };
  }, [store, isWatching, toast, problemText]);

  useEffect(() => {
    void watch?.show(
      lines.map(({ id }) => id),
      session.status === 'held' ? presentIds : [],
    );
  }, [watch, lines, session.status, presentIds]);

  return marked;
}
