import { parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { MAX_NAME_LENGTH } from '@faxwren/domain/limits.js';
import { SHARED_REFUSALS } from '@faxwren/domain/refusal.js';
import { z } from 'zod';

function toOptionalNumber(typed, context) {
  if (!typed) return null;
  const { e164, problem } = parseFaxNumber(typed);
  if (problem) context.addIssue({ code: 'custom', message: SHARED_REFUSALS[problem].message });
  return e164;
}

export const senderSchema = z.object({
  senderName: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH)
    .transform((name) => name || null),
  callbackNumber: z.string().trim().transform(toOptionalNumber),
  timeZone: z.string(),
});
