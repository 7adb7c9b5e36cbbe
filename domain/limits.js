export const MAX_FAX_PAGES = 50;
export const MAX_FAX_MEGABYTES = 20;
export const MAX_FAX_BYTES = MAX_FAX_MEGABYTES * 1024 * 1024;
export const MAX_COVER_MESSAGE_LENGTH = 1000;
export const MAX_COVER_SUBJECT_LENGTH = 150;
export const MAX_NAME_LENGTH = 80;

/** The refusal code for an outbound fax of this size, or null when it fits. */
export function limitProblem({ pageCount, byteCount }) {
  if (byteCount > MAX_FAX_BYTES) return 'too_large';
  if (pageCount > MAX_FAX_PAGES) return 'too_many_pages';
  return pageCount === 0 ? 'no_pages' : null;
}
