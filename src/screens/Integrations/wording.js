import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { OPT_INS, placeOf, PUSH_EVENTS } from '@faxwren/domain/integrations/rules.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { t as translate } from 'i18next';
import { joinDetails } from '../../utils/format';

const t = (key, values) => translate(key, { ns: 'integrations', ...values });

/** The values that name a tool in a sentence, for anything that has a `tool`. */
export const aboutTool = ({ tool }) => ({ tool: TOOLS[tool].name });

/** Tells apart, for a screen reader, the same button on several rows. */
export const named = (action, subject) => t('named', { action, subject });

const oneOrCount = (items, describe, countKey) =>
  items.length > 1 ? t(countKey, { count: items.length }) : items.map(describe)[0];

/** "Received · Referral" */
export const triggerOf = ({ events, categories, numbers }) =>
  joinDetails(
    t(`rules.triggers.${PUSH_EVENTS.filter((event) => events.includes(event)).join('+')}`),
    oneOrCount(categories, (category) => t(`inbox:categories.${category}`), 'rules.categories'),
    oneOrCount(numbers, formatFaxNumber, 'rules.numbers'),
  );

/** "Task in Asana, Accounts payable" */
export function titleOf(rule, connection) {
  const key = TOOLS[rule.tool].kind === 'crm' ? `contact_${rule.record}` : rule.record;
  return t(`rules.writes.${key}`, { ...aboutTool(rule), place: placeOf(rule, connection) });
}

/** "Link only", "Summary and link", "Key fields and PDF" */
export function sharingOf(include) {
  const parts = OPT_INS.filter((each) => include.includes(each));
  if (parts.length === OPT_INS.length) return t('rules.shares.everything');
  const words = (parts.length === 1 ? [...parts, 'link'] : parts).map((part) =>
    t(`rules.shares.${part}`),
  );
  const phrase = words.length
    ? t('rules.shares.list', { most: words.slice(0, -1).join(', '), last: words.at(-1) })
    : t('rules.shares.nothing');
  return phrase[0].toUpperCase() + phrase.slice(1);
}

/** "Received · 3 pages" */
export const faxOf = ({ trigger, event, pageCount }) =>
  trigger === 'test'
    ? t('pushes.test')
    : joinDetails(t(`events.${event}`), t('pages', { count: pageCount }));

/** "HubSpot note", "Slack, #front-desk" */
export const destinationOf = (push) =>
  t(`pushes.destinations.${push.place ? 'place' : push.record}`, {
    ...aboutTool(push),
    place: push.place,
  });

export const reasonOf = (code, { tool, column }) =>
  t(`reasons.${code}`, { ...aboutTool({ tool }), column, context: column ? 'named' : undefined });

const LOOKS = {
  queued: { tone: 'info', icon: 'arrow-forward' },
  retrying: { tone: 'warning', icon: 'time-outline' },
  held: { tone: 'danger', icon: 'pause' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'close' },
  unsure: { tone: 'warning', icon: 'help' },
  skipped: { tone: 'neutral', icon: 'remove' },
};

/** A push's `{ label, tone, icon }`. */
export function resultOf({ status, reason, tries, notes }) {
  const result = (key, look) => ({
    ...LOOKS[status],
    label: t(`pushes.results.${key}`, { try: tries.length }),
    ...look,
  });
  if (status === 'held' && reason === 'paused') return result(reason, { tone: 'neutral' });
  if (status === 'held' && reason === 'signed_out') return result(reason);
  if (status !== 'done') return result(status);
  if (notes.includes('accepted_only')) return result('accepted');
  if (notes.some((note) => note.startsWith('pdf_') && note !== 'pdf_unsure'))
    return result('withoutPdf');
  return result(tries.length > 1 ? 'doneOnTry' : 'done');
}
