import { buffer } from 'node:stream/consumers';
import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import PDFDocument from 'pdfkit';
import { toBilevel } from '../bilevel/index.js';
import { fillBlankRows } from '../format/g4.js';
import { readDocument, writeDocument } from '../format/tiff.js';
import { FAX_DPI, FAX_WIDTH, HEADER_ROWS } from '../layout.js';
import { withSource } from '../sources/open.js';
import { drawLine } from './text.js';
import { toMinute } from './times.js';

const BAND = { left: 0, top: 0, width: FAX_WIDTH, height: HEADER_ROWS, rotation: 0 };

// In points.
const WIDTH = (FAX_WIDTH * 72) / FAX_DPI.x;
const HEIGHT = (HEADER_ROWS * 72) / FAX_DPI.y;
const MARGIN = 20;
const GAP = 14;
const BASELINE = 14;
const SIZE = 9;

function drawBands(pageCount, { sender, senderNumber, at, timeZone }) {
  const pdf = new PDFDocument({ autoFirstPage: false, font: null });
  const time = toMinute(at, timeZone);
  for (let page = 1; page <= pageCount; page++) {
    pdf.addPage({ size: [WIDTH, HEIGHT], margin: 0 });
    let right = WIDTH - MARGIN;
    for (const text of [`Page ${page} of ${pageCount}`, time, formatFaxNumber(senderNumber)]) {
      right -= GAP + drawLine(pdf, text, right, BASELINE, { size: SIZE, align: 'right' });
    }
    drawLine(pdf, sender, MARGIN, BASELINE, { size: SIZE, isBold: true, maxWidth: right - MARGIN });
  }
  pdf.end();
  return buffer(pdf);
}

const bitmapOf = async (band) => toBilevel(await band.draw(BAND, BAND));

/** 47 CFR 68.318(d) wants the date, the time, the sender and the sender's number on a fax. */
export async function stampHeader({ document, ...line }) {
  const pages = readDocument(document);
  return withSource(await drawBands(pages.length, line), async (bands) => {
    const stamped = [];
    for (const [index, page] of pages.entries()) {
      const band = await bands.withPage(index, bitmapOf);
      stamped.push({ ...page, strip: fillBlankRows(page.strip, band) });
    }
    return writeDocument(stamped);
  });
}
