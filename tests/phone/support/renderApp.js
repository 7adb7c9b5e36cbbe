import { randomUUID } from 'node:crypto';
import { PRODUCTS } from '@faxwren/domain/pricing.js';
import { renderAsync } from '@testing-library/react-native';
import App from '../../../App';
import { connectPhone, createPhonePorts } from '../../../src/adapters/phone';
import { formatMoney } from '../../../src/utils/format';
import { createFakeDatabase } from './fakeDatabase';

// These need a device, or Metro's web view, just to load.
jest.mock('../../../src/adapters/dom/PdfEngine', () => 'PdfEngine');
jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('react-native-pdf', () => 'Pdf');

export const USER = { uid: 'dana', email: 'dana@example.test', providers: ['password'] };

const ACCOUNT = {
  email: USER.email,
  plan: 'free',
  creditsCents: 500,
  includedPagesLeft: 0,
  retentionDays: 30,
  registeredEmails: [],
  notifications: { received: true, delivered: true, failed: true },
  number: null,
  timeZone: null,
};

const settings = {
  firebase: { projectId: 'demo-faxwren', apiKey: 'demo-key' },
  functionsUrl: 'http://127.0.0.1',
  operator: {},
};
const firebase = connectPhone(settings);

const emptyAnswer = async (name) => (name === 'listApiKeys' ? { keys: [] } : {});

function createFakeAuth(initialUser) {
  let report;
  return {
    watch(onChange) {
      report = onChange;
      report(initialUser);
      return () => {};
    },
    claims: async () => ({}),
    signIn: async () => report(USER),
    signOut: async () => report(null),
  };
}

function createFakeNotifications() {
  const notifications = {
    permission: async () => 'granted',
    register: async () => ({ token: 'device-token', platform: 'ios' }),
    unregister: jest.fn(),
    watchTaps(onTap) {
      notifications.tap = onTap;
      return () => {};
    },
  };
  return notifications;
}

/** Renders the whole app on the phone's own ports, with fakes for those that leave the device. */
export async function renderApp({
  user = USER,
  documents,
  answerCall = emptyAnswer,
  ports: overrides,
} = {}) {
  const billing = {
    getProducts: async () =>
      PRODUCTS.map(({ id, priceCents }) => ({ productId: id, price: formatMoney(priceCents) })),
  };
  const ports = {
    ...createPhonePorts({ firebase, settings, billing }),
    auth: createFakeAuth(user),
    backend: { onConfirmationNeeded: () => () => {}, call: jest.fn(answerCall) },
    database: createFakeDatabase({
      [`users/${USER.uid}`]: ACCOUNT,
      [`sessionGates/${USER.uid}`]: { epoch: 0, vaultOn: false, unlockedSessions: [] },
      ...documents,
    }),
    newId: randomUUID,
    notifications: createFakeNotifications(),
    ...overrides,
  };
  await renderAsync(<App ports={ports} />);
  return ports;
}
