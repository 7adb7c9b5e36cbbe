const JOINER = '\u200d';
// Intl.Segmenter would do, but the phone's engine lacks it and the app shares this module.
const CHARACTER = new RegExp(`\\p{RI}{2}|[^](?:[\\p{M}\\p{Emoji_Modifier}]|${JOINER}[^]?)*`, 'gu');

/**
 * Anyone can send a fax. This puts its text on one line, drops what can't be seen, and blunts the
 * bracket that opens a tag or a mention. It also breaks addresses ("pay[.]example"), since most
 * tools turn those into links whatever we escape.
 */
export function inertText(text) {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, (mark) => (mark === JOINER ? mark : ''))
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/<(?![\s\d=])/g, '‹')
    .replace(/:(?=\/\/)|(?<=\b(?:mailto|tel|sms)):(?=\S)/gi, '[:]')
    .replace(/(?<=\S)\.(?=\u200d*\p{L}[\p{L}\u200d])/gu, '[.]')
    .replace(/\b(\d{1,3}\.\d{1,3}\.\d{1,3})\.(?=\d{1,3}\b)/g, '$1[.]')
    .trim();
}

/** At most `limit` UTF-16 units, cut between whole characters and ending in "…" when cut. */
export function cutText(text, limit) {
  if (text.length <= limit) return text;
  let kept = '';
  for (const [character] of text.matchAll(CHARACTER)) {
    if (kept.length + character.length >= limit) break;
    kept += character;
  }
  return `${kept}…`;
}

/** A table may later be exported and opened in a spreadsheet, which would run a leading "=". */
export const withoutFormula = (text) => text.replace(/^(?=[=+\-@])/, "'");
