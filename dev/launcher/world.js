import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../../functions/src/context.js';
import { createStandIns, portsOf } from '../standIns/index.js';
import { publishClock } from '../standIns/remote.js';
import { devSettings } from '../standIns/settings.js';
import { createSummarizerScript } from '../standIns/summarizer.js';
import { createToolStandIns } from '../tools/index.js';
import { emulatorEnvironment, PROJECT_ID } from './addresses.js';
import { createFunctionsClient } from './functions.js';
import { createScheduler } from './scheduler.js';

/** Everything around the backend, and a context of our own for making accounts. */
export function createWorld(addresses, { report }) {
  Object.assign(process.env, emulatorEnvironment(addresses));
  const standIns = createStandIns();
  const { clock, carrier } = standIns;
  publishClock(clock, addresses.clockFile);

  const ctx = createContext(
    {
      ...portsOf(standIns),
      logSink: { write: (entry) => report(JSON.stringify(entry)) },
      settings: devSettings(addresses),
    },
    initializeApp({ projectId: PROJECT_ID }, `stack-${addresses.basePort}`),
  );
  const functions = createFunctionsClient(addresses, ctx);

  return {
    addresses,
    ctx,
    standIns,
    functions,
    demoAccounts: [],
    scheduler: createScheduler({ ctx, carrier, functions, report }),
    summarizerScript: createSummarizerScript(),
    tools: createToolStandIns({ clock }).router,
  };
}
