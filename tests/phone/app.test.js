import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noBilling } from '../../src/adapters/noBilling';
import { AppError } from '../../src/utils/errors';
import { deviceTimeZone } from '../../src/utils/timeZones';
import { renderApp, USER } from './support/renderApp';

const AT = Date.UTC(2026, 2, 3, 15);
const UNKNOWN_FAX = {
  userId: USER.uid,
  direction: 'out',
  status: 'failed',
  resultCode: 'unknown',
  source: 'app',
  remoteNumber: '+12025550143',
  localNumber: '+12025550100',
  pageCount: 3,
  transmission: 1,
  transmissions: [{ queuedAt: AT, planPages: 0, cents: 75 }],
  createdAt: AT,
  completedAt: AT,
  purgeAt: AT,
};
const documents = { 'faxes/fax-1': UNKNOWN_FAX };

async function press(text) {
  const control = await screen.findByText(text);
  await act(async () => void fireEvent.press(control));
}

const pushTokens = ({ database }) => database.readList({ collection: 'pushTokens' });

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test('signing in registers the device, and signing out forgets it', async () => {
  const ports = await renderApp();
  await waitFor(() =>
    expect(pushTokens(ports)).toMatchObject([{ userId: USER.uid, token: 'device-token' }]),
  );
  expect(ports.database.readDoc(`users/${USER.uid}`).timeZone).toBe(deviceTimeZone());

  await press('Account');
  await press('Sign out');

  await screen.findByLabelText('Email');
  await waitFor(() => expect(ports.database.watcherCount()).toBe(0));
  expect(pushTokens(ports)).toEqual([]);
  expect(ports.notifications.unregister).toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a push tapped while signed out opens its fax after sign-in', async () => {
  const ports = await renderApp({ user: null, documents });
  await screen.findByLabelText('Email');

  await act(async () => ports.notifications.tap({ faxId: 'fax-1', direction: 'out' }));
  await act(() => ports.auth.signIn());

  expect(await screen.findByText(/this fax may have arrived/)).toBeOnTheScreen();
});

test('retrying a fax that may have arrived warns of a duplicate, at the price shown', async () => {
  const { backend } = await renderApp({ documents });
  await press('Outbox');
  await press('Result unknown');
  await press('Retry · $0.75');

  expect(await screen.findByText('They may get it twice')).toBeOnTheScreen();
  expect(backend.call).not.toHaveBeenCalledWith('retryFax', expect.anything());
  await press('Send anyway');
  await waitFor(() =>
    expect(backend.call).toHaveBeenCalledWith('retryFax', { faxId: 'fax-1', maxCents: 75 }),
  );
});

test('a sent fax stays hidden while its view cannot be audited', async () => {
  const answerCall = () => Promise.reject(new AppError('network'));
  await renderApp({ documents, answerCall });
  await press('Outbox');
  await press('Result unknown');

  expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
  expect(screen.queryByText('(202) 555-0143')).toBeNull();
});

test('a build with no store says that purchases are not available', async () => {
  await renderApp({ ports: { billing: noBilling } });
  await press('Account');
  await press('Buy credits');

  expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Buy for/)).toBeNull();
});

test('the Send tab opens its flow over the tabs', async () => {
  await renderApp();
  await press('Send');

  expect(await screen.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('Outbox')).toBeNull();
});

test('the Outbox loads a further page only when asked', async () => {
  const faxes = Array.from({ length: 30 }, (_, index) => [`faxes/fax-${index}`, UNKNOWN_FAX]);
  const { database } = await renderApp({ documents: Object.fromEntries(faxes) });
  const watchList = jest.spyOn(database, 'watchList');
  const limits = () => watchList.mock.calls.map(([list]) => list.limit);
  await press('Outbox');
  await screen.findByText('Show more');
  expect(limits()).not.toContain(50);

  await press('Show more');
  await waitFor(() => expect(screen.queryByText('Show more')).toBeNull());
  expect(limits()).toContain(50);
});
