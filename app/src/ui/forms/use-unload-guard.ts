/** Only a browser can close a page from outside the app's navigation. */
export function useUnloadGuard(_isGuarded: boolean): void {}
