import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { decodeJwt } from 'jose/jwt/decode';
import { z } from 'zod';
import { ToolError } from '../../toolError.js';
import { allPages, path } from '../shared.js';

const API = 'https://sheets.googleapis.com/v4/spreadsheets';
// Reaches only the spreadsheets that Faxwren made, and nothing else in the user's Drive.
const FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
const MAX_CELL = 50_000;

const filesPage = z
  .object({
    files: z.array(z.object({ id: z.string(), name: z.string() })),
    nextPageToken: z.string().optional(),
  })
  .transform(({ files, nextPageToken }) => ({ items: files, next: nextPageToken }));
const tabs = z.object({
  sheets: z.array(z.object({ properties: z.object({ title: z.string() }) })),
});
const rows = z
  .object({ range: z.string(), values: z.array(z.array(z.coerce.string())).default([]) })
  .transform(({ values }) => values);

const letterOf = (index) =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
const rangeOf = ({ tab }, cells) => `'${tab.id.replaceAll("'", "''")}'!${cells}`;
const valuesUrl = (destination, cells) =>
  API + path`/${destination.spreadsheet.id}/values/${rangeOf(destination, cells)}`;
const recordAt = ({ spreadsheet }, range) => ({
  id: range,
  path: path`/spreadsheets/d/${spreadsheet.id}/edit?range=${range}`,
});

/** A column is known by its heading, so people may move it. */
async function columns(api, destination) {
  const [headings = []] = await api.request({ url: valuesUrl(destination, '1:1'), expect: rows });
  return headings
    .map((heading, index) => ({ id: heading.trim(), label: heading.trim(), type: 'any', index }))
    .filter(({ id }, at, all) => id && all.findIndex((other) => other.id === id) === at);
}

export default {
  siteUrl: () => 'https://docs.google.com',
  sharesGrant: true,

  oauth: () => ({
    consentUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    consentParams: { access_type: 'offline', prompt: 'consent' },
    tokenUrl: 'https://oauth2.googleapis.com/token',
    scope: `openid email ${FILE_SCOPE}`,
    pkce: true,
  }),

  problemIn({ status, body }) {
    const message = body?.error?.message;
    if (status === 403 && /rate limit/i.test(message)) return 'throttled';
    return status === 400 && /^Unable to parse range/.test(message) ? 'destination_gone' : null;
  },

  identify(_api, { id_token: idToken, scope }) {
    // Google's consent page lets people untick a scope.
    if (!scope?.includes(FILE_SCOPE)) throw new ToolError('forbidden');
    const { sub, email } = decodeJwt(idToken);
    return { id: sub, label: email };
  },

  revoke: (api, { refreshToken }) =>
    api.send({ url: 'https://oauth2.googleapis.com/revoke', form: { token: refreshToken } }),

  lists: {
    async spreadsheet(api) {
      const q = "mimeType='application/vnd.google-apps.spreadsheet' and trashed=false";
      const files = await allPages((pageToken) =>
        api.request({
          url: 'https://www.googleapis.com/drive/v3/files',
          query: { q, pageSize: 100, pageToken },
          expect: filesPage,
        }),
      );
      return files.map(({ id, name }) => ({ id, label: name }));
    },
    async tab(api, { spreadsheet }) {
      const { sheets } = await api.request({
        url: API + path`/${spreadsheet.id}`,
        query: { fields: 'sheets.properties.title' },
        expect: tabs,
      });
      return sheets.map(({ properties: { title } }) => ({ id: title, label: title }));
    },
  },

  columns,

  async createLog(api, { title, headings }) {
    const tab = 'Faxes';
    const values = headings.map((stringValue) => ({
      userEnteredValue: { stringValue },
      userEnteredFormat: { textFormat: { bold: true } },
    }));
    const sheet = {
      properties: { title: tab, gridProperties: { frozenRowCount: 1 } },
      data: [{ rowData: [{ values }] }],
    };
    const { spreadsheetId } = await api.request({
      url: API,
      json: { properties: { title }, sheets: [sheet] },
      expect: z.object({ spreadsheetId: z.string() }),
    });
    return { spreadsheet: { id: spreadsheetId, label: title }, tab: { id: tab, label: tab } };
  },

  async find(api, { destination, mapping }, marker) {
    const column = (await columns(api, destination)).find(({ id }) => id === mapping.marker.id);
    if (!column) throw new ToolError('column_gone', { column: mapping.marker.label });
    const letter = letterOf(column.index);
    const markers = await api.request({
      url: valuesUrl(destination, `${letter}:${letter}`),
      expect: rows,
    });
    const row = markers.findIndex(([cell]) => cell === marker) + 1;
    return row > 0 ? recordAt(destination, rangeOf(destination, `${row}:${row}`)) : null;
  },

  async write(api, { destination }, { cells, columns: [first] }) {
    // Sheets appends from the table's first column, which need not be A.
    const row = [];
    cells.forEach(({ column, value }) => {
      row[column.index - first.index] =
        typeof value === 'string' ? cutText(value, MAX_CELL) : value;
    });
    const corner = letterOf(first.index);
    const { updates } = await api.request({
      url: `${valuesUrl(destination, `${corner}1`)}:append`,
      query: { valueInputOption: 'RAW', insertDataOption: 'INSERT_ROWS' },
      json: { values: [Array.from(row, (value) => value ?? '')] },
      expect: z.object({ updates: z.object({ updatedRange: z.string() }) }),
      writes: true,
    });
    const inPlace = updates.updatedRange.match(/!([A-Z]+)\d[^!]*$/)?.[1] === corner;
    return { ...recordAt(destination, updates.updatedRange), note: inPlace ? null : 'row_shifted' };
  },
};
