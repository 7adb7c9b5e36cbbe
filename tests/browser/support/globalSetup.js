import { startStack } from '../../../dev/launcher/stack.js';
import { testStack } from '../../support/testStack.js';

export default async function startBrowserStack() {
  const stack = await startStack({ basePort: testStack('browser').addresses.basePort });
  return stack.stop;
}
