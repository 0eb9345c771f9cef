import { expect, test } from 'vitest';
import { WorkQueue } from './work-queue';

function recorded() {
  const queue = new WorkQueue();
  const log: string[] = [];
  const add = (name: string, priority?: 'urgent') =>
    queue.add(async () => {
      log.push(`${name} begins`);
      await new Promise(setImmediate);
      log.push(`${name} ends`);
    }, priority);
  return { queue, log, add };
}

const inTurn = (...names: string[]) => names.flatMap((name) => [`${name} begins`, `${name} ends`]);

test('urgent jobs keep their own order, pass waiting jobs, and never interrupt one', async () => {
  const { log, add } = recorded();
  await Promise.all([add('sync'), add('read'), add('tick', 'urgent'), add('untick', 'urgent')]);
  expect(log).toEqual(inTurn('sync', 'tick', 'untick', 'read'));
});

test('a hold lets only urgent jobs begin, and ends also when its work fails', async () => {
  const { queue, log, add } = recorded();
  let read: Promise<void> | undefined;
  const held = queue.holdDuring(async () => {
    read = add('read');
    await add('tick', 'urgent');
    await add('next tick', 'urgent');
    await queue.add(() => Promise.reject(new Error('full')), 'urgent');
  });
  await expect(held).rejects.toThrow('full');
  await read;
  expect(log).toEqual(inTurn('tick', 'next tick', 'read'));
});
