import { degrees, grayscale } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { greyPage, photo } from '../../support/documents.js';
import { dotsOf, inkIn, startReader } from '../../support/faxPixels.js';
import {
  hardShadow,
  lineOfWords,
  paleTextPage,
  photographedPage,
  shadedFormPage,
} from '../../support/testPages.js';
import { onePage, rendered, renderedDots } from './helpers.js';

let reader;
beforeAll(async () => {
  reader = await startReader();
});
afterAll(() => reader.stop());

test('pale and coloured text can be read', async () => {
  const { bytes, words } = await paleTextPage(8);
  expect(await reader.recall(await rendered(bytes), words)).toBeGreaterThanOrEqual(0.95);
});

test('text on shading, and white text on dark, can be read', async () => {
  const { bytes, words } = await shadedFormPage();
  expect(await reader.recall(await rendered(bytes), words)).toBeGreaterThanOrEqual(0.95);
});

test('paper that fades from grey 220 to 90 arrives white, legible at both ends', async () => {
  const lines = ['MEMBER 00042', ...Array(31).fill(''), 'MEMBER 00042'];
  const document = await rendered(await photo({ lines, light: (_x, y) => 220 - 130 * y, ink: 30 }));
  expect((await reader.read(document)).match(/MEMBER 00042/g)).toHaveLength(2);
  expect(inkIn(await dotsOf(document)).share).toBeLessThan(0.01);
});

test('a tilted page under a hard shadow is straightened and loses at most 2% of its words', async () => {
  const { bytes, words } = await photographedPage(hardShadow);
  const tilt = (8 * Math.PI) / 180;
  const onDesk = sharp(bytes).rotate(8, { background: '#402818' }).jpeg({ quality: 90 });
  const { data, info } = await onDesk.toBuffer({ resolveWithObject: true });
  const [x, y] = [(2200 * Math.sin(tilt)) / info.width, (1700 * Math.sin(tilt)) / info.height];
  const corners = [
    { x, y: 0 },
    { x: 1, y },
    { x: 1 - x, y: 1 },
    { x: 0, y: 1 - y },
  ];

  const document = await rendered(data, { kind: 'scan', corners });
  expect(await reader.recall(document, words)).toBeGreaterThanOrEqual(0.98);
  expect(
    inkIn(await dotsOf(document), { top: 0.93, bottom: 0.98, left: 0.02, right: 0.98 }).share,
  ).toBeLessThan(0.001);
});

test('the corner of a soft shadow is not taken for a photograph', async () => {
  const ramp = (distance) => 1 / (1 + Math.exp(-distance / 0.012));
  const light = (x, y) => 215 - 120 * ramp(x + 0.3 * y - 0.47) * ramp(y - 0.3 * x - 0.295);
  const [shaded, even] = [await photographedPage(light), await photographedPage(() => 215)];
  const CORNER = { left: 0.25, right: 0.5, top: 0.3, bottom: 0.55 };
  const blackDots = async ({ bytes }) => inkIn(await renderedDots(bytes), CORNER).count;
  expect((await blackDots(shaded)) / (await blackDots(even))).toBeLessThan(1.1);
});

test('white text on thin mid-tone bars can be read in a tilted photo', async () => {
  const lines = [0.4, 0.5, 0.57, 0.65].map((tone, at) => ({ tone, text: lineOfWords(at) }));
  const bytes = await onePage(({ page, font }) => {
    lines.forEach(({ tone, text }, at) => {
      const y = 600 - 50 * at;
      page.drawRectangle({ x: 50, y: y - 6, width: 512, height: 19, color: grayscale(tone) });
      page.drawText(text, { x: 58, y, font, size: 11, color: grayscale(1) });
    });
  });
  const { data, ...size } = await greyPage(bytes, { width: 1700, height: 2200 });
  const tilted = sharp(data, { raw: { ...size, channels: 1 } }).rotate(1, { background: 'white' });
  const document = await rendered(await tilted.blur(0.7).linear(0.68, 20).jpeg().toBuffer());

  const straight = await sharp(document).rotate(-1, { background: 'white' }).png().toBuffer();
  const words = lines.flatMap(({ text }) => text.split(' '));
  expect(await reader.recall(straight, words)).toBeGreaterThanOrEqual(0.95);
});

test('a white heading on a photographed card outlives the whitening of the card', async () => {
  const bytes = await onePage(({ page, font }) => {
    page.drawRectangle({ x: 50, y: 300, width: 512, height: 400, color: grayscale(0.45) });
    page.drawText('Harbor Health', { x: 90, y: 640, font, size: 20, color: grayscale(1) });
    const body = Array.from({ length: 8 }, (_, at) => lineOfWords(at)).join('\n');
    page.drawText(body, { x: 90, y: 560, font, size: 12 });
  });
  const { data, ...size } = await greyPage(bytes, { width: 1700, height: 2200 });
  const grainy = data.map((tone, at) => 20 + 0.8 * tone + (at % 7));
  const dots = await renderedDots(
    await sharp(grainy, { raw: { ...size, channels: 1 } })
      .png()
      .toBuffer(),
  );

  const heading = inkIn(dots, { left: 0.13, right: 0.5, top: 0.16, bottom: 0.25 });
  expect(heading.width).toBeGreaterThan(340);
  expect(heading.count / (heading.width * heading.height)).toSatisfy((it) => it > 0.4 && it < 0.9);
});

test('a pale shape with nothing on it keeps its outline', async () => {
  const bar = { x: 100, y: 400, width: 72, height: 144, color: grayscale(0.8) };
  const ink = inkIn(await renderedDots(await onePage(({ page }) => page.drawRectangle(bar))));
  expect(ink.width).toBeGreaterThan(195);
  expect(ink.count).toBeGreaterThan(2 * (ink.width + ink.height));
  expect(ink.count).toBeLessThan(0.1 * ink.width * ink.height);
});

test('dim text on a dark fill shows as fully as white text', async () => {
  async function whiteDots(color) {
    const bytes = await onePage(({ page, font }) => {
      page.drawRectangle({ x: 0, y: 300, width: 612, height: 200, color: grayscale(0.1) });
      page.drawText('Pay on or by 1 May', { x: 200, y: 400, font, size: 11, color });
    });
    return (
      1 - inkIn(await renderedDots(bytes), { left: 0.3, right: 0.6, top: 0.45, bottom: 0.55 }).share
    );
  }
  expect((await whiteDots(grayscale(0.35))) / (await whiteDots(grayscale(1)))).toBeCloseTo(1, 2);
});

test('bold strokes stay solid, wherever their edges fall', async () => {
  const bytes = await onePage(({ page }) => {
    for (let x = 40; x < 570; x += 8.03)
      page.drawRectangle({
        x,
        y: 300,
        width: 3.6,
        height: 200,
        rotate: degrees(0.01),
        color: grayscale(0),
      });
  });
  const { data, width, height } = await renderedDots(bytes);
  const row = data.toString('latin1', (height >> 1) * width, ((height >> 1) + 1) * width);
  const strokes = row.split('\xff').filter(Boolean);
  expect(strokes).toHaveLength(67);
  expect(Math.min(...strokes.map(({ length }) => length))).toBeGreaterThanOrEqual(9);
});

test('a photograph keeps its tones', async () => {
  const [width, height] = [340, 440];
  const data = Uint8Array.from({ length: width * height }, (_, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    return 45 + (165 * x) / width + 40 * Math.sin(x / 5 + Math.sin(y / 9)) * Math.cos(y / 6);
  });
  const dots = await renderedDots(
    await sharp(data, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer(),
  );
  const [dark, middle, light] = [0.05, 0.4, 0.75].map(
    (left) => inkIn(dots, { left, right: left + 0.2, top: 0.1, bottom: 0.9 }).share,
  );
  expect(dark - middle).toBeGreaterThan(0.15);
  expect(middle - light).toBeGreaterThan(0.15);
  expect(light).toBeGreaterThan(0.05);
});
