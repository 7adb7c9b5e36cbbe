const BASES = [
  { id: 'appHandbook', name: 'Staff handbook', permissionLevel: 'read' },
  { id: 'appStock', name: 'Stock', permissionLevel: 'edit' },
  { id: 'appOffice', name: 'Front office', permissionLevel: 'create' },
];
const FIELDS = [
  { id: 'fldName', name: 'Name', type: 'singleLineText' },
  { id: 'fldDate', name: 'Date', type: 'dateTime' },
  { id: 'fldPages', name: 'Pages', type: 'number' },
  { id: 'fldSender', name: 'Sender', type: 'singleLineText' },
  { id: 'fldSummary', name: 'Summary', type: 'multilineText' },
  { id: 'fldFields', name: 'Key fields', type: 'multilineText' },
  { id: 'fldNotes', name: 'Notes', type: 'richText' },
  { id: 'fldLink', name: 'Link', type: 'url' },
  { id: 'fldFiles', name: 'Attachments', type: 'multipleAttachments' },
  { id: 'fldMarker', name: 'Faxwren ID', type: 'singleLineText' },
];

const error = (status, type) => [status, { error: { type, message: type } }];

export default {
  name: 'Airtable',
  removable: 'Pages',
  oauth: {
    tokenPath: '/oauth2/v1/token',
    lifetime: 3600,
    basicAuth: true,
    needsPkce: true,
    rotates: true,
  },
  errors: {
    unauthorized: error(401, 'AUTHENTICATION_REQUIRED'),
    throttled: error(429, 'RATE_LIMIT_REACHED'),
    unavailable: error(503, 'SERVICE_UNAVAILABLE'),
    crashed: error(500, 'SERVER_ERROR'),
    rejected: error(422, 'INVALID_REQUEST_UNKNOWN'),
  },

  addRoutes(router, { step, reply, page, signedIn, exists, records, addRecord, recordById }) {
    const fieldName = (id) => FIELDS.filter(exists).find((field) => field.id === id)?.name;
    const asRecord = ({ id, body, files }) => ({
      id,
      fields: {
        ...body.records[0].fields,
        fldFiles: files.map(({ name }) => ({ filename: name })),
      },
    });

    router.use(signedIn);
    router.get(
      '/v0/meta/whoami',
      reply(() => [200, { id: 'usrDana', email: 'dana@cedarclinic.example' }]),
    );
    router.get(
      '/v0/meta/bases',
      reply(({ query }) => {
        const [bases, offset] = page(BASES, query.offset);
        return [200, { bases, offset }];
      }),
    );
    router.get(
      '/v0/meta/bases/:base/tables',
      reply(() => [
        200,
        { tables: [{ id: 'tblFaxes', name: 'Faxes', fields: FIELDS.filter(exists) }] },
      ]),
    );

    router.patch(
      '/v0/:base/tblFaxes',
      step('write', ({ body }) => {
        const [{ fields }] = body.records;
        if (!Object.keys(fields).every(fieldName)) return error(422, 'UNKNOWN_FIELD_NAME');
        const [key] = body.performUpsert.fieldsToMergeOn;
        const shown = Object.fromEntries(
          Object.entries(fields).map(([id, value]) => [fieldName(id), value]),
        );
        const record =
          records.find((each) => each.shown[fieldName(key)] === fields[key]) ??
          addRecord({ place: 'Faxes', shown, body });
        return [200, { records: [asRecord(record)] }];
      }),
    );
    router.post(
      '/v0/:base/:record/fldFiles/uploadAttachment',
      step('attach', ({ params, body }) => {
        const record = recordById(params.record);
        record.files.push({ name: body.filename, size: Buffer.byteLength(body.file, 'base64') });
        return [200, asRecord(record)];
      }),
    );
  },
};
