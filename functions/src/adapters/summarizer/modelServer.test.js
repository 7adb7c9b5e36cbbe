import { expect, test, vi } from 'vitest';
import { CATEGORIES } from '@faxwren/domain/triage.js';
import { createModelServerSummarizer } from './modelServer.js';

const TEXT = 'NORTHFIELD SUPPLY\nInvoice 20418\nTotal due $1,284.50';
const ANSWER = {
  category: 'invoice',
  summary: 'Invoice 20418 for $1,284.50.',
  senderName: 'Northfield Supply',
  fields: [{ label: 'Total', value: '$1,284.50' }],
};

function serverThatSays({ content = JSON.stringify(ANSWER), finish = 'stop', status = 200 } = {}) {
  const completion = { choices: [{ finish_reason: finish, message: { content } }] };
  const send = vi.fn(async () => ({ status, body: Buffer.from(JSON.stringify(completion)) }));
  const connect = vi.fn(() => send);
  const summarizer = createModelServerSummarizer({
    url: 'https://models.test/v1',
    model: 'house-model',
    apiKey: 'key',
    pageReader: { read: async () => [{ text: TEXT }] },
    connect,
  });
  return { send, connect, summarize: () => summarizer.summarize({ document: null }) };
}

test.each([undefined, '', 'http://127.0.0.1:8080/v1'])('refuses the address %j', (url) => {
  expect(() => createModelServerSummarizer({ url, model: 'house-model' })).toThrow('https://');
});

test("asks for a completion of the fax's text in our schema", async () => {
  const { send, connect, summarize } = serverThatSays();
  expect(await summarize()).toEqual(ANSWER);

  const [method, path, { json }] = send.mock.calls[0];
  expect([method, path, json.model]).toEqual(['POST', 'chat/completions', 'house-model']);
  expect(json.messages.at(-1)).toEqual({ role: 'user', content: TEXT });
  expect(json.response_format.json_schema.schema.properties.category.enum).toEqual(CATEGORIES);
  expect(connect.mock.calls[0][0].headers).toEqual({ authorization: 'Bearer key' });
});

test('drops a sender and a value that are not on the page', async () => {
  const fields = [...ANSWER.fields, { label: 'Due date', value: 'March 1' }];
  const content = JSON.stringify({ ...ANSWER, senderName: 'Acme', fields });
  expect(await serverThatSays({ content }).summarize()).toEqual({ ...ANSWER, senderName: null });
});

test.each([
  ['an error', { status: 503 }],
  ['an answer that was cut short', { finish: 'length' }],
  ['prose', { content: 'It is an invoice.' }],
  ['an unknown category', { content: JSON.stringify({ ...ANSWER, category: 'bill' }) }],
])('fails on %s', async (_, reply) => {
  await expect(serverThatSays(reply).summarize()).rejects.toThrow();
});
