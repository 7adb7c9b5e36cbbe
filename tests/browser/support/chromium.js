import { findOnPath } from '../../../dev/launcher/prerequisites.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Playwright's `launchOptions` for the installed Chromium, which then reaches only loopback. */
export function chromiumOptions(moreFlags = []) {
  const executablePath = process.env.FAXWREN_CHROMIUM || NAMES.map(findOnPath).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or give its path in FAXWREN_CHROMIUM.');
  }
  return { executablePath, args: [...QUIET_FLAGS, ...moreFlags] };
}
