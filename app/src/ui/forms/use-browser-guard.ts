/** Only a browser can leave a screen behind the navigator's back. */
export function useBrowserGuard(_isGuarded: boolean, _mayLeave: () => Promise<boolean>): void {}
