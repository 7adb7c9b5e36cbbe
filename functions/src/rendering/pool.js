import { MessageChannel, receiveMessageOnPort } from 'node:worker_threads';
import { Refusal } from '@faxwren/domain/refusal.js';
import { MAX_FAX_SECONDS, MAX_PAGE_SECONDS, tooComplex } from './limits.js';

let pool;

async function startPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
}

/** Its clocks start at the first `tick`, so time spent waiting for a free worker doesn't count. */
function createWatchdog({ pageSeconds, totalSeconds }) {
  const controller = new AbortController();
  const abortIn = (seconds) => setTimeout(() => controller.abort(tooComplex()), seconds * 1000);
  let pageTimer;
  let totalTimer;
  return {
    signal: controller.signal,
    abort: (reason) => controller.abort(reason),
    tick() {
      clearTimeout(pageTimer);
      pageTimer = abortIn(pageSeconds);
      if (totalSeconds) totalTimer ??= abortIn(totalSeconds);
    },
    stop() {
      clearTimeout(pageTimer);
      clearTimeout(totalTimer);
    },
  };
}

const refusalFrom = ({ code, message, options }) => new Refusal(code, message, options);

/** Runs one of worker.js's tasks. A worker that overruns its time or memory is replaced. */
export async function inWorker(task, input, options = {}) {
  const { onProgress, pageSeconds = MAX_PAGE_SECONDS, totalSeconds = MAX_FAX_SECONDS } = options;
  const workers = await (pool ??= startPool());
  const watchdog = createWatchdog({ pageSeconds, totalSeconds });
  const { port1: listener, port2: port } = new MessageChannel();
  const hear = ({ done, total, refused }) => {
    if (refused) return watchdog.abort(refusalFrom(refused));
    watchdog.tick();
    if (done > 0) onProgress?.(done, total);
  };
  listener.on('message', hear);

  try {
    const { result, refused } = await workers.run(
      { task, input, port },
      { transferList: [port], signal: watchdog.signal },
    );
    // The result comes by another port, and can overtake the last reports.
    for (let late; (late = receiveMessageOnPort(listener));) hear(late.message);
    if (refused) throw refusalFrom(refused);
    return result;
  } catch (error) {
    throw watchdog.signal.aborted ? watchdog.signal.reason : error;
  } finally {
    watchdog.stop();
    listener.close();
  }
}
