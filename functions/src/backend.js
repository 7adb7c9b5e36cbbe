import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { beforeUserCreated, beforeUserSignedIn } from 'firebase-functions/identity';
import { onSchedule } from 'firebase-functions/scheduler';
import { PURGE_HOUR_UTC } from '@faxwren/domain/retention.js';
import { createContext } from './context.js';
import { createApiApp } from './handlers/api.js';
import { handleCall } from './handlers/call.js';
import { createFilesApp } from './handlers/files.js';
import { createHooksApp } from './handlers/hooks.js';
import { daily, runNewJob, sweep } from './handlers/schedules.js';
import { beforeCreate, beforeSignIn } from './handlers/signIn.js';

const LIGHT = { memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 60, maxInstances: 100 };
// These hold whole faxes in memory, or run jobs that do.
const HEAVY = { memory: '2GiB', cpu: 2, concurrency: 8, timeoutSeconds: 300, maxInstances: 100 };
// Firebase Auth waits 7 seconds for a hook, cold start included.
const SIGN_IN_HOOK = { timeoutSeconds: 7, minInstances: 1 };

function once(make) {
  let made;
  return () => (made ??= make());
}

/**
 * The Cloud Functions, on the ports that `makePorts` gives. It is called on first use, because
 * secrets can't be read while Firebase is only listing the functions.
 */
export function createBackend(makePorts, options = {}) {
  const firebaseApp = initializeApp();
  const ctx = once(() => createContext(makePorts(), firebaseApp));
  const light = { ...LIGHT, ...options };
  const heavy = { ...HEAVY, ...options };
  const handle = (handler) => (event) => handler(ctx(), event);

  function serve(createApp) {
    const app = once(() => createApp(ctx()));
    return (request, response) => app()(request, response);
  }

  return {
    call: onCall(light, handle(handleCall)),
    files: onRequest({ ...heavy, cors: true }, serve(createFilesApp)),
    api: onRequest(heavy, serve(createApiApp)),
    hooks: onRequest(heavy, serve(createHooksApp)),
    runJob: onDocumentCreated({ ...heavy, document: 'jobs/{jobId}' }, handle(runNewJob)),
    sweep: onSchedule({ ...heavy, schedule: '* * * * *' }, handle(sweep)),
    daily: onSchedule(
      { ...heavy, schedule: `0 ${PURGE_HOUR_UTC} * * *`, timeZone: 'UTC', timeoutSeconds: 1800 },
      handle(daily),
    ),
    beforeCreate: beforeUserCreated({ ...light, ...SIGN_IN_HOOK }, handle(beforeCreate)),
    beforeSignIn: beforeUserSignedIn({ ...light, ...SIGN_IN_HOOK }, handle(beforeSignIn)),
  };
}
