import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

const DATE_FORMATS = ['M/d/yy', 'M/d/yyyy', 'yyyy/M/d'];

export const NO_FILTERS = { action: '', actor: '', from: '', to: '' };

const day = z
  .string()
  .trim()
  .transform((typed) => {
    if (!typed) return null;
    const text = typed.replace(/[-. ]/g, '/');
    return DATE_FORMATS.map((pattern) => parse(text, pattern, Date.now())).find(isValid);
  })
  .refine((date) => date !== undefined, 'compliance:audit.badDate');

/** From the filter form to the call's input. Days are the device's own, and both ends count. */
export const auditFilterSchema = z
  .object({ action: z.string(), actor: z.string(), from: day, to: day })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'compliance:audit.badOrder',
  })
  .transform(({ action, actor, from, to }) => ({
    action: action || null,
    actor: actor || null,
    from: from && from.getTime(),
    until: to && addDays(to, 1).getTime(),
  }));
