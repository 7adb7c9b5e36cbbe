import { stripVTControlCharacters } from 'node:util';
import { sign, unixSeconds } from '../../functions/src/core/signature.js';
import { PROJECT_ID } from './addresses.js';

const NOISE = /"severity":"DEBUG"|Your requested "node" version/;
const JSON_TYPE = { 'content-type': 'application/json' };
const WARMED = ['call', 'files', 'api', 'hooks', 'runJob-0', 'beforeCreate', 'beforeSignIn'];

/** Calls the emulated functions as Cloud Scheduler and the carrier would. */
export function createFunctionsClient({ functionsUrl }, { clock, settings }) {
  async function post(path, init) {
    const response = await fetch(`${functionsUrl}/${path}`, { method: 'POST', ...init });
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
  }

  return {
    // The emulator fires no schedule, but serves each under its name and a generation number.
    sweep: () => post('sweep-0'),
    daily: () => post('daily-0'),

    carrierNotice(notice) {
      const body = JSON.stringify(notice);
      const timestamp = unixSeconds(clock.now());
      const signature = sign(settings.carrierNoticeSecret, timestamp, body);
      const headers = {
        ...JSON_TYPE,
        'Faxwren-Timestamp': timestamp,
        'Faxwren-Signature': signature,
      };
      return post('hooks/carrier', { headers, body });
    },

    /** A function's process starts on its first request, which takes seconds. */
    warmUp: () =>
      Promise.all(
        WARMED.map(async (name) => (await fetch(`${functionsUrl}/${name}/__/health`)).text()),
      ),
  };
}

/** As in production, a sign-in error doesn't tell whether the address has an account. */
export async function turnOnEmailPrivacy({ authUrl }) {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/config`, {
    method: 'PATCH',
    headers: { ...JSON_TYPE, authorization: 'Bearer owner' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
  if (!response.ok) throw new Error(`The Auth emulator answered ${response.status}.`);
}

/** Passes on the functions' own logs and the emulator's warnings, without its running commentary. */
export function reportFunctionLogs(emulators, report) {
  emulators.lines.on('line', (line) => {
    const text = stripVTControlCharacters(line);
    if (/^[>⚠⬢!]/.test(text) && !NOISE.test(text)) report(text);
  });
}
