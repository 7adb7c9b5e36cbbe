import { MINUTE, secondsBetween } from '../core/time.js';

const SHORTEST_BACKOFF = 30;
const LONGEST_BACKOFF = 15 * MINUTE;

export const secondsQueued = (ctx, fax) =>
  secondsBetween(fax.transmissions.at(-1).queuedAt, ctx.clock.now());

/** The longer a fax has waited, the longer until its next look. */
export const backoffOf = (ctx, fax) =>
  Math.min(Math.max(secondsQueued(ctx, fax) / 2, SHORTEST_BACKOFF), LONGEST_BACKOFF);
