/* global document */
import * as views from './views.js';

const REFRESH_MS = 1500;
const TOAST_MS = 4000;
const SHOWN = 12;

const byId = (id) => document.getElementById(id);

async function request(path, init) {
  const response = await fetch(path, init);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}
const post = (path, body) => request(path, { method: 'POST', body: JSON.stringify(body) });
const postFile = (path, query, body) =>
  request(`${path}?${new URLSearchParams(query)}`, { method: 'POST', body });

let toastTimer;
function toast(text) {
  byId('toast').value = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (byId('toast').value = ''), TOAST_MS);
}
const showError = (error) => toast(error.message);

const newest = (view) => (list) => list.slice(-SHOWN).reverse().map(view);
const numberOptions = (accounts) =>
  accounts.flatMap(({ number, email }) =>
    number ? [views.element('option', { value: number }, email)] : [],
  );

const PANELS = [
  { id: 'calls', path: '/carrier/calls', draw: newest(views.callView) },
  { id: 'mail', path: '/mail/sent', draw: newest(views.mailView) },
  { id: 'authMail', path: '/mail/auth', draw: newest(views.authMailView) },
  { id: 'pushes', path: '/push/sent', draw: newest(views.pushView) },
  { id: 'accounts', path: '/accounts/demo', draw: (list) => list.map(views.accountView) },
  { id: 'numbers', path: '/accounts/demo', draw: numberOptions },
  {
    id: 'troubled',
    path: '/carrier/troubled',
    draw: (all) => Object.entries(all).map(views.troubledView),
  },
  { id: 'clock', path: '/clock', draw: (reading) => [views.clockView(reading)] },
  { id: 'reachable', path: '/reachable', draw: (list) => list.map(views.reachableView) },
];

/** Redraws only what changed, so focus and selected text stay. */
async function refreshPanel(panel) {
  const data = await request(panel.path);
  const drawn = JSON.stringify(data);
  if (drawn !== panel.drawn) byId(panel.id).replaceChildren(...panel.draw(data));
  panel.drawn = drawn;
}
const refresh = () =>
  Promise.all(PANELS.map(refreshPanel)).catch(() => toast('The stack is not answering.'));

/** By form id. Each gives the words that confirm it. */
const ACTIONS = {
  async receiveFax({ to, mode, file }) {
    await post('/summarizer/script', { mode });
    await postFile(file.name ? '/carrier/inbound' : '/carrier/inbound/sample', { to }, file);
    return `A fax arrived for ${to}.`;
  },
  async scriptCall({ to, code }) {
    await post('/carrier/script', { to, results: [{ code }] });
    return `The next call to ${to}: ${views.RESULTS[code]}.`;
  },
  async scriptPurchase({ outcome }) {
    await post('/store/script', { outcome });
    return `The next purchase will ${outcome}.`;
  },
  async advanceClock({ seconds }) {
    await post('/clock/advance', { seconds: Number(seconds) });
    return 'The clock moved, and the jobs that were due have run.';
  },
  async receiveMail({ from, subject, file, signed = false }) {
    await postFile('/mail/compose', { from, subject, signed, filename: file.name }, file);
    return 'The email arrived.';
  },
};

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const fields = Object.fromEntries(new FormData(event.target, event.submitter));
  ACTIONS[event.target.id](fields).then(toast, showError).then(refresh);
});
byId('reachable').addEventListener('change', ({ target }) => {
  post('/reachable', { port: target.name, reachable: target.checked }).catch(showError);
});
byId('codes').append(
  ...Object.entries(views.RESULTS).map(([value, text]) => views.element('option', { value }, text)),
);

refresh();
setInterval(() => document.hidden || refresh(), REFRESH_MS);
