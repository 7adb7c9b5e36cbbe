import { write } from 'firebase-functions/logger';
import { createBuiltInSummarizer } from '../../functions/src/adapters/summarizer/builtIn.js';
import { basePortSetting, stackAddresses } from '../launcher/addresses.js';
import { remoteClock, remotePort } from '../standIns/remote.js';
import { devSettings } from '../standIns/settings.js';
import { scriptedSummarizer } from '../standIns/summarizer.js';
import { createDevHttp } from '../tools/devHttp.js';

const REMOTE_PORTS = [
  'billing',
  'carrier',
  'dns',
  'keyService',
  'mailbox',
  'mailer',
  'mediaStore',
  'numbers',
  'push',
];

export function createDevPorts() {
  const addresses = stackAddresses(basePortSetting());
  const remote = (name) => remotePort(addresses.consoleUrl, name);

  return {
    ...Object.fromEntries(REMOTE_PORTS.map((name) => [name, remote(name)])),
    clock: remoteClock(addresses.clockFile),
    http: createDevHttp({ toolsUrl: addresses.toolsUrl }),
    logSink: { write },
    settings: devSettings(addresses),
    summarizer: scriptedSummarizer(createBuiltInSummarizer(), remote('summarizerScript')),
  };
}
