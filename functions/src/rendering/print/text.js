import { readFileSync } from 'node:fs';
import createBidi from 'bidi-js';
import { create as parseFont } from 'fontkit';
import { FONTS, pathOfFont } from '../fontFiles.js';

const bidi = createBidi();
const segmenter = new Intl.Segmenter('en');
const graphemes = (text) => [...segmenter.segment(text)].map(({ segment }) => segment);

// A font is opened only for text in its script: the East Asian ones are megabytes each.
const SCRIPT_FONTS = [
  [/\p{scx=Arabic}/u, FONTS.arabic],
  [/\p{scx=Bengali}/u, FONTS.bengali],
  [/\p{scx=Devanagari}/u, FONTS.devanagari],
  [/\p{scx=Kannada}/u, FONTS.kannada],
  [/\p{scx=Khmer}/u, FONTS.khmer],
  [/\p{scx=Malayalam}/u, FONTS.malayalam],
  [/\p{scx=Myanmar}/u, FONTS.myanmar],
  [/\p{scx=Tamil}/u, FONTS.tamil],
  [/\p{scx=Thai}/u, FONTS.thai],
  [/[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef]/u, FONTS.japanese],
  [/[\p{scx=Han}\p{scx=Bopomofo}]/u, FONTS.chinese],
  [/\p{scx=Hangul}/u, FONTS.korean],
];

const opened = new Map();

function openFont(file) {
  if (!opened.has(file)) {
    const bytes = readFileSync(pathOfFont(file));
    opened.set(file, { file, bytes, face: parseFont(bytes) });
  }
  return opened.get(file);
}

function fontFor(grapheme, isBold) {
  const needed = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  const covers = (file) =>
    needed.every((letter) => openFont(file).face.hasGlyphForCodePoint(letter.codePointAt(0)));
  const candidates = [
    isBold ? FONTS.interBold : FONTS.inter,
    ...SCRIPT_FONTS.filter(([script]) => script.test(grapheme)).map(([, file]) => file),
    FONTS.arimo,
  ];
  return openFont(candidates.find(covers) ?? FONTS.everything);
}

/** fontkit takes a run's direction from its script, which is wrong for digits and punctuation. */
function inShapingOrder({ letters, font, level }) {
  const isRightToLeft = level % 2 === 1;
  const shown = isRightToLeft ? letters.map((it) => bidi.getMirroredCharacter(it) ?? it) : letters;
  const willBeReversed = font.face.layout(shown.join('')).direction === 'rtl';
  return (willBeReversed === isRightToLeft ? shown : shown.toReversed()).join('');
}

/** Splits a line into runs of one font and one direction, from left to right. */
function runsOf(line, isBold) {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const [font, level] = [fontFor(segment, isBold), embedding.levels[index]];
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.letters.push(segment);
    else runs.push({ font, level, index, letters: [segment] });
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((a, b) => visualOrder.indexOf(a.index) - visualOrder.indexOf(b.index))
    .map((run) => ({ font: run.font, text: inShapingOrder(run) }));
}

// With `features`, PDFKit shapes a run whole instead of word by word.
const runOptions = () => ({ features: [], lineBreak: false, baseline: 'alphabetic' });

const selectFont = (pdf, { file, bytes }, size) => pdf.registerFont(file, bytes).font(file, size);

function measure(pdf, line, { size, isBold }) {
  const runs = runsOf(line, isBold).map((run) => ({
    ...run,
    width: selectFont(pdf, run.font, size).widthOfString(run.text, runOptions()),
  }));
  return { runs, size, width: runs.reduce((total, run) => total + run.width, 0) };
}

const SMALLEST_SCALE = 0.72;

/** Makes a line fit: first with smaller letters, then by cutting its end. */
function fit(pdf, line, { maxWidth = Infinity, ...style }) {
  const natural = measure(pdf, line, style);
  if (natural.width <= maxWidth) return natural;
  const scale = maxWidth / natural.width;
  const smaller = { ...style, size: style.size * Math.max(scale, SMALLEST_SCALE) };
  let fitted = measure(pdf, line, smaller);
  if (scale >= SMALLEST_SCALE) return fitted;

  const letters = graphemes(line);
  while (fitted.width > maxWidth && letters.length > 0) {
    letters.length = Math.floor((letters.length * maxWidth) / fitted.width);
    fitted = measure(pdf, `${letters.join('')}…`, smaller);
  }
  return fitted;
}

const tidy = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/**
 * Draws one line of text in any script on a PDFKit page, with its baseline at `y`, and gives its
 * width. `style` is `{ size, isBold, colour, maxWidth, align: 'left' | 'right' }`.
 */
export function drawLine(pdf, text, x, y, { colour = 'black', align = 'left', ...style }) {
  const { runs, size, width } = fit(pdf, tidy(text), style);
  let left = align === 'right' ? x - width : x;
  for (const run of runs) {
    selectFont(pdf, run.font, size).fillColor(colour).text(run.text, left, y, runOptions());
    left += run.width;
  }
  return width;
}
