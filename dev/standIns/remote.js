import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';

// The emulator runs each function in processes of its own, so the stand-ins live in the console's
// process and are called over loopback. Structured cloning keeps Buffers and Dates as they are.

/** A port whose every method runs on the console's stand-in of that name. */
export function remotePort(consoleUrl, name) {
  async function call(method, args) {
    const response = await fetch(`${consoleUrl}/ports/${name}/${method}`, {
      method: 'POST',
      body: serialize(args),
    });
    const { result, error } = deserialize(Buffer.from(await response.arrayBuffer()));
    if (error) throw Object.assign(new Error(), error);
    return result;
  }

  return new Proxy(
    {},
    { get: (_, method) => (method === 'then' ? undefined : (...args) => call(method, args)) },
  );
}

/** The console's side of one such call. */
export async function answerRemoteCall(port, method, body) {
  try {
    return serialize({ result: await port[method](...deserialize(body)) });
  } catch (error) {
    return serialize({ error: { ...error, message: error.message } });
  }
}

// `now()` is synchronous, so the clock's offset is shared through a file.

export function publishClock(clock, file) {
  writeFileSync(`${file}.next`, String(clock.offsetMs()));
  renameSync(`${file}.next`, file);
}

export const remoteClock = (file) => ({
  now: () => new Date(Date.now() + Number(readFileSync(file, 'utf8'))),
});
