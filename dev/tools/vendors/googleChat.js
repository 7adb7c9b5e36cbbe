import { WEBHOOK_URLS } from '../settings.js';
import { GOOGLE_ERRORS, googleError } from './googleErrors.js';

const MAX_MESSAGE_BYTES = 32_000;

// It ignores `requestId`, which is the worse of the two things that a real webhook may do.
export default {
  name: 'Google Chat',
  removable: 'webhook',
  errors: GOOGLE_ERRORS,

  addRoutes(router, { step, exists, addRecord }) {
    const { pathname, searchParams } = new URL(WEBHOOK_URLS.googleChat);

    router.post(
      pathname,
      step('write', ({ query, body, headers }) => {
        if (query.token !== searchParams.get('token')) return GOOGLE_ERRORS.unauthorized;
        if (!exists({ name: 'webhook' })) return googleError(403, 'PERMISSION_DENIED');
        if (headers['content-length'] > MAX_MESSAGE_BYTES) return GOOGLE_ERRORS.rejected;

        const details = body.cardsV2[0].card.sections[0].widgets[0].textParagraph.text;
        const shown = { Message: body.text, Details: details.replaceAll('<br>', '\n') };
        const { id } = addRecord({ place: 'Front desk', shown, body });
        return [200, { name: `spaces/AAAAfront/messages/${id}` }];
      }),
    );
  },
};
