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

/** An account's audit events, each as "actor action". */
export async function auditTrail(stack, { uid }) {
  const where = {
    fieldFilter: { field: { fieldPath: 'userId' }, op: 'EQUAL', value: { stringValue: uid } },
  };
  const structuredQuery = { from: [{ collectionId: 'auditEvents' }], where };
  const rows = await asOwner(`${stack.firestoreUrl}:runQuery`, 'POST', { structuredQuery });
  return rows.map(
    ({ document: { fields } }) => `${fields.actor.stringValue} ${fields.action.stringValue}`,
  );
}

/** Makes one fax older, since the clock is shared with every other test. */
export function ageFax(stack, fax, days) {
  const earlier = (time) => ({ timestampValue: new Date(Date.parse(time) - days * 86_400_000) });
  const mask = 'updateMask.fieldPaths=createdAt&updateMask.fieldPaths=purgeAt';
  const fields = { createdAt: earlier(fax.createdAt), purgeAt: earlier(fax.purgeAt) };
  return asOwner(`${stack.firestoreUrl}/faxes/${fax.id}?${mask}`, 'PATCH', { fields });
}
