import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { ToolError } from '../../toolError.js';
import { allPages, path } from '../shared.js';

const API = 'https://api.airtable.com/v0';
const MAX_TEXT = 100_000;

// Rich text is left out because it would read a fax's text as Markdown, and selects because
// adding an option needs rights that an editor lacks.
const COLUMN_TYPES = {
  singleLineText: 'text',
  multilineText: 'text',
  number: 'number',
  url: 'url',
  phoneNumber: 'phone',
  dateTime: 'date',
  multipleAttachments: 'file',
};
const COLUMN_ERRORS = ['UNKNOWN_FIELD_NAME', 'INVALID_VALUE_FOR_COLUMN'];

const named = z.object({ id: z.string(), name: z.string() });
const basesPage = z
  .object({
    bases: z.array(named.extend({ permissionLevel: z.string() })),
    offset: z.string().optional(),
  })
  .transform(({ bases, offset }) => ({ items: bases, next: offset }));
const baseSchema = z
  .object({
    tables: z.array(named.extend({ fields: z.array(named.extend({ type: z.string() })) })),
  })
  .transform(({ tables }) => tables);
const upserted = z
  .object({ records: z.tuple([z.object({ id: z.string(), fields: z.looseObject({}) })]) })
  .transform(({ records }) => records[0]);

const asChoice = ({ id, name }) => ({ id, label: name });
const tablesOf = (api, base) =>
  api.request({ url: API + path`/meta/bases/${base.id}/tables`, expect: baseSchema });

/** Merging on the marker makes a repeat harmless, so this write needs no `find`. */
const upsert = (api, { destination: { base, table }, mapping }, fields) =>
  api.request({
    method: 'PATCH',
    url: API + path`/${base.id}/${table.id}`,
    json: {
      performUpsert: { fieldsToMergeOn: [mapping.marker.id] },
      returnFieldsByFieldId: true,
      records: [{ fields }],
    },
    expect: upserted,
  });

export default {
  siteUrl: () => 'https://airtable.com',
  repeatable: true,

  oauth: () => ({
    consentUrl: 'https://airtable.com/oauth2/v1/authorize',
    tokenUrl: 'https://airtable.com/oauth2/v1/token',
    scope: 'schema.bases:read data.records:write user.email:read',
    basicAuth: true,
    pkce: true,
  }),

  problemIn: ({ body }) => (COLUMN_ERRORS.includes(body?.error?.type) ? 'column_gone' : null),

  async identify(api) {
    const { id, email } = await api.request({
      url: `${API}/meta/whoami`,
      expect: z.object({ id: z.string(), email: z.string().optional() }),
    });
    return { id, label: email };
  },

  lists: {
    async base(api) {
      const bases = await allPages((offset) =>
        api.request({ url: `${API}/meta/bases`, query: { offset }, expect: basesPage }),
      );
      return bases
        .filter((base) => ['edit', 'create'].includes(base.permissionLevel))
        .map(asChoice);
    },
    table: async (api, { base }) => (await tablesOf(api, base)).map(asChoice),
  },

  async columns(api, { base, table }) {
    const found = (await tablesOf(api, base)).find(({ id }) => id === table.id);
    if (!found) throw new ToolError('destination_gone');
    return found.fields.map((field) => ({
      ...asChoice(field),
      type: COLUMN_TYPES[field.type] ?? 'other',
    }));
  },

  async write(api, target, { cells }) {
    const fields = cells.map(({ column, value }) => [
      column.id,
      column.type === 'text' ? cutText(value, MAX_TEXT) : value,
    ]);
    const { id } = await upsert(api, target, Object.fromEntries(fields));
    const { base, table } = target.destination;
    return { id, path: path`/${base.id}/${table.id}/${id}` };
  },

  async hasPdf(api, target, { name, marker }) {
    const { fields } = await upsert(api, target, { [target.mapping.marker.id]: marker });
    return Boolean(fields[target.mapping.pdf?.id]?.some(({ filename }) => filename === name));
  },

  async attach(api, { destination, mapping, recordId }, { name, bytes }) {
    if (!mapping.pdf) return 'pdf_no_place';
    await api.request({
      url: path`https://content.airtable.com/v0/${destination.base.id}/${recordId}/${mapping.pdf.id}/uploadAttachment`,
      json: { contentType: 'application/pdf', filename: name, file: bytes.toString('base64') },
      writes: true,
    });
  },
};
