import { Refusal } from '@faxwren/domain/refusal.js';
import PQueue from 'p-queue';

const busy = () =>
  new Refusal('busy', 'Faxwren is busy. Try again in a moment.', {
    status: 429,
    retryAfterSeconds: 1,
  });

/**
 * Bounds how much hashing runs and waits. A lane runs one task at a time, so a flood aimed at one
 * account holds one slot at most and everyone else keeps the other.
 */
export function createGuard({ concurrency, maxPerLane, maxInAll }) {
  const slots = new PQueue({ concurrency });
  const lanes = new Map();
  let admitted = 0;

  return async function guarded(name, task) {
    const lane = lanes.get(name) ?? { queue: new PQueue({ concurrency: 1 }), admitted: 0 };
    if (lane.admitted >= maxPerLane || admitted >= maxInAll) throw busy();

    lanes.set(name, lane);
    lane.admitted += 1;
    admitted += 1;
    try {
      return await lane.queue.add(() => slots.add(task));
    } finally {
      lane.admitted -= 1;
      admitted -= 1;
      if (lane.admitted === 0) lanes.delete(name);
    }
  };
}
