import { turned } from './boxes.js';

export const FAX_WIDTH = 1728;
export const FAX_DPI = { x: 204, y: 196 };
export const HEADER_ROWS = 56;

const WIDTH_INCHES = FAX_WIDTH / FAX_DPI.x;
const HEADER_INCHES = HEADER_ROWS / FAX_DPI.y;
const LETTER = { width: 8.5, length: 11 };
const LEGAL_LENGTH = 14;
// Many fax machines hang up on a page longer than a metre.
const MAX_LENGTH = 39;
const MIN_STRIP_WIDTH = 4;

/** A sheet keeps its own length, so that legal and A4 arrive as they are. */
function lengthOfPaper({ width, height }) {
  return height * Math.min(1, LETTER.width / width);
}

/** A picture gets the shortest sheet on which it stays readable. */
function lengthForPicture({ width, height }) {
  const tallness = height / width;
  return tallness < 1.55 ? LETTER.length : Math.max(LEGAL_LENGTH, tallness * MIN_STRIP_WIDTH);
}

/** A page that has been a fax keeps its dots: only its rows are repeated or merged. */
function placeFaxPage({ dots, width, height }, rotation) {
  const isFax = dots?.width === FAX_WIDTH && Math.abs(width - WIDTH_INCHES) < 0.3;
  if (!isFax || rotation % 180 || height > MAX_LENGTH) return null;
  const stretch = (height * FAX_DPI.y) / dots.height;
  const isWhole = Math.abs(stretch / Math.round(stretch) - 1) < 0.03;
  const rows = Math.ceil(dots.height * (isWhole ? Math.round(stretch) : stretch));
  return { rows, box: { left: 0, top: 0, width: FAX_WIDTH, height: rows, rotation } };
}

/**
 * Where a page goes on its sheet, below the header band. Gives the `rows` there and the page's
 * `box` in dots. `page.isSized` says that its width and height are inches and not only a shape.
 */
export function placePage(page, userRotation = 0) {
  const unscaled = page.isSized && placeFaxPage(page, userRotation);
  if (unscaled) return unscaled;

  const seen = turned(page, userRotation);
  const isTooWide = page.isSized ? seen.width > LETTER.width : page.isPaper;
  const rotation = (userRotation + (isTooWide && seen.width > seen.height ? 270 : 0)) % 360;
  const size = turned(page, rotation);

  const wanted = page.isSized ? lengthOfPaper(size) : lengthForPicture(size);
  const room = Math.min(Math.max(wanted, LETTER.length), MAX_LENGTH) - HEADER_INCHES;
  // A small page keeps its true size, unless it holds more detail than that would show.
  const largest = page.isSized ? Math.max(1, (page.dpi ?? 0) / FAX_DPI.x) : Infinity;
  const scale = Math.min(largest, WIDTH_INCHES / size.width, room / size.height);
  const rows = Math.round(room * FAX_DPI.y);
  const width = Math.max(1, Math.round(size.width * scale * FAX_DPI.x));
  const height = Math.min(rows, Math.max(1, Math.round(size.height * scale * FAX_DPI.y)));
  return { rows, box: { left: (FAX_WIDTH - width) >> 1, top: 0, width, height, rotation } };
}
