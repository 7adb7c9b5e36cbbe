import { createClockStandIn } from '../../dev/standIns/clock.js';

/** Moves a millisecond at each reading, so that no retry comes due just because a test ran slowly. */
export function createTestClock() {
  let time = Date.now();
  return createClockStandIn(() => ++time);
}
