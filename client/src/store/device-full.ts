import { RuleError } from '@rollbook/core/problems';

/** The device had no room for a transaction, so none of it was stored. */
export class DeviceFull extends RuleError {
  constructor() {
    super('outOfSpace');
  }
}

// expo-sqlite gives no codes. The first is SQLite's own message; a browser speaks of the site's quota instead.
const NO_ROOM = /database or disk is full|quota|no space available/i;

export const isOutOfRoom = (error: unknown): boolean => error instanceof Error && NO_ROOM.test(String(error));
