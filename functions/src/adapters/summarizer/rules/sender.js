import { isNextLine, nextLine, sharesRow } from '../ocr/layout.js';
import { casedProse, field, KINDS, lines } from './fieldKinds.js';
import { anyOf, essenceOf, listOf, wordCount } from './text.js';
import { bodySize, DIVIDER, findTitle, headlinesOf } from './title.js';
import { CREDENTIALS, name as readName, person as readPerson, PERSON, STREET } from './values.js';

const LETTERHEAD_DEPTH = 0.2;
const CONVINCING_SCORE = 2;

const ORGANIZATION = anyOf`inc, llc, llp, pllc, ltd, corp, corporation, company, co\., p\.c\., group, associates,
  partners, hospital, clinic, center, centre, health, healthcare, medicine, practice, physicians, pharmacy, drugs?,
  laborator(y|ies), labs?, diagnostics, imaging, \w+ology, pediatrics, orthop\w+, dental, dentistry, therapy, care,
  bank, banking, credit union, insurance, mutual, financial, mortgage, title, escrow, realty, properties, management,
  law, attorneys, court, department, agency, administration, bureau, office of, county, city of, university, college,
  school, institute, association, foundation, services?, solutions, systems, supply, supplies, industries,
  consulting, construction, electric, energy, utilities, wireless, communications, investments, hotel, inn, market, store`;
const NOT_A_NAME = anyOf`fax, facsimile, confidential, urgent(?! care), draft, sample, example, test, welcome, attention,
  important, thank, please, dear, original, paid, approved, your?, our, this, rx`;
const RECIPIENT_LABEL =
  /^(((bill|billed|ship|sold|deliver|refer|referred) )?to|attn|attention|customer|client|insured)\b:?$|\bname\b[^:]*$/i;
const CONTACT_DETAILS = new RegExp(
  String.raw`${STREET}|p\.?o\.? box|\b[a-z]{2},? \d{5}\b|\d{3}\W{1,2}\d{3}\W\d{4}|www\.`,
  'i',
);
const QUALIFIED = new RegExp(CREDENTIALS);

const hasContactDetails = (line) => Boolean(line) && CONTACT_DETAILS.test(line.text);

const namedSender = field('From', KINDS.name, listOf`from|sender|sent by`);
const payee = field(
  'Payee',
  KINDS.name,
  listOf`(bill |billed )?from|vendor|supplier, (make )?(all )?(checks? )?payable to|(please )?remit( payment)? to`,
  casedProse`payable to:? ((?:\p{Lu}[\p{L}&'-]* ?){1,6})`,
);
const signer = field(
  'Signer',
  KINDS.name,
  lines`^(?:Sincerely|(?:\w+ )?[Rr]egards|Respectfully|(?:Very truly y|Y)ours)[\w ]*,?\s+(?:/s/ )?(${PERSON}.*)`,
);

/** "Mercy Hospital" above "of Dover" is one name. */
function withSecondLine(headline, below) {
  const continues =
    /^(of|and|&|for) /i.test(below?.text) || / (of|and|&|for)$/i.test(headline.text);
  return below && continues ? `${headline.text} ${below.text}` : headline.text;
}

/** The name at the head of a page: large, like an organization's, and above an address. */
function letterhead(page, title) {
  const body = bodySize(page);
  const firstTop = page.phrases[0]?.top;
  const isAddressee = (headline) =>
    page.phrases.some(
      (label) =>
        (RECIPIENT_LABEL.test(label.text) && isNextLine(label, headline)) ||
        (/^(?!from).*:$/i.test(label.text) &&
          sharesRow(label, headline) &&
          label.left < headline.left),
    );

  const candidates = headlinesOf(page).flatMap((headline) => {
    const depth = (headline.top - firstTop) / page.height;
    const below = nextLine(page, headline.last);
    const name = readName(withSecondLine(headline, below).replace(/^in the /i, ''));
    if (!name || depth > LETTERHEAD_DEPTH || headline.confidence < 60) return [];
    const isTitle =
      title && essenceOf(headline.text.split(DIVIDER)[0]).includes(essenceOf(title.text));
    const isDetail =
      /:|\p{Ll} \p{Ll}{4}/u.test(headline.text) ||
      CONTACT_DETAILS.test(headline.text.slice(0, name.length + 7));
    if (isTitle || isDetail || NOT_A_NAME.test(name) || isAddressee(headline)) return [];

    const isKnownForm = wordCount(name) > 1 && (ORGANIZATION.test(name) || QUALIFIED.test(name));
    const isDisplayType = headline.size > 1.35 * body && headline.confidence > 85;
    const score =
      Math.min(headline.size / body, 1.8) +
      (isKnownForm ? 1.6 : 0) +
      // Once the title is known, other display type at the top can only be a name.
      (title && isDisplayType ? 0.7 : 0) +
      ([below, below && nextLine(page, below)].some(hasContactDetails) ? 1.1 : 0) -
      4 * depth;
    return { name, score };
  });
  const [best] = candidates.sort((a, b) => b.score - a.score);
  return best?.score >= CONVINCING_SCORE ? best.name : undefined;
}

/** The person whose name and address stand under the letterhead, as for a window envelope. */
export function findAddressee(page) {
  const sender = letterhead(page, findTitle(page));
  if (!sender) return undefined;
  return page.phrases
    .filter((line) => line.top < page.height / 3 && !ORGANIZATION.test(line.text))
    .filter((line) => /^(\d+ \w+ \w|p\.?o\.? box)/i.test(nextLine(page, line)?.text))
    .filter(({ text }) => essenceOf(readPerson(text) ?? '') === essenceOf(text))
    .map(({ text }) => readPerson(text))
    .find((name) => name && !essenceOf(sender).includes(essenceOf(name)));
}

/** A name over an address further down, as at the foot of a form. */
function signatureBlock(page) {
  const line = page.phrases.findLast(
    (phrase) =>
      phrase.top > page.height / 2 &&
      (ORGANIZATION.test(phrase.text) || QUALIFIED.test(phrase.text)) &&
      hasContactDetails(nextLine(page, phrase)) &&
      readName(phrase.text),
  );
  return line && readName(line.text);
}

/** Who sent a fax: as its cover says, else by its letterhead, else whoever wrote or signed it. */
export function findSender({ cover, pages, title, facts, stationName }) {
  return (
    (cover && (letterhead(cover) ?? namedSender.find([cover]))) ??
    letterhead(pages[0], title) ??
    namedSender.find(pages) ??
    payee.find(pages) ??
    facts.referredBy ??
    facts.prescriber ??
    facts.provider ??
    facts.court ??
    facts.agency ??
    signer.find(pages) ??
    stationName ??
    signatureBlock(pages.at(-1)) ??
    null
  );
}
