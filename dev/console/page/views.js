/* global document */

export const RESULTS = {
  delivered: 'Delivered',
  busy: 'Busy',
  no_answer: 'No answer',
  not_fax: 'Answered by voice',
  invalid_number: 'Not in service',
  rejected: 'Rejected',
  interrupted: 'Interrupted',
  bad_document: 'Bad document',
  canceled: 'Cancelled',
  carrier_unavailable: 'No free line',
  unknown: 'Never reported',
};

/** Strings among the children become text nodes, so nothing that users typed is read as HTML. */
export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

const item = (...children) => element('li', {}, ...children);
const line = (...children) => element('div', { className: 'line' }, ...children);
const strong = (text) => element('strong', {}, text);
const hint = (text) => element('span', { className: 'hint' }, text);
const chip = (code) => element('span', { className: `chip ${code}` }, RESULTS[code] ?? 'Sending');
const time = (at) => new Date(at).toLocaleString([], { dateStyle: 'medium', timeStyle: 'medium' });

function page(call, index) {
  const href = `/carrier/calls/${call.id}/pages/${index}`;
  const picture = { loading: 'lazy', src: `${href}?width=300`, alt: `Page ${index + 1}` };
  return element('a', { href, target: '_blank' }, element('img', picture));
}

export const callView = (call) =>
  item(
    line(
      strong(call.to),
      hint(`from ${call.from} · ${time(call.startedAt)}`),
      element('a', { href: `/carrier/calls/${call.id}/document`, download: 'fax.tif' }, 'TIFF'),
      chip(call.done ? call.code : 'sending'),
    ),
    element(
      'div',
      { className: 'pages' },
      ...Array.from({ length: Math.min(call.pagesSent, call.pageCount) }, (_, index) =>
        page(call, index),
      ),
    ),
  );

export const mailView = ({ to, subject, text, at }) =>
  item(line(strong(subject), hint(`to ${to}`), hint(time(at))), element('pre', {}, text));

export const authMailView = ({ email, requestType, oobLink }) =>
  item(
    line(
      strong(email),
      hint(requestType.toLowerCase().replaceAll('_', ' ')),
      element('a', { href: oobLink, target: '_blank' }, 'Open the link'),
    ),
  );

export const pushView = ({ body, platform, at }) =>
  item(line(strong(body), hint(platform), hint(time(at))));

export const accountView = ({ email, password, number }) =>
  item(line(strong(email), element('code', {}, password), hint(number ?? 'No number')));

export const troubledView = ([number, code]) => item(line(number, hint('always'), chip(code)));

export const clockView = ({ now, offsetSeconds }) =>
  `The backend's time is ${time(now)}${offsetSeconds > 0 ? ', ahead of yours' : ''}.`;

export const reachableView = ({ port, reachable }) =>
  element(
    'label',
    { className: 'check' },
    element('input', { type: 'checkbox', name: port, checked: reachable }),
    port,
  );
