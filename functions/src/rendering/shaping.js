import { readFileSync } from 'node:fs';
import createBidi from 'bidi-js';
import { create as parseFont } from 'fontkit';
import { FONTS, pathOfFont } from './fontFiles.js';

const bidi = createBidi();
const segmenter = new Intl.Segmenter('en');
export const graphemes = (text) => [...segmenter.segment(text)].map(({ segment }) => segment);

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

export function openFont(file) {
  if (!opened.has(file)) {
    const bytes = readFileSync(pathOfFont(file));
    opened.set(file, { file, bytes, face: parseFont(bytes) });
  }
  return opened.get(file);
}

/** The `preferred` font if it has the letter, and else the best that does. */
export function fontFor(grapheme, preferred) {
  const needed = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')];
  const covers = (file) =>
    needed.every((letter) => openFont(file).face.hasGlyphForCodePoint(letter.codePointAt(0)));
  const candidates = [
    preferred,
    ...SCRIPT_FONTS.filter(([script]) => script.test(grapheme)).map(([, file]) => file),
    FONTS.arimo,
    FONTS.inter,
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
export function runsOf(line, preferred) {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const [font, level] = [fontFor(segment, preferred), embedding.levels[index]];
    const last = runs.at(-1);
    if (last?.font === font && last.level === level) last.letters.push(segment);
    else runs.push({ font, level, index, letters: [segment] });
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((a, b) => visualOrder.indexOf(a.index) - visualOrder.indexOf(b.index))
    .map((run) => ({ font: run.font, text: inShapingOrder(run) }));
}

export const tidy = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
