import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createFakeDatabase } from '../../tests/phone/support/fakeDatabase';
import { TIMEOUT_MS } from '../constants/timing';
import { connectionChanged, connectionSlice } from '../features/Connection/connectionSlice';
import { sessionSlice, signedIn } from '../features/Session/sessionSlice';
import { AppError } from '../utils/errors';
import { api } from './api';
import { liveDoc, portCall } from './endpoints';

const { note, broken } = api.injectEndpoints({
  endpoints: (build) => ({
    note: build.query(liveDoc((_, uid) => `notes/${uid}`)),
    broken: build.query(portCall(() => Promise.reject(new Error('ENOENT: Jane Doe referral.pdf')))),
  }),
}).endpoints;

function watchNote(database, { isOnline = true } = {}) {
  const store = configureStore({
    reducer: combineSlices(api, connectionSlice, sessionSlice),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: { database } } }).concat(api.middleware),
  });
  store.dispatch(signedIn({ uid: 'dana' }));
  store.dispatch(connectionChanged(isOnline));
  const { unsubscribe } = store.dispatch(note.initiate());
  return { store, unsubscribe, current: () => note.select()(store.getState()) };
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

jest.useFakeTimers();

test('a live document follows its changes, and stops listening once unused', async () => {
  const database = createFakeDatabase();
  const { current, unsubscribe } = watchNote(database);
  await pass();
  expect(current().data).toBeNull();

  await database.set('notes/dana', { text: 'first' });
  expect(current().data.text).toBe('first');

  unsubscribe();
  await pass(TIMEOUT_MS);
  expect(database.watcherCount()).toBe(0);
});

test('a failed listener shows its error, then recovers by itself', async () => {
  const database = createFakeDatabase({ 'notes/dana': { text: 'first' } });
  const refusing = jest
    .spyOn(database, 'watchDoc')
    .mockImplementation((_path, _onValue, onError) => {
      onError(new AppError('forbidden'));
      return () => {};
    });
  const { current } = watchNote(database);
  await pass();
  expect(current().error.code).toBe('forbidden');

  refusing.mockRestore();
  await pass(TIMEOUT_MS);
  expect(current()).toMatchObject({ isError: false, data: { text: 'first' } });
  expect(current().error).toBeUndefined();
});

test('a silent database times out', async () => {
  const { current } = watchNote({ watchDoc: () => () => {} });
  await pass(TIMEOUT_MS - 1);
  expect(current().isLoading).toBe(true);
  await pass(1);
  expect(current().error.code).toBe('timeout');
});

test('offline, it says so at once, and fills in when the database answers', async () => {
  const watchDoc = jest.fn(() => () => {});
  const { current } = watchNote({ watchDoc }, { isOnline: false });
  await pass();
  expect(current().error.code).toBe('network');

  const [, onValue] = watchDoc.mock.lastCall;
  onValue({ text: 'first' });
  expect(current()).toMatchObject({ isError: false, data: { text: 'first' } });
});

test("a library's own words never reach a screen", async () => {
  const { store } = watchNote(createFakeDatabase());
  const { error } = await store.dispatch(broken.initiate());
  expect(error).toEqual({
    code: 'unexpected',
    message: 'Something went wrong. Try again.',
    details: {},
  });
});
