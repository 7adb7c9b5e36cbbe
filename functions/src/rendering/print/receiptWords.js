import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { mayHaveArrived } from '@faxwren/domain/faxState.js';

const RESULTS = {
  delivered: 'Delivered',
  busy: 'The line was busy',
  no_answer: 'No answer',
  carrier_unavailable: 'The fax network was unavailable',
  not_fax: 'No fax machine answered',
  invalid_number: 'The number is not in service',
  rejected: 'The call was rejected',
  interrupted: 'The call was cut off',
  bad_document: 'The pages could not be sent',
  canceled: 'Canceled',
  unknown: 'No result came back',
  store_unavailable: 'The pages could not be reached',
};

export const resultInWords = (code) => (code ? (RESULTS[code] ?? code) : 'Call in progress');

export const pagesInWords = (count) => (count === 1 ? '1 page' : `${count} pages`);

/** The receipt's verdict. Only a delivered fax may read as proof. */
export function verdictOn(fax) {
  if (fax.status === 'delivered') {
    const pages = fax.pageCount === 1 ? 'the page' : `all ${fax.pageCount} pages`;
    const detail = `The fax machine at ${formatFaxNumber(fax.remoteNumber)} confirmed ${pages}.`;
    return { tone: 'good', title: 'Delivered', detail };
  }
  if (mayHaveArrived(fax)) {
    const detail = 'No result came back, so this fax may have arrived. It was not charged.';
    return { tone: 'open', title: 'Not confirmed', detail };
  }
  if (fax.status === 'failed') {
    const detail = `${resultInWords(fax.resultCode)}. This fax was not charged.`;
    return { tone: 'bad', title: 'Not delivered', detail };
  }
  return { tone: 'open', title: 'On its way', detail: 'This is not yet proof of delivery.' };
}
