import { emulatorEnvironment } from '../../dev/launcher/addresses.js';
import { startEmulators } from '../../dev/launcher/emulators.js';
import { checkPrerequisites } from '../../dev/launcher/prerequisites.js';
import { testStack } from './testStack.js';

/** Vitest's global setup: Firestore and Auth, on which each test file opens a project of its own. */
export default async function setUpEmulators() {
  const { isRunning, addresses } = testStack('backend');
  Object.assign(process.env, emulatorEnvironment(addresses));
  if (isRunning) return undefined;

  await checkPrerequisites(addresses);
  const emulators = await startEmulators(addresses);
  return emulators.stop;
}
