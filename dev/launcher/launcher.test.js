import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { LOOPBACK, ROOT } from './addresses.js';
import { startProgram } from './program.js';

const folder = await mkdtemp(join(tmpdir(), 'faxwren-test-'));
afterAll(() => rm(folder, { recursive: true }));

const startScript = (script) =>
  startProgram({
    name: 'The script',
    command: process.execPath,
    args: ['-e', script],
    logFile: join(folder, 'log'),
  });

async function listen() {
  const server = createServer().listen(0, LOOPBACK);
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return { server, port: server.address().port };
}

test('the launcher names every missing program and busy port at once', async () => {
  const { port } = await listen();
  const { exitCode, stderr } = await execa(process.execPath, ['dev/launcher/cli.js'], {
    cwd: ROOT,
    env: { PATH: folder, FAXWREN_PORT: String(port - 3) },
    reject: false,
  });

  expect(exitCode).toBe(1);
  expect(stderr).toContain('The Firebase CLI is not on PATH');
  expect(stderr).toContain('Java is not on PATH');
  expect(stderr).toContain(`Port ${port} (firestore) is busy`);
});

test('stopping a program also ends a child that left its process group', async () => {
  const { server, port } = await listen();
  const child = `require('net').connect(${port}, '${LOOPBACK}')`;
  const program = startScript(
    `require('child_process').spawn(process.execPath, ['-e', "${child}"], { detached: true })`,
  );
  const [socket] = await once(server, 'connection');

  await Promise.all([program.stop(), once(socket.resume(), 'close')]);
  expect(socket.destroyed).toBe(true);
});

test('a program that ends while starting is reported with its last words', async () => {
  const program = startScript("console.error('No such runtime')");
  await expect(program.waitUntil(() => false)).rejects.toThrow(
    /stopped while starting.*No such runtime/s,
  );
  await program.stop();
});
