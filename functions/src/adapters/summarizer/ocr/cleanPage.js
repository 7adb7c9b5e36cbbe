import { findMarks, INK_BELOW } from './marks.js';

// Sizes are in pixels at 200 dpi, where body text is about 20 high.
const [INK, PAPER] = [0, 255];
const DUST_AREA = 2;
const RULE_LENGTH = 45;
const CELL = 4;

const isFrame = ({ width, height }) =>
  width > 160 || height > 140 || (height > RULE_LENGTH && width < 6);
const isBanner = ({ area, width, height }) => height > 30 && area > 0.7 * width * height;
const isDarkTint = ({ runs, width, height }) => height > 34 && runs.length > 0.07 * width * height;
const isLetter = (mark) => mark.height >= 8 && mark.area >= 20 && !isFrame(mark);
const isSliver = ({ width, height }) => (height < 5 && width > 34) || (width < 3 && height > 30);

const encloses = (outer, inner) =>
  inner.left > outer.left &&
  inner.top > outer.top &&
  inner.left + inner.width < outer.left + outer.width &&
  inner.top + inner.height < outer.top + outer.height;

const paint = (page, { y, start, end }, shade) =>
  page.data.fill(shade, y * page.width + start, y * page.width + end);

/** Also takes the grey fringe that scaling leaves around ink. */
function erase(page, runs) {
  for (const run of runs) {
    paint(page, run, PAPER);
    const [from, to] = [Math.max(run.start - 1, 0), Math.min(run.end + 1, page.width)];
    for (let y = Math.max(run.y - 1, 0); y <= Math.min(run.y + 1, page.height - 1); y += 1) {
      for (let at = y * page.width + from; at < y * page.width + to; at += 1) {
        if (page.data[at] >= INK_BELOW) page.data[at] = PAPER;
      }
    }
  }
}

/** Turns white letters on a black bar into black letters on paper. */
function invertBanner(page, banner, marks) {
  erase(page, banner.runs);
  banner.runs.forEach(({ y, end }, at) => {
    const next = banner.runs[at + 1];
    if (next?.y === y && next.start - end < 2 * RULE_LENGTH) {
      paint(page, { y, start: end, end: next.start }, INK);
    }
  });
  const holesInLetters = marks.filter((mark) => encloses(banner, mark));
  holesInLetters.forEach((hole) => erase(page, hole.runs));
}

/** Takes out the long strokes of a table or an underline, and leaves letters that touch them. */
function eraseRules(page, { runs, left, width }) {
  const uprights = [];
  const growing = new Array(width);
  for (const { y, start, end } of runs) {
    for (let x = start; x < end; x += 1) {
      const stroke = growing[x - left];
      if (stroke?.bottom !== y) growing[x - left] = { x, top: y, bottom: y + 1 };
      else if ((stroke.bottom += 1) - stroke.top === RULE_LENGTH) uprights.push(stroke);
    }
  }
  const levels = runs.filter((run) => run.end - run.start >= RULE_LENGTH);
  erase(page, levels);
  for (const { x, top, bottom } of uprights) {
    for (let y = top; y < bottom; y += 1) erase(page, [{ y, start: x, end: x + 1 }]);
  }
}

/** Says whether a mark sits where punctuation would: just beside or over a letter. */
function punctuationTest({ width, height }, letters) {
  const columns = Math.ceil(width / CELL);
  const cells = new Uint8Array(columns * Math.ceil(height / CELL));
  const cellAt = (x, y) => Math.floor(y / CELL) * columns + Math.floor(Math.max(x, 0) / CELL);
  for (const letter of letters) {
    const [right, reach] = [letter.left + letter.width, Math.max(letter.height, 16)];
    const [from, to] = [letter.top - 0.4 * reach, letter.top + letter.height + 3];
    for (let y = Math.max(from, 0); y <= to; y += CELL / 2) {
      cells.fill(1, cellAt(letter.left - 0.6 * reach, y), cellAt(right + reach, y) + 1);
    }
  }
  return (mark) => cells[cellAt(mark.left + mark.width / 2, mark.top + mark.height / 2)] === 1;
}

export const findLetters = (page) => findMarks(page).filter(isLetter);

/**
 * Leaves only the writing on a grey page, in place: OCR reads tints, specks and rules as letters,
 * and loses the words beside them. Gives the marks that are the size of letters.
 */
export function cleanPage(page) {
  const marks = findMarks(page);
  for (const frame of marks.filter(isFrame)) {
    if (isDarkTint(frame)) erase(page, frame.runs);
    else if (isBanner(frame)) invertBanner(page, frame, marks);
    else eraseRules(page, frame);
  }

  const remaining = findMarks(page);
  const letters = remaining.filter((mark) => isLetter(mark) && !isSliver(mark));
  const mayBePunctuation = punctuationTest(page, letters);
  const isSpeck = (mark) =>
    !isLetter(mark) && !isFrame(mark) && (mark.area <= DUST_AREA || !mayBePunctuation(mark));
  for (const mark of remaining) if (isSpeck(mark) || isSliver(mark)) erase(page, mark.runs);
  return letters;
}
