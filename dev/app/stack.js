import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createFakeBilling } from './fakeBilling';

const PROJECT_ID = 'demo-faxwren';
const PORT_OFFSETS = { web: 0, console: 1, auth: 2, firestore: 3, functions: 4 };

/** What the ports are built from, for the dev stack whose bundler is at `bundlerUrl`. */
export function joinDevStack(bundlerUrl, connect) {
  const { hostname, port } = new URL(bundlerUrl);
  const portOf = (part) => Number(port) + PORT_OFFSETS[part];
  const urlOf = (part) => `http://${hostname}:${portOf(part)}`;

  const settings = {
    firebase: { projectId: PROJECT_ID, apiKey: 'demo-key', authDomain: hostname },
    functionsUrl: `${urlOf('functions')}/${PROJECT_ID}/us-central1`,
    operator: {
      dashboardUrl: urlOf('web'),
      supportUrl: urlOf('console'),
      termsUrl: urlOf('console'),
      privacyUrl: urlOf('console'),
    },
  };
  const firebase = connect(settings);
  for (const auth of [firebase.auth, firebase.secondAuth]) {
    connectAuthEmulator(auth, urlOf('auth'), { disableWarnings: true });
  }
  connectFirestoreEmulator(firebase.firestore, hostname, portOf('firestore'));

  return { firebase, settings, billing: createFakeBilling(urlOf('console'), firebase.auth) };
}
