import { pause } from '@rollbook/core/import/files/pause';
import { ROWS_AT_ONCE } from '../store/editor';

const FRAME_MS = 16;
let resumedAt = 0;

/** A pause lasts as long as a quick batch, and on a phone a whole frame. So it is taken only after a frame's work. */
export async function pauseIfDue(): Promise<void> {
  if (performance.now() - resumedAt < FRAME_MS) return;
  await pause();
  resumedAt = performance.now();
}

/** Works through a long list a part at a time, giving the event loop back between parts. */
export async function inBatches<Item>(
  items: readonly Item[],
  work: (batch: readonly Item[]) => unknown,
  size = ROWS_AT_ONCE,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await pauseIfDue();
    await work(items.slice(start, start + size));
  }
}

export const forEachOf = <Item>(items: readonly Item[], work: (item: Item) => void): Promise<void> =>
  inBatches(items, (batch) => {
    for (const item of batch) work(item);
  });
