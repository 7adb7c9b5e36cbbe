import { layOut, sharesRow } from '../ocr/layout.js';
import { DATE, name as readName } from './values.js';

const BAND_HEIGHT = 110;
const CLOCK = /\b\d{1,2}:\d\d(:\d\d)?( ?[AP]M)?( (UTC|GMT|[A-Z]{1,2}[SD]T))?/i;
const NOT_THE_NAME = new RegExp(
  String.raw`${DATE}|${CLOCK.source}|\bto:.*|\b(from|fax|page|p|pg|of)\b[.:]?|[+(]*\d[\d ()/.-]*|[|·•]`,
  'gi',
);

/**
 * Takes off the line that the sending machine prints along the top edge, whose date and number
 * are not the paper's. Gives the rest as `page`, and any name in the line as `stationName`.
 */
export function splitStationLine(page) {
  const clock = page.phrases.find(({ bottom, text }) => bottom < BAND_HEIGHT && CLOCK.test(text));
  if (!clock) return { page };

  const line = page.phrases.filter((phrase) => sharesRow(clock, phrase));
  const words = page.phrases.filter((phrase) => !line.includes(phrase)).flatMap((at) => at.words);
  const stationName = line
    .flatMap(({ text }) => text.replace(NOT_THE_NAME, '\n').split('\n'))
    .map((part) => readName(part.trim()))
    .find(Boolean);
  return { page: layOut(words, page), stationName };
}
