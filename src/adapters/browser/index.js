import { browserLocalPersistence, indexedDBLocalPersistence } from 'firebase/auth';
import { createCommonPorts } from '../commonPorts';
import { connectFirebase } from '../firebase/connect';
import { cipher } from './cipher';
import { createDocumentPorts } from './documents';
import { links, network, notifications, sharing } from './page';
import { createScannerPorts } from './scanner';
import { createSecurityPorts } from './security';

export const connectBrowser = (settings) =>
  connectFirebase(settings.firebase, [indexedDBLocalPersistence, browserLocalPersistence]);

export function createBrowserPorts({ firebase, settings, billing }) {
  return {
    ...createCommonPorts({ firebase, settings, cipher }),
    billing,
    config: { ...settings.operator, isDashboard: true },
    links,
    network,
    notifications,
    sharing,
    ...createDocumentPorts(),
    ...createScannerPorts(),
    ...createSecurityPorts({ firebase }),
  };
}
