import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import { textPdf } from '../../support/documents.js';

/** A destination that no other test is calling or scripting. */
export const unusedNumber = () => `+1312${randomInt(600, 610)}${randomInt(1000, 10_000)}`;

/** Queues a fax through the REST API, for tests that start from one. */
export async function queueFax(stack, account, { to, pages }) {
  const body = new FormData();
  body.set('to', to);
  body.set('file', new Blob([await textPdf({ pages })], { type: 'application/pdf' }), 'letter.pdf');
  const response = await fetch(`${stack.apiUrl}/faxes`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.apiKey}` },
    body,
  });
  expect(response.status).toBe(202);
  return response.json();
}

export const timelineSteps = (page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
