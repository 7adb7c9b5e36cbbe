import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import PDFDocument from 'pdfkit';
import { pdfOfPages } from '../format/pdf.js';
import { readDocument } from '../format/tiff.js';
import { pagePictures } from '../pictures.js';
import { pagesInWords, resultInWords, verdictOn } from './receiptWords.js';
import { drawLine } from './text.js';
import { inUtc, toSecond } from './times.js';

// In points, on a Letter page.
const PAGE_WIDTH = 612;
const LEFT = 48;
const RIGHT = PAGE_WIDTH - LEFT;
const WIDTH = RIGHT - LEFT;
const TOP = 56;
const BOTTOM = 732;
const PICTURE = { width: 156, height: 202 };
const ROW_HEIGHT = 36;
const COLUMNS = { call: LEFT, started: LEFT + 36, ended: LEFT + 182, result: LEFT + 328 };

const COLOURS = {
  ink: '#181e25',
  muted: '#5b6570',
  rule: '#d9dde1',
  inset: '#f2f2f2',
  mint: '#7ddd7d',
};
const TONES = {
  good: { tint: '#e6f8e6', colour: '#1d6b2c', mark: 'M -7 0 L -2 5 L 7 -5' },
  bad: { tint: '#fdeaea', colour: '#b3261e', mark: 'M -5 -5 L 5 5 M 5 -5 L -5 5' },
  open: { tint: '#fff4dc', colour: '#7a5200', mark: 'M 0 -7 L 0 1 L 5 4' },
};
const LABEL = { size: 8, isBold: true, colour: COLOURS.muted };
const VALUE = { size: 12, isBold: true, colour: COLOURS.ink };
const BODY = { size: 9, colour: COLOURS.ink };
const NOTE = { size: 8, colour: COLOURS.muted };

const rule = (pdf, y) => pdf.moveTo(LEFT, y).lineTo(RIGHT, y).lineWidth(0.5).stroke(COLOURS.rule);

function drawMasthead(pdf) {
  pdf.rect(0, 0, PAGE_WIDTH, 76).fill(COLOURS.ink);
  drawLine(pdf, 'Faxwren', LEFT, 48, { size: 22, isBold: true, colour: COLOURS.mint });
  drawLine(pdf, 'Transmission receipt', RIGHT, 46, { size: 12, colour: 'white', align: 'right' });
}

function drawVerdict(pdf, fax, y) {
  const { tone, title, detail } = verdictOn(fax);
  const { tint, colour, mark } = TONES[tone];
  pdf.roundedRect(LEFT, y, WIDTH, 68, 14).fill(tint);
  pdf.save().translate(LEFT + 36, y + 34);
  pdf.circle(0, 0, 18).fill(colour);
  pdf.path(mark).lineWidth(2.5).lineCap('round').lineJoin('round').stroke('white').restore();
  drawLine(pdf, title, LEFT + 68, y + 31, { size: 17, isBold: true, colour });
  drawLine(pdf, detail, LEFT + 68, y + 49, { ...BODY, size: 10, maxWidth: WIDTH - 84 });
}

function drawFacts(pdf, { fax, timeZone }, top) {
  const moment = (label, at) => at && [label, toSecond(at, timeZone), inUtc(at)];
  const facts = [
    ['TO', formatFaxNumber(fax.remoteNumber), fax.remoteName || fax.coverSheet?.toName],
    ['FROM', formatFaxNumber(fax.localNumber), fax.coverSheet?.fromName],
    moment('SUBMITTED', fax.createdAt),
    moment(fax.status === 'delivered' ? 'DELIVERED' : 'ENDED', fax.completedAt),
    ['LENGTH', pagesInWords(fax.pageCount), fax.coverSheet && 'Cover sheet included'],
  ].filter(Boolean);

  const x = LEFT + 76;
  const maxWidth = RIGHT - PICTURE.width - 20 - x;
  facts.forEach(([label, value, note], index) => {
    const y = top + 12 + index * 44;
    drawLine(pdf, label, LEFT, y, LABEL);
    drawLine(pdf, value, x, y, { ...VALUE, maxWidth });
    if (note) drawLine(pdf, note, x, y + 15, { ...NOTE, size: 10, maxWidth });
  });
}

function drawFirstPage(pdf, picture, top) {
  const { width, height } = PICTURE;
  const left = RIGHT - width;
  pdf.image(picture, left + 4, top + 4, { fit: [width - 8, height - 8], align: 'center' });
  pdf.roundedRect(left, top, width, height, 6).lineWidth(1).stroke(COLOURS.rule);
  drawLine(pdf, 'Page 1', RIGHT, top + height + 13, { ...NOTE, align: 'right' });
}

function drawFingerprint(pdf, pages, y) {
  const digest = createHash('sha256').update(pdfOfPages(pages)).digest('hex');
  const note = "A copy of this fax's PDF is unaltered if it has the same SHA-256.";
  pdf.roundedRect(LEFT, y, WIDTH, 66, 12).fill(COLOURS.inset);
  drawLine(pdf, 'DOCUMENT SHA-256', LEFT + 16, y + 20, LABEL);
  drawLine(pdf, digest, LEFT + 16, y + 37, { ...BODY, size: 11, maxWidth: WIDTH - 32 });
  drawLine(pdf, note, LEFT + 16, y + 52, NOTE);
}

function drawCallHeadings(pdf, y) {
  for (const [name, x] of Object.entries(COLUMNS)) drawLine(pdf, name.toUpperCase(), x, y, LABEL);
  drawLine(pdf, 'PAGES', RIGHT, y, { ...LABEL, align: 'right' });
  rule(pdf, y + 8);
  return y + 8;
}

function drawCall(pdf, attempt, { number, fax, timeZone }, y) {
  const cell = (x, text, note) => {
    drawLine(pdf, text, x, y + 16, { ...BODY, maxWidth: 140 });
    if (note) drawLine(pdf, note, x, y + 28, NOTE);
  };
  const { startedAt, endedAt, resultCode, pagesSent, transmission } = attempt;
  cell(COLUMNS.call, String(number), transmission > 1 && 'Retry');
  cell(COLUMNS.started, toSecond(startedAt, timeZone), inUtc(startedAt));
  if (endedAt) cell(COLUMNS.ended, toSecond(endedAt, timeZone), inUtc(endedAt));
  cell(COLUMNS.result, resultInWords(resultCode), resultCode);
  drawLine(pdf, `${pagesSent} of ${fax.pageCount}`, RIGHT, y + 16, { ...BODY, align: 'right' });
  rule(pdf, y + ROW_HEIGHT);
}

function drawCalls(pdf, { fax, attempts, timeZone }, top) {
  let y = drawCallHeadings(pdf, top);
  if (attempts.length === 0) drawLine(pdf, 'No call was made.', LEFT, y + 18, BODY);
  for (const [index, attempt] of attempts.toSorted((a, b) => a.startedAt - b.startedAt).entries()) {
    if (y + ROW_HEIGHT > BOTTOM) y = drawCallHeadings(pdf.addPage(), TOP);
    drawCall(pdf, attempt, { number: index + 1, fax, timeZone }, y);
    y += ROW_HEIGHT;
  }
}

function drawFooters(pdf, fax) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    drawLine(pdf, `Fax ID ${fax.id}`, LEFT, BOTTOM + 26, { ...NOTE, maxWidth: WIDTH - 100 });
    const place = `Receipt page ${index + 1} of ${count}`;
    drawLine(pdf, place, RIGHT, BOTTOM + 26, { ...NOTE, align: 'right' });
  }
}

export async function receiptPdf({ document, ...record }) {
  const [picture] = await pagePictures({ bytes: document, width: 4 * PICTURE.width, pageIndex: 0 });
  const pdf = new PDFDocument({
    size: 'LETTER',
    margin: 0,
    font: null,
    lang: 'en-US',
    bufferPages: true,
    info: { Title: 'Fax transmission receipt', Creator: 'Faxwren' },
  });
  drawMasthead(pdf);
  drawVerdict(pdf, record.fax, 100);
  drawFacts(pdf, record, 192);
  drawFirstPage(pdf, picture, 192);
  drawFingerprint(pdf, readDocument(document), 424);
  drawCalls(pdf, record, 522);
  drawFooters(pdf, record.fax);
  pdf.end();
  return buffer(pdf);
}
