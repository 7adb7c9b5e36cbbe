import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeDatabase } from './support/fakeDatabase';
import { renderApp, USER } from './support/renderApp';

const DAY_MS = 86_400_000;
const FAX = {
  userId: USER.uid,
  direction: 'in',
  status: 'received',
  remoteNumber: '+13125550188',
  pageCount: 2,
  createdAt: Date.now(),
  purgeAt: Date.now() + DAY_MS,
  readAt: null,
  triageStatus: 'done',
  category: 'referral',
  senderName: 'Lakeside Clinic',
  summary: 'Referral of Ann Lee.',
};
const documents = {
  'faxes/fax-1': FAX,
  'aiResults/fax-1': { fields: [{ label: 'Member ID', value: 'BRH482' }] },
};

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test('a tapped push opens the fax, which goes to the share sheet and offers no push to a tool', async () => {
  const bytes = new Uint8Array([37, 80, 68, 70]);
  const sharing = { share: jest.fn() };
  const { backend, notifications } = await renderApp({ documents, ports: { sharing } });
  backend.getBytes = jest.fn(async () => bytes);
  await screen.findByText(FAX.summary);

  act(() => notifications.tap({ faxId: 'fax-1', direction: 'in' }));
  expect(await screen.findByText('BRH482')).toBeOnTheScreen();
  expect(backend.call).toHaveBeenCalledWith('viewFax', { faxId: 'fax-1' });

  fireEvent.press(screen.getByText('Share PDF'));
  await waitFor(() =>
    expect(sharing.share).toHaveBeenCalledWith(expect.objectContaining({ bytes })),
  );
  expect(backend.getBytes).toHaveBeenLastCalledWith('/faxes/fax-1/file?purpose=download');

  fireEvent.press(screen.getByLabelText('More'));
  expect(await screen.findByText('Mark as unread')).toBeOnTheScreen();
  expect(screen.queryByText('Push to a tool')).toBeNull();
});

test('pulling the list down asks for it again', async () => {
  const { database } = await renderApp({ documents });
  await screen.findByText(FAX.summary);
  const watchList = jest.spyOn(database, 'watchList');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(watchList.mock.calls).toMatchObject([
    [{ collection: 'faxes' }, expect.anything(), expect.anything()],
  ]);
});

test('when the server never answers, the saved list shows, less the faxes past their retention', async () => {
  const saved = [
    { ...FAX, id: 'kept' },
    { ...FAX, id: 'expired', summary: 'An expired fax.', purgeAt: Date.now() - DAY_MS },
  ];
  const privateStorage = {
    getItem: async (key) => (key === `inbox:${USER.uid}` ? JSON.stringify(saved) : null),
  };
  const gate = { [`sessionGates/${USER.uid}`]: { epoch: 0, vaultOn: false, unlockedSessions: [] } };
  const database = { ...createFakeDatabase(gate), watchList: () => () => {} };
  await renderApp({ ports: { database, privateStorage } });
  await screen.findByRole('heading', { name: 'Inbox' });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(FAX.summary)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByText('An expired fax.')).toBeNull();
});
