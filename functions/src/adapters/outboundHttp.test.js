import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect as connectTcp } from 'node:net';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOutboundHttp } from './outboundHttp.js';

const PUBLIC = '93.184.216.34';
const OTHER_PUBLIC = '2606:4700::1111';

const ROUTES = {
  '/echo': (request, response) => request.pipe(response.setHeader('x-host', request.headers.host)),
  '/moved': (_, response) => response.writeHead(302, { location: '/echo' }).end(),
  '/large': (_, response) => response.end(Buffer.alloc(5000)),
  '/slow': (_, response) => response.write('.'),
  '/cut': (request) => request.socket.destroy(),
};
const server = createServer((request, response) => ROUTES[request.url](request, response));
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close());

/** Whatever address the client asks for, this connector opens only our own loopback server. */
function clientResolvingTo(addresses, { down = [] } = {}) {
  const asked = [];
  const http = createOutboundHttp({
    resolve: async () => addresses,
    connect({ hostname, host }, done) {
      asked.push({ hostname, host });
      if (down.includes(hostname)) return done(new Error('refused'));
      const socket = connectTcp(server.address().port, '127.0.0.1', () => done(null, socket));
    },
  });
  const request = (path, options) => http.request({ url: `https://hooks.test${path}`, ...options });
  return { http, request, asked };
}

describe('where a request may go', () => {
  test('connects to the address that it checked, under the original name', async () => {
    const { request, asked } = clientResolvingTo([PUBLIC]);
    const reply = await request('/echo', { method: 'POST', body: 'hello' });
    expect(reply).toMatchObject({ status: 200, headers: { 'x-host': 'hooks.test' } });
    expect(reply.body.toString()).toBe('hello');
    expect(asked).toEqual([{ hostname: PUBLIC, host: 'hooks.test' }]);
  });

  test.each([
    ...['127.0.0.1', '0.0.0.0', '10.1.2.3', '172.16.0.1', '192.168.1.1', '100.64.0.1'],
    ...['169.254.10.10', '198.18.0.1', '224.0.0.1', '255.255.255.255', '::', '::1', 'fe80::1'],
    ...['fd12::1', '::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::'],
  ])('refuses a name with %s among its addresses', async (address) => {
    const { request, asked } = clientResolvingTo([PUBLIC, address]);
    await expect(request('/echo')).rejects.toMatchObject({
      code: 'blocked_address',
      notSent: true,
    });
    expect(asked).toEqual([]);
  });

  test.each([
    ['https://2130706433/', 'blocked_address'],
    ['https://0x7f.1/', 'blocked_address'],
    ['https://[::1]/', 'blocked_address'],
    ['http://hooks.test/', 'bad_url'],
    ['https://name:secret@hooks.test/', 'bad_url'],
    ['hooks.test', 'bad_url'],
  ])('refuses %s', async (url, code) => {
    const { http, asked } = clientResolvingTo([PUBLIC]);
    await expect(http.request({ url })).rejects.toMatchObject({ code, notSent: true });
    await expect(http.check({ url })).rejects.toMatchObject({ code });
    expect(asked).toEqual([]);
  });

  test('checks again when a name has moved to a private address', async () => {
    const addresses = [PUBLIC];
    const { request } = clientResolvingTo(addresses);
    await request('/echo');
    addresses[0] = '10.0.0.1';
    await expect(request('/echo')).rejects.toMatchObject({ code: 'blocked_address' });
  });

  test('hands a redirect back without following it', async () => {
    const { request, asked } = clientResolvingTo([PUBLIC]);
    expect((await request('/moved')).status).toBe(302);
    expect(asked).toHaveLength(1);
  });

  test('tries the next address when one is down', async () => {
    const { request } = clientResolvingTo([OTHER_PUBLIC, PUBLIC], { down: [OTHER_PUBLIC] });
    expect((await request('/echo')).status).toBe(200);
  });
});

describe('whether a failed request may have arrived', () => {
  test.each([
    ['unresolved', []],
    ['unreachable', [PUBLIC]],
    ['timeout', new Promise(() => {})],
  ])('%s before any connection was not sent', async (code, addresses) => {
    const { request } = clientResolvingTo(addresses, { down: [PUBLIC] });
    await expect(request('/echo', { timeoutMs: 300 })).rejects.toMatchObject({
      code,
      notSent: true,
    });
  });

  test.each([
    ['/large', { maxBytes: 4096 }, 'too_large'],
    ['/slow', { timeoutMs: 1000 }, 'timeout'],
    ['/cut', {}, 'reply_lost'],
  ])('%s may have been acted on', async (path, limits, code) => {
    const { request } = clientResolvingTo([PUBLIC]);
    await expect(request(path, limits)).rejects.toMatchObject({ code, notSent: false });
  });
});
