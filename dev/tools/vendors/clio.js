import { CONTACTS, contactsMatching, nameOf, PEOPLE } from './office.js';

const API = '/api/v4';
const MATTERS = [
  { id: 31, client: 21, display_number: '00012-Lakeside', description: 'Services agreement' },
  { id: 32, client: 23, display_number: '00015-Harbor', description: 'Purchase of 14 Alder Rd' },
  { id: 33, client: null, display_number: '00001-Intake', description: 'Unfiled mail' },
];

const error = (status, type, headers) => [status, { error: { type, message: type } }, headers];

export default {
  name: 'Clio',
  oauth: { tokenPath: '/oauth/token', lifetime: 2_592_000 },
  errors: {
    unauthorized: error(401, 'UnauthorizedError'),
    throttled: error(429, 'RateLimited', { 'retry-after': '45' }),
    unavailable: error(503, 'ServiceUnavailable'),
    crashed: error(500, 'InternalServerError'),
    rejected: error(422, 'RecordInvalid'),
  },

  addRoutes(router, { step, reply, page, signedIn, revoke, records, addRecord }) {
    const documents = [];
    const list = (resource, find) =>
      router.get(
        `${API}/${resource}.json`,
        reply(({ query, path }) => {
          const [data, token] = page(find(query), query.page_token);
          const next =
            token &&
            `https://app.clio.com${path}?${new URLSearchParams({ ...query, page_token: token })}`;
          return [200, { data, meta: { paging: { next } } }];
        }),
      );
    const saved = () => records.map(({ id, body }) => ({ id: Number(id), ...body.data }));

    router.put(
      '/uploads/:id',
      reply(({ params, body, headers }) => {
        // A signed upload address refuses any other credentials.
        if (headers.authorization) return [400];
        documents[params.id - 1].size = body.length;
        return [200];
      }),
    );
    router.use(signedIn);
    router.post(
      '/oauth/deauthorize',
      reply(({ body }) => [200, revoke(body.token)]),
    );

    router.get(
      `${API}/users/who_am_i.json`,
      reply(() => [200, { data: PEOPLE[0] }]),
    );
    list('users', () => PEOPLE);
    list('matters', (query) =>
      MATTERS.filter(({ client }) => !query.client_id || client === Number(query.client_id)),
    );
    list('contacts', ({ query }) =>
      contactsMatching(query).map(({ id, fax }) => ({ id, phone_numbers: [{ number: fax }] })),
    );
    list('notes', ({ query }) => saved().filter(({ detail }) => detail?.includes(query)));
    list('tasks', (query) =>
      saved().filter(({ assignee }) => assignee?.id === Number(query.assignee_id)),
    );
    list('documents', (query) =>
      documents.filter(
        ({ marker, isUploaded }) => isUploaded && marker === query.external_property_value,
      ),
    );

    router.post(
      [`${API}/notes.json`, `${API}/tasks.json`],
      step('write', ({ body }) => {
        const { contact, matter, assignee, subject, name, detail, description } = body.data;
        const place = contact
          ? `Note on ${nameOf(CONTACTS, contact.id)}`
          : `Task on ${MATTERS.find(({ id }) => id === matter?.id)?.display_number ?? 'no contact'}`;
        const shown = {
          Subject: subject ?? name,
          Assignee: nameOf(PEOPLE, assignee?.id),
          Detail: detail ?? description,
        };
        return [201, { data: { id: Number(addRecord({ place, shown, body }).id) } }];
      }),
    );

    router.post(
      `${API}/documents.json`,
      reply(({ body: { data } }) => {
        const id = documents.length + 1;
        documents.push({ id, name: data.name, marker: data.external_properties[0].value });
        const version = {
          uuid: `version-${id}`,
          put_url: `https://clio-documents.s3.amazonaws.com/uploads/${id}`,
          put_headers: [{ name: 'Content-Type', value: 'application/pdf' }],
        };
        return [201, { data: { id, latest_document_version: version } }];
      }),
    );
    router.patch(
      `${API}/documents/:id.json`,
      step('attach', ({ params }) => {
        const { id, name, size, marker } = Object.assign(documents[params.id - 1], {
          isUploaded: true,
        });
        records.find(({ shown }) => shown.Detail.includes(marker)).files.push({ name, size });
        return [200, { data: { id } }];
      }),
    );
  },
};
