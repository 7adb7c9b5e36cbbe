const pick = (source, fields) =>
  Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));

const FAX_FIELDS = [
  'id',
  'direction',
  'status',
  'remoteNumber',
  'localNumber',
  'pageCount',
  'source',
  'resultCode',
  'createdAt',
  'completedAt',
  'purgeAt',
  'readAt',
];
const ATTEMPT_FIELDS = ['id', 'transmission', 'startedAt', 'endedAt', 'resultCode', 'pagesSent'];
const AI_RESULT_FIELDS = ['status', 'category', 'summary', 'senderName', 'fields'];

/** A row of a list. It says nothing of what the fax holds, since listing is not a view. */
export const faxRow = (fax) => ({
  ...pick(fax, FAX_FIELDS),
  incomplete: Boolean(fax.partial || fax.damaged),
});

export const faxDetail = (fax, { attempts, aiResult }) => ({
  ...faxRow(fax),
  coverSheet: fax.coverSheet ?? null,
  attempts: attempts.map((attempt) => pick(attempt, ATTEMPT_FIELDS)),
  aiResult: aiResult && pick(aiResult, AI_RESULT_FIELDS),
});

export const account = (user, settings) => ({
  ...pick(user, ['plan', 'creditsCents', 'includedPagesLeft', 'number']),
  emailToFaxAddress: settings.emailToFaxAddress,
});
