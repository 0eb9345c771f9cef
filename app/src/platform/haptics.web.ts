const TICK_MS = 10;

/** Safari cannot vibrate. */
export function tapFeedback(): void {
  navigator.vibrate?.(TICK_MS);
}
