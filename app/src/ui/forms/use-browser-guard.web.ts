import { useEffect, useEffectEvent } from 'react';

let onHistoryMove: ((event: PopStateEvent) => void) | undefined;
// Added as the app loads, so that it runs before the router's own listener and can hold the event back.
window.addEventListener('popstate', (event) => onHistoryMove?.(event));

/** Asks before the tab is closed or reloaded, and before the browser's Back, which the navigator lets through. */
export function useBrowserGuard(isGuarded: boolean, mayLeave: () => Promise<boolean>): void {
  const ask = useEffectEvent(mayLeave);
  useEffect(() => {
    if (!isGuarded) return;
    const { state } = history;
    const { href } = location;
    const beforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault();

    // A move through history cannot be cancelled, only undone.
    onHistoryMove = async (event) => {
      event.stopImmediatePropagation();
      history.pushState(state, '', href);
      if (!(await ask())) return;
      onHistoryMove = undefined;
      history.back();
    };
    window.addEventListener('beforeunload', beforeUnload);
    return () => {
      onHistoryMove = undefined;
      window.removeEventListener('beforeunload', beforeUnload);
    };
  }, [isGuarded]);
}
