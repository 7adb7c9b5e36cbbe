/**
 * What Firebase Auth knows of `{ uid }` or `{ email }`, or null. It has no trigger for a changed or
 * reset password, but either moves `stamp`, the time before which it honours no sign-in.
 */
export async function credentialsOf(ctx, identifier) {
  const [user] = (await ctx.auth.getUsers([identifier])).users;
  if (!user) return null;
  return {
    uid: user.uid,
    emailVerified: user.emailVerified,
    stamp: user.tokensValidAfterTime ?? null,
  };
}
