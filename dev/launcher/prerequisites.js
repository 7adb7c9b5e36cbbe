import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import { LOOPBACK } from './addresses.js';
import { LaunchError } from './program.js';

function isExecutable(path) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export const findOnPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(isExecutable);

async function missingPrograms() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  // macOS has a `java` on PATH even when no Java is installed, so run it.
  const java = await execa('java', ['-version'], { reject: false });
  return [
    major * 100 + minor < 2019 && `Node 20.19 or newer is needed, and this is ${process.version}.`,
    !findOnPath('firebase') &&
      'The Firebase CLI is not on PATH. See https://firebase.google.com/docs/cli.',
    java.failed && 'Java is not on PATH. The Firestore emulator runs on it.',
  ];
}

async function isFree(port, host) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

async function busyPorts({ basePort, ports }, host) {
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65526) {
    return ['FAXWREN_PORT must be a whole number from 1024 to 65526.'];
  }
  const advice = `Stop what uses it, or move every port, as with FAXWREN_PORT=${basePort + 100}.`;
  return Promise.all(
    Object.entries(ports).map(
      async ([name, port]) =>
        !(await isFree(port, host)) && `Port ${port} (${name}) is busy. ${advice}`,
    ),
  );
}

/** Names everything that stands in the way of a stack, at once. */
export async function checkPrerequisites(addresses, host = LOOPBACK) {
  const found = await Promise.all([missingPrograms(), busyPorts(addresses, host)]);
  const problems = found.flat().filter(Boolean);
  if (problems.length > 0) throw new LaunchError(problems.join('\n'));
}
