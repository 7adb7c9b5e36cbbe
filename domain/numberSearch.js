import { z } from 'zod';

export const numberSearchSchema = z.object({
  areaCode: z.string().regex(/^[2-9]\d\d$/, 'Enter a 3-digit area code.'),
});
