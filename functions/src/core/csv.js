import { stringify } from 'csv-stringify/sync';

/** CSV that a spreadsheet opens as UTF-8, with no cell that it could run as a formula. */
export const toCsv = (rows, columns, { header = true } = {}) =>
  stringify(rows, {
    columns,
    header,
    bom: header,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { date: (date) => date.toISOString() },
  });
