// In both formats the one field of free text comes last, so a "|" in it can shift nothing.
export const JOB_FORMAT = '%j|%J|%a|%p|%d|%s';
export const RECEIVED_FORMAT = '%f|%z|%Z|%n|%m|%i|%j';

/** HylaFAX gives most failures the same number, so they are told apart by their text. */
const FAILURES = [
  [/Busy signal detected/, 'busy'],
  [/No answer from remote|no answer without CED/, 'no_answer'],
  [
    /No carrier detected|No receiver protocol|Phase A failure|wanted fax|no T\.4 receiver/,
    'not_fax',
  ],
  [
    /No local dialtone|Glare|Can not (lock|setup) modem|Unable to configure modem/,
    'carrier_unavailable',
  ],
  [/Requested modem .* is not registered/, 'carrier_unavailable'],
  [/Invalid dialing command|Unable to convert dial string/, 'invalid_number'],
  [/(Job|Call|Send) aborted|interrupted by user/, 'canceled'],
  [
    /Document preparation failed|not valid TIFF|contains no documents|TIFF document/,
    'bad_document',
  ],
  [/Blacklisted|Client does not support|^REJECT/, 'rejected'],
];

function failureCode({ notice, dials, pagesSent }) {
  // Whatever the text says, a call that got a page through must not be dialled again.
  if (pagesSent > 0) return 'interrupted';
  const [, code] = FAILURES.find(([text]) => text.test(notice)) ?? [];
  // A job that ran out of time in the queue never dialled, so it is safe to try again.
  return code ?? (dials === 0 && /Kill time/.test(notice) ? 'carrier_unavailable' : 'interrupted');
}

export function parseJob(line) {
  const [id, attemptId, state, pagesSent, dials, ...notice] = line.split('|');
  return {
    id,
    attemptId,
    state,
    pagesSent: Number(pagesSent),
    dials: Number(dials),
    notice: notice.join('|'),
  };
}

export const isFinished = (job) => job.state === 'D' || job.state === 'F';

/** A job, or its absence, as the carrier port's status. */
export function statusOf(job) {
  if (!job) return { state: 'absent' };
  if (!isFinished(job)) return { state: job.state === 'R' ? 'sending' : 'queued' };
  const delivered = job.state === 'D' && job.pagesSent > 0 && !job.notice;
  return {
    state: 'done',
    code: delivered ? 'delivered' : failureCode(job),
    pagesSent: job.pagesSent,
  };
}

/** Trunks give a number with or without its country code, or a word such as "anonymous". */
function asE164(text) {
  if (/^[2-9]\d{9}$/.test(text)) return `+1${text}`;
  return /^(\+[1-9]\d{6,14}|[1-9]\d{10,14})$/.test(text) ? text.replace(/^\+?/, '+') : null;
}

/**
 * A line of the receive queue, or null while that fax is still arriving. One with no called number
 * is null too: it stays on the host for the operator, instead of being erased as nobody's.
 */
export function parseReceived(line) {
  const [file, arriving, seconds, size, mode, called, ...caller] = line.split('|');
  if (!/^fax\d+\.tif$/.test(file) || arriving === '*' || !asE164(called)) return null;
  return {
    file,
    // File names are counters, which can start again.
    ref: `${file}-${seconds}-${size}`,
    from: asE164(caller.join('|')),
    to: asE164(called),
    receivedAt: new Date(seconds * 1000),
    // hfaxd lists no receive errors, so the host's `faxrcvd` script marks them in the file's mode.
    partial: mode.includes('x'),
  };
}
