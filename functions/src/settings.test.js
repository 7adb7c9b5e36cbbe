import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { createHylafaxCarrier } from './adapters/hylafax/index.js';
import { createImapMailbox } from './adapters/imapMailbox.js';
import { createApns } from './adapters/push/apns.js';
import { createFcm } from './adapters/push/fcm.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createTransitKeys } from './adapters/transitKeys.js';
import { createWebdavStore } from './adapters/webdavStore.js';
import { readSettings, SETTINGS } from './settings.js';

const pepper = Buffer.alloc(32, 1).toString('base64');
const secretNames = Object.keys(SETTINGS).filter((name) => SETTINGS[name].isSecret);
const complete = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  ...Object.fromEntries(secretNames.map((name) => [name, '-----BEGIN PRIVATE KEY----- and so on'])),
  PEPPERS: JSON.stringify({ current: '1', keys: { 1: pepper } }),
  TOOL_CLIENTS: '{}',
  MODEL_SERVER: '{}',
};

function problemsWith(environment) {
  try {
    readSettings(environment);
    return [];
  } catch (error) {
    return error.message.split('\n  ').slice(1);
  }
}

test('the example file and the secrets make a complete set', () => {
  expect(
    readSettings({ ...complete, SMTP_PASSWORD: 'from a file\n', APP_URL: 'https://a.test/' }),
  ).toMatchObject({
    APP_URL: 'https://a.test',
    SMTP_PASSWORD: 'from a file',
    PEPPERS: { current: '1', keys: { 1: pepper } },
  });
});

test('each missing setting is named, and none has a default', () => {
  const named = problemsWith({}).map((problem) => problem.match(/^(\w+) is missing/)[1]);
  expect(named).toEqual(Object.keys(SETTINGS).filter((name) => name !== 'PRIVATE_CA'));
});

test.for([
  ['WEBDAV_URL', 'http://files.test', 'WEBDAV_URL: must start with https://'],
  ['SMTP_URL', 'smtp://mail.test:587', 'SMTP_URL: must start with smtps://'],
  ['HYLAFAX_URL', 'fax.test:4559', 'HYLAFAX_URL: must start with tls://'],
  ['SHARED_NUMBER', '202-555-0100', 'SHARED_NUMBER: must look like +12025550100'],
  ['APNS_PRIVATE_KEY', 'hunter2', 'APNS_PRIVATE_KEY: must be a PEM private key'],
  [
    'TOOL_CLIENTS',
    '{"googleSheets":{"clientId":"a","clientSecret":"hunter2"}}',
    expect.stringMatching(/^TOOL_CLIENTS(?!.*hunter2).*googleSheets/),
  ],
  ['PEPPERS', '{"hunter2', 'PEPPERS: must be JSON'],
  [
    'PEPPERS',
    '{"current":"1","keys":{"1":"c2hvcnQ="}}',
    'PEPPERS.keys.1: must be 32 bytes or more',
  ],
  [
    'PEPPERS',
    `{"current":"2","keys":{"1":"${pepper}"}}`,
    'PEPPERS: must hold the key that "current" names',
  ],
  [
    'MODEL_SERVER',
    '{"url":"http://model.test/v1","model":"m"}',
    expect.stringMatching(/^MODEL_SERVER.*https/),
  ],
])('a wrong %s is named, and its value is not: %s', ([name, value, problem]) => {
  expect(problemsWith({ ...complete, [name]: value })).toEqual([problem]);
});

test.for([
  ['tcp', createHylafaxCarrier],
  ['http', createTransitKeys],
  ['http', createWebdavStore],
  ['http', createFcm],
  ['http', createApns],
  ['smtp', createSmtpMailer],
  ['imap', createImapMailbox],
])('an adapter itself refuses a %s address', ([scheme, create]) => {
  expect(() => create({ url: `${scheme}://127.0.0.1` })).toThrow('so that it is on TLS');
});
