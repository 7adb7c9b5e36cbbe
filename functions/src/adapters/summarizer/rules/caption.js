import { name as readName } from './values.js';

const MAX_LINES_ABOVE = 4;
const VERSUS = /^(vs?\.?|-?against-?)( |$)/i;

/** Finds a party in a court paper's caption: its name stands above its role, or just before it. */
export function captioned(roles) {
  const role = new RegExp(
    String.raw`(^\W*(?:name of )?|, )(${roles})(\(s\)|s)?[,.; )]*(vs?\.)?$`,
    'i',
  );
  const partyIn = (text) =>
    !/[:\d]/.test(text) && readName(text.replace(VERSUS, '').replace(/,? et al\b.*/i, ''));

  return (page) => {
    const line = page.phrases.find(({ text }) => role.test(text));
    if (!line) return undefined;
    const above = page.phrases
      .filter((phrase) => phrase.bottom < line.top && phrase.left < line.right)
      .slice(-MAX_LINES_ABOVE)
      .map(({ text }) => text);
    const ownSide = above.slice(
      Math.max(
        above.findLastIndex((text) => VERSUS.test(text)),
        0,
      ),
    );
    return [...ownSide, line.text.replace(role, '')].map(partyIn).findLast(Boolean);
  };
}
