import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { allPages, nationalDigits, path, plainBody, vendorId } from '../shared.js';

const MAX_SUBJECT = 255;
const MAX_BODY = 10_000;
const CLOCK_SKEW_MS = 10 * 60_000;

const hostOf = (region) => `https://${region === 'us' ? '' : `${region}.`}app.clio.com`;
const urlOf = (api, resource) => `${hostOf(api.region)}/api/v4/${resource}.json`;
const reference = (id) => (id ? { id: Number(id) } : undefined);

const identified = z.object({ id: vendorId });
const named = identified.extend({ name: z.string() });
const text = z.string().nullish();
const one = (item) => z.object({ data: item }).transform(({ data }) => data);
const pageOf = (item) =>
  z
    .object({
      data: z.array(item),
      meta: z.object({ paging: z.object({ next: z.url().nullish() }).optional() }).optional(),
    })
    .transform(({ data, meta }) => ({ items: data, next: meta?.paging?.next }));

/** Takes only the query from the next page's URL, so that the token never goes to another host. */
const listAll = (api, resource, query, item) =>
  allPages((next) =>
    api.request({
      url: urlOf(api, resource),
      query: next ? Object.fromEntries(new URL(next).searchParams) : { ...query, limit: 200 },
      expect: pageOf(item),
    }),
  );

const openMatters = (api, query) =>
  listAll(
    api,
    'matters',
    { ...query, status: 'open', fields: 'id,display_number,description' },
    identified.extend({ display_number: z.string(), description: text }),
  );

/** A Clio task links to a matter, not a contact. Among several matters we never guess. */
async function matterFor(api, { contactId, destination }) {
  if (!contactId) return destination.matter?.id;
  const matters = await openMatters(api, { client_id: contactId });
  return matters.length === 1 ? matters[0].id : undefined;
}

const noteOf = ({ contactId }, content) => ({
  type: 'Contact',
  contact: reference(contactId),
  subject: cutText(content.title, MAX_SUBJECT),
  detail: plainBody(content, MAX_BODY),
});

async function taskOf(api, target, content) {
  const contact =
    target.contactId && `\nContact: ${hostOf(api.region)}/nc/#/contacts/${target.contactId}`;
  return {
    name: cutText(content.title, MAX_SUBJECT),
    description: plainBody(content, MAX_BODY) + (contact ?? ''),
    assignee: { ...reference(target.destination.assignee.id), type: 'User' },
    matter: reference(await matterFor(api, target)),
  };
}

const recordAt = ({ record, contactId }, id) => ({
  id,
  path:
    record === 'note' ? path`/nc/#/contacts/${contactId}/notes` : path`/nc/#/tasks?taskId=${id}`,
});

const uploadSlot = one(
  identified.extend({
    latest_document_version: z.object({
      uuid: z.string(),
      put_url: z.url(),
      put_headers: z.array(z.object({ name: z.string(), value: z.string() })),
    }),
  }),
);

export default {
  siteUrl: hostOf,
  headers: { 'x-api-version': '4.0.13' },

  oauth: (region) => ({
    consentUrl: `${hostOf(region)}/oauth/authorize`,
    tokenUrl: `${hostOf(region)}/oauth/token`,
  }),

  async identify(api) {
    const { id, name } = await api.request({
      url: urlOf(api, 'users/who_am_i'),
      query: { fields: 'id,name' },
      expect: one(named),
    });
    return { id: `${api.region}-${id}`, label: name };
  },

  revoke: (api, { accessToken }) =>
    api.request({ url: `${hostOf(api.region)}/oauth/deauthorize`, form: { token: accessToken } }),

  lists: {
    async assignee(api) {
      const users = await listAll(api, 'users', { enabled: true, fields: 'id,name' }, named);
      return users.map(({ id, name }) => ({ id, label: name }));
    },
    async matter(api) {
      const matters = await openMatters(api);
      return matters.map(({ id, display_number: number, description }) => ({
        id,
        label: description ? `${number}: ${description}` : number,
      }));
    },
  },

  async findContacts(api, number) {
    const digits = nationalDigits(number);
    const contacts = await listAll(
      api,
      'contacts',
      { query: digits, fields: 'id,phone_numbers{number}' },
      identified.extend({ phone_numbers: z.array(z.object({ number: text })).default([]) }),
    );
    return contacts.filter((contact) =>
      contact.phone_numbers.some((phone) => nationalDigits(phone.number) === digits),
    );
  },

  async find(api, target, marker) {
    const { record, contactId, destination, writtenAt } = target;
    const query =
      record === 'note'
        ? { type: 'Contact', contact_id: contactId, query: marker, fields: 'id,detail' }
        : {
            assignee_id: destination.assignee.id,
            assignee_type: 'user',
            created_since: new Date(writtenAt - CLOCK_SKEW_MS).toISOString(),
            fields: 'id,description',
          };
    const found = await listAll(
      api,
      `${record}s`,
      query,
      identified.extend({ detail: text, description: text }),
    );
    const ours = found.find(({ detail, description }) => (detail ?? description)?.includes(marker));
    return ours && recordAt(target, ours.id);
  },

  async write(api, target, content) {
    const data =
      target.record === 'note' ? noteOf(target, content) : await taskOf(api, target, content);
    const { id } = await api.request({
      url: urlOf(api, `${target.record}s`),
      json: { data },
      expect: one(identified),
      writes: true,
    });
    return recordAt(target, id);
  },

  async hasPdf(api, _target, { marker }) {
    const uploaded = await listAll(
      api,
      'documents',
      { external_property_name: 'faxwren_id', external_property_value: marker },
      identified,
    );
    return uploaded.length > 0;
  },

  async attach(api, { contactId, destination }, { name, bytes, marker }) {
    if (!contactId && !destination.matter) return 'pdf_no_place';
    const parent = contactId
      ? { ...reference(contactId), type: 'Contact' }
      : { ...reference(destination.matter.id), type: 'Matter' };

    const { id, latest_document_version: slot } = await api.request({
      url: urlOf(api, 'documents'),
      query: { fields: 'id,latest_document_version{uuid,put_url,put_headers}' },
      json: {
        data: { name, parent, external_properties: [{ name: 'faxwren_id', value: marker }] },
      },
      expect: uploadSlot,
    });
    await api.send({
      method: 'PUT',
      url: slot.put_url,
      headers: Object.fromEntries(slot.put_headers.map((header) => [header.name, header.value])),
      bytes,
    });
    await api.request({
      method: 'PATCH',
      url: urlOf(api, path`documents/${id}`),
      json: { data: { uuid: slot.uuid, fully_uploaded: true } },
      writes: true,
    });
  },
};
