import { useEffect, useState } from 'react';
import { clock } from '../../platform/clock';
import { ports } from '../../platform/ports';
import { useAttempt } from './use-attempt';

const WEEK_MS = 7 * 24 * 3_600_000;

/** A reminder that can be put off for a week, across launches. */
export function useReminder(key: string): { isDue: boolean; putOff(): void } {
  const attempt = useAttempt();
  const [dueAt, setDueAt] = useState(Number.POSITIVE_INFINITY);
  useEffect(() => void attempt(async () => setDueAt(Number(await ports.settings.get(key)))), [attempt, key]);

  function putOff(): void {
    const later = clock.now() + WEEK_MS;
    setDueAt(later);
    void attempt(() => ports.settings.set(key, String(later)));
  }

  return { isDue: dueAt <= clock.now(), putOff };
}
