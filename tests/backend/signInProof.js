import { UnsecuredJWT } from 'jose';

/** The ID token of a sign-in made just now, unsigned as the Auth emulator's are. */
export function signInProof({ ctx }, { uid }) {
  const { projectId } = ctx.auth.app.options;
  const claims = { auth_time: Math.ceil(Date.now() / 1000), signedInAt: ctx.clock.now().getTime() };
  return new UnsecuredJWT(claims)
    .setSubject(uid)
    .setAudience(projectId)
    .setIssuer(`https://securetoken.google.com/${projectId}`)
    .setIssuedAt()
    .setExpirationTime('1h')
    .encode();
}
