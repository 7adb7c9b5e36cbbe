import { withoutFormula } from './inertText.js';
import { TOOLS } from './tools.js';

/**
 * What a row can hold. `types` are the column types that take it, `needs` is its opt-in, and
 * `like` matches the names that people give such a column.
 */
export const ROW_FIELDS = {
  title: { heading: 'Fax', types: ['text'], like: /^(fax|name|title|subject|item)$/i },
  direction: { heading: 'Direction', types: ['choice', 'text'], like: /direction|event|^status$/i },
  pages: { heading: 'Pages', types: ['number', 'text'], like: /\bpages?\b/i },
  time: {
    heading: 'Time',
    types: ['date', 'text'],
    like: /^(date|time|when|received|sent)( (at|on|received|sent))?$/i,
  },
  link: { heading: 'Link', types: ['url', 'text'], like: /\b(link|url)\b/i },
  sender: {
    heading: 'Sender',
    types: ['text'],
    needs: 'sender',
    like: /^(sender|from|contact)( name)?$/i,
  },
  number: {
    heading: 'Number',
    types: ['phone', 'text'],
    needs: 'sender',
    like: /^(fax |sender )?(number|phone)$/i,
  },
  category: {
    heading: 'Category',
    types: ['choice', 'text'],
    needs: 'summary',
    like: /category|\btype$/i,
  },
  summary: { heading: 'Summary', types: ['text'], needs: 'summary', like: /summary|description/i },
  fields: { heading: 'Key fields', types: ['text'], needs: 'fields', like: /fields|details/i },
  pdf: { heading: 'PDF', types: ['file'], needs: 'pdf', like: /pdf|attachment|file|document/i },
  marker: { heading: 'Faxwren ID', types: ['text'], like: /faxwren|^fax id$/i },
};

/** The fields that a rule with these opt-ins may put into columns. */
export const rowFieldsOf = ({ tool, include }) =>
  Object.keys(ROW_FIELDS).filter((field) => {
    const { needs } = ROW_FIELDS[field];
    if (field === 'pdf' && !TOOLS[tool].pdfNeedsColumn) return false;
    return !needs || include.includes(needs);
  });

/** A spreadsheet's columns have the type `any`. */
export const columnFits = (field, { type }) =>
  type === 'any' || ROW_FIELDS[field].types.includes(type);

/** Pairs fields with columns by name, exact headings first. No column is used twice. */
export function suggestColumns(fields, columns) {
  const mapping = {};
  const byHeading = (field, name) => ROW_FIELDS[field].heading.toLowerCase() === name.toLowerCase();
  const byLikeness = (field, name) => ROW_FIELDS[field].like.test(name);

  for (const isNamedFor of [byHeading, byLikeness]) {
    for (const field of fields.filter((each) => !mapping[each])) {
      const column = columns.find(
        (each) =>
          columnFits(field, each) &&
          isNamedFor(field, each.label.trim()) &&
          !Object.values(mapping).some(({ id }) => id === each.id),
      );
      if (column) mapping[field] = { id: column.id, label: column.label };
    }
  }
  return mapping;
}

/** The first mapped column that was deleted or changed to a type that no longer fits. */
export function brokenColumn(mapping, columns) {
  const isBroken = ([field, { id }]) =>
    !columns.some((column) => column.id === id && columnFits(field, column));
  return Object.entries(mapping).find(isBroken)?.[1] ?? null;
}

function cellValue(field, { type }, content) {
  const value = content.values[field] ?? '';
  if (type === 'date') return content.at;
  return typeof value === 'number' && type !== 'text' ? value : withoutFormula(String(value));
}

/** `[{column, value}]` for a mapping that isn't broken. Empty values are left out. */
export const rowCells = (mapping, columns, content) =>
  Object.entries(mapping)
    .map(([field, { id }]) => {
      const column = columns.find((each) => each.id === id);
      return { column, value: cellValue(field, column, content) };
    })
    .filter(({ value }) => value !== '');
