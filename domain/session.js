export const SIGN_IN_PROVIDERS = ['password', 'apple.com'];

/**
 * Where a sign-in stands: 'open', 'locked' (it still needs the vault password) or 'ended'.
 * `gate` is the account's `sessionGates` document, and the claims are from the sign-in's ID token.
 */
export function sessionStanding(gate, { sessionId, sessionEpoch = 0 }) {
  if (gate?.epoch !== sessionEpoch) return 'ended';
  return !gate.vaultOn || gate.unlockedSessions.includes(sessionId) ? 'open' : 'locked';
}
