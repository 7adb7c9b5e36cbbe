/** What the rules and `authorize` consult on every request. Its owner can read it. */
export const gateRef = (ctx, uid) => ctx.db.collection('sessionGates').doc(uid);

/** The vault's hashes and its tally of wrong guesses. No client can read it. */
export const vaultRef = (ctx, uid) => ctx.db.collection('vaults').doc(uid);
