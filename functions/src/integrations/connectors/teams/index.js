import { cutText } from '@faxwren/domain/integrations/inertText.js';

const HOST_SUFFIX = '.environment.api.powerplatform.com';
const RETIRED_HOSTS = /\.(logic\.azure\.com|webhook\.office\.com)$/;
// A message holds about 28 KB, and a character takes up to three bytes.
const MAX_LINES = 16;
const MAX_LABEL = 60;
const MAX_VALUE = 400;

// Unlike a TextBlock, a TextRun is never read as Markdown.
const lineBlock = ({ label, value }) => ({
  type: 'RichTextBlock',
  spacing: 'Small',
  inlines: [
    { type: 'TextRun', text: `${cutText(label, MAX_LABEL)}: `, weight: 'Bolder' },
    { type: 'TextRun', text: cutText(value, MAX_VALUE) },
  ],
});

const cardOf = ({ headline, lines, link }) => ({
  type: 'AdaptiveCard',
  version: '1.4',
  body: [
    { type: 'TextBlock', text: headline, size: 'Medium', weight: 'Bolder', wrap: true },
    ...lines.slice(0, MAX_LINES).map(lineBlock),
  ],
  actions: [{ type: 'Action.OpenUrl', title: 'Open in Faxwren', url: link }],
});

export default {
  problemWithUrl({ hostname, pathname, searchParams }) {
    if (RETIRED_HOSTS.test(hostname)) {
      return 'Microsoft has retired this kind of URL. Make a new webhook with Workflows in the channel.';
    }
    if (!hostname.endsWith(HOST_SUFFIX) || !pathname.startsWith('/powerautomate/')) {
      return "That isn't a Teams Workflows URL. Copy it from the workflow in your channel.";
    }
    return searchParams.get('sig')
      ? null
      : 'This URL has no signature. Copy all of it, from a workflow that anyone can trigger.';
  },

  problemIn: ({ status, body }) =>
    [403, 404, 410].includes(status) || body?.error?.code === 'WorkflowTriggerIsNotEnabled'
      ? 'signed_out'
      : null,

  async write(api, _target, content) {
    const card = {
      contentType: 'application/vnd.microsoft.card.adaptive',
      content: cardOf(content),
    };
    await api.request({
      url: api.webhookUrl,
      json: { type: 'message', attachments: [card] },
      writes: true,
    });
    // The workflow runs after it has answered, and can still fail.
    return { note: 'accepted_only' };
  },
};
