import { useEffect, useEffectEvent } from 'react';

/** Calls back once `subject` has stayed the same for a while, unless there is none. People walk away from a kiosk. */
export function useTimeout(subject: unknown, milliseconds: number, callback: () => void): void {
  const fire = useEffectEvent(callback);
  useEffect(() => {
    if (!subject) return;
    const timer = setTimeout(fire, milliseconds);
    return () => clearTimeout(timer);
  }, [subject, milliseconds]);
}
