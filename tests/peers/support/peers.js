import { randomBytes, randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createPorts } from '../../../functions/src/ports.js';
import { readSettings } from '../../../functions/src/settings.js';
import { startFaxHost } from './faxHost.js';
import { startDovecot, startSmtp } from './mail.js';
import { firebaseCredential, startPushServices } from './pushServices.js';
import { startVault, startWebdav } from './storage.js';
import { createWorkspace } from './workspace.js';

const STARTERS = {
  vault: startVault,
  webdav: startWebdav,
  smtp: startSmtp,
  dovecot: startDovecot,
  pushServices: startPushServices,
  faxHost: startFaxHost,
};

/** Starts every peer. `portsWith(changes)` gives the production ports, set up as a deploy's are. */
export async function startPeers() {
  const workspace = await createWorkspace();
  const peers = {};
  try {
    for (const [name, start] of Object.entries(STARTERS)) peers[name] = await start(workspace);
  } catch (error) {
    await workspace.stop();
    throw error;
  }

  const environment = Object.assign(
    {
      APP_URL: 'https://app.faxwren.test',
      API_URL: 'https://api.faxwren.test/v1',
      SHARED_NUMBER: '+12025550100',
      MAIL_FROM: 'no-reply@faxwren.test',
      EMAIL_TO_FAX_ADDRESS: 'send@fax.faxwren.test',
      PRIVATE_CA: workspace.ca,
      PEPPERS: JSON.stringify({ current: '1', keys: { 1: randomBytes(32).toString('base64') } }),
      TOOL_CLIENTS: '{}',
      MODEL_SERVER: '{}',
    },
    ...Object.values(peers).map(({ settings }) => settings),
  );
  const app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 13)}` });
  const firebase = { firestore: getFirestore(app), credential: firebaseCredential };

  return {
    ...peers,
    workspace,
    stop: workspace.stop,
    portsWith: (changes) => createPorts(readSettings({ ...environment, ...changes }), firebase),
  };
}
