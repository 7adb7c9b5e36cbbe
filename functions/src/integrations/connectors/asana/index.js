import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { allPages, path, pdfPart, plainBody } from '../shared.js';

const HOST = 'https://app.asana.com';
const API = `${HOST}/api/1.0`;
const MAX_NAME = 255;
const MAX_NOTES = 10_000;

const resource = z
  .object({ gid: z.string(), name: z.string().nullish() })
  .transform(({ gid, name }) => ({ id: gid, label: name }));
const one = z.object({ data: resource }).transform(({ data }) => data);
const page = z
  .object({ data: z.array(resource), next_page: z.object({ offset: z.string() }).nullish() })
  .transform(({ data, next_page: next }) => ({ items: data, next: next?.offset }));

const listAll = (api, route, query) =>
  allPages((offset) =>
    api.request({ url: API + route, query: { ...query, limit: 100, offset }, expect: page }),
  );

const recordAt = ({ destination }, id) => ({ id, path: path`/0/${destination.project.id}/${id}` });

export default {
  siteUrl: () => HOST,

  oauth: () => ({
    consentUrl: `${HOST}/-/oauth_authorize`,
    tokenUrl: `${HOST}/-/oauth_token`,
    scope:
      'workspaces:read projects:read users:read tasks:read tasks:write attachments:read attachments:write',
    pkce: true,
  }),

  // A deleted project or a departed assignee is a 400 that starts with the field's name.
  problemIn: ({ status, body }) =>
    status === 400 && /^(projects|assignee)\b/.test(body?.errors?.[0]?.message)
      ? 'destination_gone'
      : null,

  identify: (api) => api.request({ url: `${API}/users/me`, expect: one }),

  revoke: (api, { refreshToken }, { clientId, clientSecret }) =>
    api.send({
      url: `${HOST}/-/oauth_revoke`,
      form: { token: refreshToken, client_id: clientId, client_secret: clientSecret },
    }),

  lists: {
    workspace: (api) => listAll(api, '/workspaces'),
    project: (api, { workspace }) =>
      listAll(api, path`/workspaces/${workspace.id}/projects`, { archived: false }),
    // This one list takes no `limit`.
    assignee: (api, { workspace }) =>
      allPages((offset) =>
        api.request({
          url: API + path`/workspaces/${workspace.id}/users`,
          query: { offset },
          expect: page,
        }),
      ),
  },

  async find(api, target, marker) {
    try {
      const { id } = await api.request({ url: `${API}/tasks/external:${marker}`, expect: one });
      return recordAt(target, id);
    } catch (error) {
      if (error.code === 'destination_gone') return null;
      throw error;
    }
  },

  async write(api, target, content) {
    const { project, assignee } = target.destination;
    const { id } = await api.request({
      url: `${API}/tasks`,
      json: {
        data: {
          name: cutText(content.title, MAX_NAME),
          notes: plainBody(content, MAX_NOTES),
          projects: [project.id],
          assignee: assignee?.id,
          external: { gid: content.marker },
        },
      },
      expect: one,
      writes: true,
    });
    return recordAt(target, id);
  },

  async hasPdf(api, { recordId }, { name }) {
    const attachments = await listAll(api, '/attachments', { parent: recordId });
    return attachments.some(({ label }) => label === name);
  },

  attach: (api, { recordId }, pdf) =>
    api.request({
      url: `${API}/attachments`,
      multipart: { parent: recordId, file: pdfPart(pdf) },
      writes: true,
    }),
};
