import { CONTACTS, contactsMatching, nameOf, PEOPLE } from './office.js';

const OBJECTS = '/crm/objects/2026-09';
const SEARCH_LAG_MS = 150_000;

const error = (status, category, more) => [
  status,
  { status: 'error', category, message: category, correlationId: 'c0ffee', ...more },
];

export default {
  name: 'HubSpot',
  oauth: { tokenPath: '/oauth/2026-09/token', lifetime: 1800, extras: { hub_id: 4410227 } },
  errors: {
    badGrant: [400, { status: 'BAD_REFRESH_TOKEN', message: 'missing or unknown refresh token' }],
    unauthorized: error(401, 'EXPIRED_AUTHENTICATION'),
    throttled: error(429, 'RATE_LIMITS', {
      errorType: 'RATE_LIMIT',
      policyName: 'TEN_SECONDLY_ROLLING',
    }),
    unavailable: error(503, 'SERVICE_UNAVAILABLE'),
    crashed: error(502, 'INTERNAL_ERROR'),
    rejected: error(400, 'VALIDATION_ERROR'),
  },

  addRoutes(
    router,
    { clock, step, reply, page, signedIn, revoke, records, addRecord, recordById, readMultipart },
  ) {
    const uploads = [];
    const paged = (items, cursor) => {
      const [results, after] = page(items, cursor);
      return [200, { results, ...(after && { paging: { next: { after } } }) }];
    };
    const asObject = ({ id, body }) => ({ id, properties: body.properties });

    router.post(
      '/oauth/2026-09/token/revoke',
      reply(({ body }) => [204, revoke(body.token)]),
    );
    router.use(signedIn);

    router.get(
      '/crm/owners/2026-09',
      reply(({ query }) => {
        const owners = PEOPLE.map(({ id, name }) => {
          const [firstName, lastName] = name.split(' ');
          return { id: String(id), firstName, lastName };
        });
        return paged(owners, query.after);
      }),
    );
    router.post(
      `${OBJECTS}/contacts/search`,
      reply(({ body }) => {
        const found = contactsMatching(body.query).map(({ id, fax }) => ({
          id: String(id),
          properties: { fax, phone: null },
        }));
        return paged(found, body.after);
      }),
    );
    router.post(
      `${OBJECTS}/:objects/search`,
      reply(({ body }) => {
        const indexed = records.filter(({ at }) => clock.now() - at > SEARCH_LAG_MS);
        const found = indexed.filter((record) =>
          record.body.properties[body.properties[0]]?.includes(body.query),
        );
        return paged(found.map(asObject), body.after);
      }),
    );
    router.post(
      `${OBJECTS}/:objects`,
      step('write', ({ body, params }) => {
        const { properties, associations } = body;
        const contact = nameOf(CONTACTS, associations[0]?.to.id) ?? 'no contact';
        const text = (properties.hs_note_body ?? properties.hs_task_body)
          .replace(/(<[^>]+>)+/g, '\n')
          .trim();
        const place = `${params.objects === 'notes' ? 'Note' : 'Task'} on ${contact}`;
        const shown = { Owner: nameOf(PEOPLE, properties.hubspot_owner_id), Body: text };
        return [201, asObject(addRecord({ place, shown, body }))];
      }),
    );

    router.post(
      '/files/2026-09/files',
      reply(async (request) => {
        const { name, size } = (await readMultipart(request)).get('file');
        return [201, { id: String(uploads.push({ name, size })) }];
      }),
    );
    router.get(
      `${OBJECTS}/:objects/:id`,
      reply(({ params }) => [200, asObject(recordById(params.id))]),
    );
    router.patch(
      `${OBJECTS}/:objects/:id`,
      step('attach', ({ params, body }) => {
        const record = recordById(params.id);
        Object.assign(record.body.properties, body.properties);
        record.files = [uploads[body.properties.hs_attachment_ids - 1]];
        return [200, asObject(record)];
      }),
    );
  },
};
