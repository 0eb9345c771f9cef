import { useEffect } from 'react';

/** A browser may refuse the lock, and drops it whenever the page is hidden. */
export function useKeepAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    function request(): void {
      if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
    }
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then((held) => held?.release());
    };
  }, []);
}
