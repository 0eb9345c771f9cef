import { useRef } from 'react';

/** Does nothing while `write` runs, or once it has succeeded. On a phone an editor can be tapped as it slides away. */
export function useOnce<Args extends unknown[]>(
  write: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const isTaken = useRef(false);
  return async (...args) => {
    if (isTaken.current) return;
    isTaken.current = true;
    try {
      await write(...args);
    } catch (error) {
      isTaken.current = false;
      throw error;
    }
  };
}
