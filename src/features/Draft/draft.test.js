import { randomUUID } from 'node:crypto';
import { refusal } from '@faxwren/domain/refusal.js';
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { File, Paths } from 'expo-file-system';
import { files, writeFile } from '../../adapters/phone/documents/files';
import { AppError } from '../../utils/errors';
import { connectionChanged, connectionSlice } from '../Connection/connectionSlice';
import { sessionSlice, signedIn, signedOut } from '../Session/sessionSlice';
import * as draft from '.';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey() {} } }));

const bytesOf = (text) => Uint8Array.from(Buffer.from(text, 'latin1'));
const pdfOf = (pageCount) => bytesOf(`%PDF-${pageCount} %%EOF`);
const TIFF = bytesOf('II*\0');

const settle = () => new Promise((resolve) => setTimeout(resolve));
const isKept = ({ path }) => files.read(path).then(Boolean, () => false);

/** The phone's real file store, with everything that needs a screen or a server stood in for. */
function createDevice() {
  const stored = new Map();
  return {
    files,
    newId: randomUUID,
    privateStorage: {
      getItem: async (key) => stored.get(key),
      setItem: async (key, text) => stored.set(key, text),
    },
    pdf: {
      inspect: jest.fn(async (path) => ({
        pageCount: Number(/\d+/.exec(Buffer.from(await files.read(path)))),
      })),
    },
    images: { toJpeg: async () => ({ bytes: bytesOf('photo'), width: 30, height: 40 }) },
    printer: { print: jest.fn(async () => ({ bytes: pdfOf(1), format: 'pdf' })) },
    backend: { call: jest.fn(), upload: jest.fn() },
    database: { set: jest.fn(), serverTime: () => 'now' },
  };
}

async function launch(device, uid = 'ana') {
  const listeners = createListenerMiddleware({ extra: device });
  draft.addDraftListeners(listeners.startListening);
  const { dispatch, getState } = configureStore({
    reducer: combineSlices(connectionSlice, sessionSlice, { draft: draft.draftReducer }),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: device },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listeners.middleware),
  });
  const run = async (action) => {
    const result = await dispatch(action);
    await settle();
    return result;
  };
  await run(signedIn({ uid }));

  return {
    run,
    select: (selector, ...args) => selector(getState(), ...args),
    pages: () =>
      draft
        .selectContentPages(getState())
        .map(({ source, pageIndex }) => `${source.name}${pageIndex + 1}`),
    async add(named) {
      const picked = Object.entries(named).map(([name, bytes]) => {
        const file = new File(Paths.cache, randomUUID());
        writeFile(file, bytes);
        return { uri: file.uri, name, size: bytes.length };
      });
      await run(draft.addFiles(picked));
      return picked;
    },
  };
}

let device;
let app;

beforeEach(async () => {
  device = createDevice();
  app = await launch(device);
});

describe('keeping a draft', () => {
  test('it comes back after a restart, with its own copies and nothing else', async () => {
    const picked = await app.add({ a: pdfOf(2), b: pdfOf(1) });
    const [a, b] = app.select(draft.selectSources);
    await app.run(draft.pageMoved({ id: `${a.id}-1`, to: 0 }));
    await app.run(draft.removeSource(b.id));

    expect((await launch(device)).pages()).toEqual(['a2', 'a1']);
    expect([await isKept(a), await isKept(b)]).toEqual([true, false]);
    expect(picked.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
  });

  test("a sign-out that the user didn't choose keeps it, for them alone", async () => {
    await app.add({ a: pdfOf(1) });
    await app.run(signedOut({ uid: 'ana', chosen: false }));
    await app.run(signedIn({ uid: 'ben' }));
    expect(app.select(draft.selectHasDraft)).toBe(false);
    await app.add({ b: pdfOf(1) });
    await app.run(draft.discardDraft());

    await app.run(signedOut({ uid: 'ben', chosen: false }));
    await app.run(signedIn({ uid: 'ana' }));
    expect(app.pages()).toEqual(['a1']);
    expect(await isKept(app.select(draft.selectSources)[0])).toBe(true);
  });

  test('forwarding a fax replaces it, files and all', async () => {
    await app.add({ a: pdfOf(1) });
    const [old] = app.select(draft.selectSources);
    await app.run(draft.startDraftFrom({ bytes: pdfOf(2), name: 'f', to: '+12025550143' }));

    expect(app.pages()).toEqual(['f1', 'f2']);
    expect(app.select(draft.selectDraft).to).toBe('(202) 555-0143');
    expect(await isKept(old)).toBe(false);
  });

  test('a file still being read when it is discarded stays out of the next one', async () => {
    device.pdf.inspect.mockImplementationOnce(async () => {
      await app.run(draft.discardDraft());
      return { pageCount: 1 };
    });
    await app.add({ a: pdfOf(1), b: pdfOf(1) });
    expect(app.select(draft.selectHasDraft)).toBe(false);
    expect(app.select(draft.selectRefused)).toEqual([]);
  });
});

describe('adding and removing', () => {
  test('a file that needs the server waits offline, and then takes its place in the order', async () => {
    await app.run(connectionChanged(false));
    await app.add({ a: pdfOf(1), t: TIFF, b: pdfOf(1) });
    expect(app.select(draft.selectNeedsAttention)).toBe(true);

    device.backend.upload.mockResolvedValue({ pageCount: 2 });
    await app.run(connectionChanged(true));
    expect(app.pages()).toEqual(['a1', 't1', 't2', 'b1']);
    expect(device.backend.upload.mock.calls.map(([, bytes]) => [...bytes])).toEqual([[...TIFF]]);
  });

  test('a failed connection keeps a file, and a refusal removes it with the reason', async () => {
    device.backend.upload.mockRejectedValueOnce(new AppError('network'));
    await app.add({ t: TIFF });
    expect(app.select(draft.selectSources)).toHaveLength(1);

    device.backend.upload.mockRejectedValueOnce(refusal('unreadable_image'));
    await app.run(draft.checkWaitingSources());
    expect(app.select(draft.selectSources)).toEqual([]);
    expect(app.select(draft.selectRefused)).toMatchObject([
      { name: 't', message: "This image can't be read." },
    ]);
  });

  test('the cover counts towards the 50 pages', async () => {
    await app.add({ a: pdfOf(49) });
    await app.run(draft.coverToggled({ isOn: true }));
    const { error } = await app.run(draft.addScan({ uri: 'camera', corners: null }));

    expect(error.code).toBe('too_many_pages');
    expect(app.select(draft.selectTotals)).toMatchObject({ pageCount: 50, problem: null });
  });

  test("undo puts a file's last page back where and how it was", async () => {
    await app.add({ a: pdfOf(1), b: pdfOf(1), c: pdfOf(1) });
    const middle = () => app.select(draft.selectContentPages)[1];
    await app.run(draft.pageRotated(middle().id));
    const before = app.select(draft.selectDraft);

    const undo = await app.run(draft.removePage(middle()));
    expect(app.select(draft.selectSources)).toHaveLength(2);
    await app.run(undo);
    expect(app.select(draft.selectDraft)).toEqual(before);
  });

  test("a scan's corners can be changed, and go to the server with the whole photo", async () => {
    const square = (far) => [
      { x: 0, y: 0 },
      { x: far, y: 0 },
      { x: far, y: far },
      { x: 0, y: far },
    ];
    await app.run(draft.addScan({ uri: 'camera', corners: square(0.5) }));
    const [{ id: pageId }] = app.select(draft.selectContentPages);
    await app.run(draft.setPageCorners({ pageId, corners: square(0.9) }));

    expect(app.select(draft.selectPagePhoto, pageId)).toEqual({
      uri: expect.stringMatching(/^file:.*\.jpeg$/),
      width: 30,
      height: 40,
      corners: square(0.9),
    });
    expect(draft.planOf(app.select(draft.selectContentPages))).toMatchObject([
      { kind: 'scan', corners: square(0.9) },
    ]);
  });
});

test('the cover is printed again, as a new source, only when its wording changes', async () => {
  await app.run(draft.coverToggled({ isOn: true, fromName: 'Cedar Clinic' }));
  const print = async (pageCount) => {
    const { cover } = app.select(draft.selectDraft);
    await app.run(draft.printCover(draft.coverWording({ cover, pageCount, now: 0 })));
    return app.select(draft.selectDraft).coverFile;
  };

  const first = await print(2);
  expect(await print(2)).toBe(first);
  expect((await print(3)).id).not.toBe(first.id);
  expect(device.printer.print).toHaveBeenLastCalledWith(
    expect.stringMatching(/Cedar Clinic.*3, including this cover/),
  );
  expect(await isKept(first)).toBe(false);
});

describe('sending', () => {
  const render = () => app.run(draft.requestRendering({ request: {}, onProgress() {} }));
  const send = () =>
    app.run(draft.sendDraft({ renderingId: 'r', to: '+12025550143', maxCents: 50 }));

  async function addWithSecondMissing() {
    await app.add({ a: pdfOf(1), b: pdfOf(1) });
    const { id } = app.select(draft.selectSources)[1];
    device.backend.call
      .mockResolvedValueOnce({ missingSourceIds: [id] })
      .mockResolvedValueOnce({ renderingId: 'r' });
    return id;
  }

  test('only what the server lacks is uploaded', async () => {
    const id = await addWithSecondMissing();
    device.backend.upload.mockResolvedValue({ pageCount: 1 });

    expect((await render()).payload).toBe('r');
    expect(device.backend.upload.mock.calls.map(([path]) => path)).toEqual([`/uploads/${id}`]);
    expect(app.select(draft.selectNeedsAttention)).toBe(false);
  });

  test('pages that the device missed are added, and the user is sent to look', async () => {
    await addWithSecondMissing();
    device.backend.upload.mockResolvedValue({ pageCount: 2 });
    await render();

    expect(app.pages()).toEqual(['a1', 'b1', 'b2']);
    expect(app.select(draft.selectNeedsAttention)).toBe(true);
  });

  test('a file that the server refuses late stops the rest from going without it', async () => {
    await addWithSecondMissing();
    device.backend.upload.mockRejectedValue(refusal('unreadable_pdf'));

    expect((await render()).error.code).toBe('unreadable_pdf');
    expect(app.select(draft.selectNeedsAttention)).toBe(true);
  });

  test('a Send that timed out is repeated under the same key, even after a restart', async () => {
    await app.add({ a: pdfOf(2) });
    device.backend.call
      .mockRejectedValueOnce(new AppError('timeout'))
      .mockResolvedValueOnce({ faxId: 'f' });
    expect((await send()).error.code).toBe('timeout');

    app = await launch(device);
    expect(app.select(draft.selectDraft).isUnconfirmed).toBe(true);
    expect((await send()).payload).toBe('f');
    const [first, second] = device.backend.call.mock.calls;
    expect(first).toEqual(['submit', { requestId: expect.stringMatching(/^ana_./) }]);
    expect(second).toEqual(first);
  });
});
