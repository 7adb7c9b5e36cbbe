import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { startReaper } from './reaper.js';

const STOP_GRACE_MS = 5000;
const POLL_MS = 100;

/** A failure to start, whose message tells the developer all that they need. */
export class LaunchError extends Error {}

/** Runs a program apart from our terminal, with its output in `logFile`. Its children end with it. */
export function startProgram({ name, command, args, logFile, ...options }) {
  const child = execa(command, args, {
    ...options,
    all: true,
    buffer: false,
    detached: true,
    reject: false,
    stdin: 'ignore',
  });
  child.all.pipe(createWriteStream(logFile));
  const reaper = startReaper(child.pid);

  let hasEnded = false;
  const ended = child.then(() => {
    hasEnded = true;
  });

  async function failure(what) {
    const lastLines = (await readFile(logFile, 'utf8')).trimEnd().split('\n').slice(-25);
    return new LaunchError(`${name} ${what}. The end of ${logFile}:\n\n${lastLines.join('\n')}`);
  }

  return {
    output: child.all,
    ended,
    failure,

    async waitUntil(isReady, { seconds = 240, signal } = {}) {
      const deadline = Date.now() + seconds * 1000;
      while (!(await isReady())) {
        if (hasEnded) throw await failure('stopped while starting');
        if (Date.now() > deadline) throw await failure(`did not start in ${seconds} s`);
        await sleep(POLL_MS, undefined, { signal });
      }
      await reaper.noteDescendants();
    },

    async stop() {
      await reaper.noteDescendants();
      child.kill('SIGINT');
      await Promise.race([ended, sleep(STOP_GRACE_MS, undefined, { ref: false })]);
      await reaper.reap();
      await ended;
    },
  };
}
