import { linesAsHtml } from '../shared.js';

// A message holds 32,000 bytes, and an escaped character takes up to seven in JSON.
const MAX_TEXT = 4000;

const cardOf = ({ lines, link }) => ({
  sections: [
    {
      widgets: [
        { textParagraph: { text: linesAsHtml(lines, MAX_TEXT) } },
        {
          buttonList: {
            buttons: [{ text: 'Open in Faxwren', onClick: { openLink: { url: link } } }],
          },
        },
      ],
    },
  ],
});

export default {
  problemWithUrl({ hostname, pathname, searchParams }) {
    if (hostname !== 'chat.googleapis.com' || !/^\/v1\/spaces\/[\w-]+\/messages$/.test(pathname)) {
      return "That isn't a Google Chat webhook URL. Copy it from the space's Apps & integrations.";
    }
    return searchParams.get('key') && searchParams.get('token')
      ? null
      : 'This URL is cut short. Copy all of it, with its key and token.';
  },

  problemIn: ({ status }) => ([403, 404].includes(status) ? 'signed_out' : null),

  // Google doesn't promise that webhooks honour `requestId`, so we send it but don't rely on it.
  async write(api, _target, content) {
    await api.request({
      url: `${api.webhookUrl}&requestId=${content.marker}`,
      // `text` can mention the whole space, so it holds only our own words.
      json: { text: content.headline, cardsV2: [{ cardId: 'fax', card: cardOf(content) }] },
      writes: true,
    });
    return {};
  },
};
