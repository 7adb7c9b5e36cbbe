import { z } from 'zod';
import {
  MAX_COVER_MESSAGE_LENGTH,
  MAX_COVER_SUBJECT_LENGTH,
  MAX_FAX_PAGES,
  MAX_NAME_LENGTH,
} from './limits.js';
import { SHARED_REFUSALS } from './refusal.js';

/** Safe as a Firestore document id and in a URL path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const coverSheetSchema = z.object({
  toName: z.string().max(MAX_NAME_LENGTH),
  fromName: z.string().max(MAX_NAME_LENGTH),
  subject: z.string().max(MAX_COVER_SUBJECT_LENGTH),
  message: z.string().max(MAX_COVER_MESSAGE_LENGTH),
});

// Fractions of the upright photo. A page's corner may lie a little outside the frame.
const fraction = z.number().min(-0.5).max(1.5);

/** One page of a fax: where it comes from and what is done to it. */
const plannedPageSchema = z.object({
  sourceId: idSchema,
  pageIndex: z.int().min(0),
  kind: z.enum(['cover', 'pdf', 'photo', 'scan']),
  rotation: z.literal([0, 90, 180, 270]),
  corners: z
    .array(z.object({ x: fraction, y: fraction }))
    .length(4)
    .nullable()
    .default(null),
});

export const renderingRequestSchema = z.object({
  draftId: idSchema,
  pages: z
    .array(plannedPageSchema)
    .min(1, SHARED_REFUSALS.no_pages.message)
    .max(MAX_FAX_PAGES, SHARED_REFUSALS.too_many_pages.message),
});

export const submitRequestSchema = z.object({
  renderingId: idSchema,
  to: z.string(),
  coverSheet: coverSheetSchema.nullable(),
  maxCents: z.int().min(0),
});

export const faxIdInput = z.object({ faxId: idSchema });
