import { simpleParser } from 'mailparser';
import { MAX_FAX_BYTES } from '@faxwren/domain/limits.js';

// Base64 and the other parts make a mail larger than the PDFs in it.
const MAX_MAIL_BYTES = 2 * MAX_FAX_BYTES;
const HEADER_BYTES = 256 * 1024;
const PDF_HEADER_WITHIN = 1024;
const ONLY_WHAT_WE_READ = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipTextLinks: true,
  skipImageLinks: true,
};

const addressesIn = (header) =>
  [header ?? []]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry) => entry.group ?? entry)
    .map(({ address }) => address?.toLowerCase())
    .filter(Boolean);

const AUTOMATIC_HEADERS = [
  /^return-path:\s*<\s*>/i,
  /^auto-submitted:\s*auto-replied/i,
  /^precedence:\s*(auto_reply|bulk|junk|list)/i,
  /^x-auto(reply|respond):/i,
  /^content-type:\s*multipart\/report/i,
  /^from:[^@]*\b(mailer-daemon|postmaster)@/i,
];

// A zip, such as a Word file, can hold a PDF's header and be none.
const hasPdfHeader = ({ content }) =>
  content.subarray(0, 2).toString() !== 'PK' &&
  content.subarray(0, PDF_HEADER_WITHIN).includes('%PDF-');

// A forwarded mail or a Mac's file metadata can have a PDF's header or name too.
const isWrapper = ({ contentType }) => /^message\/|applefile|ms-tnef/.test(contentType);

const claimsToBePdf = ({ contentType, filename = '' }) =>
  contentType === 'application/pdf' || /\.pdf$/i.test(filename);

/** The PDFs in order, found by content. One that only claims to be a PDF is kept, as unreadable. */
const pdfsIn = (attachments) =>
  attachments
    .filter((part) => !isWrapper(part) && (hasPdfHeader(part) || claimsToBePdf(part)))
    .map((part) => ({ name: part.filename, bytes: part.content, isPdf: hasPdfHeader(part) }));

// The parser refuses a mail with over 1,000 parts or a megabyte of headers.
const parse = (raw) => simpleParser(raw, ONLY_WHAT_WE_READ).catch(() => null);

/** What we need of a mail, or null if it can't be parsed. */
export async function readMessage(raw) {
  const isOversized = raw.length > MAX_MAIL_BYTES;
  const mail = await parse(isOversized ? raw.subarray(0, HEADER_BYTES) : raw);
  if (!mail) return null;
  const hasHeader = (pattern) => mail.headerLines.some(({ line }) => pattern.test(line));
  const authors = addressesIn(mail.from);
  return {
    from: authors.length === 1 ? authors[0] : null,
    to: addressesIn(mail.to),
    subject: mail.subject ?? '',
    headerLines: mail.headerLines,
    isOversized,
    isReplyFromMachine: AUTOMATIC_HEADERS.some(hasHeader),
    // A copier may mark its scans this way, so they can be faxed but get no answer as a stranger.
    isGenerated: hasHeader(/^auto-submitted:\s*auto-/i),
    pdfs: pdfsIn(mail.attachments),
  };
}
