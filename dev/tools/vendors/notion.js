import { nameOf, OFFICE } from './office.js';

const DATABASES = [
  { id: 'd51', name: 'Meeting notes' },
  { id: 'd52', name: 'Suppliers' },
  { id: 'd53', name: 'Fax log' },
];
const PROPERTIES = [
  { id: 'title', name: 'Name', type: 'title' },
  { id: 'a%3Dx', name: 'Received', type: 'date' },
  { id: 'b%40y', name: 'Pages', type: 'number' },
  { id: 'cQzz', name: 'From', type: 'rich_text' },
  { id: 'dRww', name: 'Category', type: 'select' },
  { id: 'eSvv', name: 'Summary', type: 'rich_text' },
  { id: 'fTuu', name: 'Link', type: 'url' },
  { id: 'gUtt', name: 'Filed', type: 'checkbox' },
  { id: 'hVss', name: 'Faxwren ID', type: 'rich_text' },
  { id: 'iWrr', name: 'Details', type: 'rich_text' },
];
const FREE_PLAN_FILE_BYTES = 5 * 1024 * 1024;

const error = (status, code, headers) => [
  status,
  { object: 'error', status, code, message: code },
  headers,
];
const plainValue = (value) => value[0]?.text?.content ?? value.start ?? value.name ?? value;

export default {
  name: 'Notion',
  removable: 'Pages',
  oauth: {
    tokenPath: '/v1/oauth/token',
    basicAuth: true,
    rotates: true,
    extras: { workspace_id: 'w50', workspace_name: OFFICE },
  },
  errors: {
    unauthorized: error(401, 'unauthorized'),
    throttled: error(529, 'service_overload', { 'retry-after': '45' }),
    unavailable: error(503, 'service_unavailable'),
    crashed: error(504, 'gateway_timeout'),
    rejected: error(400, 'validation_error'),
  },

  addRoutes(
    router,
    { step, reply, page, signedIn, revoke, exists, records, addRecord, recordById, readMultipart },
  ) {
    const uploads = [];
    const paged = (items, cursor) => {
      const [results, next = null] = page(items, cursor);
      return [200, { object: 'list', results, next_cursor: next, has_more: Boolean(next) }];
    };
    const propertyById = (id) => PROPERTIES.filter(exists).find((property) => property.id === id);

    router.post(
      '/v1/oauth/revoke',
      reply(({ body }) => [200, revoke(body.token)]),
    );
    router.use(signedIn);

    router.get(
      '/v1/users/me',
      reply(() => [
        200,
        { bot: { workspace_limits: { max_file_upload_size_in_bytes: FREE_PLAN_FILE_BYTES } } },
      ]),
    );
    router.post(
      '/v1/search',
      reply(({ body }) =>
        paged(
          DATABASES.filter(exists).map(({ id, name }) => ({ id, title: [{ plain_text: name }] })),
          body.start_cursor,
        ),
      ),
    );
    router.get(
      '/v1/data_sources/:id',
      reply(({ params }) => [
        200,
        {
          in_trash: !nameOf(DATABASES.filter(exists), params.id),
          properties: Object.fromEntries(
            PROPERTIES.filter(exists).map((each) => [each.name, each]),
          ),
        },
      ]),
    );
    router.post(
      '/v1/data_sources/:id/query',
      reply(({ body: { filter } }) => {
        const property = propertyById(filter.property);
        if (!property) return error(400, 'validation_error');
        return paged(
          records
            .filter(({ shown }) => shown[property.name] === filter.rich_text.equals)
            .map(({ id }) => ({ id })),
        );
      }),
    );
    router.post(
      '/v1/pages',
      step('write', ({ body }) => {
        const shown = {};
        for (const [id, value] of Object.entries(body.properties)) {
          const { name, type } = propertyById(id) ?? {};
          if (!(type in value) || plainValue(value[type]).length > 2000)
            return error(400, 'validation_error');
          shown[name] = plainValue(value[type]);
        }
        const { id } = addRecord({
          place: nameOf(DATABASES, body.parent.data_source_id),
          shown,
          body,
        });
        return [200, { object: 'page', id }];
      }),
    );

    router.post(
      '/v1/file_uploads',
      reply(({ body }) => [200, { id: String(uploads.push({ name: body.filename })) }]),
    );
    router.post(
      '/v1/file_uploads/:id/send',
      reply(async (request) => {
        uploads[request.params.id - 1].size = (await readMultipart(request)).get('file').size;
        return [200, { status: 'uploaded' }];
      }),
    );
    router.get(
      '/v1/blocks/:id/children',
      reply(({ params }) => paged(recordById(params.id).files.map(() => ({ type: 'pdf' })))),
    );
    router.patch(
      '/v1/blocks/:id/children',
      step('attach', ({ params, body }) => {
        recordById(params.id).files.push(uploads[body.children[0].pdf.file_upload.id - 1]);
        return paged(body.children);
      }),
    );
  },
};
