import { z } from 'zod';
import { emailSchema } from './passwords.js';

export const EMAIL_CODE_LENGTH = 6;

export const emailAddressSchema = z.object({ address: emailSchema });

export const emailCodeSchema = emailAddressSchema.extend({
  code: z
    .string()
    .max(40)
    .transform((typed) => typed.normalize('NFKC').replace(/\D/g, ''))
    .pipe(
      z.string().length(EMAIL_CODE_LENGTH, `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`),
    ),
});
