import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createCommonPorts } from '../commonPorts';
import { duringExcursion } from '../excursions';
import { connectFirebase } from '../firebase/connect';
import { createCipher } from './cipher';
import { createDocumentPorts } from './documents';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createScannerPorts } from './scanner';
import { createSecurityPorts } from './security';
import { createSharing } from './sharing';

export const connectPhone = (settings) =>
  connectFirebase(settings.firebase, getReactNativePersistence(AsyncStorage));

export function createPhonePorts({ firebase, settings, billing }) {
  return {
    ...createCommonPorts({ firebase, settings, cipher: createCipher() }),
    billing: {
      getProducts: () => billing.getProducts(),
      purchase: (productId) => duringExcursion(() => billing.purchase(productId)),
      restore: () => duringExcursion(() => billing.restore()),
    },
    config: { ...settings.operator, isDashboard: false },
    links,
    network: createNetwork(),
    notifications: createNotifications(),
    sharing: createSharing(),
    ...createDocumentPorts(),
    ...createScannerPorts(),
    ...createSecurityPorts({ firebase }),
  };
}
