import { useKeepAwake as useWakeLock } from 'expo-keep-awake';

/** Keeps the screen on for as long as the calling component is mounted. */
export function useKeepAwake(): void {
  // Android refuses to release the lock of an activity that has already gone.
  useWakeLock(undefined, { suppressDeactivateWarnings: true });
}
