import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';
import { idSchema } from '../sendingSchemas.js';
import { categorySchema } from '../triage.js';
import { ROW_FIELDS, rowFieldsOf } from './columns.js';
import { TOOL_IDS, TOOLS, writesRows } from './tools.js';

export const PUSH_EVENTS = ['received', 'delivered', 'failed'];
export const OPT_INS = ['sender', 'summary', 'fields', 'pdf'];
const MAX_RULE_NUMBERS = 50;

export const optInsOf = (tool) =>
  OPT_INS.filter((each) => each !== 'pdf' || TOOLS[tool].maxPdfBytes);

const choiceSchema = z.object({ id: z.string().min(1).max(500), label: z.string().max(500) });

export const pickerSchema = z.enum(
  Object.values(TOOLS).flatMap(({ pickers }) => pickers.map(({ key }) => key)),
);
export const destinationSchema = z.partialRecord(pickerSchema, choiceSchema);

/** `[field, message]` for each thing that is missing or doesn't suit the rule's tool. */
function* problemsWith(rule) {
  const { name, records, pickers } = TOOLS[rule.tool];
  if (!records.includes(rule.record)) yield ['record', `${name} doesn't take a ${rule.record}.`];
  if (rule.include.some((each) => !optInsOf(rule.tool).includes(each))) {
    yield ['include', `${name} doesn't take files.`];
  }
  for (const { key, optional } of pickers) {
    if (!optional && !rule.destination[key])
      yield [`destination.${key}`, 'Choose one from the list.'];
  }
  if (!writesRows(rule.tool)) return;

  const allowed = rowFieldsOf(rule);
  const ids = Object.values(rule.columns).map(({ id }) => id);
  if (Object.keys(rule.columns).some((field) => !allowed.includes(field))) {
    yield ['columns', "A column is mapped to something that this rule doesn't share."];
  }
  if (new Set(ids).size < ids.length) yield ['columns', 'Use each column once.'];
  if (!rule.columns.marker) {
    yield ['columns.marker', `Choose a text column, or add one named "Faxwren ID" in ${name}.`];
  }
  if (allowed.includes('pdf') && !rule.columns.pdf) {
    yield ['columns.pdf', 'Choose an attachment column for the PDF.'];
  }
}

export const ruleSchema = z
  .object({
    connectionId: idSchema,
    tool: z.enum(TOOL_IDS),
    events: z.array(z.enum(PUSH_EVENTS)).min(1, 'Choose at least one.').max(PUSH_EVENTS.length),
    categories: z.array(categorySchema).max(categorySchema.options.length).default([]),
    numbers: z
      .array(z.e164())
      .max(MAX_RULE_NUMBERS, `List at most ${MAX_RULE_NUMBERS} numbers.`)
      .default([]),
    record: z.enum(['note', 'task', 'row', 'message']),
    unmatched: z.enum(['task', 'skip']).default('task'),
    destination: destinationSchema.default({}),
    columns: z.partialRecord(z.enum(Object.keys(ROW_FIELDS)), choiceSchema).default({}),
    include: z.array(z.enum(OPT_INS)).max(OPT_INS.length).default([]),
  })
  .superRefine((rule, check) => {
    for (const [field, message] of problemsWith(rule)) {
      check.addIssue({ code: 'custom', path: field.split('.'), message });
    }
  });

/** All that can be told before the fax is summarized. */
export const ruleTakes = (rule, { status, remoteNumber }) =>
  rule.events.includes(status) &&
  (rule.numbers.length === 0 || rule.numbers.includes(remoteNumber));

/** A clinic that signed our BAA still receives patients' faxes after its plan has lapsed. */
export const isUnderHipaa = (user) => user.plan === 'hipaa' || Boolean(user.baaSignedAt);

/** Under HIPAA, details go only to a vendor that the user says they hold a BAA with. */
export const maySeeDetails = (user, connection) =>
  !isUnderHipaa(user) || Boolean(connection.baaStatedAt);

/** The name of where a rule writes, such as a project or a channel. A CRM has no fixed place. */
export function placeOf({ tool, destination }, connection) {
  if (TOOLS[tool].byUrl) return connection?.label ?? null;
  const { project, database, table, spreadsheet, channel } = destination;
  return (project ?? database ?? table ?? spreadsheet ?? channel)?.label ?? null;
}

export const REPLAYABLE_STATUSES = ['failed', 'unsure', 'skipped'];

/** "Replay all" leaves out tests, pushes that may have arrived, and those whose rule is gone. */
export const isReplayedWithAll = ({ status, trigger, ruleId }, rules) =>
  status === 'failed' && trigger !== 'test' && rules.some(({ id }) => id === ruleId);

export const webhookFormSchema = z.object({
  label: z.string().trim().min(1, 'Name it after its channel or space.').max(MAX_NAME_LENGTH),
  url: z
    .string()
    .trim()
    .min(1, 'Paste the webhook URL.')
    .max(2000, 'That is too long for a webhook URL.'),
});
