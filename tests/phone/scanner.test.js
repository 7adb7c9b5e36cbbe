import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { isOnExcursion } from '../../src/adapters/excursions';
import { writeFile } from '../../src/adapters/phone/documents/files';
import { images } from '../../src/adapters/phone/documents/images';
import { renderApp } from './support/renderApp';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.useFakeTimers();

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const preview = () => screen.UNSAFE_getByType(CameraView);
const cameraFolder = () => new Directory(Paths.cache, 'Camera');
const photosOnDisk = () => (cameraFolder().exists ? cameraFolder().list() : []);

function savePhoto() {
  const file = new File(cameraFolder(), 'photo.jpg');
  writeFile(file, JPEG);
  return { uri: file.uri };
}

/** A printed page in the middle of a dark desk. */
function pageOnDesk(width, height) {
  const data = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const offCentre = Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5));
    const isInk = offCentre < 0.25 && y % 4 === 0 && x % 3 > 0;
    data.fill(offCentre < 0.35 && !isInk ? 230 : 60, at * 4, at * 4 + 4);
  }
  return { data, width, height, channels: 4 };
}

/** The native side of expo-camera. Like iOS, it refuses a picture while one is under way. */
function fakeCamera(status) {
  const camera = { status, stills: [], isBusy: false, isSideways: false };
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockImplementation(async () => camera);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockImplementation(async () => {
    camera.wasAskedOnExcursion = isOnExcursion();
    return camera;
  });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async (options) => {
    if (camera.isBusy) throw new Error('Camera is not ready yet');
    camera.isBusy = true;
    await new Promise((resolve) => setTimeout(resolve, 100));
    camera.isBusy = false;
    if (!options.pictureRef) return savePhoto();
    camera.stills.push({ options, release: jest.fn() });
    return camera.stills.at(-1);
  });
  jest.spyOn(images, 'toJpeg').mockResolvedValue({ bytes: JPEG, width: 1800, height: 2400 });
  jest
    .spyOn(images, 'pixels')
    .mockImplementation(async () =>
      camera.isSideways ? pageOnDesk(160, 120) : pageOnDesk(120, 160),
    );
  return camera;
}

async function openScanner() {
  BlobUtil.ios = { excludeFromBackupKey() {} };
  await renderApp({ ports: { pdf: { warmUp() {} } } });
  await fireEventAsync.press(await screen.findByText('Send'));
  await press(/Scan/);
}

async function startCamera() {
  await waitFor(preview);
  await fireEventAsync(preview(), 'layout', {
    nativeEvent: { layout: { width: 358, height: 610 } },
  });
  await act(async () => preview().props.onCameraReady());
}

test('a refusal leads to Settings, and the scanner recovers on return', async () => {
  const camera = fakeCamera('denied');
  const listening = jest.spyOn(AppState, 'addEventListener');
  await openScanner();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(camera.wasAskedOnExcursion).toBe(true);

  camera.status = 'granted';
  const [, onAppState] = listening.mock.calls.findLast(([event]) => event === 'change');
  await act(async () => onAppState('active'));
  await startCamera();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();

  await act(async () => preview().props.onMountError({ message: 'In use' }));
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from Photos' })).toBeOnTheScreen();
});

test('the live outline comes from silent stills that never reach the disk', async () => {
  const camera = fakeCamera('granted');
  await openScanner();
  await startCamera();
  await wait(450);

  expect(screen.getByLabelText('Outline of the page')).toBeOnTheScreen();
  expect(camera.stills).toHaveLength(2);
  for (const { options, release } of camera.stills) {
    expect(options.shutterSound).toBe(false);
    expect(release).toHaveBeenCalled();
  }
  expect(photosOnDisk()).toEqual([]);

  await press('Turn the flashlight on');
  expect(preview().props).toMatchObject({ enableTorch: true, animateShutter: false });

  camera.isSideways = true;
  await wait(300);
  expect(screen.getByText('Page found. Hold still.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Outline of the page')).toBeNull();
});

test("the shutter waits for a still in progress, and a photo's file goes once it is decided on", async () => {
  fakeCamera('granted');
  savePhoto();
  await openScanner();
  expect(photosOnDisk()).toEqual([]);
  await startCamera();

  for (const decision of ['Retake', 'Add page']) {
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    await wait(300);
    expect(photosOnDisk()).toHaveLength(1);
    await press(decision);
    await waitFor(() => expect(photosOnDisk()).toEqual([]));
  }
  expect(await screen.findByRole('button', { name: /^1 page scanned/ })).toBeOnTheScreen();
});
