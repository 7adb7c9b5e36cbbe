import { field, KINDS } from './fieldKinds.js';
import { listOf, oneLine, wholeWords } from './text.js';
import { findTitle } from './title.js';

const MAX_COVER_LENGTH = 1800;
const COVER_HEADING =
  /^\W*((confidential|secure|medical) )?(fax|facsimile|telecopy)( (cover|transmi\w+|message))?( ?(sheet|page|letter|form))?\W*$|\bcover (sheet|page)$/i;
const COVER_SIGNS =
  listOf`to, from, pages, (incl\w+\.?|with|plus) (this )?cover, intended recipient|in error,
  please (reply|recycle|comment)`.map(wholeWords);

export function isCoverSheet(page) {
  if (page.text.length > MAX_COVER_LENGTH) return false;
  const text = oneLine(page.text);
  const signs = COVER_SIGNS.filter((sign) => sign.test(text)).length;
  const isHeaded = page.phrases.some(({ text }) => COVER_HEADING.test(text) && !text.endsWith(':'));
  return isHeaded ? signs >= 2 : signs >= 4 && !findTitle(page)?.isProminent;
}

export const coverMessage = field('Message', KINDS.words, listOf`message|comments?|notes?|remarks`);
