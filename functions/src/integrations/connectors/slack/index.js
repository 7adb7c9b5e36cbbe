import { linesAsText } from '@faxwren/domain/integrations/content.js';
import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { allPages, path } from '../shared.js';

const API = 'https://slack.com/api';
const MAX_SECTION = 3000;

const PROBLEMS = {
  ratelimited: 'throttled',
  rate_limited: 'throttled',
  service_unavailable: 'unavailable',
  // Slack warns that part of the call may have succeeded before either of these.
  internal_error: 'no_reply',
  fatal_error: 'no_reply',
  invalid_auth: 'signed_out',
  not_authed: 'signed_out',
  token_expired: 'signed_out',
  token_revoked: 'signed_out',
  account_inactive: 'signed_out',
  invalid_refresh_token: 'signed_out',
  invalid_code: 'signed_out',
  channel_not_found: 'destination_gone',
  is_archived: 'destination_gone',
  not_in_channel: 'not_invited',
  missing_scope: 'forbidden',
  restricted_action: 'forbidden',
};

const channelsPage = z
  .object({
    channels: z.array(z.object({ id: z.string(), name: z.string() })),
    response_metadata: z.object({ next_cursor: z.string().optional() }).optional(),
  })
  .transform((page) => ({ items: page.channels, next: page.response_metadata?.next_cursor }));

const plainText = (text) => ({
  type: 'plain_text',
  text: cutText(text, MAX_SECTION),
  emoji: false,
});

const blocksOf = ({ headline, lines, link }) => [
  { type: 'header', text: plainText(headline) },
  { type: 'section', text: plainText(linesAsText(lines)) },
  { type: 'section', text: { type: 'mrkdwn', text: `<${link}|Open in Faxwren>`, verbatim: true } },
];

// There is no `find`: it would need the right to read the workspace's conversations.
export default {
  siteUrl: () => 'https://slack.com',
  sharesGrant: true,

  oauth: () => ({
    consentUrl: 'https://slack.com/oauth/v2/authorize',
    tokenUrl: `${API}/oauth.v2.access`,
    scope: 'channels:read,groups:read,chat:write,chat:write.public,files:write',
  }),

  problemIn: ({ status, body }) =>
    status === 200 && body?.ok === false ? (PROBLEMS[body.error] ?? 'rejected') : null,

  identify: (_api, { team }) => ({ id: team?.id, label: team?.name }),

  revoke: (api) => api.request({ method: 'POST', url: `${API}/auth.revoke` }),

  lists: {
    async channel(api) {
      const channels = await allPages((cursor) =>
        api.request({
          url: `${API}/conversations.list`,
          query: {
            types: 'public_channel,private_channel',
            exclude_archived: true,
            limit: 999,
            cursor,
          },
          expect: channelsPage,
        }),
      );
      return channels.map(({ id, name }) => ({ id, label: `#${name}` }));
    },
  },

  async write(api, { destination: { channel } }, content) {
    const { ts } = await api.request({
      url: `${API}/chat.postMessage`,
      json: {
        channel: channel.id,
        text: content.headline,
        blocks: blocksOf(content),
        unfurl_links: false,
        unfurl_media: false,
      },
      expect: z.object({ ts: z.string() }),
      writes: true,
    });
    return { id: ts, path: path`/archives/${channel.id}/p${ts.replace('.', '')}` };
  },

  async attach(api, { destination, recordId }, { name, bytes }) {
    const slot = await api.request({
      url: `${API}/files.getUploadURLExternal`,
      form: { filename: name, length: bytes.length },
      expect: z.object({ upload_url: z.url(), file_id: z.string() }),
    });
    await api.send({
      url: slot.upload_url,
      headers: { 'content-type': 'application/octet-stream' },
      bytes,
    });
    await api.request({
      url: `${API}/files.completeUploadExternal`,
      json: {
        files: [{ id: slot.file_id, title: name }],
        channel_id: destination.channel.id,
        thread_ts: recordId,
      },
      writes: true,
    });
  },
};
