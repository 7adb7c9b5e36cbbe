import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { withOutage } from './outage.js';

/** Numbers whose calls always end the same way. */
export const TROUBLED_NUMBERS = {
  '+12025550191': 'busy',
  '+12025550192': 'no_answer',
  '+12025550193': 'not_fax',
};

async function countPages(document) {
  try {
    const { format, pages = 1 } = await sharp(document).metadata();
    return format === 'tiff' ? pages : 0;
  } catch {
    return 0;
  }
}

/**
 * A phone network in memory. It dials on every submit, even for an attempt that it has seen, so
 * a fax sent twice shows as two calls.
 */
export function createCarrierStandIn({ clock, isOurNumber = () => false, callSeconds = 1 }) {
  const calls = [];
  const attempts = new Map();
  const running = new Set();
  const scripts = new Map();
  const inbound = new Map();
  const listeners = new Set();

  const notify = (notice) => listeners.forEach((listener) => listener(notice));

  function receive({ to, document, ...optional }) {
    const { from = null, ref = randomUUID(), partial = false, receivedAt = clock.now() } = optional;
    if (!inbound.has(ref)) inbound.set(ref, { ref, from, to, receivedAt, partial, document });
    notify({});
    return ref;
  }

  function hangUp(call) {
    running.delete(call);
    // The line is free again, but the result never comes.
    if (call.code === 'unknown') return;
    call.done = true;
    if (call.code === 'delivered' && isOurNumber(call.to)) {
      receive({ to: call.to, from: call.from, document: call.document });
    }
    if (!call.silent) notify({ attemptId: call.attemptId });
  }

  /** Ends the calls whose time is up. The clock can jump, so every reading does this first. */
  function settle() {
    for (const call of running) if (call.endsAt <= clock.now()) hangUp(call);
  }

  function outcomeOf(to, pageCount) {
    const scripted = scripts.get(to)?.shift();
    if (scripted) return scripted;
    if (pageCount === 0) return { code: 'bad_document' };
    const lineInUse = [...running].some((call) => call.to === to && call.code !== 'busy');
    return { code: lineInUse ? 'busy' : (TROUBLED_NUMBERS[to] ?? 'delivered') };
  }

  const methods = {
    async submit({ attemptId, from, to, document }) {
      const pageCount = await countPages(document);
      settle();
      const { code, pagesSent, silent = false } = outcomeOf(to, pageCount);
      if (code === 'carrier_unavailable') {
        throw Object.assign(new Error('The carrier has no free line.'), { code, notSent: true });
      }
      const startedAt = clock.now();
      const call = {
        id: randomUUID(),
        attemptId,
        from,
        to,
        code,
        silent,
        pageCount,
        pagesSent: pagesSent ?? (code === 'delivered' ? pageCount : 0),
        document: Buffer.from(document),
        startedAt,
        endsAt: new Date(startedAt.getTime() + callSeconds * 1000),
        done: false,
      };
      calls.push(call);
      attempts.set(attemptId, call);
      running.add(call);
      setTimeout(() => running.has(call) && hangUp(call), callSeconds * 1000).unref();
    },

    status({ attemptId }) {
      settle();
      const call = attempts.get(attemptId);
      if (!call) return { state: 'absent' };
      if (!call.done) return { state: 'sending' };
      return { state: 'done', code: call.code, pagesSent: call.pagesSent, endedAt: call.endsAt };
    },

    cancel({ attemptId }) {
      settle();
      const call = attempts.get(attemptId);
      if (!running.has(call)) return;
      hangUp(Object.assign(call, { code: 'canceled', pagesSent: 0, endsAt: clock.now() }));
    },

    forget({ attemptId }) {
      attempts.delete(attemptId);
    },

    listInbound() {
      settle();
      return [...inbound.values()].map(({ document, ...entry }) => entry);
    },

    fetchInbound({ ref }) {
      if (!inbound.has(ref)) throw new Error('The carrier holds no such fax.');
      return Buffer.from(inbound.get(ref).document);
    },

    ackInbound({ ref }) {
      inbound.delete(ref);
    },
  };

  return {
    ...withOutage('carrier', methods, { notSent: true }),
    receive,
    settle,
    /** Decides how the next calls to a number end: `[{code, pagesSent?, silent?}]`. */
    script(to, results) {
      scripts.set(to, [...results]);
    },
    calls(to) {
      settle();
      return calls.filter((call) => !to || call.to === to);
    },
    setCallSeconds(seconds) {
      callSeconds = seconds;
    },
    /** Hears `{attemptId}` when a call ends and `{}` when a fax arrives. Gives its undoing. */
    onNotice(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
