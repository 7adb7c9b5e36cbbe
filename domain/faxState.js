export const OUTBOUND_STATUSES = ['queued', 'sending', 'delivered', 'failed'];

export const MAX_DIALS = 4;
export const REDIAL_SECONDS = 120;

/** What a call's result means for its fax. `wait` uses up none of the dials. */
const NEXT_STEP = {
  delivered: 'deliver',
  busy: 'redial',
  no_answer: 'redial',
  carrier_unavailable: 'wait',
  not_fax: 'fail',
  invalid_number: 'fail',
  rejected: 'fail',
  interrupted: 'fail',
  bad_document: 'fail',
  canceled: 'fail',
  unknown: 'fail',
};

/** The codes of a call. A fax can also fail with `store_unavailable`, without any call. */
export const RESULT_CODES = Object.keys(NEXT_STEP);

/** Judges a finished call. `dials` counts this call too. */
export function judgeCall({ code, pagesSent }, { pageCount, dials }) {
  const resultCode = code === 'delivered' && pagesSent < pageCount ? 'interrupted' : code;
  const step = NEXT_STEP[resultCode];
  return { resultCode, step: step === 'redial' && dials >= MAX_DIALS ? 'fail' : step };
}

export const isInFlight = (fax) => fax.status === 'queued' || fax.status === 'sending';

/** Waiting for its first call or a redial. */
export const canCancel = (fax) => isInFlight(fax) && !fax.attemptId;

export const canRetry = (fax) => fax.status === 'failed';

export const mayHaveArrived = (fax) => fax.status === 'failed' && fax.resultCode === 'unknown';
