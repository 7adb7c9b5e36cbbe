import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { encode } from 'jpeg-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { TIMEOUT_MS } from '../../../constants/timing';
import { isOnExcursion } from '../../excursions';
import { createDocumentPorts } from '.';
import { writeFile } from './files';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('../../dom/PdfEngine', () => 'PdfEngine');

const BYTES = Uint8Array.of(1, 2, 3);

function temporaryFile(name, bytes) {
  const file = new File(Paths.cache, name);
  writeFile(file, Uint8Array.from(bytes));
  return file;
}

let ports;
beforeEach(() => {
  ports = createDocumentPorts();
});

test('draft files stay out of the cache and of backups, and a sign-out removes them all', async () => {
  await ports.files.write('draft/a.pdf', BYTES);
  expect([...(await ports.files.read('draft/a.pdf'))]).toEqual([1, 2, 3]);
  expect(await ports.files.uriOf('draft/a.pdf')).toContain(Paths.document.uri);
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? [expect.stringMatching(/^\/.*\/drafts\/?$/)] : [],
  );

  await ports.files.clear();
  await expect(ports.files.read('draft/a.pdf')).rejects.toThrow();
});

test('pickers hold off the app lock, and give nothing when dismissed', async () => {
  const whilePicking = [];
  const answer = (result) => async () => {
    whilePicking.push(isOnExcursion());
    return result;
  };
  getDocumentAsync.mockImplementation(answer({ canceled: true, assets: null }));
  launchImageLibraryAsync.mockImplementation(
    answer({ assets: [{ uri: 'u', fileName: 'IMG.HEIC', fileSize: 9 }] }),
  );

  expect(await ports.pickers.documents()).toEqual([]);
  expect(await ports.pickers.photos()).toEqual([{ uri: 'u', name: 'IMG.HEIC', size: 9 }]);
  expect(whilePicking).toEqual([true, true]);
});

test('the cover is printed on Letter at a fixed text size, and leaves no file behind', async () => {
  const printed = temporaryFile('cover.pdf', BYTES);
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  const { bytes, format } = await ports.printer.print('<svg></svg>');

  expect([format, ...bytes]).toEqual(['pdf', 1, 2, 3]);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('<svg></svg>'),
    width: 612,
    height: 792,
    textZoom: 100,
  });
  expect(printed.exists).toBe(false);
});

describe('images', () => {
  /** A grey photo of this size. Gives what the manipulator has made and not had released. */
  function holdPhoto({ width, height }) {
    const unreleased = new Set();
    const shared = (object) => {
      unreleased.add(object);
      return Object.assign(object, { release: () => unreleased.delete(object) });
    };
    const saveAsync = async () => {
      const { data } = encode({ width, height, data: Buffer.alloc(width * height * 4, 200) });
      return { uri: temporaryFile('saved.jpg', data).uri, width, height };
    };
    ImageManipulator.manipulate.mockImplementation(() =>
      shared({
        resize: (size) => ([width, height] = [size.width, (height * size.width) / width]),
        renderAsync: async () => shared({ width, height, saveAsync }),
      }),
    );
    return unreleased;
  }

  test.each([
    [
      { width: 80, height: 60 },
      { width: 40, height: 30 },
    ],
    [
      { width: 20, height: 90 },
      { width: 20, height: 90 },
    ],
  ])('a photo of %j is kept as %j', async (size, kept) => {
    holdPhoto(size);
    expect(await ports.images.toJpeg('photo', { maxShortSide: 30 })).toMatchObject(kept);
  });

  test('reading pixels leaves no file and no native image', async () => {
    const unreleased = holdPhoto({ width: 60, height: 80 });
    const { data, ...shape } = await ports.images.pixels('photo', 16);

    expect(shape).toEqual({ width: 12, height: 16, channels: 4 });
    expect([data.length, data[0]]).toEqual([12 * 16 * 4, 200]);
    expect([unreleased.size, new File(Paths.cache, 'saved.jpg').exists]).toEqual([0, false]);
  });

  test('pixels become a bottom-up BMP with padded rows', () => {
    const data = Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 255);
    const [type, base64] = ports.images.toDataUri({ data, width: 1, height: 2 }).split(',');
    const bitmap = Buffer.from(base64, 'base64');

    expect([type, bitmap.toString('latin1', 0, 2)]).toEqual(['data:image/bmp;base64', 'BM']);
    expect([...bitmap.subarray(bitmap.readUInt32LE(10))]).toEqual([6, 5, 4, 0, 3, 2, 1, 0]);
  });
});

describe('the PDF engine', () => {
  const engine = () => screen.UNSAFE_queryByType('PdfEngine');
  const requestFor = async (path) => {
    await waitFor(() => expect(engine().props.request.args[0]).toBe(path));
    return engine().props.request;
  };

  beforeEach(() => {
    jest.useFakeTimers();
    render(<ports.PdfHost />);
  });
  afterEach(() => jest.useRealTimers());

  test('starts at the first request, takes one at a time and leaves when idle', async () => {
    expect(engine()).toBeNull();
    const answers = Promise.allSettled([ports.pdf.inspect('a'), ports.pdf.inspect('b')]);
    const first = await requestFor('a');
    engine().props.onAnswer({ id: first.id, result: { pageCount: 3 } });
    const second = await requestFor('b');
    engine().props.onAnswer({ id: first.id, result: { pageCount: 3 } });
    engine().props.onAnswer({ id: second.id, failure: 'InvalidPDFException' });
    expect(await answers).toMatchObject([{ value: { pageCount: 3 } }, { status: 'rejected' }]);

    await act(() => jest.runOnlyPendingTimersAsync());
    expect(engine()).toBeNull();
  });

  test('is replaced when a file jams it', async () => {
    const failure = ports.pdf.inspect('a').catch((error) => error.code);
    await requestFor('a');
    const jammed = engine();
    await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
    expect(await failure).toBe('timeout');

    ports.pdf.inspect('b');
    await requestFor('b');
    expect(engine() === jammed).toBe(false);
  });
});

describe('PdfViewer', () => {
  const view = () => screen.UNSAFE_getByType('Pdf');
  const layOut = () =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 500 } } });

  test('shows, turns and zooms the pages, and removes its copy on closing', () => {
    render(<ports.PdfViewer bytes={BYTES} rotation={90} initialPage={2} />);
    layOut();
    fireEvent(view(), 'loadComplete', 4);
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(view().props.scale).toBe(1.5);
    fireEvent(view(), 'scaleChanged', 1.2);
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(view().props.scale).toBeCloseTo(1.5);
    expect(view().props.scale).not.toBe(1.5);
    expect(view().props.style.transform).toBeUndefined();
    expect(view().parent.props.style).toEqual({
      width: 500,
      height: 300,
      transform: [{ rotate: '90deg' }],
    });

    const copy = new File(view().props.source.uri);
    expect(copy.exists).toBe(true);
    screen.unmount();
    expect(copy.exists).toBe(false);
  });

  test('a copy left by an app that was closed goes at the next start', () => {
    render(<ports.PdfViewer bytes={BYTES} />);
    layOut();
    createDocumentPorts();
    expect(new File(view().props.source.uri).exists).toBe(false);
  });

  test('says so when the pages fail to show', () => {
    render(<ports.PdfViewer bytes={BYTES} />);
    layOut();
    fireEvent(view(), 'error', new Error('Load pdf failed'));
    expect(screen.getByText("These pages can't be shown")).toBeOnTheScreen();
  });
});
