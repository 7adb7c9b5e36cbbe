import { test as base, expect } from '@playwright/test';
import { createConsoleClient } from '../../support/consoleClient.js';
import { missingIndexesOf } from '../../support/indexes.js';
import { testStack } from '../../support/testStack.js';

export { expectAccessible } from './axe.js';
export { expect };

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 860 };

// Chromium logs every refusal (a wrong password, a low balance) as a failed resource.
const REFUSED_REQUEST = /^Failed to load resource: .* status of 4\d\d/;

/** Leaves Metro's sockets unanswered, so that saving a file doesn't reload a page under test. */
export const blockHotReload = (context) => context.routeWebSocket(/\/(hot|message)\b/, () => {});

/** Signs in through the form, as a user does. */
export async function signInAs(page, { email, password }) {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('heading', { name: 'Inbox', exact: true }).waitFor();
}

export const test = base.extend({
  stack: createConsoleClient(testStack('browser').addresses),

  context: async ({ context }, provide) => {
    // The emulator runs any query, where Firestore refuses one that has no index.
    const missingIndexes = [];
    context.on('request', (request) => missingIndexes.push(...missingIndexesOf(request)));
    await blockHotReload(context);
    await provide(context);
    expect([...new Set(missingIndexes)], 'missing from firestore.indexes.json').toEqual([]);
  },

  /** Any console error fails the test, unless the test calls this with a pattern for it. */
  allowConsoleError: [
    async ({ context }, provide) => {
      const allowed = [REFUSED_REQUEST];
      const errors = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provide((pattern) => allowed.push(pattern));
      const unexpected = errors.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect(unexpected, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** Makes a fresh account with the options of `POST /accounts`, signs in and gives it. */
  signIn: async ({ page, stack }, provide) => {
    await provide(async (options) => {
      const account = await stack.createAccount(options);
      await signInAs(page, account);
      return account;
    });
  },
});
