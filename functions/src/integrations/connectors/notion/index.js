import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { ToolError } from '../../toolError.js';
import { allPages, path, pdfPart } from '../shared.js';

const API = 'https://api.notion.com/v1';
const MAX_TEXT = 2000;

const richText = (text) => [{ type: 'text', text: { content: cutText(text, MAX_TEXT) } }];
const asIs = (value) => value;

/** The property types that we can fill: our name for each, and the shape of its value. */
const PROPERTIES = {
  title: { type: 'text', encode: richText },
  rich_text: { type: 'text', encode: richText },
  number: { type: 'number', encode: asIs },
  url: { type: 'url', encode: asIs },
  phone_number: { type: 'phone', encode: asIs },
  select: { type: 'choice', encode: (name) => ({ name }) },
  date: { type: 'date', encode: (start) => ({ start }) },
};

const identified = z.object({ id: z.string() });
const pageOf = (item) =>
  z
    .object({ results: z.array(item), next_cursor: z.string().nullish() })
    .transform(({ results, next_cursor: next }) => ({ items: results, next }));
const dataSource = identified.extend({
  title: z.array(z.object({ plain_text: z.string() })).default([]),
});
const schema = z.object({
  in_trash: z.boolean().optional(),
  properties: z.record(z.string(), identified.extend({ name: z.string(), type: z.string() })),
});
const botUser = z.object({
  bot: z.object({ workspace_limits: z.object({ max_file_upload_size_in_bytes: z.number() }) }),
});

const sourceUrl = ({ database }) => API + path`/data_sources/${database.id}`;
const blocksUrl = ({ recordId }) => API + path`/blocks/${recordId}/children`;
const recordAt = ({ id }) => ({ id, path: path`/${id.replaceAll('-', '')}` });

export default {
  siteUrl: () => 'https://www.notion.so',
  headers: { 'notion-version': '2025-09-03' },

  oauth: () => ({
    consentUrl: `${API}/oauth/authorize`,
    consentParams: { owner: 'user' },
    tokenUrl: `${API}/oauth/token`,
    tokenBody: 'json',
    basicAuth: true,
  }),

  problemIn: ({ status }) => (status === 529 ? 'throttled' : null),

  identify: (_api, reply) => ({ id: reply.workspace_id, label: reply.workspace_name }),

  revoke: (api, { accessToken }, { basicAuthHeader }) =>
    api.send({
      url: `${API}/oauth/revoke`,
      headers: { ...api.headers, authorization: basicAuthHeader },
      json: { token: accessToken },
    }),

  lists: {
    async database(api) {
      const sources = await allPages((cursor) =>
        api.request({
          url: `${API}/search`,
          json: {
            filter: { property: 'object', value: 'data_source' },
            page_size: 100,
            start_cursor: cursor,
          },
          expect: pageOf(dataSource),
        }),
      );
      return sources.map(({ id, title }) => ({
        id,
        label: title.map((piece) => piece.plain_text).join(''),
      }));
    },
  },

  async columns(api, destination) {
    const source = await api.request({ url: sourceUrl(destination), expect: schema });
    // A deleted database can still be read, from the trash.
    if (source.in_trash) throw new ToolError('destination_gone');
    return Object.values(source.properties).map(({ id, name, type }) => ({
      id,
      label: name,
      type: PROPERTIES[type]?.type ?? 'other',
      property: type,
    }));
  },

  async find(api, { destination, mapping }, marker) {
    const { items } = await api.request({
      url: `${sourceUrl(destination)}/query`,
      json: {
        filter: { property: mapping.marker.id, rich_text: { equals: marker } },
        page_size: 1,
      },
      expect: pageOf(identified),
      problemIn: ({ status }) => ({ 400: 'column_gone', 529: 'throttled' })[status],
    });
    return items[0] && recordAt(items[0]);
  },

  async write(api, { destination }, { cells }) {
    const properties = cells.map(({ column: { id, property }, value }) => [
      id,
      { [property]: PROPERTIES[property].encode(value) },
    ]);
    const page = await api.request({
      url: `${API}/pages`,
      json: {
        parent: { type: 'data_source_id', data_source_id: destination.database.id },
        properties: Object.fromEntries(properties),
      },
      expect: identified,
      writes: true,
    });
    return recordAt(page);
  },

  async hasPdf(api, target) {
    const { items } = await api.request({
      url: blocksUrl(target),
      expect: pageOf(z.object({ type: z.string() })),
    });
    return items.some(({ type }) => type === 'pdf');
  },

  async attach(api, target, pdf) {
    // The limit depends on the workspace's plan.
    const { bot } = await api.request({ url: `${API}/users/me`, expect: botUser });
    if (pdf.bytes.length > bot.workspace_limits.max_file_upload_size_in_bytes)
      return 'pdf_too_large';

    const { id } = await api.request({
      url: `${API}/file_uploads`,
      json: { mode: 'single_part', filename: pdf.name, content_type: 'application/pdf' },
      expect: identified,
    });
    await api.request({
      url: API + path`/file_uploads/${id}/send`,
      multipart: { file: pdfPart(pdf) },
    });
    await api.request({
      method: 'PATCH',
      url: blocksUrl(target),
      json: { children: [{ type: 'pdf', pdf: { type: 'file_upload', file_upload: { id } } }] },
      writes: true,
    });
  },
};
