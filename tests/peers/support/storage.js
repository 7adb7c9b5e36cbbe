import { mkdir } from 'node:fs/promises';
import { LOOPBACK } from '../../../dev/launcher/addresses.js';
import { createHttpsService } from '../../../functions/src/adapters/httpsService.js';
import { freePort, isListening, LOGIN } from './workspace.js';

const POLICY = ['encrypt/faxwren', 'decrypt/faxwren', 'keys/faxwren/rotate']
  .map((path) => `path "transit/${path}" { capabilities = ["update"] }`)
  .join('\n');

/** Vault, unsealed, with a transit key and a token that may do only what the docs grant. */
export async function startVault({ run, write, server, ca }) {
  const [port, clusterPort] = [await freePort(), await freePort()];
  const listener = {
    address: `${LOOPBACK}:${port}`,
    cluster_address: `${LOOPBACK}:${clusterPort}`,
    tls_cert_file: server.certFile,
    tls_key_file: server.keyFile,
  };
  const config = { storage: { inmem: {} }, listener: { tcp: listener }, disable_mlock: true };
  const vault = await run(
    'vault',
    ['server', '-config', await write('vault.json', JSON.stringify(config))],
    {
      until: () => isListening(port),
    },
  );

  const url = `https://${LOOPBACK}:${port}/v1`;
  const send = createHttpsService({ url, ca });
  const initialised = await send('POST', 'sys/init', {
    json: { secret_shares: 1, secret_threshold: 1 },
  });
  const { keys, root_token: rootToken } = JSON.parse(initialised.body);
  await send('POST', 'sys/unseal', { json: { key: keys[0] } });
  await vault.waitUntil(async () => (await send('GET', 'sys/health')).status === 200);

  const headers = { 'x-vault-token': rootToken };
  await send('POST', 'sys/mounts/transit', { headers, json: { type: 'transit' } });
  await send('POST', 'transit/keys/faxwren', { headers, json: {} });
  await send('PUT', 'sys/policies/acl/faxwren', { headers, json: { policy: POLICY } });
  const created = await send('POST', 'auth/token/create', {
    headers,
    json: { policies: ['faxwren'] },
  });
  const token = JSON.parse(created.body).auth.client_token;
  return {
    settings: { TRANSIT_URL: `${url}/transit`, TRANSIT_KEY: 'faxwren', TRANSIT_TOKEN: token },
  };
}

export async function startWebdav({ run, path, server }) {
  const port = await freePort();
  const folder = path('webdav');
  await mkdir(folder);
  await run(
    'rclone',
    [
      ...['serve', 'webdav', folder, '--config=', `--addr=${LOOPBACK}:${port}`],
      ...[`--cert=${server.certFile}`, `--key=${server.keyFile}`],
      ...[`--user=${LOGIN.user}`, `--pass=${LOGIN.password}`],
    ],
    { until: () => isListening(port) },
  );
  return {
    folder,
    settings: {
      WEBDAV_URL: `https://${LOOPBACK}:${port}`,
      WEBDAV_USER: LOGIN.user,
      WEBDAV_PASSWORD: LOGIN.password,
    },
  };
}
