import { FONTS } from '../fontFiles.js';
import { graphemes, runsOf, tidy } from '../shaping.js';

// With `features`, PDFKit shapes a run whole instead of word by word.
const runOptions = () => ({ features: [], lineBreak: false, baseline: 'alphabetic' });

const selectFont = (pdf, { file, bytes }, size) => pdf.registerFont(file, bytes).font(file, size);

function measure(pdf, line, { size, isBold }) {
  const runs = runsOf(line, isBold ? FONTS.interBold : FONTS.inter).map((run) => ({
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
