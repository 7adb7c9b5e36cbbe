import { createHash, randomUUID } from 'node:crypto';
import { consentPage } from './pages.js';
import { clientOf } from './settings.js';

const MIN_STATE_LENGTH = 16;

const challengeOf = (verifier = '') => createHash('sha256').update(verifier).digest('base64url');

/** Adds a vendor's consent page and token endpoint to `router`, as its `oauth` facts describe. */
export function addOAuthServer(router, { id, name, oauth, errors }, { clock, step }) {
  const { clientId, clientSecret } = clientOf(id);
  const { badGrant = [400, { error: 'invalid_grant' }] } = errors;
  const codes = new Map();
  const accessTokens = new Map(); // to its expiry
  const refreshTokens = new Map(); // to its newest access token
  let renewals = 0;

  function isOurClient({ headers, body }) {
    if (oauth.basicAuth)
      return headers.authorization === `Basic ${btoa(`${clientId}:${clientSecret}`)}`;
    return body.client_id === clientId && body.client_secret === clientSecret;
  }

  function issue(keptRefreshToken) {
    const reply = {
      access_token: `access-${randomUUID()}`,
      token_type: 'bearer',
      expires_in: oauth.lifetime,
    };
    accessTokens.set(
      reply.access_token,
      clock.now().getTime() + (oauth.lifetime ?? Infinity) * 1000,
    );
    if (!keptRefreshToken) reply.refresh_token = `refresh-${randomUUID()}`;
    refreshTokens.set(keptRefreshToken ?? reply.refresh_token, reply.access_token);
    return [200, { ...reply, ...oauth.extras }];
  }

  function exchange({ code, redirect_uri: redirectUri, code_verifier: verifier }) {
    const asked = codes.get(code);
    codes.delete(code);
    if (!asked || asked.redirect_uri !== redirectUri) return badGrant;
    if (asked.code_challenge && asked.code_challenge !== challengeOf(verifier)) return badGrant;
    return issue();
  }

  function renew({ refresh_token: token }) {
    if (!refreshTokens.has(token)) return badGrant;
    renewals += 1;
    if (!oauth.rotates) return issue(token);
    revoke(token);
    return issue();
  }

  /** Ends the pair that this access or refresh token belongs to. */
  function revoke(token) {
    const [refreshToken, accessToken] =
      [...refreshTokens].find((pair) => pair.includes(token)) ?? [];
    refreshTokens.delete(refreshToken);
    accessTokens.delete(accessToken);
  }

  router.get('/consent', ({ query }, response) => {
    const isComplete =
      query.client_id === clientId &&
      query.state?.length >= MIN_STATE_LENGTH &&
      URL.canParse(query.redirect_uri) &&
      (!oauth.needsPkce || query.code_challenge_method === 'S256');
    if (!isComplete) return response.status(400).send('The request for consent is incomplete.');

    const code = randomUUID();
    codes.set(code, query);
    const back = (answer) =>
      `${query.redirect_uri}?${new URLSearchParams({ ...answer, state: query.state })}`;
    const scopes = query.scope?.split(/[ ,]/) ?? [];
    response.send(
      consentPage({
        name,
        scopes,
        allowUrl: back({ code }),
        denyUrl: back({ error: 'access_denied' }),
      }),
    );
  });

  router.post(
    oauth.tokenPath,
    step('token', (request) => {
      if (!isOurClient(request)) return [401, { error: 'invalid_client' }];
      return request.body.grant_type === 'refresh_token'
        ? renew(request.body)
        : exchange(request.body);
    }),
  );

  return {
    isLive: (token) => accessTokens.get(token) > clock.now().getTime(),
    revoke,
    controls: {
      expireTokens: () => accessTokens.clear(),
      revokeGrants: () => [accessTokens, refreshTokens].forEach((tokens) => tokens.clear()),
      countRenewals: () => renewals,
      countGrants: () => refreshTokens.size,
    },
  };
}
