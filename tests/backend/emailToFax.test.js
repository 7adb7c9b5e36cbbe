import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../functions/src/core/time.js';
import { corruptPdf, photo, textPdf } from '../support/documents.js';
import { createTestBackend, TEST_RECIPIENT } from './harness.js';
import { filePart, MAIL_SHAPES, message, multipart } from '../support/mailShapes.js';

const pdf = await textPdf({ pages: 2 });
const logo = await photo({ width: 120, height: 60, format: 'png' });
let t;
let account;
let mailbox;
let sent;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ creditsCents: 200 });
  ({ mailbox } = t.standIns);
  ({ sent } = t.standIns.mailer);
});

const envelope = (fields) => ({
  from: account.email,
  to: t.ctx.settings.emailToFaxAddress,
  subject: '202-555-0143',
  ...fields,
});

function mail({ files = { 'offer.pdf': pdf }, ...fields } = {}) {
  const parts = Object.entries(files).map(([name, bytes]) =>
    filePart(bytes, 'application/octet-stream', `attachment; filename="${name}"`),
  );
  return message(envelope(fields), multipart('mixed', 'parts', parts));
}

async function deliver(raw, { signed = true } = {}) {
  await mailbox.deliver(raw, { signed });
  await t.advance(0);
}

async function expectNoFax(replies) {
  expect(await t.list('faxes')).toEqual([]);
  expect(await t.list('ledger', { type: 'hold' })).toEqual([]);
  expect(mailbox.messages.size).toBe(0);
  expect(sent.map(({ text }) => text)).toEqual(
    replies.map((words) => expect.stringContaining(words)),
  );
}

test.each(Object.keys(MAIL_SHAPES))(
  'mail from %s faxes its PDF alone, and is confirmed',
  async (shape) => {
    await deliver(
      MAIL_SHAPES[shape]({ ...envelope({ subject: '=?UTF-8?B?MjAyLTU1NS0wMTQz?=' }), pdf, logo }),
    );
    await t.advance(10);

    expect(await t.list('faxes')).toMatchObject([
      { status: 'delivered', source: 'email', remoteNumber: TEST_RECIPIENT, pageCount: 2 },
    ]);
    expect(sent).toMatchObject([{ to: account.email, subject: 'Your fax was delivered' }]);
    expect(await t.list('auditEvents', { action: 'fax.sent' })).toMatchObject([{ actor: 'email' }]);
  },
);

test('the same mail twice sends once, and a new mail with the same PDF sends again', async () => {
  const raw = await mailbox.sign(mail());
  await deliver(raw, { signed: false });
  for (const header of ['X-Relayed: again', 'Message-ID: <again@relay.test>', 'Date: today']) {
    await deliver(`${header}\r\n${raw}`, { signed: false });
  }
  expect(await t.list('faxes')).toHaveLength(1);

  await deliver(mail());
  expect(await t.list('faxes')).toHaveLength(2);
});

describe('a registered sender is told what is wrong', async () => {
  test.each([
    [{ subject: '555-0143' }, 'all 10 digits'],
    [{ subject: 'front desk' }, 'no fax number'],
    [{ subject: '911' }, 'Emergency'],
    [{ subject: '202-555-0143 or 202-555-0144' }, 'more than one number'],
    [{ files: { 'logo.png': logo } }, 'no PDF attached'],
    [
      { files: { 'a.pdf': pdf, 'labs.pdf': await corruptPdf() } },
      "labs.pdf: This PDF can't be read.",
    ],
    [
      { files: { 'a.pdf': pdf, 'lost.pdf': Buffer.from('Not found') } },
      "lost.pdf: This PDF can't be read.",
    ],
    [
      { files: { 'a.pdf': pdf, 'word.pdf': Buffer.from('PK\x03\x04') } },
      "word.pdf: This PDF can't be read.",
    ],
    [{ files: { 'a.pdf': await textPdf({ pages: 9 }) } }, 'Not enough credits'],
  ])('case %#', async (fields, words) => {
    await deliver(mail(fields));
    await expectNoFax([words]);
  });

  test('with no Subject header, which is no fault of their DKIM', async () => {
    await deliver(mail().replace(/^Subject:.*\r\n/m, ''));
    await expectNoFax(['no fax number']);
  });
});

describe('mail that is not proven spends nothing', () => {
  const unsigned = (raw) => deliver(raw, { signed: false });

  test('from an unregistered address, whose rejection quotes nothing', async () => {
    await deliver(mail({ from: 'someone@elsewhere.test', subject: 'Okafor 312-555-0188' }));
    await expectNoFax(['not registered']);
    expect(JSON.stringify(sent)).not.toMatch(/Okafor|0188|offer/);
  });

  test('with no signature', async () => {
    await unsigned(mail());
    await expectNoFax(['turn DKIM on']);
  });

  test.each([
    ["with another domain's signature", { signingDomain: 'elsewhere.test' }],
    ['with its attachment left unsigned', { maxBodyLength: 10 }],
  ])('%s', async (_how, options) => {
    await unsigned(await mailbox.sign(mail(), options));
    await expectNoFax(['DKIM']);
  });

  test.each([
    ['a second subject', (raw) => raw],
    ['an unsigned subject', (raw) => raw.replace(/^Subject:.*\r\n/m, '')],
  ])('with %s put on top', async (_what, prepare) => {
    await unsigned(`Subject: 312-555-0188\r\n${await mailbox.sign(prepare(mail()))}`);
    await expectNoFax(['DKIM']);
  });

  test('written to someone else and redirected', async () => {
    await deliver(mail({ to: 'colleague@elsewhere.test' }));
    await expectNoFax(['in the To line']);
  });

  test('replayed days later', async () => {
    const raw = await mailbox.sign(mail());
    await t.advance(3 * DAY);
    await unsigned(raw);
    await expectNoFax(['two days']);
  });

  test("that its domain's policy disowns, which gets no answer", async () => {
    t.standIns.dns.publish('_dmarc.clinic.test', 'v=DMARC1; p=reject');
    await unsigned(mail());
    await expectNoFax([]);
  });

  test('that passes its policy by SPF alone, which is told about DKIM', async () => {
    t.standIns.dns.publish('_dmarc.clinic.test', 'v=DMARC1; p=reject');
    t.standIns.dns.publish('clinic.test', 'v=spf1 ip4:192.0.2.25 -all');
    const headers = [
      `Return-Path: <${account.email}>`,
      'Received: from mx.clinic.test (mx.clinic.test [192.0.2.25]) by mx.faxwren.test; Thu, 7 Jan 2027 10:00:00 +0000',
    ];
    await unsigned(mail({ headers }));
    await expectNoFax(['turn DKIM on']);
  });
});

test('bounces, auto-replies and rubbish get no answer', async () => {
  await deliver(mail({ headers: ['Return-Path: <>'] }));
  await deliver(mail({ headers: ['Auto-Submitted: auto-replied'] }));
  await deliver('not a mail at all', { signed: false });
  await deliver(message(envelope(), multipart('mixed', 'parts', Array(5000).fill('\r\nx'))), {
    signed: false,
  });
  await expectNoFax([]);
});

test('a stranger gets five rejections an hour', async () => {
  await t.advance(HOUR - ((t.ctx.clock.now() / 1000) % HOUR));
  for (let tries = 0; tries < 7; tries++)
    await deliver(mail({ from: 'someone@elsewhere.test' }), { signed: false });
  await expectNoFax(Array(5).fill('not registered'));
});

test.each(['dns', 'mediaStore'])('with %s down, mail waits in the mailbox', async (port) => {
  t.standIns[port].setReachable(false);
  await deliver(mail());
  expect([mailbox.messages.size, sent.length]).toEqual([1, 0]);

  t.standIns[port].setReachable(true);
  await t.advance(MINUTE);
  expect(await t.list('faxes')).toHaveLength(1);
  expect(mailbox.messages.size).toBe(0);
});

test('a confirmation that cannot be mailed is retried, and its fax is not', async () => {
  t.standIns.carrier.script(TEST_RECIPIENT, [{ code: 'not_fax' }]);
  t.standIns.mailer.setReachable(false);
  await deliver(mail());
  await t.advance(10);
  t.standIns.mailer.setReachable(true);
  await t.advance(MINUTE);

  expect(sent).toMatchObject([
    { subject: 'Your fax failed', text: expect.stringContaining('not charged') },
  ]);
  expect(t.standIns.carrier.calls()).toHaveLength(1);
});

describe('registering an address', () => {
  const address = 'intake@clinic.test';
  const registered = async () => (await t.read('users', account.uid)).registeredEmails;
  const confirm = (code, who = account) => t.call(who, 'confirmEmailCode', { address, code });

  async function askForCode(who = account) {
    await t.call(who, 'sendEmailCode', { address: ' Intake@Clinic.test ' });
    return sent.at(-1).text.match(/\d{6}/)[0];
  }

  test('takes the emailed code, once, for one account, until it is removed', async () => {
    const code = await askForCode();
    expect(await t.list('emailCodes')).toMatchObject([
      { hash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
    await expect(
      t.call(account, 'confirmEmailCode', { address: 'boss@clinic.test', code }),
    ).rejects.toMatchObject({ code: 'code_wrong' });
    await confirm(`${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(confirm(code)).rejects.toMatchObject({ code: 'code_expired' });
    expect(await registered()).toEqual([address]);

    const other = await t.account();
    await expect(confirm(await askForCode(other), other)).rejects.toMatchObject({
      code: 'address_taken',
    });
    await t.call(other, 'removeEmailAddress', { address });
    await deliver(mail({ from: address }));
    await t.call(account, 'removeEmailAddress', { address });
    await deliver(mail({ from: address }));
    expect(await t.list('faxes')).toMatchObject([{ userId: account.uid }]);
  });

  test('allows five tries and fifteen minutes', async () => {
    const code = await askForCode();
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => confirm(wrong)));
    await expect(confirm(code)).rejects.toMatchObject({ code: 'code_expired' });

    const next = await askForCode();
    await t.advance(16 * MINUTE);
    await expect(confirm(next)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('the sign-up address counts once verified, and stays removed', async () => {
    await t.ctx.auth.updateUser(account.uid, { emailVerified: false });
    await deliver(mail());
    await t.ctx.auth.updateUser(account.uid, { emailVerified: true });
    await t.call(account, 'getEmailToFax');
    expect(await registered()).toEqual([account.email]);

    await t.call(account, 'removeEmailAddress', { address: account.email });
    await deliver(mail());
    await expectNoFax(['not registered', 'not registered']);
  });
});
