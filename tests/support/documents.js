import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import { toBilevel } from '../../functions/src/rendering/bilevel/index.js';
import { blankCanvas, paste } from '../../functions/src/rendering/canvas.js';
import { encodeG4 } from '../../functions/src/rendering/format/g4.js';
import { writeDocument } from '../../functions/src/rendering/format/tiff.js';
import { withSource } from '../../functions/src/rendering/sources/open.js';

// Inputs of our own making. Each is async and gives a Buffer; the same arguments give the same page.

export const LETTER = [612, 792];

/** A PDF drawn with pdf-lib by `draw(pdf, helvetica)`. */
export async function drawnPdf(draw, saveOptions) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await draw(pdf, await pdf.embedFont(StandardFonts.Helvetica));
  return Buffer.from(await pdf.save(saveOptions));
}

/** Each page is headed "Page n", above `text`: a string, or a function of the page's number. */
export function textPdf({ pages = 1, text = 'Please confirm receipt.', size = LETTER } = {}) {
  return drawnPdf((pdf, font) => {
    for (let number = 1; number <= pages; number++) {
      const page = pdf.addPage(size);
      const body = typeof text === 'function' ? text(number) : text;
      const style = { x: 72, font, lineHeight: 18, maxWidth: size[0] - 144 };
      page.drawText(`Page ${number}`, { ...style, y: size[1] - 96, size: 28 });
      page.drawText(body, { ...style, y: size[1] - 136, size: 12 });
    }
  });
}

async function encrypted(bytes, userPassword) {
  const { init } = await import('@embedpdf/pdfium');
  const wasm = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const api = await init({ wasmBinary: await readFile(wasm) });
  const { malloc } = api.pdfium.wasmExports;
  const mayOnlyPrint = 4;
  api.PDFiumExt_Init();
  const input = malloc(bytes.length);
  api.pdfium.HEAPU8.set(bytes, input);
  const document = api.FPDF_LoadMemDocument(input, bytes.length, '');
  api.EPDF_SetEncryption(document, userPassword, 'the owner', mayOnlyPrint);
  const writer = api.PDFiumExt_OpenFileWriter();
  api.PDFiumExt_SaveAsCopy(document, writer);
  const length = api.PDFiumExt_GetFileWriterSize(writer);
  const output = malloc(length);
  api.PDFiumExt_GetFileWriterData(writer, output, length);
  return Buffer.from(api.pdfium.HEAPU8.subarray(output, output + length));
}

/** Needs a password to open. Takes the options of `textPdf`. */
export const passwordPdf = async (options) => encrypted(await textPdf(options), 'open sesame');

/** Encrypted, but opens without a password, as many government forms do. */
export const ownerPasswordPdf = async (options) => encrypted(await textPdf(options), '');

/** A download that broke off. */
export async function corruptPdf() {
  const whole = await textPdf({ pages: 3 });
  return whole.subarray(0, whole.length >> 1);
}

/** The first page of a PDF as raw greyscale pixels. */
export async function greyPage(pdf, { width, height }) {
  const png = await withSource(pdf, (source) =>
    source.withPage(0, (page) => page.picture({ width, height })),
  );
  return { data: await sharp(png).greyscale().raw().toBuffer(), width, height };
}

/** `lines` from the top, and in the middle a black square of `squareInches` if that is given. */
function linesPdf({ lines, size = LETTER, squareInches }) {
  return drawnPdf((pdf, font) => {
    const page = pdf.addPage(size);
    page.drawText(lines.join('\n'), { x: 60, y: size[1] - 80, font, size: 13, lineHeight: 21 });
    if (!squareInches) return;
    const side = squareInches * 72;
    page.drawSquare({ x: (size[0] - side) / 2, y: (size[1] - side) / 2, size: side });
  });
}

/**
 * A photo of a page of `lines`. `light(x, y)` is the paper's grey at those fractions of the frame,
 * and `ink` the grey of the text.
 */
export async function photo({
  lines = ['MEMBER 00042'],
  width = 1275,
  height = 1650,
  light = (_x, y) => 225 - 40 * y,
  ink = 30,
  format = 'jpeg',
} = {}) {
  const size = [LETTER[0], (LETTER[0] * height) / width];
  const { data } = await greyPage(await linesPdf({ lines, size }), { width, height });
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      data[at] = ink + ((light(x / width, y / height) - ink) * data[at]) / 255;
    }
  }
  return sharp(data, { raw: { width, height, channels: 1 } })
    .toFormat(format)
    .toBuffer();
}

/**
 * A Group 4 TIFF as a carrier delivers it. `pages` is a count, each page showing `lines`, or a list
 * of each page's own lines.
 */
export async function faxTiff({
  lines = ['Please confirm receipt.'],
  pages = 1,
  dpi = { x: 204, y: 196 },
  width = 1728,
  height = Math.round(11 * dpi.y),
  squareInches,
} = {}) {
  const size = [(width * 72) / dpi.x, (height * 72) / dpi.y];
  const written = [];
  for (const pageLines of Array.isArray(pages) ? pages : Array(pages).fill(lines)) {
    const pdf = await linesPdf({ lines: pageLines, size, squareInches });
    const box = { left: 0, top: 0, width, height };
    const pixels = await greyPage(pdf, box);
    const canvas = paste(blankCanvas(box), pixels, box);
    written.push({ width, height, dpi, strip: encodeG4(toBilevel({ canvas })) });
  }
  return writeDocument(written);
}

/** A PDF whose every page is one of these JPEGs, as a scanner makes it. */
export function scannedPdf(jpegs) {
  return drawnPdf(async (pdf) => {
    for (const jpeg of jpegs) {
      const image = await pdf.embedJpg(Uint8Array.from(jpeg));
      pdf.addPage(LETTER).drawImage(image, { width: LETTER[0], height: LETTER[1] });
    }
  });
}

/** Scanned pages that come to about `megabytes`: by default, just inside both limits of a fax. */
export async function largePdf({ pages = 50, megabytes = 19.8 } = {}) {
  const lines = Array(30).fill('The quick brown fox jumps over the lazy dog, again and again.');
  const scan = await photo({ lines, width: 1700, height: 2200 });
  // A decoder stops at the JPEG's end marker, so what follows only adds weight.
  const length = Math.max(scan.length, Math.floor((megabytes * 1024 * 1024) / pages));
  return scannedPdf(Array(pages).fill(Buffer.concat([scan], length)));
}
