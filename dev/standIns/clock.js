/** Real time plus an offset, so a redial or a 30-day retention can pass at once. */
export function createClockStandIn(readTime = Date.now) {
  let offsetMs = 0;
  const now = () => new Date(readTime() + offsetMs);

  return {
    port: { now },
    now,
    offsetMs: () => offsetMs,
    advance(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}
