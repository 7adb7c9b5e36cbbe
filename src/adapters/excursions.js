export const LONGEST_EXCURSION_MS = 3 * 60_000;

const excursions = new Set();

/** Runs something that takes the user out of the app for a moment, which the app lock forgives. */
export async function duringExcursion(leaveApp) {
  const excursion = { endsBy: Date.now() + LONGEST_EXCURSION_MS };
  excursions.add(excursion);
  try {
    return await leaveApp();
  } finally {
    excursions.delete(excursion);
  }
}

/** A picker left open counts only for a while, or it would hold the lock off for ever. */
export const isOnExcursion = () => [...excursions].some(({ endsBy }) => Date.now() < endsBy);
