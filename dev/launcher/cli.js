import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { basePortSetting, RUN_FOLDER } from './addresses.js';
import { banner } from './banner.js';
import { LaunchError } from './program.js';
import { startStack } from './stack.js';

const STACK_FILE = join(RUN_FOLDER, 'stack.json');

function readFlags() {
  const options = { 'no-web': { type: 'boolean' }, 'no-watch': { type: 'boolean' } };
  try {
    const { values } = parseArgs({ options });
    return { web: !values['no-web'], watch: !values['no-watch'] };
  } catch (error) {
    throw new LaunchError(`${error.message}\nUsage: npm run dev -- [--no-web] [--no-watch]`);
  }
}

function lanHostSetting() {
  if (process.env.FAXWREN_LAN !== '1') return undefined;
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!network) throw new LaunchError('FAXWREN_LAN is set, but this computer is on no network.');
  return network.address;
}

async function announce({ webUrl, apiUrl, consoleUrl, firestoreUrl }) {
  process.once('exit', () => rmSync(STACK_FILE, { force: true }));
  await writeFile(
    STACK_FILE,
    JSON.stringify({ webUrl, apiUrl, consoleUrl, firestoreUrl }, null, 2),
  );
}

async function run(signal) {
  const interrupted = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const options = { ...readFlags(), basePort: basePortSetting(), lanHost: lanHostSetting() };
  console.log('Starting Faxwren. The first start takes about a minute.');

  const stack = await startStack({ ...options, demo: true, report: console.log, signal });
  try {
    await announce(stack.addresses);
    console.log(banner({ ...stack, ...options, seconds: process.uptime() }));
    await Promise.race([interrupted, stack.crashed()]);
  } finally {
    console.log('Stopping.');
    await stack.stop();
  }
}

const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());

try {
  await run(interruption.signal);
} catch (error) {
  if (!interruption.signal.aborted) {
    console.error(error instanceof LaunchError ? error.message : error);
    process.exitCode = 1;
  }
}
process.exit();
