import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PROJECT_ID } from '../../../dev/launcher/addresses.js';

/** One person's hands on a page. Screens beneath the top one stay mounted, so only what shows counts. */
export function handsOn(page) {
  const hands = {
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    text: (text) => page.getByText(text).filter({ visible: true }),
    press: (name) => page.getByRole('button', { name, exact: true }).click(),
    async submit(fields, button) {
      for (const [label, text] of Object.entries(fields)) await hands.field(label).fill(text);
      await hands.press(button);
    },
    signIn: ({ email, password }) => hands.submit({ Email: email, Password: password }, 'Sign in'),
  };
  return hands;
}

async function fetchJson(url, body, headers) {
  const post = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(url, {
    ...post,
    headers: { 'content-type': 'application/json', ...headers },
  });
  return response.json();
}

/** Calls Firebase Auth as a client other than the app would. */
export const callAuth = (stack, method, body) =>
  fetchJson(
    `${stack.authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-key`,
    body,
  );

/** The code in the newest link that Firebase Auth emailed to an address. */
export async function emailedCode(stack, email) {
  const { oobCodes } = await fetchJson(
    `${stack.authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return oobCodes.findLast((sent) => sent.email === email)?.oobCode;
}

export async function dumpFirestore({ firestoreUrl }) {
  const asAdmin = (method, body) =>
    fetchJson(`${firestoreUrl}:${method}`, body, { authorization: 'Bearer owner' });
  const { collectionIds } = await asAdmin('listCollectionIds', { pageSize: 1000 });
  const collections = collectionIds.map((collectionId) =>
    asAdmin('runQuery', { structuredQuery: { from: [{ collectionId }] } }),
  );
  return JSON.stringify(await Promise.all(collections));
}

export const dumpLogs = ({ folder }) => readFile(join(folder, 'emulators.log'), 'utf8');

export const dumpDevice = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
