import { z } from 'zod';

export const MAX_ACTIVE_KEYS = 20;
export const MAX_KEY_LABEL_LENGTH = 60;

export const newKeySchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'Give the key a label, so you know what uses it.')
    .max(MAX_KEY_LABEL_LENGTH, `Use at most ${MAX_KEY_LABEL_LENGTH} characters.`),
});
