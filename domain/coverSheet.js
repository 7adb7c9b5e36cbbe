import escapeHtml from 'escape-html';
import { fitMessage, heightOf } from './coverText.js';

/** A Letter page in CSS pixels. */
export const COVER_SIZE = { width: 816, height: 1056 };

const MARGIN = 64;
const TEXT_WIDTH = COVER_SIZE.width - 2 * MARGIN;
const TITLE_HEIGHT = 104;
const FOOTNOTE_HEIGHT = 64;
const LABEL_WIDTH = 112;
const ROW_PADDING = 9;
const MESSAGE_GAP = 24;
const LINE_HEIGHT = 1.4;
const BODY_HEIGHT = COVER_SIZE.height - 2 * MARGIN - TITLE_HEIGHT - FOOTNOTE_HEIGHT - MESSAGE_GAP;
const ROW_FONT_SIZES = [20, 17, 14];
const MAX_ROWS_HEIGHT = 360;

const STYLE = `
  .sheet { box-sizing: border-box; height: ${COVER_SIZE.height}px; padding: ${MARGIN}px;
    display: flex; flex-direction: column; background: white; color: black;
    font-family: Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  .sheet > * { box-sizing: border-box; flex: none }
  .title { height: ${TITLE_HEIGHT}px; border-bottom: 6px solid; font-size: 68px; font-weight: bold }
  .row { display: flex; align-items: baseline; padding: ${ROW_PADDING}px 0 ${ROW_PADDING - 1}px;
    border-bottom: 1px solid }
  .label { flex: none; width: ${LABEL_WIDTH}px; font-weight: bold }
  .sheet > .message { flex: 1; min-height: 0; margin-top: ${MESSAGE_GAP}px;
    white-space: pre-wrap; unicode-bidi: plaintext }
  .footnote { height: ${FOOTNOTE_HEIGHT}px; padding-top: 12px; border-top: 1px solid;
    font-size: 14px }`;

/** XML can't hold control characters or half a surrogate pair, which pasted text may bring. */
function printable(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .trim();
}

function fitRows(rows) {
  const layouts = ROW_FONT_SIZES.map((fontSize) => {
    const box = { width: TEXT_WIDTH - LABEL_WIDTH, fontSize, lineHeight: LINE_HEIGHT };
    const heights = rows.map(({ value }) => heightOf(value, box) + 2 * ROW_PADDING);
    return { fontSize, height: heights.reduce((sum, height) => sum + height, 0) };
  });
  return layouts.find(({ height }) => height <= MAX_ROWS_HEIGHT) ?? layouts.at(-1);
}

const rowMarkup = ({ label, value }, fontSize) =>
  `<div class="row" style="font-size: ${fontSize}px">` +
  `<div class="label">${escapeHtml(label)}</div><div dir="auto">${escapeHtml(value)}</div></div>`;

/**
 * The cover sheet as one SVG page, which phones print and browsers draw. `rows` are
 * `{label, value}` pairs, and those with no value are left out.
 */
export function coverSheetSvg({ title, rows, message, footnote }) {
  const filledRows = rows
    .map(({ label, value }) => ({ label, value: printable(value).replace(/\s+/g, ' ') }))
    .filter(({ value }) => value);
  const table = fitRows(filledRows);
  const note = fitMessage(printable(message), {
    width: TEXT_WIDTH,
    height: BODY_HEIGHT - table.height,
    lineHeight: LINE_HEIGHT,
  });
  const noteStyle = `font-size: ${note.fontSize}px; word-break: ${note.breaksWords ? 'break-all' : 'normal'}`;
  const { width, height } = COVER_SIZE;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}">
    <foreignObject width="${width}" height="${height}">
      <div xmlns="http://www.w3.org/1999/xhtml" class="sheet">
        <style>${STYLE}</style>
        <div class="title">${escapeHtml(title)}</div>
        ${filledRows.map((row) => rowMarkup(row, table.fontSize)).join('')}
        <div class="message" style="${noteStyle}">${escapeHtml(note.text)}</div>
        <div class="footnote">${escapeHtml(footnote)}</div>
      </div>
    </foreignObject>
  </svg>`;
}
