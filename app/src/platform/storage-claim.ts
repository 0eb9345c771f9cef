/** Whether this copy of the app may use the device's storage. */
export type StorageClaim =
  | { status: 'held' }
  | { status: 'elsewhere'; takeOver(): void }
  | { status: 'unavailable'; cause: 'insecure' | 'blocked' };
