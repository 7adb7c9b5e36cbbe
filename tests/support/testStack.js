import { basePortSetting, stackAddresses } from '../../dev/launcher/addresses.js';

const PORT_OFFSETS = { backend: 10, browser: 20 };

/**
 * Where a kind of test finds its stack: the running one whose base port FAXWREN_TEST_STACK gives,
 * or else ports of its own, clear of `npm run dev`.
 */
export function testStack(kind) {
  const running = process.env.FAXWREN_TEST_STACK;
  const basePort = running ? Number(running) : basePortSetting() + PORT_OFFSETS[kind];
  return { isRunning: Boolean(running), addresses: stackAddresses(basePort) };
}
