import { reloadAppAsync } from 'expo';

export const restartApp = (): void => void reloadAppAsync();

/** An installed app already starts without a network. */
export const keepAppOffline = (): void => undefined;
