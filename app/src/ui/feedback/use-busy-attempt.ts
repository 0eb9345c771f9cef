import { useState } from 'react';
import { useAttempt } from './use-attempt';

/** `useAttempt` for a control that shows it is at work. */
export function useBusyAttempt(): [busy: boolean, attempt: (step: () => unknown) => Promise<void>] {
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  async function run(step: () => unknown): Promise<void> {
    setBusy(true);
    await attempt(step);
    setBusy(false);
  }
  return [busy, run];
}
