import { readFileSync } from 'node:fs';
import {
  MAX_COVER_MESSAGE_LENGTH,
  MAX_COVER_SUBJECT_LENGTH,
  MAX_NAME_LENGTH,
} from '@faxwren/domain/limits.js';
import { sessionStanding } from '@faxwren/domain/session.js';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const OWNER_READS = [
  ...['faxes', 'attempts', 'aiResults', 'ledger', 'faxNumbers', 'renderings', 'connections'],
  ...['pushRules', 'pushes', 'webhookDeliveries', 'apiActivity', 'baaRequests'],
];
const SERVER_ONLY = [
  ...['apiKeys', 'vaults', 'signInTallies', 'webhooks', 'auditEvents', 'dataKeys', 'jobs'],
  ...[
    'uploads',
    'toolGrants',
    'oauthStates',
    'rateLimits',
    'emailCodes',
    'aCollectionNobodyDeclared',
  ],
];

const at = new Date('2027-01-07T12:00:00Z');
const text = (length) => 'é'.repeat(length);
const fullCover = {
  toName: text(MAX_NAME_LENGTH),
  fromName: text(MAX_NAME_LENGTH),
  subject: text(MAX_COVER_SUBJECT_LENGTH),
  message: text(MAX_COVER_MESSAGE_LENGTH),
};
const notifications = { received: true, delivered: true, failed: true };

/** What an owner may write: the end of its id, a good document, and changes that spoil it. */
const OWNER_WRITES = {
  submitRequests: {
    suffix: 'draft-1',
    good: {
      renderingId: 'r1',
      to: '+12025550143',
      coverSheet: fullCover,
      maxCents: 100,
      createdAt: at,
    },
    spoilers: [
      { status: 'delivered' },
      { maxCents: -1 },
      { maxCents: '100' },
      { createdAt: 'today' },
      { coverSheet: { ...fullCover, message: text(MAX_COVER_MESSAGE_LENGTH + 1) } },
      { coverSheet: { ...fullCover, logo: 'x' } },
    ],
  },
  recipients: {
    suffix: '2025550143',
    good: { e164: '+12025550143', name: 'Intake desk', lastUsedAt: at },
    spoilers: [{ e164: '+12025550144' }, { name: text(MAX_NAME_LENGTH + 1) }, { lastUsedAt: 1 }],
  },
  pushTokens: {
    suffix: 'device-1',
    good: { token: 'abc', platform: 'ios', updatedAt: at },
    spoilers: [{ platform: 'fax' }, { token: 7 }, { admin: true }],
  },
};

const GATES = {
  ada: { epoch: 0, vaultOn: false, unlockedSessions: [] },
  eve: { epoch: 0, vaultOn: false, unlockedSessions: [] },
  vera: { epoch: 2, vaultOn: true, unlockedSessions: ['desk'] },
};

let environment;
let owner;
let outsiders;

const signedIn = (uid, claims, provider = 'password') =>
  environment
    .authenticatedContext(uid, { ...claims, firebase: { sign_in_provider: provider } })
    .firestore();
const listOf = (db, collection, uid) => db.collection(collection).where('userId', '==', uid).get();

function seedAccount(db, batch, userId) {
  const profile = { senderName: null, callbackNumber: null, timeZone: null, notifications };
  batch.set(db.doc(`sessionGates/${userId}`), GATES[userId]);
  batch.set(db.doc(`users/${userId}`), { plan: 'free', creditsCents: 0, ...profile });
  for (const name of [...OWNER_READS, ...SERVER_ONLY]) {
    batch.set(db.doc(`${name}/of-${userId}`), { userId, status: 'queued' });
  }
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${process.pid}`,
    firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (server) => {
    const db = server.firestore();
    const batch = db.batch();
    Object.keys(GATES).forEach((uid) => seedAccount(db, batch, uid));
    await batch.commit();
  });
  owner = signedIn('ada');
  outsiders = [signedIn('eve'), environment.unauthenticatedContext().firestore()];
});

afterAll(() => environment.cleanup());

test.each(OWNER_READS)('%s: the owner reads, and no client writes', async (name) => {
  await assertSucceeds(owner.doc(`${name}/of-ada`).get());
  expect((await listOf(owner, name, 'ada')).size).toBe(1);
  await assertFails(owner.collection(name).get());

  for (const db of outsiders) {
    await assertFails(db.doc(`${name}/of-ada`).get());
    await assertFails(listOf(db, name, 'ada'));
  }
  for (const db of [owner, ...outsiders]) {
    await assertFails(db.doc(`${name}/of-ada`).update({ status: 'delivered' }));
  }
  await assertFails(owner.doc(`${name}/ada_new`).set({ userId: 'ada' }));
  await assertFails(owner.doc(`${name}/of-ada`).delete());
});

test.each(SERVER_ONLY)('%s: closed to every client', async (name) => {
  for (const db of [owner, ...outsiders]) {
    await assertFails(db.doc(`${name}/of-ada`).get());
    await assertFails(listOf(db, name, 'ada'));
    await assertFails(db.doc(`${name}/ada`).set({ userId: 'ada' }));
  }
});

describe.each(Object.entries(OWNER_WRITES))('%s', (name, { suffix, good, spoilers }) => {
  const path = `${name}/ada_${suffix}`;
  const document = { userId: 'ada', ...good };

  test('only the owner writes and reads it', async () => {
    await assertSucceeds(owner.doc(path).set(document));
    await assertSucceeds(owner.doc(path).set(document));
    await assertSucceeds(owner.doc(path).get());

    for (const db of outsiders) {
      await assertFails(db.doc(path).get());
      await assertFails(listOf(db, name, 'ada'));
      await assertFails(db.doc(path).set({ ...document, userId: 'eve' }));
      await assertFails(db.doc(`${name}/eve_${suffix}`).set(document));
      await assertFails(db.doc(path).delete());
    }
    await assertFails(owner.doc(`${name}/eve_${suffix}`).set(document));
  });

  test('its fields are checked', async () => {
    await assertFails(owner.doc(path).set({ userId: 'ada' }));
    for (const spoiler of spoilers) {
      await assertFails(owner.doc(path).set({ ...document, ...spoiler }));
    }
  });
});

test('the owner deletes a recipient or a push token, even twice', async () => {
  for (const path of ['recipients/ada_2025550143', 'pushTokens/ada_device-1']) {
    await assertSucceeds(owner.doc(path).delete());
    await assertSucceeds(owner.doc(path).delete());
  }
});

describe('users', () => {
  test('only the owner reads the account and edits its profile', async () => {
    const profile = {
      senderName: 'Cedar Clinic',
      callbackNumber: '+12025550143',
      timeZone: 'America/Indiana/Tell_City',
      'notifications.delivered': false,
    };
    await assertSucceeds(owner.doc('users/ada').get());
    await assertSucceeds(owner.doc('users/ada').update(profile));
    for (const db of outsiders) {
      await assertFails(db.doc('users/ada').get());
      await assertFails(db.doc('users/ada').update(profile));
    }
    await assertFails(owner.collection('users').get());
    await assertFails(owner.doc('users/ada').delete());
  });

  test.each([
    { plan: 'hipaa' },
    { creditsCents: 100_000 },
    { includedPagesLeft: 500 },
    { retentionDays: 2557 },
    { baaSignedAt: at },
    { registeredEmails: ['eve@cedar.example'] },
    { number: '+12025550177' },
    { senderName: text(MAX_NAME_LENGTH + 1) },
    { callbackNumber: 'front desk' },
    { timeZone: 5 },
    { 'notifications.received': 'yes' },
    { 'notifications.other': true },
  ])('the owner cannot write %o', (change) => assertFails(owner.doc('users/ada').update(change)));
});

describe('a missing document', () => {
  test.each(['faxes/gone', 'renderings/soon', 'aiResults/soon', 'pushes/gone', 'baaRequests/ada'])(
    '%s reads as missing',
    async (path) => expect((await owner.doc(path).get()).exists).toBe(false),
  );

  test.each(['recipients/eve_2025550199', 'baaRequests/eve', 'faxNumbers/+12025550199'])(
    '%s is refused, since its absence would tell of someone else',
    (path) => assertFails(owner.doc(path).get()),
  );
});

describe('the session gate', () => {
  test.each([
    ['open', { sessionEpoch: 2, sessionId: 'desk' }],
    ['locked', { sessionEpoch: 2, sessionId: 'phone' }],
    ['locked', { sessionEpoch: 2 }],
    ['ended', { sessionEpoch: 1, sessionId: 'desk' }],
    ['ended', {}],
  ])('the rules and the functions agree on "%s" for %o', async (standing, claims) => {
    expect(sessionStanding(GATES.vera, claims)).toBe(standing);

    const db = signedIn('vera', claims);
    const check = standing === 'open' ? assertSucceeds : assertFails;
    await check(db.doc('users/vera').get());
    await check(db.doc('users/vera').update({ senderName: 'Vera' }));
    await check(db.doc('faxes/of-vera').get());
    await Promise.all(
      [...OWNER_READS, 'recipients'].map((name) => check(listOf(db, name, 'vera'))),
    );
    for (const [name, { suffix, good }] of Object.entries(OWNER_WRITES)) {
      await check(db.doc(`${name}/vera_${suffix}`).set({ userId: 'vera', ...good }));
    }
  });

  test('a locked owner reads the gate, and no client moves it', async () => {
    const locked = signedIn('vera', { sessionEpoch: 2, sessionId: 'phone' });
    await assertSucceeds(locked.doc('sessionGates/vera').get());
    await assertFails(locked.doc('sessionGates/vera').update({ vaultOn: false }));
    await assertFails(owner.doc('sessionGates/ada').update({ epoch: 1 }));
    for (const db of outsiders) await assertFails(db.doc('sessionGates/vera').get());
  });

  test('Apple sign-ins count; those that skip the sign-in hooks do not', async () => {
    await assertSucceeds(signedIn('ada', {}, 'apple.com').doc('users/ada').get());
    await assertFails(signedIn('ada', {}, 'anonymous').doc('users/ada').get());
    await assertFails(signedIn('ada', {}, 'custom').doc('users/ada').get());
  });

  test('the token of a deleted account writes nothing', async () => {
    const db = signedIn('gone');
    await assertFails(db.doc('users/gone').set({ plan: 'hipaa' }));
    await assertFails(
      db.doc('pushTokens/gone_device-1').set({ userId: 'gone', ...OWNER_WRITES.pushTokens.good }),
    );
  });
});
