/**
 * Why a tool didn't do what we asked, as a code of our own: a vendor's error text can echo the fax.
 * `unsure` means that a write may have happened all the same. `column` names a broken column.
 */
export class ToolError extends Error {
  constructor(code, { unsure = false, retryAfterSeconds = 0, column = null } = {}) {
    super(code);
    this.name = 'ToolError';
    Object.assign(this, { code, unsure, retryAfterSeconds, column });
  }
}

const REMEDIES = {
  throttled: 'retry',
  unavailable: 'retry',
  no_reply: 'retry',
  file_unavailable: 'retry',
  not_set_up: 'retry',
  signed_out: 'reconnect',
  forbidden: 'fix',
  destination_gone: 'fix',
  column_gone: 'fix',
  not_invited: 'fix',
};

/** What gets a push past this error: `retry`, `reconnect`, `fix`, or undefined when nothing will. */
export const remedyFor = (error) => REMEDIES[error.code];

/** For `.catch`: gives a ToolError back as a value, and lets our own faults through. */
export function asToolError(error) {
  if (error instanceof ToolError) return error;
  throw error;
}
