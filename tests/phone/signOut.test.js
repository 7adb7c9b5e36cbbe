import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createPrivateStorage } from '../../src/adapters/privateStorage';
import { renderApp, USER } from './support/renderApp';

const noCipher = { seal: (text) => text, open: (text) => text, destroyKey() {} };
const FAX = { userId: USER.uid, direction: 'in', pageCount: 1, createdAt: 1, summary: 'Referral' };

async function press(text) {
  const [control] = await screen.findAllByText(text);
  await act(async () => void fireEvent.press(control));
}

const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openWithDraft() {
  const ports = await renderApp({
    documents: { 'faxes/fax-1': FAX },
    ports: { privateStorage: createPrivateStorage(AsyncStorage, noCipher) },
  });
  await press('Send');
  await fireEventAsync.press(await screen.findByRole('switch'));
  await fireEventAsync.changeText(await screen.findByLabelText('To'), 'Harbor Title');
  await press('Done');
  await fireEventAsync.press(screen.getByLabelText('Back'));
  await waitFor(async () => expect(await stored()).toContain(FAX.summary));
  return ports;
}

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test('signing out with a draft warns first, and then erases it', async () => {
  await openWithDraft();
  await press('Account');
  await press('Sign out');
  await press('Cancel');
  expect(await stored()).toContain('Harbor Title');

  await press('Sign out');
  await screen.findByText('Sign out and erase your draft?');
  await press('Sign out');

  await screen.findByLabelText('Email');
  await waitFor(async () => expect(await stored()).toBe(''));
});

test('being signed out from elsewhere erases the cached Inbox, and keeps the draft', async () => {
  const { auth, database } = await openWithDraft();

  await act(() => database.update(`sessionGates/${USER.uid}`, { epoch: 1 }));
  await screen.findByText(/signed out from another device/);
  await waitFor(async () => expect(await stored()).not.toContain(FAX.summary));

  auth.claims = async () => ({ sessionEpoch: 1 });
  await act(() => auth.signIn());
  await press('Send');
  expect(await screen.findByText('Harbor Title')).toBeOnTheScreen();
});
