import { expect } from '@playwright/test';

/** The emulator lets its owner past the rules, for what only the server may see or change. */
async function asOwner(url, method, body) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  expect(response.ok).toBe(true);
  return response.json();
}

async function fieldsOwnedBy(stack, { uid }, collectionId) {
  const where = {
    fieldFilter: { field: { fieldPath: 'userId' }, op: 'EQUAL', value: { stringValue: uid } },
  };
  const structuredQuery = { from: [{ collectionId }], where };
  const rows = await asOwner(`${stack.firestoreUrl}:runQuery`, 'POST', { structuredQuery });
  return rows.flatMap(({ document }) => document?.fields ?? []);
}

/** An account's audit events, each as "actor action". */
export async function auditTrail(stack, account) {
  const events = await fieldsOwnedBy(stack, account, 'auditEvents');
  return events.map(({ actor, action }) => `${actor.stringValue} ${action.stringValue}`);
}

export async function faxesOf(stack, account) {
  const faxes = await fieldsOwnedBy(stack, account, 'faxes');
  return faxes.map(({ remoteNumber, pageCount }) => ({
    to: remoteNumber.stringValue,
    pageCount: Number(pageCount.integerValue),
  }));
}

/** Makes one fax older, since the clock is shared with every other test. */
export function ageFax(stack, fax, days) {
  const earlier = (time) => ({ timestampValue: new Date(Date.parse(time) - days * 86_400_000) });
  const mask = 'updateMask.fieldPaths=createdAt&updateMask.fieldPaths=purgeAt';
  const fields = { createdAt: earlier(fax.createdAt), purgeAt: earlier(fax.purgeAt) };
  return asOwner(`${stack.firestoreUrl}/faxes/${fax.id}?${mask}`, 'PATCH', { fields });
}
