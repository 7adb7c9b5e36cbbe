import { grayscale, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { drawnPdf, greyPage, LETTER } from './documents.js';

// Pages that are hard to turn into black and white. Each gives `{ bytes, words }`.

const VOCABULARY =
  `patient referral invoice closing statement member clinic account signature balance
  witness property policy number schedule payment address record release hearing county insurance
  pharmacy dosage escrow deposit quarterly return exhibit notice`.split(/\s+/);

/** Line `index` of an endless text. */
export const lineOfWords = (index, count = 8) =>
  Array.from(
    { length: count },
    (_, at) => VOCABULARY[(index * 11 + at * 7 + ((index * at) % 5)) % VOCABULARY.length],
  ).join(' ');

const linesOfWords = (count, perLine) =>
  Array.from({ length: count }, (_, index) => lineOfWords(index, perLine));

const wordsIn = (lines) => lines.join(' ').split(' ');

const PALE_INKS = [
  grayscale(0.6),
  grayscale(0.75),
  grayscale(0.85),
  rgb(1, 0.85, 0),
  rgb(1, 0.6, 0.2),
  rgb(0.55, 0.8, 1),
  rgb(1, 0.7, 0.8),
  rgb(0.5, 0.9, 0.5),
];

const ROW_STYLES = [
  { fill: rgb(0.1, 0.2, 0.45), ink: grayscale(1) },
  { fill: grayscale(0.85), ink: grayscale(0) },
  { fill: rgb(0.75, 0.9, 0.8), ink: grayscale(0.2) },
  { fill: grayscale(0.6), ink: grayscale(0) },
  { fill: rgb(0.95, 0.5, 0.1), ink: grayscale(1) },
  { fill: rgb(1, 0.95, 0.6), ink: rgb(0.1, 0.3, 0.8) },
  { fill: rgb(0.8, 0.85, 1), ink: grayscale(0.45) },
  { fill: rgb(1, 0.8, 0.8), ink: grayscale(0) },
];

async function pageOfRows(styles, rows) {
  const lines = linesOfWords(rows);
  const bytes = await drawnPdf((pdf, font) => {
    const page = pdf.addPage(LETTER);
    lines.forEach((line, index) => {
      const { fill, ink } = styles[index % styles.length];
      const y = 720 - 28 * index;
      if (fill) page.drawRectangle({ x: 40, y: y - 10, width: 532, height: 28, color: fill });
      page.drawText(line, { x: 52, y, font, size: 11, color: ink });
    });
  });
  return { bytes, words: wordsIn(lines) };
}

export const paleTextPage = (rows = 24) =>
  pageOfRows(
    PALE_INKS.map((ink) => ({ ink })),
    rows,
  );

/** Rows of many tints, some dark with white text. */
export const shadedFormPage = (rows = 24) => pageOfRows(ROW_STYLES, rows);

/** A grainy photo of a page. `light(x, y)` is the paper's grey at those fractions of the frame. */
export async function photographedPage(light, rows = 24) {
  const [width, height] = [1700, 2200];
  const { bytes, words } = await pageOfRows([{ ink: grayscale(0.15) }], rows);
  const { data } = await greyPage(bytes, { width, height });
  for (let y = 0, at = 0, seed = 1; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      seed = (Math.imul(seed, 1664525) + 1013904223) | 0;
      data[at] = (light(x / width, y / height) * data[at]) / 255 + (seed >> 29);
    }
  }
  const raw = { width, height, channels: 1 };
  return { bytes: await sharp(data, { raw }).jpeg({ quality: 85 }).toBuffer(), words };
}

export const evenLight = () => 210;
export const hardShadow = (x, y) => (x + 0.3 * y > 0.55 ? 75 : 210);
