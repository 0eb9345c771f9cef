import { reloadAppAsync } from 'expo';
import { createFact } from './fact';
import type { Installing } from './installing';

export const restartApp = (): void => void reloadAppAsync();

/** An installed app already starts without a network. */
export const keepAppOffline = (): void => undefined;

/** New versions come from the app store. */
export const newVersion = createFact<{ start(): void } | null>(null);

export const installing = createFact<Installing | null>(null);
