import { MAX_SENDER_LENGTH } from '@faxwren/domain/triage.js';
import { NOTHING_READ } from '../nothingRead.js';
import { layOut } from '../ocr/layout.js';
import { categorize } from './category.js';
import { coverMessage, isCoverSheet } from './cover.js';
import { findFacts, keyFields } from './keyFields.js';
import { findSender } from './sender.js';
import { respell } from './spelling.js';
import { splitStationLine } from './stationLine.js';
import { writeSummary } from './summary.js';
import { shorten } from './text.js';
import { findTitle } from './title.js';

const PLENTY_OF_TEXT = 4000;
const PLENTY_OF_FACTS = 4;

const hasText = (page) =>
  page.phrases.some(({ text, confidence }) => confidence > 80 && /\w{3}/.test(text));

const respelled = (page) =>
  layOut(
    page.phrases.flatMap(({ words }) => words.map(respell)),
    page,
  );

function examine(scanned) {
  const split = scanned.map(respelled).map(splitStationLine);
  const readable = split.map(({ page }) => page).filter(hasText);
  if (readable.length === 0) return null;

  const cover = isCoverSheet(readable[0]) ? readable[0] : undefined;
  const isOnlyCover = Boolean(cover) && readable.length === 1;
  const pages = cover && !isOnlyCover ? readable.slice(1) : readable;
  const title = findTitle(pages[0]);
  const category = categorize(readable, title);
  // A cover fills in what the paper leaves out, and never overrules it.
  const onPaper = findFacts(category, pages);
  const facts = { ...onPaper, ...(cover && findFacts(category, [cover])), ...onPaper };
  return { cover, isOnlyCover, pages, title, category, facts, stationName: split[0].stationName };
}

/** True once another page, at seconds of OCR each, is unlikely to change the answer. */
export function saysEnough(scanned) {
  const fax = examine(scanned);
  if (!fax || fax.isOnlyCover) return false;
  const { category, facts, pages } = fax;
  const lacksItsSum = category === 'invoice' && !facts.total && !facts.amountDue;
  if (lacksItsSum) return false;
  if (category !== 'other' && Object.keys(facts).length >= PLENTY_OF_FACTS) return true;
  return pages.length >= 3 || pages.map((page) => page.text).join('').length > PLENTY_OF_TEXT;
}

/** The category, summary, sender and key fields of a fax, from its pages as OCR laid them out. */
export function describeFax(scanned) {
  const fax = examine(scanned);
  if (!fax) return NOTHING_READ;
  const { category, cover, facts, pages } = fax;
  const sender = findSender(fax);
  return {
    category,
    summary: writeSummary({ ...fax, message: cover && coverMessage.find([cover]) }),
    senderName: sender && shorten(sender, MAX_SENDER_LENGTH),
    fields: keyFields(facts, pages),
  };
}
