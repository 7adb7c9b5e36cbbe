import { z } from 'zod';

export const webhookSchema = z.object({
  url: z
    .string()
    .trim()
    .max(2000)
    .pipe(
      z.url({ protocol: /^https?$/, error: 'Enter a full address that starts with https://.' }),
    ),
});
