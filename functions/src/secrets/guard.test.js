import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createGuard } from './guard.js';

function heldTasks() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const started = [];
  const task = (name) => () => {
    started.push(name);
    return released;
  };
  return { task, started, release };
}

test('a flooded lane holds one slot, is refused past its queue, and delays no other', async () => {
  const guarded = createGuard({ concurrency: 2, maxPerLane: 3, maxInAll: 10 });
  const { task, started, release } = heldTasks();
  const flood = [1, 2, 3].map(() => guarded('flood', task('flood')));

  await expect(guarded('flood', task('flood'))).rejects.toMatchObject({
    code: 'busy',
    status: 429,
  });
  expect(await guarded('other', () => 'served')).toBe('served');
  expect(started).toEqual(['flood']);

  release();
  await Promise.all(flood);
  expect(await guarded('flood', () => 'served')).toBe('served');
});

test('many lanes share the slots and one overall limit', async () => {
  const guarded = createGuard({ concurrency: 2, maxPerLane: 3, maxInAll: 4 });
  const { task, started, release } = heldTasks();
  const admitted = [...'abcd'].map((lane) => guarded(lane, task(lane)));

  await expect(guarded('e', task('e'))).rejects.toMatchObject({ code: 'busy' });
  await nextTurn();
  expect(started).toEqual(['a', 'b']);

  release();
  await Promise.all(admitted);
  expect(started).toEqual([...'abcd']);
});

test('a task that fails gives its place back', async () => {
  const guarded = createGuard({ concurrency: 1, maxPerLane: 1, maxInAll: 1 });
  await expect(guarded('a', () => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  expect(await guarded('a', () => 'served')).toBe('served');
});
