import { FONTS } from '../fontFiles.js';
import { graphemes, runsOf, tidy } from '../shaping.js';

// Sets text in any script as PDF path operators, which need no font in the file. Lengths are in
// ems until they are placed.

const LINE_HEIGHT = 1.15;
const BASELINE = 0.9;
const MARGIN_POINTS = 2;
const SHRINK = 0.93;
const OPERATORS = { moveTo: 'm', lineTo: 'l', bezierCurveTo: 'c', closePath: 'h' };

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

export const operation = (numbers, operator) =>
  [...numbers.map((number) => Number(number.toFixed(6))), operator].join(' ');

function outlineOf({ commands }) {
  const operations = commands.map(({ command, args }, at) => {
    if (command !== 'quadraticCurveTo') return operation(args, OPERATORS[command]);
    const towardsControl = (point) => point.map((value, axis) => (value + 2 * args[axis]) / 3);
    const [from, to] = [commands[at - 1].args.slice(-2), args.slice(2)];
    return operation([...towardsControl(from), ...towardsControl(to), ...to], 'c');
  });
  return operations.join(' ');
}

function shape(line) {
  const placed = [];
  let width = 0;
  for (const { font, text } of runsOf(line, FONTS.arimo)) {
    const { glyphs, positions } = font.face.layout(text);
    const scale = 1 / font.face.unitsPerEm;
    positions.forEach(({ xOffset, yOffset, xAdvance }, at) => {
      placed.push({ glyph: glyphs[at], scale, x: width + xOffset * scale, y: yOffset * scale });
      width += xAdvance * scale;
    });
  }
  return { placed, width };
}

const draw = ({ placed }, left, baseline, size) =>
  placed.map(({ glyph, scale, x, y }) => {
    const matrix = [scale * size, 0, 0, scale * size, left + x * size, baseline + y * size];
    return `q ${operation(matrix, 'cm')} ${outlineOf(glyph.path)} f Q`;
  });

const wordsOf = (paragraph) =>
  [...wordSegmenter.segment(tidy(paragraph))].map(({ segment }) => segment);

function wrap(words, room) {
  const lines = [{ text: '', width: 0 }];
  for (const { text, width } of words) {
    const line = lines.at(-1);
    if (text !== ' ' && line.text && line.width + width > room) lines.push({ text, width });
    else Object.assign(line, { text: line.text + text, width: line.width + width });
  }
  return lines;
}

/** The lines of the text, at the largest size up to the wanted one at which all of it shows. */
function fit(text, { width, height, size: wanted, isMultiline }) {
  const pieces = isMultiline ? text.split(/\r\n?|\n/).map(wordsOf) : [[tidy(text)]];
  const paragraphs = pieces.map((words) =>
    words.map((it) => ({ text: it, width: shape(it).width })),
  );
  const widest = Math.max(...paragraphs.flat().map((word) => word.width));
  const room = Math.max(1, width - 2 * MARGIN_POINTS);
  for (let size = Math.min(wanted, room / widest); ; size *= SHRINK) {
    const lines = paragraphs.flatMap((words) => wrap(words, room / size));
    if (lines.length * LINE_HEIGHT * size <= Math.max(1, height)) return { lines, size };
  }
}

/**
 * `box` has a `width`, `height` and font `size` in points. `alignment` is 0, 1 or 2 for left, middle
 * or right, and `cells` is the number of boxes in a field that has one for each letter.
 */
export function typeset(text, box) {
  const { width, height, alignment, isMultiline, cells } = box;
  const { lines, size } = fit(text, box);
  const above = (height - lines.length * LINE_HEIGHT * size) / 2;
  const top = height - (isMultiline ? Math.min(MARGIN_POINTS, above) : above);
  const baselineOf = (line) => top - (BASELINE + line * LINE_HEIGHT) * size;
  const letters = graphemes(tidy(text));

  const inCell = (letter, at) =>
    draw(letter, ((at + 0.5) * width) / cells - (letter.width * size) / 2, baselineOf(0), size);
  const onLine = (line, at) => {
    const spare = width - 2 * MARGIN_POINTS - line.width * size;
    return draw(line, MARGIN_POINTS + (spare * alignment) / 2, baselineOf(at), size);
  };
  const drawn =
    letters.length <= cells
      ? letters.map(shape).flatMap(inCell)
      : lines.map((line) => shape(line.text.trim())).flatMap(onLine);
  return drawn.join('\n');
}
