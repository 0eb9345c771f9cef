import { useCallback, useEffect, useState } from 'react';
import { onWake } from '../../platform/wake';

export interface Fetched<Item> {
  items?: Item[];
  error?: unknown;
  refresh(): Promise<void>;
}

/** A list that lives only on the server, fetched anew when the app or the network comes back. `fetchItems` must be stable. */
export function useFetched<Item>(fetchItems: () => Promise<Item[]>): Fetched<Item> {
  const [result, setResult] = useState<Omit<Fetched<Item>, 'refresh'>>({});
  const refresh = useCallback(
    () =>
      fetchItems().then(
        (items) => setResult({ items }),
        (error: unknown) => setResult({ error }),
      ),
    [fetchItems],
  );
  useEffect(() => {
    void refresh();
    return onWake(refresh);
  }, [refresh]);
  return { ...result, refresh };
}
