import { Mutex } from 'async-mutex';

const ORDINARY = { priority: 0 };
const URGENT = { priority: 1 };

/**
 * Puts requests to `ask(method, ...args)` one at a time. What the user is waiting for goes ahead of
 * a long document's thumbnails.
 */
export function createPdfQueue(ask) {
  const turns = new Mutex();
  return {
    inspect: (path) => turns.runExclusive(() => ask('inspect', path), URGENT),
    picture: (path, { isUrgent, ...page }) =>
      turns.runExclusive(() => ask('picture', path, page), isUrgent ? URGENT : ORDINARY),
  };
}
