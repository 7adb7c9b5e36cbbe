import { listOf, oneLine, wholeWords } from './text.js';

const cues = (weight, wordings) => wordings.map((wording) => [wholeWords(wording), weight]);
const telling = (...list) => cues(2, listOf(...list));
const hinting = (...list) => cues(1, listOf(...list));

/** Words that belong to each kind of paper. Each counts once, however often it appears. */
const CUES = {
  referral: [
    ...telling`reason for (referral|consult\w*), refer(red|ring)? to:, (am|are) referring, (like|writing) to refer,
      please (see|evaluate|assess), (thank you for|appreciate your?) (seeing|evaluat\w+|accepting), evaluate and treat,
      referral (date|form|request|number|type|for|to|of), (this|urgent|new|patient) referral, visits (authorized|requested|approved),
      (for|your) (further )?(evaluation|assessment|opinion) and (\w+ )?(management|treatment|advice), being referred`,
    ...hinting`referral|refer, referring (provider|physician|doctor|office|dentist), referred (by|to), specialty|specialist,
      urgency|priority, dear (dr|doctor|colleague), for (consideration|evaluation|assessment|management) of, services? requested, please (schedule|contact the patient)`,
  ],
  medical_record: [
    ...telling`chief complaint, present illness|hpi, review of systems|ros, physical exam\w*, (reference|ref\.?|normal) (range|interval|values?),
      hospital course, past medical history|pmhx?, vital signs|vitals, impression, gross description, (final|discharge|operative) diagnos[ie]s,
      thank you for (referring|the referral|your referral), pleasure of seeing`,
    ...hinting`findings, assessment, subjective, specimen, collected, admitted|admission, discharged?, denies, biopsy,
      hemoglobin|platelets?|glucose|creatinine|cholesterol, [mn]?g/dl|mmol/l|m?iu/m?l, mmhg|bpm, (family|social) (history|hx), technique,
      comparison, unremarkable|within normal, vaccines?|immunizations?, follow.up, symptoms?, nkda, anesthesia, microscopic,
      presents? (with|for|today), radiolog\w+|patholog\w+, fracture|lesions?|effusion|edema`,
  ],
  prescription: [
    ...telling`sig, refills?, dispense|disp, dea, prescriber, substitution|daw, days'? supply, last (filled|fill)`,
    ...hinting`rx, prescription, pharmacy, ndc, tablets?|capsules?, by mouth, qty|quantity, \d+ ?(mg|mcg), medication|drug, directions`,
  ],
  invoice: [
    ...telling`invoice ?(number|no|#|date), (amount|balance|total|payment) due, bill(ed)? to, sub ?-?total, remit\w*,
      (checks?|cheques?) payable, unit (price|cost), net ?(10|15|30|45|60), pay this amount, past due, room (charges?|rate)|folio`,
    ...hinting`invoice, due date, total, (sales )?tax, qty|quantity, receipt, late (fee|charge), charges, previous balance,
      visa|mastercard|amex|american express|cash, thank you for your (business|order|payment|purchase), ship to, billing, tip|gratuity|cashier`,
  ],
  contract: [
    ...telling`this (\w+ ){0,3}(agreement|contract|lease|addendum), by and between, in witness whereof, governing law|governed by,
      entire agreement, parties (hereto |hereby )?agree, now.? therefore, promise to pay, earnest money, agreed and accepted|accepted and agreed`,
    ...hinting`whereas, effective date, shall, agrees? to, terminat\w+, indemnif\w+, landlord|lessor, tenant|lessee, the parties|either party,
      purchase price, terms and conditions, security deposit, hereinafter, binding`,
  ],
  legal: [
    ...telling`(superior|district|circuit|supreme|county|probate|bankruptcy|family|municipal) court|court of, plaintiffs?|petitioners?,
      defendants?|respondents?, (case|cause|docket|index|action) (no|number), you are (hereby )?(commanded|summoned|ordered|notified),
      (hereby|so) ordered, attorneys? (for|at law), certificate of service, please take notice, duly sworn, legal action|lawsuit,
      (firm|office) represents|our client, attorney.in.fact`,
    ...hinting`pursuant to, u\.?s\.?c|c\.?f\.?r, counsel, esq, hearing, judge|justice, subpoena, notary, statutes?, law (offices?|firm|group),
      rulemaking|regulations, testimony|testify, the court, damages`,
  ],
  other: [
    ...telling`fdic|ncua, (beginning|opening) balance, (ending|closing) balance, withdrawals?, net pay, gross pay, internal revenue, omb,
      this is not a bill, claim form, tax withheld, insured's, unsubscribe|to be removed|opt.out, limited time, checking|savings,
      authorize .{0,60}(release|disclose)`,
  ],
};

/** Signs that a paper is about a patient, whichever of the three medical kinds it is. */
const CLINICAL_CUES = hinting`patient, dob|date of birth, mrn|medical record, diagnos[ie]s|icd.?10, m\.?d|npi|physician, \d+.year.old`;
const CLINICAL = ['medical_record', 'referral', 'prescription'];

const MAX_CLINICAL_SCORE = 3;
const MAX_BODY_SCORE = 12;
const SURE_SCORE = 4;

const scoreOf = (text, list) =>
  list.reduce((sum, [pattern, weight]) => sum + (pattern.test(text) ? weight : 0), 0);

/** The category that a paper's title and wording point to, or "other" when neither is clear. */
export function categorize(pages, title) {
  const text = oneLine(pages.map((page) => page.text).join(' '));
  const clinical = Math.min(scoreOf(text, CLINICAL_CUES), MAX_CLINICAL_SCORE);
  const titleScore = title?.isProminent ? 9 : 3;

  const [best, next] = Object.entries(CUES)
    .map(([category, list]) => {
      const own =
        Math.min(scoreOf(text, list), MAX_BODY_SCORE) +
        (title?.category === category ? titleScore : 0);
      return { category, score: own + (own > 1 && CLINICAL.includes(category) ? clinical : 0) };
    })
    .sort((a, b) => b.score - a.score);

  if (best.score < SURE_SCORE) return 'other';
  if (best.score > next.score) return best.category;
  return [best, next].every(({ category }) => CLINICAL.includes(category))
    ? 'medical_record'
    : 'other';
}
