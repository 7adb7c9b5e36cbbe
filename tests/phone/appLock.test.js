import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, BackHandler } from 'react-native';
import { duringExcursion } from '../../src/adapters/excursions';
import { createFakeDatabase } from './support/fakeDatabase';
import { renderApp, USER } from './support/renderApp';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.useFakeTimers();

const stateListeners = new Set();

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const isLocked = () => screen.queryByText('Faxwren is locked') !== null;
const skip = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);
const become = (state) =>
  act(async () => [...stateListeners].forEach((listener) => listener(state)));

async function press(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
  await settle();
}

async function sitIdle(minutes) {
  skip(minutes);
  await act(() => jest.advanceTimersByTimeAsync(5000));
}

async function leaveFor(minutes, beforeReturn) {
  await become('background');
  skip(minutes);
  await beforeReturn?.();
  await become('active');
}

async function openApp(account) {
  const ports = await renderApp();
  await screen.findByText('Account');
  await settle();
  await act(() => ports.database.update(`users/${USER.uid}`, account));
  await settle();
  return ports;
}

const openWithLock = () => openApp({ appLock: { enabled: true, idleMinutes: 1 } });

beforeEach(async () => {
  await AsyncStorage.clear();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockReset().mockResolvedValue({ success: false, error: 'user_cancel' });
  AppState.addEventListener.mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test('joining HIPAA offers the vault password and turns the lock on', async () => {
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
  const leaveApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const { database } = await openApp({ plan: 'paid' });
  await leaveFor(60);
  expect(isLocked()).toBe(false);

  await act(() => database.update(`users/${USER.uid}`, { plan: 'hipaa' }));
  await press('Set it up');
  await sitIdle(4);
  fireEvent(screen.getByLabelText('New vault password'), 'touchStart');
  fireEvent.changeText(screen.getByLabelText('New vault password'), 'plum tiger');
  await sitIdle(4);
  expect(isLocked()).toBe(false);

  await sitIdle(1);
  expect(isLocked()).toBe(true);
  expect(screen.queryByLabelText('New vault password')).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();

  const [, newestBackHandler] = listenForBack.mock.lastCall;
  expect(newestBackHandler()).toBe(true);
  expect(leaveApp).toHaveBeenCalled();

  authenticateAsync.mockResolvedValue({ success: true });
  await press('Unlock');
  expect(screen.getByLabelText('New vault password')).toHaveDisplayValue('plum tiger');
});

test('time in a picker is forgiven within a limit, and time in the background is not', async () => {
  await openWithLock();
  async function pickFor(minutes) {
    let pick;
    const picking = duringExcursion(() => new Promise((resolve) => (pick = resolve)));
    await leaveFor(minutes, () => {
      pick();
      return picking;
    });
  }

  await pickFor(2);
  expect(isLocked()).toBe(false);

  authenticateAsync.mockResolvedValueOnce({ success: true });
  await leaveFor(2);
  await settle();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(isLocked()).toBe(false);

  await pickFor(10);
  expect(isLocked()).toBe(true);
});

test('a launch with no network is locked, and signing in again opens a phone with no lock of its own', async () => {
  await openWithLock();
  await screen.unmountAsync();

  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  const silent = () => () => {};
  const { auth } = await renderApp({
    ports: { database: { ...createFakeDatabase(), watchDoc: silent, watchList: silent } },
  });
  auth.signInAgain = jest.fn(async () => ({ proof: 'id-token' }));

  fireEvent.changeText(await screen.findByLabelText('Account password'), 'plum tiger lantern');
  expect(screen.queryByText('Account')).toBeNull();
  await press('Unlock');
  expect(auth.signInAgain).toHaveBeenCalledWith({ password: 'plum tiger lantern' });
  expect(isLocked()).toBe(false);
});
