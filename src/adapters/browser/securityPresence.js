const LAST_ACTIVE_KEY = 'lastActiveAt';
const ACTIVITY = ['click', 'keydown', 'wheel', 'touchmove'];
const CHECK_EVERY_MS = 5000;

// Kept in localStorage so that work in any tab counts, and so does time with the browser closed.
const touch = () => localStorage.setItem(LAST_ACTIVE_KEY, Date.now());
const reset = () => localStorage.removeItem(LAST_ACTIVE_KEY);

function idleMs() {
  if (localStorage.getItem(LAST_ACTIVE_KEY) === null) touch();
  return Math.abs(Date.now() - localStorage.getItem(LAST_ACTIVE_KEY));
}

export const presence = {
  /** Tells `onIdle(ms)` how long the user has been away, every few seconds. */
  watch(onIdle) {
    const watching = new AbortController();
    const options = { signal: watching.signal, capture: true, passive: true };
    const report = () => onIdle(idleMs());
    const onActivity = () => {
      if (idleMs() < CHECK_EVERY_MS) return;
      // Timers stop while a laptop sleeps, so the absence is reported before it is forgotten.
      report();
      touch();
      report();
    };

    const timer = setInterval(report, CHECK_EVERY_MS);
    ACTIVITY.forEach((type) => window.addEventListener(type, onActivity, options));
    document.addEventListener('visibilitychange', report, options);
    report();
    return () => {
      clearInterval(timer);
      watching.abort();
      reset();
    };
  },
  reset,
  /** A page stays in front while its camera or file picker is open. */
  excuse: () => () => {},
};
