import { captioned } from './caption.js';
import { casedProse, field, KINDS, lines, NUMBER, prose } from './fieldKinds.js';
import { listOf } from './text.js';
import { DATE, MONEY, PERSON, TIME } from './values.js';

const { date, identifier, moment, money, name, person, words } = KINDS;
const { raw } = String;
const PARTY_WORD = raw`(?:(?:\p{Lu}\.)+|(?:Inc|Ltd|Corp|Co|Dr|St|INC)\.|\p{Lu}[\p{L}\d'&-]*)`;
const PARTY = raw`${PARTY_WORD}(?: (?:(?:of|the|&|de) )*${PARTY_WORD}){0,7}(?:, (?:Inc\.?|INC\.?|LLC|LLP|PLLC|Ltd\.?|L\.?P\.?|P\.?C\.?|N\.A\.))?`;
const BETWEEN = '(?:[Bb]etween|BETWEEN|among|(?:into|made) by(?! and)):? (?:the )?';
const MOMENT = `${DATE}(?:,? (?:at )?${TIME})?`;

const plainDate = field('Date', date, ['date']);
/** A notice sets a hearing out as "Date:" over "Time:". */
const dateOverTime = (page) => /^date:.*\ntime:/im.test(page.text) && plainDate.find([page]);

export const CONTRACT = {
  firstParty: field(
    'Party',
    name,
    casedProse`${BETWEEN}(?!Part)(${PARTY})`,
    listOf`(seller|landlord|lessor|employer|licensor|lender|owner|vendor|provider|company|disclosing party|first party|party [a1])s?( name)?`,
    casedProse`The (?:Lender|Seller|Landlord) is (${PARTY})`,
  ),
  secondParty: field(
    'Other party',
    name,
    casedProse`${BETWEEN}.{3,320}?[)"][,; -]+(?:and|AND)[: -]+(?:the )?(${PARTY})`,
    casedProse`${BETWEEN}.{3,220}? (?:and|AND):? (?:the )?(${PARTY})`,
    listOf`(buyer|purchaser|tenant|lessee|employee|licensee|borrower|client|customer|contractor|receiving party|second party|party [b2])s?( name)?`,
  ),
  effectiveDate: field(
    'Effective date',
    date,
    listOf`effective( date| as of)?, (agreement|contract) date, date of (agreement|contract)`,
    prose`\b(?:effective|made|entered|dated|executed)\b[^.]{0,60}?(${DATE})`,
    listOf`(start|commencement) date`,
  ),
  endDate: field(
    'End date',
    date,
    listOf`(end|expiration|expiry|termination) date, lease end`,
    prose`\b(?:end(?:s|ing)?|expires?|terminates?|until|through) (?:on )?(${DATE})`,
  ),
  price: field(
    'Price',
    money,
    listOf`(total )?(purchase|sales?|contract) (price|amount|sum), (total |annual |monthly )?fee`,
    prose`\b(?:purchase price|sales? price|(?<!late )fee|sum|compensation|promise to pay)\b[^.$]{0,70}(?:U\.S\. )?(?=\$)(${MONEY})`,
  ),
  salary: field('Salary', money, prose`\bsalary\b[^.$]{0,40}(?=\$)(${MONEY})`),
  rent: field(
    'Rent',
    money,
    listOf`(monthly |base )?rent`,
    prose`\brent\b[^.$]{0,60}(?=\$)(${MONEY})`,
    prose`\brent\b[^$]{0,80}(?=\$)(${MONEY}) (?:per|a|each) month`,
  ),
  deposit: field(
    'Deposit',
    money,
    listOf`(security |earnest money )?deposit, earnest money`,
    prose`\b(?:deposit|earnest money)\b[^.$]{0,60}(?=\$)(${MONEY})`,
  ),
  contractNumber: field('Contract number', identifier, listOf`(contract|agreement)${NUMBER}`),
};

export const LEGAL = {
  caseNumber: field(
    'Case number',
    identifier,
    listOf`(case|cause|docket|index|civil action|court file)${NUMBER}`,
    prose`\b(?:case|cause|docket|index|action) (?:number|no|#)\W{0,3}(\w.{2,30})`,
    listOf`case, no`,
  ),
  court: field(
    'Court',
    name,
    lines`^(?:(?:IN THE|In the) )?((?:\p{Lu}[\p{L}.]* ){1,5}(?:COURT|Court)(?: (?:OF|of|FOR|for) .*)?)$`,
    listOf`court(?= ?:)`,
  ),
  plaintiff: field(
    'Plaintiff',
    name,
    listOf`(plaintiff|petitioner)s?(/petitioner)?(?= ?:)`,
    captioned('Plaintiff|Petitioner|Appellant'),
  ),
  defendant: field(
    'Defendant',
    name,
    listOf`(defendant|respondent)s?(/respondent)?(?= ?:)`,
    captioned('Defendant|Respondent|Appellee'),
  ),
  hearing: field(
    'Appearance',
    moment,
    listOf`(hearing|trial|deposition|court|appearance) date( (and|&) time)?, date (and|&) time, hearing`,
    dateOverTime,
    prose`\b(?:hearing|heard|appear|trial|deposition|conference)\b.{0,160}?\b(?:on|for):? (?:\w+day,? )?(${MOMENT})`,
  ),
  deadline: field(
    'Deadline',
    date,
    listOf`(response |filing )?deadline, (response|answer) due, respond by, return date`,
    prose`\b(?:no later than|not later than|on or before|by) (?:\w+day,? )?(${DATE})`,
  ),
  timeToRespond: field(
    'Time to respond',
    words,
    prose`\b(within (?:[a-z-]+ )?\(?\d+\)? (?:\w+ )?days)`,
  ),
  judge: field(
    'Judge',
    person,
    listOf`(assigned |presiding )?judge`,
    casedProse`\b(?:Honorable|Hon\.|Judge) (\p{Lu}.{3,40})`,
  ),
  declarant: field('Made by', person, casedProse`(?:^| )[I|], (${PERSON}),`),
  agency: field('Agency', name, listOf`agency(?= ?:)`),
};
