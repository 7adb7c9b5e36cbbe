import { withOutage } from './outage.js';

/** Answers TXT queries in the shapes of `node:dns`. An outage is a time-out. */
export function createDnsStandIn() {
  const txtRecords = new Map();

  function resolve(name, type) {
    const txt = txtRecords.get(name.toLowerCase());
    if (txt !== undefined && type === 'TXT') return [[txt]];
    const code = txt === undefined ? 'ENOTFOUND' : 'ENODATA';
    throw Object.assign(new Error(`No ${type} record for ${name}.`), { code });
  }

  return {
    ...withOutage('DNS', { resolve }, { code: 'ETIMEOUT' }),
    publish(name, txt) {
      txtRecords.set(name.toLowerCase(), txt);
    },
  };
}
