import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { areas } from './areas.js';
import { createDatabase } from './core/db.js';
import { createLog } from './core/log.js';

/** What every server function is given: the ports that an entry hands in, and Firebase. */
export function createContext(ports, firebaseApp) {
  return {
    ...ports,
    areas,
    auth: getAuth(firebaseApp),
    db: createDatabase(getFirestore(firebaseApp)),
    log: createLog(ports.logSink),
  };
}
