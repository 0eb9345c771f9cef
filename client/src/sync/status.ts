import { type ErrorCode, Refusal } from '@rollbook/core/sync/wire';
import { isRefusal, Unreachable } from '../server/requests';
import { DeviceFull } from '../store/device-full';

const FAILURES_BEFORE_ERROR = 3;

export interface SyncStatus {
  pending: number;
  /** Changes that wait for the user to fix or discard them. */
  setAside: number;
  isRunning: boolean;
  isOffline: boolean;
  /** Runs in a row that reached the server, or the device's own storage, and failed. */
  failures: number;
  /** Why the server refused the last run, if it did. */
  refusal: ErrorCode | null;
  /** The last run stopped because the device is out of space. */
  isDeviceFull: boolean;
  lastSyncedAt: number | null;
  /** The device has had the whole club at least once. */
  isComplete: boolean;
  /** From 0 to 1 while a long download or upload is under way. */
  progress: number | null;
}

export type SyncEvent =
  | { type: 'counted'; pending: number; setAside: number; isComplete: boolean }
  | { type: 'started' }
  | { type: 'progressed'; fraction: number }
  | { type: 'succeeded'; at: number }
  | { type: 'failed'; error: unknown };

export const INITIAL_STATUS: SyncStatus = {
  pending: 0,
  setAside: 0,
  isRunning: false,
  isOffline: false,
  failures: 0,
  refusal: null,
  isDeviceFull: false,
  lastSyncedAt: null,
  isComplete: false,
  progress: null,
};

export function nextStatus(status: SyncStatus, event: SyncEvent): SyncStatus {
  const ended = { ...status, isRunning: false, isDeviceFull: false, progress: null };
  switch (event.type) {
    case 'counted':
      return { ...status, pending: event.pending, setAside: event.setAside, isComplete: event.isComplete };
    case 'started':
      return { ...status, isRunning: true };
    case 'progressed':
      return { ...status, isOffline: false, progress: event.fraction };
    case 'succeeded':
      return { ...ended, isOffline: false, failures: 0, refusal: null, lastSyncedAt: event.at };
    case 'failed':
      if (event.error instanceof Unreachable) return { ...ended, isOffline: true };
      return {
        ...ended,
        isOffline: false,
        isDeviceFull: event.error instanceof DeviceFull,
        // A rejected token asks for a sign-in, after which no old failure should show.
        failures: isRefusal(event.error, 'unauthorized') ? 0 : status.failures + 1,
        refusal: event.error instanceof Refusal ? event.error.code : null,
      };
  }
}

/** The badge shows an error, and offers Retry. */
export const hasFailed = (status: SyncStatus): boolean =>
  status.isDeviceFull || (!status.isOffline && status.failures >= FAILURES_BEFORE_ERROR);

/** No run is under way, and the last one succeeded. */
export const isSettled = ({ isRunning, isOffline, failures, refusal, lastSyncedAt }: SyncStatus): boolean =>
  !isRunning && !isOffline && failures === 0 && refusal === null && lastSyncedAt !== null;
