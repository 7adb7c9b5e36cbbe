import { t } from 'i18next';
import { AppError } from '../../utils/errors';

// What the server says of the file itself, as opposed to trouble on the way that may pass.
const VERDICTS = [
  'unreadable_pdf',
  'unreadable_image',
  'dynamic_form',
  'unsupported_file',
  'too_large',
  'too_many_pages',
  'too_many_pixels',
  'too_complex',
  'file_missing',
];

export const isVerdictOnFile = (error) => VERDICTS.includes(error.code);

/** Sends a source to the server, which answers with its `pageCount` or refuses it. */
export async function uploadSource({ backend, files }, source, options) {
  const bytes = await files.read(source.path).catch(() => {
    throw new AppError('file_missing', t('send:sources.missing'));
  });
  return backend.upload(`/uploads/${source.id}`, bytes, options);
}
