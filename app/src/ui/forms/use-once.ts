import { useRef } from 'react';

/** Does nothing once `write` has succeeded. On a phone an editor can still be tapped while it slides away. */
export function useOnce<Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const isDone = useRef(false);
  return async (...args) => {
    if (isDone.current) return;
    await write(...args);
    isDone.current = true;
  };
}
