import { WEBHOOK_URLS } from '../settings.js';

const MAX_MESSAGE_BYTES = 28_000;

const error = (status, code, headers) => [status, { error: { code, message: code } }, headers];

export default {
  name: 'Microsoft Teams',
  removable: 'webhook',
  errors: {
    throttled: error(429, 'WorkflowRequestsThrottled', { 'retry-after': '45' }),
    unavailable: error(503, 'ServiceUnavailable'),
    crashed: error(502, 'BadGateway'),
    rejected: error(400, 'TriggerInputSchemaMismatch'),
  },

  addRoutes(router, { step, exists, addRecord }) {
    const { pathname, search } = new URL(WEBHOOK_URLS.teams);

    router.post(
      pathname,
      step('write', ({ url, body, headers }) => {
        // The signature covers the query, so it must arrive untouched.
        if (url !== pathname + search) return error(401, 'AuthorizationFailed');
        if (!exists({ name: 'webhook' })) return error(404, 'WorkflowNotFound');
        if (headers['content-length'] > MAX_MESSAGE_BYTES)
          return error(413, 'RequestEntityTooLarge');

        const [heading, ...lines] = body.attachments[0].content.body;
        const details = lines
          .map(({ inlines }) => inlines.map(({ text }) => text).join(''))
          .join('\n');
        addRecord({ place: 'Front desk', shown: { Card: heading.text, Details: details }, body });
        return [202];
      }),
    );
  },
};
