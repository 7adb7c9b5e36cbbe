import { imageOf, toPng } from './pixels.js';

const SURE = 80;
const MAX_WORDS = 16;
const BORDER = 14;
// Stretching a word moves the points at which the engine samples it, and so its mistakes.
const STRETCHES = [
  { across: 2, down: 1.6 },
  { across: 1.6, down: 1.8 },
];

const isFigure = ({ text }) => /\d.*\d/.test(text);
const isWorthIt = (word) => word.confidence < SURE && /\d|^\p{Lu}\p{L}{3}/u.test(word.text);

function pictureOf(pixels, word, { across, down }) {
  const reach = Math.round(0.35 * (word.bottom - word.top));
  const [left, top] = [Math.max(word.left - 3, 0), Math.max(word.top - reach, 0)];
  const width = Math.min(word.right + 3, pixels.width) - left;
  const height = Math.min(word.bottom + reach + 1, pixels.height) - top;
  const image = imageOf(pixels)
    .extract({ left, top, width, height })
    .resize(Math.round(width * across), Math.round(height * down), { fit: 'fill' })
    .blur(1.2)
    .extend({ top: BORDER, bottom: BORDER, left: BORDER, right: BORDER, background: 'white' });
  return toPng(image);
}

/** Keeps the most confident reading. Two that agree settle it, however unsure each was. */
async function reread(engine, pixels, word) {
  let best = word;
  for (const stretch of STRETCHES) {
    const [found, extra] = await engine.recognizeLine(await pictureOf(pixels, word, stretch));
    if (found?.text === best.text) return { ...best, confidence: Math.max(found.confidence, SURE) };
    const isSameWord = found && !extra && Math.abs(found.text.length - word.text.length) <= 1;
    if (isSameWord && found.confidence > best.confidence) {
      best = { ...word, text: found.text, confidence: found.confidence };
    }
    if (best.confidence >= SURE) break;
  }
  return best;
}

/** Reads doubtful figures and names again, each alone: one wrong digit spoils a dose or a sum. */
export async function takeSecondLook(engine, pixels, words) {
  const doubtful = words
    .filter(isWorthIt)
    .sort((a, b) => isFigure(b) - isFigure(a) || a.top - b.top)
    .slice(0, MAX_WORDS);
  const checked = [];
  for (const word of words) {
    checked.push(doubtful.includes(word) ? await reread(engine, pixels, word) : word);
  }
  return checked;
}
