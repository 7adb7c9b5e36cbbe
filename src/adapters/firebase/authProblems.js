import { t } from 'i18next';
import { AppError, withTimeout } from '../../utils/errors';

const PROBLEMS = {
  'auth/account-exists-with-different-credential': 'email_taken',
  'auth/cancelled-popup-request': 'canceled',
  'auth/email-already-in-use': 'email_taken',
  'auth/invalid-credential': 'bad_credentials',
  'auth/invalid-email': 'bad_credentials',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/popup-blocked': 'popup_blocked',
  'auth/popup-closed-by-user': 'canceled',
  'auth/too-many-requests': 'too_many_tries',
  'auth/user-cancelled': 'canceled',
  'auth/user-disabled': 'bad_credentials',
  'auth/user-mismatch': 'other_account',
  'auth/user-not-found': 'bad_credentials',
  'auth/wrong-password': 'bad_credentials',
};

export const authProblem = (code) => new AppError(code, t(`auth:problems.${code}`));

export function rethrowInOurWords(error) {
  // A sign-in hook's refusal arrives as an internal error, with our code in its message.
  const code = error.message?.includes('ticket_required')
    ? 'ticket_required'
    : PROBLEMS[error.code];
  throw code ? authProblem(code) : error;
}

export const authRequest = (request) => withTimeout(request).catch(rethrowInOurWords);

/** For a `catch` where no email was typed, so "Email or password is incorrect." would mislead. */
export const rewordBadCredentials = (code) => (error) => {
  throw error.code === 'bad_credentials' ? authProblem(code) : error;
};
