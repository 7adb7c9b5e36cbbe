import { UnsecuredJWT } from 'jose';
import { GOOGLE_ERRORS, googleError } from './googleErrors.js';

const HEADINGS = [
  'Date',
  'From',
  'Pages',
  'Summary',
  'Key fields',
  'Handled by',
  'Link',
  'Faxwren ID',
];
const VALUES = '/v4/spreadsheets/:id/values/:range';

const letterOf = (index) => String.fromCharCode(65 + index);

export default {
  name: 'Google Sheets',
  removable: 'Pages',
  oauth: {
    tokenPath: '/token',
    lifetime: 3599,
    extras: {
      scope: 'openid https://www.googleapis.com/auth/drive.file',
      id_token: new UnsecuredJWT({ sub: '1060', email: 'dana@cedarclinic.example' }).encode(),
    },
  },
  errors: GOOGLE_ERRORS,

  addRoutes(router, { step, reply, page, signedIn, revoke, exists, records, addRecord }) {
    const files = ['Faxes 2025', 'Faxes 2026', 'Front desk faxes'].map((name, index) => ({
      id: `sheet${index}`,
      name,
      tab: "Dana's log",
      headings: HEADINGS,
    }));
    const fileById = (id) => files.find((file) => file.id === id);

    /** Calls `handle` with the file, its headings and the cells that the range names. */
    const inRange = (handle) => (request) => {
      const file = fileById(request.params.id);
      const [, tab, cells] = request.params.range.match(/^'((?:[^']|'')+)'!(.+)$/) ?? [];
      if (tab?.replaceAll("''", "'") !== file.tab) {
        return googleError(
          400,
          'INVALID_ARGUMENT',
          `Unable to parse range: ${request.params.range}`,
        );
      }
      return handle(
        { file, cells, headings: file.headings.filter((name) => exists({ name })) },
        request,
      );
    };

    router.post(
      '/revoke',
      reply(({ body }) => [200, revoke(body.token)]),
    );
    router.use(signedIn);

    router.get(
      '/drive/v3/files',
      reply(({ query }) => {
        const [found, nextPageToken] = page(files, query.pageToken);
        return [200, { files: found.map(({ id, name }) => ({ id, name })), nextPageToken }];
      }),
    );
    router.post(
      '/v4/spreadsheets',
      reply(
        ({
          body: {
            properties,
            sheets: [sheet],
          },
        }) => {
          const id = `sheet${files.length}`;
          const headings = sheet.data[0].rowData[0].values.map(
            (cell) => cell.userEnteredValue.stringValue,
          );
          files.push({ id, name: properties.title, tab: sheet.properties.title, headings });
          return [200, { spreadsheetId: id }];
        },
      ),
    );
    router.get(
      '/v4/spreadsheets/:id',
      reply(({ params }) => [
        200,
        { sheets: [{ properties: { title: fileById(params.id).tab } }] },
      ]),
    );

    router.get(
      VALUES,
      reply(
        inRange(({ file, cells, headings }, { params: { range } }) => {
          if (cells === '1:1') return [200, { range, values: [headings] }];
          const heading = headings.find((_, index) => cells.startsWith(`${letterOf(index)}:`));
          const column = records
            .filter(({ place }) => place === file.name)
            .map(({ shown }) => [shown[heading] ?? '']);
          return [200, { range, values: [[heading], ...column] }];
        }),
      ),
    );
    router.post(
      VALUES,
      step(
        'write',
        inRange(({ file, headings }, { body, query }) => {
          // The real service would run formulas or overwrite rows here, so this one objects.
          if (query.valueInputOption !== 'RAW' || query.insertDataOption !== 'INSERT_ROWS')
            return GOOGLE_ERRORS.rejected;
          const [row] = body.values;
          addRecord({
            place: file.name,
            shown: Object.fromEntries(row.map((value, index) => [headings[index], value])),
            body,
          });
          const line = records.length + 1;
          return [
            200,
            {
              updates: {
                updatedRange: `'${file.tab}'!A${line}:${letterOf(row.length - 1)}${line}`,
              },
            },
          ];
        }),
      ),
    );
  },
};
