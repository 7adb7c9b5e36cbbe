import { MAX_FAX_MEGABYTES, MAX_FAX_PAGES } from './limits.js';

/** A request that we turn down on purpose. Its code is stable and its message is for people. */
export class Refusal extends Error {
  constructor(code, message, { status = 422, ...details } = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Refusals that the app and the functions both give, so that they word them alike. */
export const SHARED_REFUSALS = {
  unreadable_pdf: { message: "This PDF can't be read." },
  unreadable_image: { message: "This image can't be read." },
  dynamic_form: {
    message: 'This form only opens in Adobe Reader. Print it to PDF there, and add that copy.',
  },
  unsupported_file: {
    message: 'Only PDFs and images can be faxed. Save this file as a PDF first.',
  },
  no_pages: { message: 'Add at least one page.' },
  too_many_pages: { message: `A fax can have at most ${MAX_FAX_PAGES} pages, cover included.` },
  too_large: { status: 413, message: `A fax can be at most ${MAX_FAX_MEGABYTES} MB.` },
  not_enough_credits: { status: 402, message: 'Not enough credits' },
  number_missing: { message: 'Enter a fax number.' },
  number_not_digits: { message: 'A fax number has only digits, such as (202) 555-0143.' },
  number_extension: { message: "A fax can't dial an extension. Ask for a direct fax number." },
  number_service: { message: "Emergency and service numbers can't receive faxes." },
  number_too_short: { message: 'Enter all 10 digits, starting with the area code.' },
  number_too_long: { message: 'That is too many digits for one US or Canadian number.' },
  number_abroad: { message: 'Faxwren sends only to the US and Canada.' },
  number_premium: { message: "Premium and special-rate numbers can't be faxed." },
  number_unassigned: { message: "That number doesn't exist. Check the area code and the digits." },
};

export function refusal(code, details) {
  const { message, status } = SHARED_REFUSALS[code];
  return new Refusal(code, message, { status, ...details });
}
