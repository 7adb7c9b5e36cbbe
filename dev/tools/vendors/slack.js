import { nameOf, OFFICE } from './office.js';

const CHANNELS = [
  { id: 'C71', name: 'general' },
  { id: 'C72', name: 'billing' },
  { id: 'C73', name: 'front-desk' },
];

const ok = (body) => [200, { ok: true, ...body }];
const error = (code, status = 200, headers = {}) => [status, { ok: false, error: code }, headers];

export default {
  name: 'Slack',
  removable: 'front-desk',
  oauth: {
    tokenPath: '/api/oauth.v2.access',
    lifetime: 43_200,
    rotates: true,
    extras: { ok: true, team: { id: 'T70', name: OFFICE } },
  },
  errors: {
    badGrant: error('invalid_refresh_token'),
    unauthorized: error('token_expired'),
    throttled: error('ratelimited', 429, { 'retry-after': '45' }),
    unavailable: error('service_unavailable'),
    crashed: error('internal_error'),
    rejected: error('invalid_blocks'),
  },

  addRoutes(
    router,
    { step, reply, page, signedIn, revoke, bearerOf, exists, addRecord, recordById },
  ) {
    const uploads = [];

    router.post(
      '/upload/v1/:id',
      reply(({ params, body }) => {
        uploads[params.id - 1].size = body.length;
        return [200, `OK - ${body.length}`];
      }),
    );
    router.use(signedIn);
    router.post(
      '/api/auth.revoke',
      reply((request) => ok(revoke(bearerOf(request)))),
    );

    router.get(
      '/api/conversations.list',
      reply(({ query }) => {
        const [channels, next = ''] = page(CHANNELS.filter(exists), query.cursor);
        return ok({ channels, response_metadata: { next_cursor: next } });
      }),
    );
    router.post(
      '/api/chat.postMessage',
      step('write', ({ body }) => {
        const channel = nameOf(CHANNELS.filter(exists), body.channel);
        if (!channel) return error('channel_not_found');
        const [header, section] = body.blocks.map(({ text }) => text.text);
        if (header.length > 150 || section.length > 3000) return error('invalid_blocks');
        const { id } = addRecord({
          place: `#${channel}`,
          shown: { Message: header, Details: section },
          body,
        });
        return ok({ channel: body.channel, ts: `${id}.000100` });
      }),
    );

    router.post(
      '/api/files.getUploadURLExternal',
      reply(({ body }) => {
        const id = uploads.push({ name: body.filename });
        return ok({ file_id: String(id), upload_url: `https://files.slack.com/upload/v1/${id}` });
      }),
    );
    router.post(
      '/api/files.completeUploadExternal',
      step('attach', ({ body }) => {
        recordById(body.thread_ts.split('.')[0]).files.push(uploads[body.files[0].id - 1]);
        return ok({ files: body.files });
      }),
    );
  },
};
