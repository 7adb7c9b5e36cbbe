import { nameOf, OFFICE, PEOPLE } from './office.js';

const API = '/api/1.0';
const PROJECTS = [
  { id: 41, name: 'Referrals' },
  { id: 42, name: 'Records requests' },
  { id: 43, name: 'Accounts payable' },
];

const error = (status, message, headers) => [status, { errors: [{ message }] }, headers];
const asResource = ({ id, name }) => ({ gid: String(id), name });

export default {
  name: 'Asana',
  removable: 'Accounts payable',
  oauth: { tokenPath: '/-/oauth_token', lifetime: 3600 },
  errors: {
    unauthorized: error(401, 'The bearer token has expired.'),
    throttled: error(429, 'You have made too many requests recently.', { 'retry-after': '45' }),
    unavailable: error(503, 'Service unavailable'),
    crashed: error(500, 'Server Error'),
    rejected: error(400, 'name: Invalid value'),
  },

  addRoutes(
    router,
    { step, reply, page, signedIn, revoke, exists, records, addRecord, recordById, readMultipart },
  ) {
    const list = (path, find) =>
      router.get(
        API + path,
        reply(({ query }) => {
          const [items, offset] = page(find(query), query.offset);
          return [200, { data: items.map(asResource), next_page: offset ? { offset } : null }];
        }),
      );

    router.post(
      '/-/oauth_revoke',
      reply(({ body }) => [200, revoke(body.token)]),
    );
    router.use(signedIn);

    router.get(
      `${API}/users/me`,
      reply(() => [200, { data: asResource(PEOPLE[0]) }]),
    );
    list('/workspaces', () => [{ id: 40, name: OFFICE }]);
    list('/workspaces/40/projects', () => PROJECTS.filter(exists));
    list('/workspaces/40/users', () => PEOPLE);
    list('/attachments', ({ parent }) =>
      recordById(parent).files.map((file, id) => ({ id, ...file })),
    );

    router.get(
      `${API}/tasks/:gid`,
      reply(({ params }) => {
        const task = records.find(
          ({ body }) => params.gid === `external:${body.data.external.gid}`,
        );
        return task ? [200, { data: asResource(task) }] : error(404, 'task: Unknown object');
      }),
    );
    router.post(
      `${API}/tasks`,
      step('write', ({ body }) => {
        const { name, notes, projects, assignee } = body.data;
        const place = nameOf(PROJECTS.filter(exists), projects[0]);
        if (!place) return error(400, `projects: [0]: Unknown object: ${projects[0]}`);
        const shown = { Task: name, Assignee: nameOf(PEOPLE, assignee), Description: notes };
        return [201, { data: asResource(addRecord({ place, shown, body })) }];
      }),
    );
    router.post(
      `${API}/attachments`,
      step('attach', async (request) => {
        const parts = await readMultipart(request);
        const { name, size } = parts.get('file');
        const id = recordById(parts.get('parent')).files.push({ name, size });
        return [200, { data: asResource({ id, name }) }];
      }),
    );
  },
};
