import { mkdir, rm } from 'node:fs/promises';
import { startConsole } from '../console/server.js';
import { LOOPBACK, stackAddresses } from './addresses.js';
import { fillDemoInboxes, seedDemoAccounts } from './demoAccounts.js';
import { startEmulators } from './emulators.js';
import { reportFunctionLogs, turnOnEmailPrivacy } from './functions.js';
import { checkPrerequisites } from './prerequisites.js';
import { reloadFunctionsOnChange } from './watch.js';
import { startWeb } from './web.js';
import { createWorld } from './world.js';

/**
 * Starts the emulators, the stand-ins with their console, and the web build, and resolves when
 * all answer. If one fails or `signal` aborts, it first stops what it has started.
 */
export async function startStack(options) {
  const { basePort, lanHost, web = true, watch = false, demo = false, report = () => {} } = options;
  const addresses = stackAddresses(basePort);
  const host = lanHost ? '0.0.0.0' : LOOPBACK;
  await checkPrerequisites(addresses, host);
  await rm(addresses.folder, { recursive: true, force: true });
  await mkdir(addresses.folder, { recursive: true });

  const world = createWorld(addresses, { report });
  const failure = new AbortController();
  const signal = AbortSignal.any([failure.signal, options.signal].filter(Boolean));
  const parts = [];

  async function stop() {
    while (parts.length > 0) await parts.pop().stop();
  }

  async function startBackend() {
    parts.push(await startConsole(world, { host }));
    const emulators = await startEmulators(addresses, { host, withFunctions: true, signal });
    parts.push(emulators);
    await turnOnEmailPrivacy(addresses);
    await Promise.all([world.functions.sweep(), world.functions.warmUp()]).catch(async () => {
      throw await emulators.failure('could not load the functions');
    });
    reportFunctionLogs(emulators, report);
    parts.push(world.scheduler.start());
    if (demo) await seedDemoAccounts(world);
    if (watch) parts.push(reloadFunctionsOnChange());
  }

  async function startApp() {
    if (web) parts.push(await startWeb(addresses, { lanHost, signal }));
  }

  const fail = (error) => failure.abort(error);
  await Promise.all([startBackend().catch(fail), startApp().catch(fail)]);
  if (signal.aborted) {
    await stop();
    throw signal.reason;
  }
  // Last and in the background, so that reading these faxes holds up neither the build nor a user.
  if (demo && web)
    fillDemoInboxes(world).catch(
      (error) => signal.aborted || report(`The demo faxes: ${error.message}`),
    );

  return {
    addresses,
    demoAccounts: world.demoAccounts,
    stop,
    /** Rejects when one of the programs ends by itself. */
    async crashed() {
      const programs = parts.filter((part) => part.ended);
      const program = await Promise.race(programs.map((each) => each.ended.then(() => each)));
      throw await program.failure('stopped');
    },
  };
}
