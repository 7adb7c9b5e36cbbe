import { relative } from 'node:path';
import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { TROUBLED_NUMBERS } from '../standIns/carrier.js';
import { ROOT } from './addresses.js';

const TROUBLES = {
  busy: 'is always busy',
  no_answer: 'never answers',
  not_fax: 'answers by voice',
};

const row = (label, text) => `  ${label.padEnd(22)}${text}`;

/** What the launcher prints once everything is up. */
export function banner({ addresses, demoAccounts, web, lanHost, seconds }) {
  const lines = [
    `\nFaxwren is ready, after ${Math.round(seconds)} s.\n`,
    web && row('App', addresses.webUrl),
    web && lanHost && row('App, on your network', `http://${lanHost}:${addresses.ports.web}`),
    row('Stand-in console', addresses.consoleUrl),
    row('REST API', addresses.apiUrl),
    row('Logs', relative(ROOT, addresses.folder)),
    '\nSign up, or sign in with:\n',
    ...demoAccounts.map(({ email, password, number }) =>
      row(email, number ? `${password}   fax ${formatFaxNumber(number)}` : password),
    ),
    '\nAny US or Canadian number takes a fax, except that:\n',
    ...Object.entries(TROUBLED_NUMBERS).map(([number, code]) =>
      row(formatFaxNumber(number), TROUBLES[code]),
    ),
    lanHost && '\nAnyone on your network can now read and change the data in this stack.',
    '\nCtrl-C stops everything. No data is kept.',
  ];
  return lines.filter(Boolean).join('\n');
}
