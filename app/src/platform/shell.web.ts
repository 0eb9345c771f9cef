import { Workbox } from 'workbox-window';
import { createFact } from './fact';
import type { Installing } from './installing';
import { onWake } from './wake';

export const restartApp = (): void => location.assign('/');

// A second invite's link differs from the first only after its #. The router would answer by mounting the root again,
// which then finds the storage taken. The router's own history entries all have a state.
window.addEventListener('popstate', (event) => {
  if (event.state !== null || !location.hash) return;
  event.stopImmediatePropagation();
  location.reload();
});

/** A version that has been downloaded. It waits until it is started, or until every tab of the app is closed. */
export const newVersion = createFact<{ start(): void } | null>(null);

/** The service worker keeps the app's own files, so that it starts without a network. Call it once. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  const worker = new Workbox('/sw.js');
  function start(): void {
    worker.addEventListener('controlling', () => location.reload());
    worker.messageSkipWaiting();
  }
  worker.addEventListener('waiting', () => newVersion.set({ start }));
  // A browser looks for a new version when a page loads, and an installed app stays open for weeks.
  // Looking fails while offline, and is tried again at the next waking.
  void worker.register().then(() => onWake(() => void worker.update().catch(() => undefined)));
}

// Only Safari has `navigator.standalone`, and it has no prompt.
const BY_HAND: Installing = { by: 'standalone' in navigator ? 'safari' : 'menu' };

/** Null once the app is installed. */
export const installing = createFact<Installing | null>(
  matchMedia('(display-mode: standalone)').matches ? null : BY_HAND,
);

window.addEventListener('beforeinstallprompt', (event) => {
  // Otherwise the browser lays its own offer over the screen, perhaps in the middle of a roll.
  event.preventDefault();
  function prompt(): void {
    // The browser shows each prompt once.
    installing.set(BY_HAND);
    void (event as Event & { prompt(): Promise<unknown> }).prompt();
  }
  installing.set({ by: 'prompt', prompt });
});
window.addEventListener('appinstalled', () => installing.set(null));
