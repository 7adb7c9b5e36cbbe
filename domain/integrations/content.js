import { formatFaxNumber } from '../faxNumber.js';
import { ZONED_TIME_FORMAT } from '../timeFormat.js';
import { inertText } from './inertText.js';

const WORDING = {
  received: { direction: 'Received', headline: 'Fax received', party: 'From', box: 'inbox' },
  delivered: { direction: 'Delivered', headline: 'Fax delivered', party: 'To', box: 'outbox' },
  failed: { direction: 'Failed', headline: 'Fax not delivered', party: 'To', box: 'outbox' },
};

export const SAMPLE_PAGE_COUNT = 3;

const SAMPLE = {
  fax: { pageCount: SAMPLE_PAGE_COUNT, remoteNumber: '+12025550100', remoteName: 'Example Clinic' },
  triage: {
    senderName: 'Example Clinic',
    category: 'referral',
    summary: 'Referral of Jordan Sample for an echocardiogram.',
    fields: [
      { label: 'Patient', value: 'Jordan Sample' },
      { label: 'Priority', value: 'Routine' },
    ],
  },
};

function formatTime(at, timeZone) {
  try {
    return at.toLocaleString('en-US', { ...ZONED_TIME_FORMAT, timeZone: timeZone ?? 'UTC' });
  } catch {
    // The zone comes from the user's device, and may be one that we don't know.
    return at.toLocaleString('en-US', { ...ZONED_TIME_FORMAT, timeZone: 'UTC' });
  }
}

const categoryName = (id) => id.replace('_', ' ').replace(/^./, (first) => first.toUpperCase());
const clean = (text) => inertText(text ?? '');

export const linesAsText = (lines) =>
  lines.map(({ label, value }) => `${label}: ${value}`).join('\n');

/**
 * Everything that may leave Faxwren for one push, and the only place where a fax's text is read.
 * `headline` and `link` are our own words; `title`, `lines` and `values` may hold the sender's.
 */
export function pushContent({ event, fax, triage, include, at, timeZone, appUrl, marker }) {
  const { direction, headline, party, box } = WORDING[event];
  const from = include.includes('sender') ? { ...fax, ...triage } : {};
  const about = (include.includes('summary') && triage) || {};
  const fields = (include.includes('fields') && triage?.fields) || [];

  const sender = clean(from.senderName ?? from.remoteName);
  const number = formatFaxNumber(clean(from.remoteNumber));
  const category = categoryName(about.category ?? '');
  const summary = clean(about.summary);
  const fieldLines = fields.map(({ label, value }) => ({
    label: clean(label),
    value: clean(value),
  }));

  const opening = fax.id ? headline : `Test: ${headline}`;
  const pages = fax.pageCount === 1 ? '1 page' : `${fax.pageCount} pages`;
  const who = sender || number;
  const title = `${opening}${who && ` ${party.toLowerCase()} ${who}`}, ${pages}`;
  const time = formatTime(at, timeZone);
  const link = [appUrl, box, fax.id].filter(Boolean).join('/');

  return {
    headline: `${opening}, ${pages}`,
    title,
    link,
    marker,
    at: at.toISOString(),
    lines: [
      { label: 'Time', value: time },
      { label: party, value: [sender, number].filter(Boolean).join(', ') },
      { label: 'Category', value: category },
      { label: 'Summary', value: summary },
      ...fieldLines,
    ].filter(({ value }) => value),
    values: {
      title,
      direction,
      pages: fax.pageCount,
      time,
      link,
      marker,
      sender,
      number,
      category,
      summary,
      fields: linesAsText(fieldLines),
    },
  };
}

/** What the preview shows and, without a `faxId`, what a test writes. */
export const sampleContent = ({ faxId, ...options }) =>
  pushContent({
    ...options,
    fax: { ...SAMPLE.fax, id: faxId },
    triage: options.event === 'received' ? SAMPLE.triage : null,
  });
