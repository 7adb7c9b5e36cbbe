import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { LOOPBACK } from '../../../dev/launcher/addresses.js';
import { startProgram } from '../../../dev/launcher/program.js';

export const LOGIN = { user: 'faxwren', password: 'peer-password' };

export async function freePort() {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function isListening(port) {
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** A temporary folder with a certificate authority of its own, and the peers started in it. */
export async function createWorkspace() {
  const folder = await mkdtemp(join(tmpdir(), 'faxwren-peer-'));
  await chmod(folder, 0o755);
  const path = (...parts) => join(folder, ...parts);
  const stoppers = [() => rm(folder, { recursive: true, force: true })];

  async function certificate(name, extensions = []) {
    const [certFile, keyFile] = [path(`${name}.pem`), path(`${name}.key`)];
    await execa`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -days 1
      -subj /CN=${name} -out ${certFile} -keyout ${keyFile} ${extensions}`;
    return {
      certFile,
      keyFile,
      cert: await readFile(certFile, 'utf8'),
      key: await readFile(keyFile, 'utf8'),
    };
  }

  const authority = await certificate('authority');
  const issue = (name, altName) =>
    certificate(name, [
      ...['-CA', authority.certFile, '-CAkey', authority.keyFile],
      ...['-addext', 'basicConstraints=CA:FALSE', '-addext', `subjectAltName=${altName}`],
    ]);

  return {
    path,
    issue,
    ca: authority.cert,
    caFile: authority.certFile,
    server: await issue('server', `IP:${LOOPBACK},DNS:localhost`),
    /** Self-signed, and trusted by no peer. */
    stranger: await certificate('stranger'),

    async write(name, content, options) {
      await mkdir(dirname(path(name)), { recursive: true });
      await writeFile(path(name), content, options);
      return path(name);
    },

    async run(command, args, { until, ...options }) {
      const logFile = path(`${command}.log`);
      const program = startProgram({
        name: command,
        command,
        args,
        logFile,
        cwd: folder,
        ...options,
      });
      stoppers.push(program.stop);
      await program.waitUntil(until, { seconds: 90 });
      return program;
    },

    /** Puts a Node server on a loopback port, or on the socket file `at`. Gives the port. */
    async listen(server, at) {
      const listener = at
        ? server.listen({ path: at, writableAll: true })
        : server.listen(0, LOOPBACK);
      await once(listener, 'listening');
      stoppers.push(() => listener.close());
      return listener.address().port;
    },

    async stop() {
      for (const stop of stoppers.reverse()) await stop();
    },
  };
}
