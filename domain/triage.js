import { z } from 'zod';

export const CATEGORIES = [
  'referral',
  'invoice',
  'prescription',
  'medical_record',
  'contract',
  'legal',
  'other',
];

export const MAX_SUMMARY_LENGTH = 300;
export const MAX_SENDER_LENGTH = 80;
export const MAX_FIELD_LABEL_LENGTH = 40;
export const MAX_FIELD_VALUE_LENGTH = 160;
export const MAX_FIELDS = 12;

export const categorySchema = z.enum(CATEGORIES);

const text = (maxLength) => z.string().trim().min(1).max(maxLength);

/** What a summarizer must give. */
export const triageResultSchema = z.object({
  category: categorySchema,
  summary: text(MAX_SUMMARY_LENGTH),
  senderName: text(MAX_SENDER_LENGTH).nullable(),
  fields: z
    .array(z.object({ label: text(MAX_FIELD_LABEL_LENGTH), value: text(MAX_FIELD_VALUE_LENGTH) }))
    .max(MAX_FIELDS),
});

export const canSummarizeAgain = (fax) => fax.triageStatus === 'failed' && fax.pageCount > 0;
