import sharp from 'sharp';
import { pagePictures } from '../../../rendering/index.js';
import { cleanPage, findLetters } from './cleanPage.js';
import { layOut } from './layout.js';
import { imageOf, toPixels, toPng } from './pixels.js';
import { takeSecondLook } from './secondLook.js';
import { skewOf } from './skew.js';

const PAGE_WIDTH = 1700;
const FEWEST_LETTERS = 8;
const NOTICEABLE_SKEW = 0.25;
const LEGIBLE_SHARE = 0.45;
const SAMPLE_SIDE = 560;

const lengthOf = (words) => words.reduce((sum, word) => sum + word.text.length, 0);
const sureLength = (words) =>
  lengthOf(words.filter((word) => word.confidence > 75 && /\w{3}/.test(word.text)));
const isLegible = (words) => sureLength(words) >= LEGIBLE_SHARE * lengthOf(words);

/** Tesseract's boxes can swell to twice the height of the type, so we measure the letters. */
function fitToLetters(word, letters) {
  const holds = ({ left, top, width, height }) => {
    const [x, y] = [left + width / 2, top + height / 2];
    return x > word.left && x < word.right && y > word.top && y < word.bottom;
  };
  const own = letters.filter(holds);
  if (own.length === 0) return word;
  const ranked = (measure, share) =>
    own.map(measure).sort((a, b) => a - b)[Math.floor(share * (own.length - 1))];
  const baseline = ranked((letter) => letter.top + letter.height, 0.5);
  return { ...word, top: ranked((letter) => letter.top, 0.1), bottom: baseline };
}

function straightened(pixels) {
  const skew = skewOf(findLetters(pixels));
  if (Math.abs(skew) <= NOTICEABLE_SKEW) return pixels;
  return toPixels(imageOf(pixels).rotate(-skew, { background: 'white' }));
}

async function readAsItLies(engine, image) {
  const pixels = await straightened(await toPixels(image));
  const letters = cleanPage(pixels);
  const isBlank = letters.length < FEWEST_LETTERS;
  const words = isBlank ? [] : await engine.recognize(await toPng(imageOf(pixels)));
  return { pixels, letters, words: words.map((word) => fitToLetters(word, letters)) };
}

/** The square of the page that holds the most letters. */
function busiestSquare({ width, height }, letters) {
  const side = Math.min(SAMPLE_SIDE, width, height);
  let best = { count: -1 };
  for (let top = 0; top + side <= height; top += 100) {
    for (let left = 0; left + side <= width; left += 100) {
      const within = (value, from) => value >= from && value < from + side;
      const count = letters.filter((at) => within(at.left, left) && within(at.top, top)).length;
      if (count > best.count) best = { count, square: { left, top, width: side, height: side } };
    }
  }
  return best.square;
}

/** Reads a small sample each way up, and gives the turn that reads best. */
async function uprightTurn(engine, { pixels, letters }) {
  const sample = await toPng(imageOf(pixels).extract(busiestSquare(pixels, letters)));
  let best = { turn: 0, sure: 0 };
  for (const turn of [180, 0, 90, 270]) {
    const words = await engine.recognize(await toPng(sharp(sample).rotate(turn)));
    const sure = sureLength(words);
    if (sure > 20 && isLegible(words)) return turn;
    if (sure > best.sure) best = { turn, sure };
  }
  return best.turn;
}

async function readPage(engine, picture) {
  const asItLies = await readAsItLies(engine, sharp(picture));
  const turn = isLegible(asItLies.words) ? 0 : await uprightTurn(engine, asItLies);
  const { words, pixels } = turn
    ? await readAsItLies(engine, sharp(picture).rotate(turn))
    : asItLies;
  return layOut(await takeSecondLook(engine, pixels, words), pixels);
}

/** Gives each page of a stored fax as laid-out text, reading it only when it is asked for. */
export async function* readPages(engine, document) {
  const { pages = 1 } = await sharp(document).metadata();
  for (let pageIndex = 0; pageIndex < pages; pageIndex += 1) {
    const [picture] = await pagePictures(document, { width: PAGE_WIDTH, pageIndex });
    yield await readPage(engine, picture);
  }
}
