import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { restRoutes } from '../../functions/src/api/routes.js';
import { countUse } from '../../functions/src/core/rateLimit.js';
import { API_LIMIT, createApiApp } from '../../functions/src/handlers/api.js';
import { corruptPdf, faxTiff, photo, textPdf } from '../support/documents.js';
import { faxForm } from '../support/faxForm.js';
import { examplesIn, expectDocumented, openapi } from './apiDocs.js';
import { createTestBackend, TEST_RECIPIENT } from './harness.js';
import { serve } from './servers.js';

const onePage = await textPdf();
let t;
let account;
let apiUrl;

beforeEach(async () => {
  t = await createTestBackend();
  account = await t.account({ creditsCents: 500, withApiKey: true });
  apiUrl = `${await serve(createApiApp(t.ctx))}/v1`;
});

/** Every answer in this file is held to docs/openapi.yaml. */
async function api(method, path, { body, headers, as = account } = {}) {
  const response = await fetch(apiUrl + path, {
    method,
    body,
    headers: { Authorization: `Bearer ${as.apiKey}`, ...headers },
  });
  const type = response.headers.get('content-type')?.split(';')[0];
  const answer = {
    status: response.status,
    headers: response.headers,
    type,
    body: await (type === 'application/json' ? response.json() : response.text()),
  };
  expectDocumented(method, path, answer);
  return answer;
}

const send = (body = faxForm(TEST_RECIPIENT, onePage), headers) =>
  api('POST', '/faxes', { body, headers });
const refusalOf = ({ status, body }) => [status, body.error?.code];

test('the OpenAPI file lists exactly the routes that exist', () => {
  const documented = Object.entries(openapi.paths).flatMap(([path, { parameters, ...methods }]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace('{faxId}', ':faxId')}`,
    ),
  );
  expect(documented.sort()).toEqual(Object.keys(restRoutes).sort());
});

test('a fax is sent, canceled, retried, delivered, downloaded and deleted', async () => {
  const sent = await send(faxForm('(202) 555-0143', await textPdf({ pages: 2 }), await photo()));
  expect(sent).toMatchObject({
    status: 202,
    body: { status: 'queued', pageCount: 3, source: 'api' },
  });
  expect((await api('GET', '/account')).body).toMatchObject({ plan: 'free', creditsCents: 425 });
  const path = `/faxes/${sent.body.id}`;
  expect(refusalOf(await api('GET', `${path}/receipt`))).toEqual([409, 'no_receipt']);

  expect((await api('POST', `${path}/cancel`)).body).toMatchObject({
    status: 'failed',
    resultCode: 'canceled',
  });
  expect((await api('POST', `${path}/retry`)).status).toBe(202);
  await t.advance(10);

  expect((await api('GET', path)).body).toMatchObject({
    status: 'delivered',
    attempts: [{ transmission: 2, pagesSent: 3 }],
  });
  expect((await api('GET', `${path}/file`)).body).toMatch(/^%PDF-/);
  expect((await api('GET', `${path}/receipt`)).body).toMatch(/^%PDF-/);
  expect((await api('DELETE', path)).status).toBe(204);
  expect(refusalOf(await api('GET', path))).toEqual([404, 'not_found']);
});

test('a received fax is listed without its content, and got with it', async () => {
  account = await t.account({ plan: 'paid', withNumber: true, withApiKey: true });
  await send();
  t.standIns.carrier.receive({ to: account.number, document: await faxTiff({ pages: 2 }) });
  await t.advance(1);

  const { data } = (await api('GET', '/faxes?direction=in')).body;
  expect(data).toMatchObject([{ status: 'received', pageCount: 2, remoteNumber: null }]);
  expect(JSON.stringify(data)).not.toContain('A fax.');
  expect((await api('GET', `/faxes/${data[0].id}`)).body.aiResult).toMatchObject({
    summary: 'A fax.',
  });
});

test('a cursor walks every fax once, even when the one it names is deleted', async () => {
  const ids = [];
  for (let made = 0; made < 5; made++) ids.unshift((await send()).body.id);

  const first = (await api('GET', '/faxes?limit=2')).body;
  await api('POST', `/faxes/${ids[1]}/cancel`);
  await api('DELETE', `/faxes/${ids[1]}`);
  const rest = (await api('GET', `/faxes?limit=3&cursor=${first.nextCursor}`)).body;

  expect([...first.data, ...rest.data].map((fax) => fax.id)).toEqual(ids);
  expect(rest.nextCursor).toBeNull();
  expect(
    (await api('GET', `/faxes?status=queued&from=${first.data[0].createdAt}`)).body.data,
  ).toHaveLength(1);
  for (const query of ['cursor=x', 'limit=101', 'directon=in', 'from=yesterday']) {
    expect(refusalOf(await api('GET', `/faxes?${query}`))).toEqual([422, 'invalid_request']);
  }
});

test('an Idempotency-Key gives one fax, and refuses another body', async () => {
  const withKey = (form) => send(form, { 'Idempotency-Key': 'order 17' });
  const answers = await Promise.all([withKey(), withKey(), withKey()]);
  answers.push(await withKey());

  expect(answers.map(({ status, body }) => [status, body.id])).toEqual(
    Array(4).fill([202, answers[0].body.id]),
  );
  expect(t.standIns.mediaStore.files.size).toBe(1);
  for (const form of [
    faxForm('+12025550144', onePage),
    faxForm(TEST_RECIPIENT, onePage, onePage),
  ]) {
    expect(refusalOf(await withKey(form))).toEqual([422, 'idempotency_key_reused']);
  }
  expect(await t.list('ledger', { type: 'hold' })).toHaveLength(1);
});

test('bad requests get their reason, and leave nothing behind', async () => {
  const misnamed = faxForm(TEST_RECIPIENT, onePage);
  misnamed.append('attachment', new Blob([onePage]), 'second.pdf');
  const cases = [
    [faxForm('555-0143', onePage), 422, 'number_too_short'],
    [faxForm('front desk', onePage), 422, 'number_not_digits'],
    [faxForm('911', onePage), 422, 'number_service'],
    [faxForm('202-555-0143 x12', onePage), 422, 'number_extension'],
    [faxForm(TEST_RECIPIENT), 422, 'invalid_request'],
    [misnamed, 422, 'invalid_request'],
    ['to=2025550143', 422, 'invalid_request'],
    [faxForm(TEST_RECIPIENT, 'Dear desk'), 422, 'unsupported_file'],
    [faxForm(TEST_RECIPIENT, await textPdf({ pages: 51 })), 422, 'too_many_pages'],
    [faxForm(TEST_RECIPIENT, ...Array(60).fill(onePage)), 422, 'too_many_pages'],
    [faxForm(TEST_RECIPIENT, Buffer.alloc(20 * 1024 * 1024 + 1)), 413, 'too_large'],
    [faxForm(TEST_RECIPIENT, await textPdf({ pages: 21 })), 402, 'not_enough_credits'],
  ];
  for (const [form, ...expected] of cases) expect(refusalOf(await send(form))).toEqual(expected);

  const cutOff =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-';
  expect(
    refusalOf(await send(cutOff, { 'Content-Type': 'multipart/form-data; boundary=x' })),
  ).toEqual([422, 'invalid_request']);
  expect((await send(faxForm(TEST_RECIPIENT, onePage, await corruptPdf()))).body.error).toEqual({
    code: 'unreadable_pdf',
    message: "This PDF can't be read.",
    details: { fileIndex: 1, fileName: 'file-1.pdf' },
  });
  expect(await t.list('faxes')).toEqual([]);
  expect(t.standIns.mediaStore.files.size).toBe(0);
});

test('with the store down the answer is 503, and the same key works later', async () => {
  t.standIns.mediaStore.setReachable(false);
  expect(refusalOf(await send(undefined, { 'Idempotency-Key': 'k' }))).toEqual([
    503,
    'store_unavailable',
  ]);
  t.standIns.mediaStore.setReachable(true);
  expect((await send(undefined, { 'Idempotency-Key': 'k' })).status).toBe(202);
});

test('past the rate limit comes 429 with Retry-After, and usage counts refused calls', async () => {
  const moment = t.ctx.clock.now().setSeconds(20, 0);
  t.ctx.clock = { now: () => new Date(moment) };
  await countUse(t.ctx, API_LIMIT, account.uid);
  const [counter] = await t.list('rateLimits');
  await t.ctx.db
    .collection('rateLimits')
    .doc(counter.id)
    .update({ uses: API_LIMIT.uses - 1 });

  expect((await api('GET', '/account')).status).toBe(200);
  const refused = await api('GET', '/account');
  expect([...refusalOf(refused), refused.headers.get('retry-after')]).toEqual([
    429,
    'rate_limited',
    '40',
  ]);
  t.ctx.clock = { now: () => new Date(moment + 40_000) };
  expect((await api('GET', '/account')).status).toBe(200);

  expect((await t.call(account, 'apiUsage')).keys).toMatchObject([{ calls: 3, refused: 1 }]);
});

test('the curl examples in docs/api.md run', async () => {
  const cwd = await mkdtemp(join(tmpdir(), 'faxwren-api-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(join(cwd, 'referral.pdf'), onePage);
  const env = { FAXWREN_API: apiUrl, FAXWREN_KEY: account.apiKey, NO_PROXY: '*' };

  const answers = [];
  for (const example of examplesIn('sh')) {
    const { stdout } = await execa('sh', ['-c', example], { cwd, env });
    answers.push(stdout && JSON.parse(stdout));
    env.FAX_ID ??= answers.at(-1).id;
    await t.advance(10);
  }

  expect(answers).toMatchObject([
    { creditsCents: 500 },
    { status: 'queued' },
    { status: 'delivered' },
    '',
    { data: [] },
  ]);
  expect(await readFile(join(cwd, 'receipt.pdf'), 'latin1')).toMatch(/^%PDF-/);
});
