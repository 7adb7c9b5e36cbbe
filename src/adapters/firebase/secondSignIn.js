import { signOut, updateCurrentUser } from 'firebase/auth';

/**
 * Runs `work` on a copy of the user, kept in memory. Reauthenticating starts a new sign-in, and
 * on the user itself that would replace the one whose vault is open.
 */
export async function withSecondSignIn({ auth, secondAuth }, work) {
  await updateCurrentUser(secondAuth, auth.currentUser);
  try {
    return await work(secondAuth.currentUser);
  } finally {
    await signOut(secondAuth);
  }
}
