import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LETTER, createScene } from '../../support/scenes/index.js';
import { chromiumOptions } from './chromium.js';
import { button } from './send.js';
import { test as base, expect } from './test.js';

const CORNERS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

/** A letter on a wooden desk, seen at a slant. `choices` change the scene. */
export const letterOnDesk = (choices) =>
  createScene('woodGrain', 'letter', {
    frame: { width: 960, height: 1280 },
    paper: LETTER,
    colour: [240, 240, 238],
    layout: 'letter',
    tilt: 22,
    heading: 0,
    turn: 5,
    fill: 0.7,
    offCentre: 0,
    curl: 0,
    brightness: 1,
    shadow: false,
    glare: 0,
    isSharpened: false,
    lens: 0.77,
    neighbour: false,
    propsBeside: 0,
    deskEdges: 0,
    ...choices,
  });

/** Tests in a Chromium whose camera plays a file, and which refuses it unless it is granted. */
export const test = base.extend({
  cameraFile: [
    // Playwright reads a fixture's needs from this pattern, and this one has none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'faxwren-camera-'));
      const file = join(folder, 'scene.mjpeg');
      await writeFile(file, (await letterOnDesk()).jpeg);
      await provide(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFile }, provide) =>
      provide(
        chromiumOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
          '--deny-permission-prompts',
        ]),
      ),
    { scope: 'worker' },
  ],

  /** Allows the camera, and points it at a scene from the next time that it starts. */
  aimCamera: ({ cameraFile, context }, provide) =>
    provide(async (scene) => {
      await writeFile(cameraFile, scene.jpeg);
      await context.grantPermissions(['camera']);
    }),
});

export const handle = (page, corner) => button(page, `${corner} corner`);

export async function takePhoto(page) {
  await button(page, 'Take photo').click();
  await expect(handle(page, 'Top left')).toBeVisible();
}

const photoBox = (page) => page.getByRole('img', { name: 'Your photo' }).boundingBox();

/** Where the four handles are, as fractions of the photo. */
export async function handlePlaces(page) {
  const photo = await photoBox(page);
  const boxes = await Promise.all(CORNERS.map((corner) => handle(page, corner).boundingBox()));
  return boxes.map(({ x, y, width, height }) => ({
    x: (x + width / 2 - photo.x) / photo.width,
    y: (y + height / 2 - photo.y) / photo.height,
  }));
}

/** Drags a handle to a fraction of the photo, and keeps hold of it. */
export async function pullHandle(page, corner, { x, y }) {
  const photo = await photoBox(page);
  await handle(page, corner).hover();
  await page.mouse.down();
  await page.mouse.move(photo.x + x * photo.width, photo.y + y * photo.height, { steps: 6 });
}
