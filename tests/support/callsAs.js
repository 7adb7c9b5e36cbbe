import { randomUUID } from 'node:crypto';

async function post(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
  return response.json();
}

/** Signs in to a running stack as the app does. Gives `call(name, input)` for that account. */
export async function callsAs({ functionsUrl, authUrl }, { email, password }) {
  const callWith = (headers) => async (name, input) =>
    (await post(`${functionsUrl}/call`, { data: { name, input } }, headers)).result;

  await callWith()('beginSignIn', { email, ticketId: randomUUID() });
  const { idToken } = await post(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`,
    { email, password, returnSecureToken: true },
  );
  return callWith({ authorization: `Bearer ${idToken}` });
}
