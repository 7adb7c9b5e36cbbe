import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { renderApp, USER } from './support/renderApp';

jest.mock('react-native-blob-util', () => ({}));
jest.useFakeTimers();

const PDF = Uint8Array.from(Buffer.from('%PDF-1.7 %%EOF'));
const PICTURE = 'data:image/png;base64,AAAA';

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));

function devicePorts() {
  const picked = new File(Paths.cache, 'picked.pdf');
  picked.create();
  picked.write(PDF);
  BlobUtil.ios = { excludeFromBackupKey() {} };
  let lastId = 0;
  return {
    newId: () => `id${++lastId}`,
    pickers: { documents: async () => [{ uri: picked.uri, name: 'Lease.pdf', size: PDF.length }] },
    printer: { print: async () => ({ bytes: PDF, format: 'pdf' }) },
    pdf: { warmUp() {}, inspect: async () => ({ pageCount: 2 }), picture: async () => PICTURE },
  };
}

test('a fax is put together, reordered and sent on a phone', async () => {
  const answers = { startRendering: { renderingId: 'r1' }, submit: { faxId: 'r1' } };
  const call = jest.fn(async (name) => answers[name] ?? {});
  const getJson = async () => ({ pictures: Array(3).fill(PICTURE) });
  const { database } = await renderApp({
    documents: { 'renderings/r1': { status: 'rendering', pagesDone: 1, pageCount: 3 } },
    ports: { ...devicePorts(), backend: { call, getJson, onConfirmationNeeded: () => () => {} } },
  });

  await fireEventAsync.press(await screen.findByText('Send'));
  await press(/Files/);
  await screen.findByText('2 pages · 1 KB');
  await fireEventAsync.press(screen.getByRole('switch'));
  await fireEventAsync.changeText(screen.getByLabelText('To'), 'Harbor Title');
  await press('Done');
  await press(/Order 3 pages/);

  await press('Page 3: Lease.pdf, page 2');
  await press(/Move earlier/);
  await press(/Rotate$/);
  await fireEventAsync(screen.getByText('Page 2 of 3'), 'requestClose');
  await press(/Choose recipient/);

  await screen.findByText('Making fax page 2 of 3…');
  expect(screen.getByRole('button', { name: /Send 3 pages/ })).toBeDisabled();
  expect(call.mock.lastCall[1].pages).toMatchObject([
    { kind: 'cover' },
    { pageIndex: 1, rotation: 90 },
    { pageIndex: 0, rotation: 0 },
  ]);

  const pages = [null, 'dark', null].map((warning) => ({ warning }));
  await act(() => database.update('renderings/r1', { status: 'ready', pages }));
  await screen.findByText(/Page 2 is mostly black/);
  await fireEventAsync.changeText(screen.getByLabelText('Fax number'), '202.555.0143');
  await press(/Send 3 pages · \$0\.75/);

  await waitFor(() => expect(screen.queryByLabelText('Fax number')).toBeNull());
  const [request] = database.readList({ collection: 'submitRequests' });
  expect(request).toMatchObject({
    userId: USER.uid,
    to: '+12025550143',
    maxCents: 75,
    coverSheet: { toName: 'Harbor Title' },
  });
  expect(call).toHaveBeenCalledWith('submit', { requestId: request.id });
});
