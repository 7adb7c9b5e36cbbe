import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { withConfirmation } from './confirmation';
import { createCrashReports } from './crashes';
import { createAuthPort } from './firebase/auth';
import { createBackendPort } from './firebase/backend';
import { createDatabasePort } from './firebase/database';
import { createPrivateStorage } from './privateStorage';

/** The ports that are the same code on a phone and in a browser. */
export function createCommonPorts({ firebase, settings, cipher }) {
  const backend = withConfirmation(createBackendPort(firebase, settings.functionsUrl));
  return {
    auth: createAuthPort({ ...firebase, backend }),
    backend,
    crashes: createCrashReports(settings.sentryDsn),
    database: createDatabasePort(firebase.firestore),
    storage: AsyncStorage,
    privateStorage: createPrivateStorage(AsyncStorage, cipher),
    clipboard: { copy: (text) => setStringAsync(text) },
    newId: randomUUID,
  };
}
