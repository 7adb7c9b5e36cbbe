// Android prints with scripts off, so text can't be measured where it is laid out. It is fitted
// here instead, with widths that err on the wide side for Helvetica, Arial and Roboto.

// 12 px is 9 pt, the smallest type that survives a fax line well.
const MESSAGE_FONT_SIZES = [19, 17, 15, 14, 13, 12];

const EM_WIDTHS = [
  [/\p{Mn}/u, 0],
  [/[ !',.:;Ifijlrt|]/, 0.42],
  [/[%@MWmw]/, 1.02],
  [/[a-z\d]/, 0.64],
  [/[!-~]/, 0.84],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const OTHER_EM_WIDTH = 1.1;

const emWidthOf = (character) =>
  EM_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_EM_WIDTH;

/** Wraps as a browser does: at spaces, and inside a word only when it is wider than a line. */
function countLines(paragraph, lineEms) {
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(' ')) {
    const widths = [...word].map(emWidthOf);
    const wordEms = widths.reduce((sum, width) => sum + width, 0);
    if (used > 0 && used + wordEms > lineEms) [lines, used] = [lines + 1, 0];
    for (const width of widths) {
      if (used + width > lineEms) [lines, used] = [lines + 1, 0];
      used += width;
    }
    used += emWidthOf(' ');
  }
  return lines;
}

/** The most height that `text` can take in a box of this width. */
export function heightOf(text, { width, fontSize, lineHeight }) {
  const lines = text.split('\n').map((paragraph) => countLines(paragraph, width / fontSize));
  return lines.reduce((sum, count) => sum + count, 0) * fontSize * lineHeight;
}

/**
 * The message and the largest font size at which it fits the box. No word is ever dropped: when
 * there are too many lines, blank ones go first, and then the rest are joined with slashes.
 * If even that may not fit, words are broken so that every line is full.
 */
export function fitMessage(message, box) {
  const lines = message.split('\n').filter((line) => line.trim());
  const joined = lines.map((line) => line.trim()).join(' / ');
  const layouts = [message, lines.join('\n'), joined].flatMap((text) =>
    MESSAGE_FONT_SIZES.map((fontSize) => ({ text, fontSize })),
  );
  const fits = ({ text, fontSize }) => heightOf(text, { ...box, fontSize }) <= box.height;
  return layouts.find(fits) ?? { ...layouts.at(-1), breaksWords: true };
}
