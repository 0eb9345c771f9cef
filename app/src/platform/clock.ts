import type { Clock } from '@rollbook/client/ports';

export const clock: Clock = {
  now: () => Date.now(),
  after(milliseconds, callback): () => void {
    const timer = setTimeout(callback, milliseconds);
    return () => clearTimeout(timer);
  },
};
