import { formatFaxNumber, parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { rowFieldsOf } from '@faxwren/domain/integrations/columns.js';
import { ruleSchema } from '@faxwren/domain/integrations/rules.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { t } from 'i18next';
import { z } from 'zod';

// In the form, `numbers` is typed text, and a column is null when the user chose to leave its
// field out. One that is undefined is still open to a suggestion.

function readNumbers(typed, check) {
  const entries = typed
    .split(/[,;\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
  const numbers = entries.map((number) => {
    const { e164, problem } = parseFaxNumber(number);
    if (problem) {
      check.addIssue(
        t('integrations:editor.numberProblem', {
          number,
          problem: SHARED_REFUSALS[problem].message,
        }),
      );
    }
    return e164;
  });
  return [...new Set(numbers)];
}

/** Drops the choices that the form no longer shows. */
function tidy(values) {
  const mapped = rowFieldsOf(values).filter((field) => values.columns[field]);
  return {
    ...values,
    categories: values.events.includes('received') ? values.categories : [],
    columns: Object.fromEntries(mapped.map((field) => [field, values.columns[field]])),
  };
}

export const ruleFormSchema = z
  .looseObject({ numbers: z.string().transform(readNumbers) })
  .transform(tidy)
  .pipe(ruleSchema);

/** The values that start afresh when another tool is chosen. */
export const valuesForTool = ({ id, tool }) => ({
  connectionId: id,
  tool,
  record: TOOLS[tool].records[0],
  unmatched: 'task',
  destination: {},
  columns: {},
  include: [],
});

export const newRuleValues = (connection) => ({
  events: ['received'],
  categories: [],
  numbers: '',
  ...valuesForTool(connection),
});

export const valuesOfRule = (rule) => ({
  ...rule,
  numbers: rule.numbers.map(formatFaxNumber).join(', '),
  columns: Object.fromEntries(
    rowFieldsOf(rule).map((field) => [field, rule.columns[field] ?? null]),
  ),
});

export const toggled = (list, item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
