export const restartApp = (): void => location.assign('/');

/** The service worker keeps the app's own files, so that it starts without a network. */
export function keepAppOffline(): void {
  if (!__DEV__) void navigator.serviceWorker.register('/sw.js');
}
