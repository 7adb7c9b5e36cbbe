import { field, KINDS, NUMBER, prose } from './fieldKinds.js';
import { namedUnder } from './people.js';
import { findAddressee } from './sender.js';
import { listOf } from './text.js';
import { DATE, MONEY, PERIOD, STREET } from './values.js';

const { address, date, identifier, money, name, period, person, words } = KINDS;
const dateLine = new RegExp(
  String.raw`(?<!\b(?:birth|dob|due|expir\w+)\b.{0,16}\n)^(?:\w+day,? |for |as of )?(${DATE})(?: [\d:]+ ?\w{0,2})?$`,
  'im',
);

/** The rest of a caption such as "Employer's name, address, and ZIP code". */
const AND_MORE = '((,| and)[ a-z,]+$)?';
const AS_OF = `( (by|on|as of) ${DATE})?`;
const tillStamp = new RegExp(String.raw`(?:^|\d )(${DATE}) \d\d?:\d\d`, 'im');
const periodLine = new RegExp(`^(?:for |from )?(?:the period )?(${PERIOD})$`, 'im');

/** A number as a letter mentions it: "your policy BOP-3381905 will expire". */
const mentioned = (noun) => prose`\b${noun}${NUMBER}?[.:]? (?:is )?#?([a-z-]*\d[\w-]{4,})`;

/** The fields of business papers of any kind. */
export const COMMON = {
  date: field(
    'Date',
    date,
    listOf`(invoice|statement|bill|billing|issue|receipt|notice|report|referral|request|letter) date,
      date (of )?(issued?|invoice|notice|referral|request|report|written|prescribed), (today's )?dated?,
      (issued|written|prepared|billed|sent|filed)( on)?, (order|transaction|pay|rx|written|check|application|quote|estimate) date`,
    dateLine,
    tillStamp,
    listOf`(date )?(reported|processed|signed)( on)?`,
  ),
  subject: field('Subject', words, listOf`subject|subj, re|regarding`),
  account: field(
    'Account number',
    identifier,
    listOf`(your |customer |patient )?(account|acct\.?|a/c)${NUMBER}, account|acct, (customer|client|guarantor)${NUMBER}`,
    mentioned('account'),
  ),
  reference: field(
    'Reference',
    identifier,
    listOf`(our |your )?(reference|ref\.?|file|confirmation|tracking|escrow|matter|quote|estimate)${NUMBER}, (our |your )?(reference|ref)`,
  ),
  invoiceNumber: field(
    'Invoice number',
    identifier,
    listOf`(tax )?(invoice|inv\.?)${NUMBER}, (tax )?invoice, (receipt|bill|statement|folio|document|transaction)${NUMBER}, ^(number|no)`,
  ),
  dueDate: field(
    'Due date',
    date,
    listOf`(payment )?due date, date due, (payment |please )?(due|pay)( by| on| before)?`,
    prose`\b(?:due|payable|pay) (?:on or before|on|by|before) (${DATE})`,
  ),
  total: field(
    'Total',
    money,
    listOf`(grand|invoice|order|quote|estimate) total, total( amount| charges?| price| cost| paid| this invoice)?,
      total (current|new) charges, amount paid`,
  ),
  amountDue: field(
    'Amount due',
    money,
    listOf`(total )?(amount|balance|total|payment) (now )?(due|owed|payable)${AS_OF}, (please )?pay this amount,
      (amount )?you owe, patient (balance|responsibility), (new|outstanding) balance, please pay`,
    prose`\b(?:amount due|balance due|balance|in the amount) (?:is|of) (${MONEY})`,
  ),
  billedTo: field(
    'Billed to',
    name,
    listOf`(bill|billed|invoice|invoiced|sold) to, (customer|client|guest|guarantor)( name)?`,
    namedUnder(/bill to|guarantor/i),
  ),
  addressee: field(
    'Addressed to',
    name,
    listOf`account (holder|owner)( name)?, applicant('s)?( name)?, (prepared|statement) for`,
    namedUnder(/applicant/i),
    findAddressee,
  ),
  vendor: field('Vendor', name, listOf`(vendor|supplier)( name)?`),
  purchaseOrder: field(
    'Purchase order',
    identifier,
    listOf`(customer |your )?(p\.? ?o|purchase order)\.?${NUMBER}?(?![-\d]|\W*box), order${NUMBER}`,
  ),
  terms: field('Terms', words, prose`\b(net ?\d{2}|due (?:up)?on receipt)\b`),
  period: field(
    'Period',
    period,
    listOf`((service|billing|statement|pay|policy|coverage) )?period`,
    periodLine,
  ),
  property: field(
    'Property',
    address,
    listOf`(subject )?(property|premises)( address)?`,
    prose`\b(?:property|premises|apartment|residence)\b[^.]{0,40}?(?:at|known as|address:?) (${STREET})`,
  ),
  closingDate: field(
    'Closing date',
    date,
    listOf`(closing|settlement)( date)?, close of escrow`,
    prose`\bclos(?:ing|e)\b[^.]{0,50}?(${DATE})`,
  ),
  buyer: field('Buyer', name, listOf`(buyer|purchaser)s?( name)?`),
  seller: field('Seller', name, listOf`sellers?( name)?`),
  borrower: field('Borrower', person, listOf`borrower('s)?( name)?`, namedUnder(/borrower/i)),
  loan: field('Loan number', identifier, listOf`loan${NUMBER}`, mentioned('loan')),
  loanAmount: field('Loan amount', money, listOf`loan amount`),
  insured: field(
    'Insured',
    name,
    listOf`(named )?insured('s name| name)?( (and|&) (mailing )?address)?, policy ?holder, (member|subscriber)( name)?`,
    namedUnder(/insured/i),
  ),
  policy: field('Policy number', identifier, listOf`policy${NUMBER}`, mentioned('policy')),
  claim: field('Claim number', identifier, listOf`claim${NUMBER}`, mentioned('claim')),
  premium: field(
    'Premium',
    money,
    listOf`(total )?(annual|policy) premium, total premium, premium`,
  ),
  employee: field(
    'Employee',
    person,
    listOf`employee('s)?( (first )?name${AND_MORE})?`,
    namedUnder(/employee/i),
  ),
  employer: field('Employer', name, listOf`employer('s)?( name${AND_MORE})?`),
  grossPay: field(
    'Gross pay',
    money,
    listOf`gross (pay|earnings|wages), wages. tips. other comp\w*`,
  ),
  netPay: field('Net pay', money, listOf`net pay`),
  lossDate: field('Date of loss', date, listOf`date of (loss|injury|accident|incident)`),
  balance: field(
    'Balance',
    money,
    listOf`(ending|closing|current) (account )?(balance|value)${AS_OF}`,
  ),
};
