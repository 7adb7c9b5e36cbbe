import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import {
  allPages,
  escapeHtml,
  linesAsHtml,
  nationalDigits,
  path,
  pdfPart,
  vendorId,
} from '../shared.js';

const VERSION = '2026-09';
const API = 'https://api.hubapi.com';
const OBJECTS = `${API}/crm/objects/${VERSION}`;
const NUMBER_PROPERTIES = ['fax', 'phone', 'mobilephone'];
const MAX_SUBJECT = 255;
// A body holds 65,536 characters, and escaping can make one into six.
const MAX_BODY_TEXT = 10_000;

const RECORDS = {
  note: { objects: 'notes', bodyProperty: 'hs_note_body', toContact: 202 },
  task: { objects: 'tasks', bodyProperty: 'hs_task_body', toContact: 204 },
};

const created = z.object({ id: vendorId });
const crmObject = created.extend({ properties: z.record(z.string(), z.string().nullable()) });
const owner = created.extend({
  firstName: z.string().nullish(),
  lastName: z.string().nullish(),
  email: z.string().nullish(),
});
const pageOf = (item) =>
  z
    .object({
      results: z.array(item),
      paging: z.object({ next: z.object({ after: vendorId }).optional() }).nullish(),
    })
    .transform(({ results, paging }) => ({ items: results, next: paging?.next?.after }));

const search = (api, objects, query, properties) =>
  allPages((after) =>
    api.request({
      url: `${OBJECTS}/${objects}/search`,
      json: { query, properties, limit: 100, after },
      expect: pageOf(crmObject),
    }),
  );

const htmlBody = ({ title, lines, link, marker }) =>
  `<p><strong>${escapeHtml(cutText(title, MAX_SUBJECT))}</strong></p>` +
  `<p>${linesAsHtml(lines, MAX_BODY_TEXT)}</p>` +
  `<p><a href="${escapeHtml(link)}">Open in Faxwren</a><br>Faxwren ID: ${marker} </p>`;

const recordAt = (api, { contactId }, id) => ({
  id,
  path: contactId
    ? path`/contacts/${api.accountId}/record/0-1/${contactId}?engagement=${id}`
    : path`/tasks/${api.accountId}/view/all/task/${id}`,
});

const recordUrl = ({ record, recordId }) => OBJECTS + path`/${RECORDS[record].objects}/${recordId}`;

export default {
  siteUrl: () => 'https://app.hubspot.com',
  // Search sees a new record only after a while.
  settleSeconds: 300,

  oauth: () => ({
    consentUrl: 'https://app.hubspot.com/oauth/authorize',
    tokenUrl: `${API}/oauth/${VERSION}/token`,
    scope:
      'oauth crm.objects.contacts.read crm.objects.contacts.write crm.objects.owners.read files',
    pkce: true,
  }),

  problemIn: ({ body }) =>
    ['BAD_REFRESH_TOKEN', 'BAD_AUTH_CODE', 'BAD_HUB'].includes(body?.status) ? 'signed_out' : null,

  identify: (_api, { hub_id: id }) => ({ id, label: `Account ${id}` }),

  revoke: (api, { refreshToken }, { clientId, clientSecret }) =>
    api.send({
      url: `${API}/oauth/${VERSION}/token/revoke`,
      form: {
        token: refreshToken,
        token_type_hint: 'refresh_token',
        client_id: clientId,
        client_secret: clientSecret,
      },
    }),

  lists: {
    async assignee(api) {
      const owners = await allPages((after) =>
        api.request({
          url: `${API}/crm/owners/${VERSION}`,
          query: { limit: 100, after },
          expect: pageOf(owner),
        }),
      );
      return owners.map(({ id, firstName, lastName, email }) => ({
        id,
        label: [firstName, lastName].filter(Boolean).join(' ') || email,
      }));
    },
  },

  async findContacts(api, number) {
    const digits = nationalDigits(number);
    const contacts = await search(api, 'contacts', digits, NUMBER_PROPERTIES);
    return contacts.filter(({ properties }) =>
      NUMBER_PROPERTIES.some((name) => nationalDigits(properties[name]) === digits),
    );
  },

  async find(api, target, marker) {
    const { objects, bodyProperty } = RECORDS[target.record];
    const found = await search(api, objects, marker, [bodyProperty]);
    const ours = found.find(({ properties }) => properties[bodyProperty]?.includes(marker));
    return ours && recordAt(api, target, ours.id);
  },

  async write(api, target, content) {
    const { record, contactId, destination } = target;
    const { objects, bodyProperty, toContact } = RECORDS[record];
    const types = [{ associationCategory: 'HUBSPOT_DEFINED', associationTypeId: toContact }];
    const { id } = await api.request({
      url: `${OBJECTS}/${objects}`,
      json: {
        properties: {
          hs_timestamp: content.at,
          [bodyProperty]: htmlBody(content),
          ...(record === 'task' && {
            hs_task_subject: cutText(content.title, MAX_SUBJECT),
            hs_task_status: 'NOT_STARTED',
            hubspot_owner_id: destination.assignee.id,
          }),
        },
        associations: contactId ? [{ to: { id: contactId }, types }] : [],
      },
      expect: created,
      writes: true,
    });
    return recordAt(api, target, id);
  },

  async hasPdf(api, target) {
    const { properties } = await api.request({
      url: recordUrl(target),
      query: { properties: 'hs_attachment_ids' },
      expect: crmObject,
    });
    return Boolean(properties.hs_attachment_ids);
  },

  async attach(api, target, pdf) {
    // The name holds the marker, so `overwrite` makes a repeated upload the same file.
    const options = JSON.stringify({ access: 'PRIVATE', overwrite: true });
    const file = await api.request({
      url: `${API}/files/${VERSION}/files`,
      multipart: { file: pdfPart(pdf), folderPath: '/Faxwren', options },
      expect: created,
    });
    await api.request({
      method: 'PATCH',
      url: recordUrl(target),
      json: { properties: { hs_attachment_ids: file.id } },
      writes: true,
    });
  },
};
