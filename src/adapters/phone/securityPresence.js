import { AppState } from 'react-native';
import { duringExcursion, isOnExcursion, LONGEST_EXCURSION_MS } from '../excursions';

const CHECK_EVERY_MS = 5000;

export function createPresence() {
  let lastActiveAt = Date.now();
  let leftOnExcursion = false;

  const touch = () => {
    lastActiveAt = Date.now();
  };

  function idleMs() {
    if (isOnExcursion()) touch();
    // Setting the phone's clock back must not keep the app open.
    const elapsed = Math.abs(Date.now() - lastActiveAt);
    // A picker's result can arrive just before the app hears that it is in front again.
    if (!leftOnExcursion || elapsed >= LONGEST_EXCURSION_MS) return elapsed;
    return 0;
  }

  return {
    touch,
    reset: touch,

    /** Tells `onIdle(ms, { isReturn })` how long the user has been away: often, and on their return. */
    watch(onIdle) {
      touch();
      leftOnExcursion = false;
      let isAway = false;
      // On a return, an overdue timer can fire before the change of state is heard.
      const report = () => onIdle(idleMs(), { isReturn: isAway });
      const timer = setInterval(report, CHECK_EVERY_MS);
      const changes = AppState.addEventListener('change', (state) => {
        report();
        isAway = state !== 'active';
        if (!isAway) touch();
        leftOnExcursion = isAway && isOnExcursion();
      });
      return () => {
        clearInterval(timer);
        changes.remove();
      };
    },

    /** Counts the user as present, within an excursion's time limit, until the result is called. */
    excuse() {
      let end;
      duringExcursion(() => new Promise((resolve) => (end = resolve)));
      return end;
    },
  };
}
