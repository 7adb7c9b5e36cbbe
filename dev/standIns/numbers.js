import { parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { TROUBLED_NUMBERS } from './carrier.js';
import { withOutage } from './outage.js';
import { SHARED_NUMBER } from './settings.js';

const isForSale = (e164) =>
  !parseFaxNumber(e164).problem && e164 !== SHARED_NUMBER && !(e164 in TROUBLED_NUMBERS);

/** 555-0100 to 555-0199 are set aside for fiction in every area code. */
const fictionalNumbers = (areaCode) =>
  Array.from({ length: 100 }, (_, line) => `+1${areaCode}${5550100 + line}`);

export function createNumbersStandIn() {
  const ordered = new Set();

  return {
    ...withOutage('numbers', {
      search: ({ areaCode, limit }) =>
        fictionalNumbers(areaCode)
          .filter((e164) => !ordered.has(e164) && isForSale(e164))
          .slice(0, limit),
      order({ e164 }) {
        ordered.add(e164);
      },
      release({ e164 }) {
        ordered.delete(e164);
      },
    }),
    ordered,
  };
}
