import { coverSheetSchema, idSchema } from '@faxwren/domain/sendingSchemas.js';
import { z } from 'zod';
import { filesOf } from './selectors';

const fileSchema = z.looseObject({ id: idSchema, path: z.string(), byteCount: z.int() });

const draftSchema = z.object({
  id: idSchema,
  sendId: idSchema,
  sources: z.array(fileSchema),
  pages: z.array(z.looseObject({ id: z.string(), sourceId: idSchema })),
  hasCover: z.boolean(),
  cover: coverSheetSchema.nullable(),
  coverFile: fileSchema.nullable(),
  to: z.string(),
  isUnconfirmed: z.boolean(),
});

const keyOf = (uid) => `draft.${uid}`;

export const isDraftKey = (key) => key.startsWith(keyOf(''));

export const saveDraft = ({ privateStorage }, uid, draft) =>
  privateStorage.setItem(keyOf(uid), JSON.stringify(draft));

/** The user's saved draft, or null. Files that it no longer uses are removed. */
export async function loadDraft({ files, privateStorage }, uid) {
  const text = await privateStorage.getItem(keyOf(uid));
  if (!text) return null;
  const draft = draftSchema.parse(JSON.parse(text));
  const used = filesOf(draft);

  // An address lasts for one run of the app. A file that has gone is reported when it is uploaded.
  for (const file of used.filter(({ size }) => size)) {
    file.uri = await files.uriOf(file.path).catch(() => null);
  }
  await files
    .keepOnly(
      draft.id,
      used.map(({ path }) => path),
    )
    .catch(() => {});
  return draft;
}
