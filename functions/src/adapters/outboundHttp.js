import { lookup } from 'node:dns/promises';
import { promisify } from 'node:util';
import ipaddr from 'ipaddr.js';
import { buildConnector, Client } from 'undici';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 1024 * 1024;
const CONNECT_TIMEOUT_MS = 5000;
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/**
 * `code` is bad_url, blocked_address, unresolved, unreachable, timeout, too_large or reply_lost.
 * `notSent` is true only when no connection was made, so a repeat can't act twice.
 * The message is the code alone, because a URL may hold a secret.
 */
class OutboundError extends Error {
  constructor(code, { notSent = true } = {}) {
    super(code);
    this.name = 'OutboundError';
    this.code = code;
    this.notSent = notSent;
  }
}

function isPublicAddress(address) {
  const parsed = ipaddr.process(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

async function lookUpAddresses(hostname) {
  const found = await lookup(hostname, { all: true });
  return found.map(({ address }) => address);
}

/**
 * The client for every address that a user chooses. It connects to the very address that it
 * checked, follows no redirect, and limits the time and the size of the reply.
 */
export function createOutboundHttp({
  resolve = lookUpAddresses,
  connect = buildConnector({ minVersion: 'TLSv1.2', timeout: CONNECT_TIMEOUT_MS }),
  allowsAddress = isPublicAddress,
  protocols = ['https:'],
} = {}) {
  const openSocket = promisify(connect);

  function parseUrl(url) {
    const target = URL.canParse(url) ? new URL(url) : null;
    if (!protocols.includes(target?.protocol) || target.username || target.password) {
      throw new OutboundError('bad_url');
    }
    return target;
  }

  async function allowedAddresses({ hostname }) {
    const bare = hostname.replace(/^\[|\]$/g, '');
    const addresses = ipaddr.isValid(bare) ? [bare] : await resolve(bare).catch(() => []);
    if (addresses.length === 0) throw new OutboundError('unresolved');
    if (!addresses.every(allowsAddress)) throw new OutboundError('blocked_address');
    return addresses;
  }

  async function connectTo(target, options) {
    for (const address of await allowedAddresses(target)) {
      // `options.host` keeps the name, which the certificate is checked against.
      const socket = await openSocket({ ...options, hostname: address }).catch(() => null);
      if (socket) return socket;
    }
    throw new OutboundError('unreachable');
  }

  return {
    /** Throws what `request` would for a URL that it refuses, without connecting. */
    async check({ url }) {
      await allowedAddresses(parseUrl(url));
    },

    async request({
      url,
      method = 'GET',
      headers,
      body,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      maxBytes = DEFAULT_MAX_BYTES,
    }) {
      const target = parseUrl(url);
      let notSent = true;
      // A connection for each request: on a pooled one, a stale socket looks like a lost reply.
      const client = new Client(target.origin, {
        maxResponseSize: maxBytes,
        connect: (options, done) =>
          connectTo(target, options).then((socket) => {
            notSent = false;
            done(null, socket);
          }, done),
      });
      const timer = setTimeout(
        () => client.destroy(new OutboundError('timeout', { notSent })),
        timeoutMs,
      );

      try {
        const path = target.pathname + target.search;
        const reply = await client.request({ path, method, headers, body });
        const bytes = Buffer.from(await reply.body.arrayBuffer());
        return { status: reply.statusCode, headers: reply.headers, body: bytes };
      } catch (error) {
        if (error instanceof OutboundError) throw error;
        const tooLarge = error.code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE';
        throw new OutboundError(tooLarge ? 'too_large' : 'reply_lost', { notSent });
      } finally {
        clearTimeout(timer);
        await client.destroy();
      }
    },
  };
}
